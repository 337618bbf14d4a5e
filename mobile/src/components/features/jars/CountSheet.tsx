import { cashIn, jarsOf, type Child, type JarKind } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { submit } from '../../../stores/familyStore';
import { Button, Field, Notice, Sheet, Text } from '../../ui';
import { AmountFormLayout } from './AmountFormLayout';
import { formatSignedAmount, getJarName } from './formatting';
import { JarPicker } from './JarPicker';
import { showEntryToast } from './showEntryToast';

/** `differenceMinor` is null until a valid amount has been typed. */
function DifferenceNotice({ differenceMinor }: { differenceMinor: number | null }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  if (differenceMinor === null) return <Notice tone="soft" message={t('kids.count.prompt')} />;
  if (differenceMinor === 0) return <Notice tone="success" message={t('kids.count.matches')} />;
  const amount = money.format(Math.abs(differenceMinor));
  return differenceMinor > 0 ? (
    <Notice tone="gold" icon="arrow-up-circle" message={t('kids.count.surplus', { amount })} />
  ) : (
    <Notice tone="gold" icon="arrow-down-circle" message={t('kids.count.shortfall', { amount })} />
  );
}

export function CountSheet({ child, onClose }: { child: Child; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const [jarKind, setJarKind] = useState<JarKind>('save');
  const [amountText, setAmountText] = useState('');
  const [error, setError] = useState<string>();
  const jar = jarsOf(useTables('jars'), child.id)[jarKind];
  const expectedMinor = cashIn(jar);
  const counted = money.read(amountText, { allowZero: true });
  const differenceMinor = counted.ok ? counted.minor - expectedMinor : null;
  const submitLabel = differenceMinor
    ? t('kids.count.submit', { amount: formatSignedAmount(differenceMinor, money) })
    : t('common.done');

  function changeAmount(text: string): void {
    setAmountText(text);
    setError(undefined);
  }

  async function submitCount(): Promise<void> {
    if (!counted.ok) return setError(problemText({ code: counted.problem }));
    const { lastCountId } = jar;
    const result = await submit({
      kind: 'jar.count',
      data: { childId: child.id, jar: jarKind, countedMinor: counted.minor, expectedMinor, lastCountId },
    });
    if (!result.ok) return setError(problemText(result.problem));
    onClose();
    const jarName = getJarName(jarKind);
    const correction = result.patch.rows.jarTransactions?.[0];
    const message = correction
      ? t('kids.count.corrected', { jar: jarName, amount: formatSignedAmount(correction.amountMinor, money) })
      : t('kids.count.confirmed', { jar: jarName });
    showEntryToast(message, result.patch);
  }

  return (
    <Sheet
      title={t('kids.count.title', { name: child.name })}
      dirty={amountText !== ''}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitCount} />}
    >
      <AmountFormLayout label={t('kids.count.counted')} value={amountText} onChange={changeAmount} error={error}>
        <View className="gap-1.5">
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            <JarPicker label={t('kids.count.jar')} value={jarKind} onChange={setJarKind} className="grow basis-32" />
            <Field label={t('kids.count.expected')} className="min-w-32 grow">
              <View className="min-h-[52px] justify-center">
                <Text variant="title">{money.format(expectedMinor)}</Text>
              </View>
            </Field>
          </View>
          {jar.owedMinor > 0 && (
            <Text variant="caption" tone="soft">
              {t('kids.count.owed', { amount: money.format(jar.owedMinor) })}
            </Text>
          )}
        </View>
        <DifferenceNotice differenceMinor={differenceMinor} />
      </AmountFormLayout>
    </Sheet>
  );
}
