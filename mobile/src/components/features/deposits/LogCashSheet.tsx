import { LIMITS, type Questline } from '@paintjar/core';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n';
import { Button, CheckRow, DateInput, FormTextField, MoreOptions, Notice, Sheet } from '../../ui';
import { AmountPad } from '../money/AmountPad';
import { SourcePicker } from './SourcePicker';
import { useLogCashForm } from './useLogCashForm';

/** In a shorter window the source picker moves below the keypad, which would otherwise be cut off. */
const MIN_TALL_WINDOW_HEIGHT = 760;

interface OvershootNoticeProps {
  excessMinor: number;
  /** 0 if another device completed the goal while the sheet was open. */
  completingMinor: number;
  onChangeAmount: (text: string) => void;
}

function OvershootNotice({ excessMinor, completingMinor, onChangeAmount }: OvershootNoticeProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const action = {
    label: t('questlines.sheet.useRemainder', { amount: money.format(completingMinor) }),
    onPress: () => onChangeAmount(money.text(completingMinor)),
  };
  return (
    <Notice
      isAnnounced
      tone="gold"
      icon="trophy"
      message={t('questlines.sheet.beyondTarget', { amount: money.format(excessMinor) })}
      action={completingMinor > 0 ? action : undefined}
    />
  );
}

interface LogCashSheetProps {
  questline: Questline;
  /** Rendered above the amount, where the caller offers a choice of Questlines. */
  header?: ReactNode;
  onClose: () => void;
}

export function LogCashSheet({ questline, header, onClose }: LogCashSheetProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const { control, overshoot, offeredMatchMinor, ...form } = useLogCashForm(questline, onClose);
  const {
    field: { ref: amountRef, value: amountText, onChange: setAmountText },
    fieldState: amountState,
  } = useController({ control, name: 'amount' });
  // `deps` revalidates the amount, which clears an insufficient-balance error of the previous source.
  const { field: source } = useController({ control, name: 'childId', rules: { deps: 'amount' } });
  const { field: match } = useController({ control, name: 'isMatchChecked' });
  const { field: date, fieldState: dateState } = useController({ control, name: 'savedOn' });
  const sourcePicker = <SourcePicker value={source.value} onChange={source.onChange} />;
  const matchLabel = t(offeredMatchMinor > 0 ? 'questlines.sheet.matchAmount' : 'questlines.sheet.match', {
    percent: questline.matchPercent,
    amount: money.format(offeredMatchMinor),
  });

  return (
    <Sheet
      title={t('questlines.logCash')}
      dirty={form.hasTypedInput}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={form.saveDeposit} />}
    >
      {header}
      <View className="-mb-3 gap-2">
        <AmountPad
          ref={amountRef}
          value={amountText}
          onChange={setAmountText}
          error={amountState.error?.message}
          hasQuickAmounts={!overshoot}
        >
          {overshoot && <OvershootNotice {...overshoot} onChangeAmount={setAmountText} />}
          {isTallWindow && sourcePicker}
          {form.isMatchOffered && (
            <CheckRow
              plain
              icon="sparkles"
              tone="success"
              title={matchLabel}
              value={match.value}
              onChange={match.onChange}
            />
          )}
        </AmountPad>
        {!isTallWindow && sourcePicker}
        <MoreOptions forceOpen={form.hasOptionError}>
          <FormTextField
            control={control}
            name="note"
            label={t('questlines.sheet.note')}
            placeholder={t('questlines.sheet.notePlaceholder')}
            limit={LIMITS.noteLength}
            returnKeyType="done"
          />
          <DateInput
            label={t('questlines.sheet.date')}
            value={date.value ?? today}
            onChange={date.onChange}
            max={today}
            clearable={false}
            error={dateState.error?.message}
            className="mb-3"
          />
        </MoreOptions>
      </View>
    </Sheet>
  );
}
