import { childrenOf, CHORE_REPEATS, fields, LIMITS, type Chore } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useMoney } from '../../../hooks/useMoney';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { ChoreArt } from '../../art';
import {
  Button,
  confirm,
  Field,
  FormTextField,
  MoreOptions,
  SegmentedControl,
  Sheet,
  toast,
  WeekdayPicker,
} from '../../ui';
import { ChildChips } from '../kids/ChildChips';
import { createChildIdsField } from '../kids/createChildIdsField';
import { ChoreIconPicker } from './ChoreIconPicker';
import { buildCreateIntent, buildEditIntent } from './choreIntents';

const baseSchema = z.object({
  title: fields.title,
  repeat: z.enum(CHORE_REPEATS),
  weekdays: z.array(fields.weekday),
  icon: fields.key,
});

interface ChoreSheetProps {
  /** The chore to edit. Omit it to create one. */
  chore?: Chore;
  onClose: () => void;
}

export function ChoreSheet({ chore, onClose }: ChoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const tables = useTables('children', 'choreCompletions');
  const children = childrenOf(tables);
  const defaultChildIds = children.length === 1 ? [children[0].id] : [];
  const schema = baseSchema.extend({ childIds: createChildIdsField(children), rewardMinor: money.field() });
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(schema, {
    title: chore?.title ?? '',
    childIds: chore ? [chore.childId] : defaultChildIds,
    rewardMinor: chore ? money.text(chore.rewardMinor) : '',
    repeat: chore?.repeat ?? 'daily',
    weekdays: chore?.weekdays ?? [],
    icon: chore?.icon ?? 'star',
  });
  const { value: childIds, onChange: setChildIds } = useController({ control, name: 'childIds' }).field;
  const { value: repeat, onChange: setRepeat } = useController({ control, name: 'repeat' }).field;
  const { value: weekdays, onChange: setWeekdays } = useController({ control, name: 'weekdays' }).field;
  const { value: icon, onChange: setIcon } = useController({ control, name: 'icon' }).field;
  const isRewardEdited = !!formState.dirtyFields.rewardMinor;

  async function saveChore(values: z.output<typeof schema>): Promise<void> {
    const { title, rewardMinor } = values;
    const details = { title, rewardMinor, repeat, icon, weekdays: repeat === 'daily' ? weekdays : [] };
    const intents = chore
      ? [buildEditIntent(chore, details, isRewardEdited)]
      : values.childIds.map((id) => buildCreateIntent(id, details));
    const { ok } = await submitOrWarn(...intents);
    if (!ok) return;
    onClose();
    if (!chore) toast({ message: t('chores.form.added', { count: intents.length }) });
  }

  async function removeChore({ id, title, childId }: Chore): Promise<void> {
    const { name } = tables.children[childId];
    const pendingCount = Object.values(tables.choreCompletions).filter(({ choreId }) => choreId === id).length;
    const isConfirmed = await confirm({
      title: t('chores.remove.title', { title }),
      message: t('chores.remove.message', { name, count: pendingCount }),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    });
    if (!isConfirmed) return;
    const { ok } = await submitOrWarn({ kind: 'chore.remove', data: { choreId: id } });
    if (!ok) return;
    onClose();
    toast({ message: t('chores.remove.done') });
  }

  return (
    <Sheet
      title={chore ? t('chores.form.editTitle', { name: tables.children[chore.childId].name }) : t('chores.newChore')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t(chore ? 'common.save' : 'chores.form.add')} onPress={handleSubmit(saveChore)} />}
    >
      {!chore && (
        <ChildChips
          multiple
          label={t('chores.form.children')}
          value={childIds}
          onChange={setChildIds}
          hint={childIds.length > 1 ? t('chores.form.childrenHint') : undefined}
          error={formState.errors.childIds && t('chores.form.childRequired')}
        />
      )}
      <View className="flex-row items-start gap-3">
        <View className="pt-[22px]">
          <ChoreArt icon={icon} size={52} />
        </View>
        <FormTextField
          control={control}
          name="title"
          label={t('chores.form.title')}
          placeholder={t('chores.form.titlePlaceholder')}
          limit={LIMITS.titleLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('rewardMinor')}
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="rewardMinor"
        label={t('chores.form.reward', { currency: money.currency })}
        placeholder={money.text(0)}
        inputMode="decimal"
      />
      <ChoreIconPicker value={icon} onChange={setIcon} />
      <Field label={t('chores.form.repeat')} hint={repeat === 'weekly' ? t('chores.form.weeklyHint') : undefined}>
        <SegmentedControl
          label={t('chores.form.repeat')}
          options={CHORE_REPEATS.map((value) => ({ value, label: t(`chores.form.repeats.${value}`) }))}
          value={repeat}
          onChange={setRepeat}
        />
        {repeat === 'daily' && (
          <MoreOptions label={t('chores.form.chooseDays')} initiallyOpen={weekdays.length > 0}>
            <WeekdayPicker
              multiple
              label={t('chores.form.weekdays')}
              hint={t('chores.form.weekdaysHint')}
              value={weekdays}
              onChange={setWeekdays}
            />
          </MoreOptions>
        )}
      </Field>
      {chore && (
        <Button
          variant="ghost"
          size="sm"
          tone="danger"
          icon="trash-outline"
          label={t('chores.form.remove')}
          onPress={() => removeChore(chore)}
        />
      )}
    </Sheet>
  );
}
