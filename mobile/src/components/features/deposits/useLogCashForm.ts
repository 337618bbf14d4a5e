import { fields, getCompletingDepositMinor, matchMinor, remainingMinor, type Questline } from '@paintjar/core';
import { useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '../../../hooks/useMoney';
import { useProGate } from '../../../hooks/useProGate';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/problemText';
import { services } from '../../../services/appServices';
import { newId, submit } from '../../../stores/familyStore';
import { toast } from '../../ui';
import { describeDeposit, undoDeposit } from './depositActions';

interface LogCashValues<Amount> {
  amount: Amount;
  childId: string | null;
  isMatchChecked: boolean;
  note: string;
  /** Null means today. */
  savedOn: string | null;
}

interface LogCashForm {
  control: Control<LogCashValues<string>, unknown, LogCashValues<number>>;
  hasTypedInput: boolean;
  hasOptionError: boolean;
  isMatchOffered: boolean;
  /** The match on the typed amount, whether or not it is checked. */
  offeredMatchMinor: number;
  /** Set when a smaller deposit would also reach the target. */
  overshoot: { excessMinor: number; completingMinor: number } | null;
  saveDeposit: () => Promise<void>;
}

export function useLogCashForm(questline: Questline, onSaved: () => void): LogCashForm {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const isMatchOffered = useProGate('matchBoosts').isAllowed && questline.matchPercent > 0;
  // One id for the form's lifetime makes a repeated submit idempotent.
  const [depositId] = useState(newId);

  const schema = useMemo(
    () =>
      z.object({
        amount: money.field(),
        childId: fields.id.nullable(),
        isMatchChecked: z.boolean(),
        note: fields.note,
        savedOn: fields.day.refine((day) => day <= today, 'dateInFuture').nullable(),
      }),
    [money, today],
  );
  const { control, formState, handleSubmit, setError } = useSchemaForm(schema, {
    amount: '',
    childId: null,
    isMatchChecked: true,
    note: '',
    savedOn: null,
  });
  const [amountText, noteText, isMatchChecked] = useWatch({ control, name: ['amount', 'note', 'isMatchChecked'] });

  const withMatch = isMatchOffered && isMatchChecked;
  const matchPercent = withMatch ? questline.matchPercent : 0;
  const reading = money.read(amountText);
  const typedMinor = reading.ok ? reading.minor : 0;
  const completingMinor = getCompletingDepositMinor(questline, matchPercent);
  const excessMinor = typedMinor + matchMinor(typedMinor, matchPercent) - remainingMinor(questline);

  const saveDeposit = handleSubmit(async ({ amount: amountMinor, childId, note, savedOn }) => {
    const questlineId = questline.id;
    const data = { questlineId, amountMinor, childId, withMatch, note, savedOn };
    const result = await submit({ id: depositId, kind: 'deposit.log', data });
    if (!result.ok) return setError('amount', { message: problemText(result.problem) }, { shouldFocus: true });

    onSaved();
    services().device.haptics.success();
    toast({
      message: describeDeposit(questline, amountMinor, matchMinor(amountMinor, matchPercent), money),
      action: { label: t('common.undo'), onPress: () => undoDeposit({ id: depositId, questlineId }) },
    });
  });

  return {
    control,
    hasTypedInput: amountText !== '' || noteText !== '',
    hasOptionError: !!(formState.errors.note ?? formState.errors.savedOn),
    isMatchOffered,
    offeredMatchMinor: matchMinor(typedMinor, questline.matchPercent),
    overshoot: typedMinor > completingMinor ? { excessMinor, completingMinor } : null,
    saveDeposit,
  };
}
