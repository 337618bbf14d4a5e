import { fields, type Allowance, type Child } from '@paintjar/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '../../../hooks/useMoney';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { Button, confirm, FormTextField, Notice, Sheet, WeekdayPicker } from '../../ui';
import { describeNextPayment } from './describeNextPayment';
import { canPayInterest } from './settlePayments';

const SATURDAY = 6;

interface AllowanceSheetProps {
  child: Child;
  allowance: Allowance | undefined;
  onClose: () => void;
}

export function AllowanceSheet({ child, allowance, onClose }: AllowanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const schema = z.object({ amountMinor: money.field(), weekday: fields.weekday });
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    amountMinor: allowance ? money.text(allowance.amountMinor) : '',
    weekday: allowance?.weekday ?? SATURDAY,
  });
  const { value: weekday, onChange: setWeekday } = useController({ control, name: 'weekday' }).field;

  async function saveAllowance(terms: z.output<typeof schema>): Promise<void> {
    const data = { childId: child.id, withInterest: canPayInterest(), ...terms };
    const { ok } = await submitOrWarn({ kind: 'allowance.set', data });
    if (ok) onClose();
  }

  async function stopAllowance(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chores.allowance.confirmStop.title', { name: child.name }),
      message: t('chores.allowance.confirmStop.message'),
      confirmLabel: t('chores.allowance.confirmStop.action'),
      tone: 'danger',
      icon: 'stop-circle-outline',
    });
    if (!isConfirmed) return;
    const data = { childId: child.id, withInterest: canPayInterest() };
    const { ok } = await submitOrWarn({ kind: 'allowance.stop', data });
    if (ok) onClose();
  }

  return (
    <Sheet
      title={t('chores.allowance.sheetTitle', { name: child.name })}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t(allowance ? 'common.save' : 'chores.allowance.start')} onPress={handleSubmit(saveAllowance)} />
      }
    >
      <FormTextField
        control={control}
        name="amountMinor"
        label={t('chores.allowance.amount', { currency: money.currency })}
        placeholder={money.text(0)}
        inputMode="decimal"
      />
      <WeekdayPicker label={t('chores.allowance.weekday')} value={weekday} onChange={setWeekday} />
      <Notice icon="calendar" message={describeNextPayment(child, allowance, weekday, today)} />
      {allowance && (
        <Button
          variant="ghost"
          size="sm"
          tone="danger"
          icon="stop-circle-outline"
          label={t('chores.allowance.stop')}
          onPress={stopAllowance}
        />
      )}
    </Sheet>
  );
}
