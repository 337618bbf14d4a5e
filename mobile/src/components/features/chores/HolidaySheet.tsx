import { childrenOf, fields } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { submit } from '../../../stores/familyStore';
import { Button, DateInput, Sheet, Text, toast } from '../../ui';
import { canPayInterest } from '../allowance/settlePayments';
import { ChildChips } from '../kids/ChildChips';
import { createChildIdsField } from '../kids/createChildIdsField';

const datesSchema = z.object({ from: fields.day.nullable(), until: fields.day.nullable() });

export function HolidaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const children = childrenOf(useTables('children'));
  const schema = datesSchema.extend({ childIds: createChildIdsField(children) });
  const { control, formState, handleSubmit, setError } = useSchemaForm(schema, {
    childIds: children.map(({ id }) => id),
    from: today,
    until: null,
  });
  const { value: childIds, onChange: setChildIds } = useController({ control, name: 'childIds' }).field;
  const { value: from, onChange: setFrom } = useController({ control, name: 'from' }).field;
  const { value: until, onChange: setUntil } = useController({ control, name: 'until' }).field;

  async function saveHoliday(values: z.output<typeof schema>): Promise<void> {
    const terms = { from, until, withInterest: canPayInterest() };
    const result = await submit(
      ...values.childIds.map((childId) => ({ kind: 'pause.set' as const, data: { childId, ...terms } })),
    );
    if (result.ok) return onClose();
    const message = problemText(result.problem);
    if (result.problem.code === 'pauseBackwards') setError('until', { message });
    else toast({ message, tone: 'danger' });
  }

  return (
    <Sheet
      title={t('chores.holiday.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('chores.holiday.start')} onPress={handleSubmit(saveHoliday)} />}
    >
      <Text tone="soft">{t('chores.holiday.explanation')}</Text>
      <ChildChips
        multiple
        label={t('chores.holiday.children')}
        value={childIds}
        onChange={setChildIds}
        error={formState.errors.childIds && t('chores.form.childRequired')}
      />
      <DateInput
        label={t('chores.holiday.from')}
        value={from}
        onChange={setFrom}
        min={today}
        clearable={false}
        error={formState.errors.from?.message}
      />
      <DateInput
        label={t('chores.holiday.until')}
        value={until}
        onChange={setUntil}
        min={from ?? today}
        hint={t('chores.holiday.untilHint')}
        error={formState.errors.until?.message}
      />
    </Sheet>
  );
}
