import { jarsOf, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Button, Chip, FormTextField, Sheet } from '../../ui';
import { AmountFormLayout } from './AmountFormLayout';
import { JarPicker } from './JarPicker';
import { useJarEntryForm, type JarAction, type JarField } from './useJarEntryForm';

const JAR_FIELDS: Record<JarAction, JarField[]> = {
  add: ['to'],
  move: ['from', 'to'],
  spend: ['from'],
  give: ['from'],
};

interface JarEntrySheetProps {
  child: Child;
  action: JarAction;
  onClose: () => void;
}

export function JarEntrySheet({ child, action, onClose }: JarEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const jars = jarsOf(useTables('jars'), child.id);
  const { form, setText, selectJar, submitEntry } = useJarEntryForm(action, child.id, onClose);
  const { control } = form;
  const {
    field: { ref: amountRef, value: amount },
    fieldState: amountState,
  } = useController({ control, name: 'amount' });
  const [note, from, to] = useWatch({ control, name: ['note', 'from', 'to'] });
  const selectedJars = { from, to };

  return (
    <Sheet
      title={t(`kids.entry.${action}.title`, { name: child.name })}
      dirty={amount !== '' || note !== ''}
      onClose={onClose}
      footer={<Button label={t(`kids.entry.${action}.submit`)} onPress={submitEntry} />}
    >
      <AmountFormLayout
        ref={amountRef}
        value={amount}
        onChange={(text) => setText('amount', text)}
        error={amountState.error?.message}
      >
        <View className="flex-row flex-wrap gap-2">
          {JAR_FIELDS[action].map((field) => (
            <JarPicker
              key={field}
              label={t(`kids.entry.${field}`)}
              hint={t('kids.entry.balance', { amount: money.format(jars[selectedJars[field]].balanceMinor) })}
              value={selectedJars[field]}
              onChange={(jar) => selectJar(field, jar)}
              className="grow basis-32"
            />
          ))}
          <FormTextField
            control={control}
            name="note"
            label={t('kids.entry.reason')}
            placeholder={t('kids.entry.reasonPlaceholder')}
            returnKeyType="done"
            className={action === 'move' ? 'w-full' : 'grow-[8] basis-32'}
          />
        </View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          {t(`kids.entry.${action}.reasons`, { returnObjects: true }).map((reason) => (
            <Chip key={reason} label={reason} selected={reason === note} onPress={() => setText('note', reason)} />
          ))}
        </ScrollView>
      </AmountFormLayout>
    </Sheet>
  );
}
