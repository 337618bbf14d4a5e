import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { useMoney } from '../../../hooks/useMoney';
import { useTranslation } from '../../../i18n';
import { usePalette } from '../../../theme';
import { Chip, FieldError, Keypad, Text, useAnnouncement } from '../../ui';

const QUICK_AMOUNTS = [1, 2, 5, 10];
/** Currencies without decimals have small units, so pocket money runs in hundreds. */
const QUICK_AMOUNTS_WHOLE = [100, 200, 500, 1000];
/** The longest label, in characters, of which four fit in a row on a small phone. */
const MAX_SHORT_LABEL_LENGTH = 7;

const QuickAmounts = memo(function QuickAmounts({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const money = useMoney();
  const options = (money.decimals ? QUICK_AMOUNTS : QUICK_AMOUNTS_WHOLE).map((major) => ({
    major,
    label: money.format(major * 10 ** money.decimals),
  }));
  const hasLongLabel = options.some(({ label }) => label.length > MAX_SHORT_LABEL_LENGTH);
  const visibleOptions = hasLongLabel ? options.slice(1) : options;
  return (
    <View className="flex-row flex-wrap gap-2">
      {visibleOptions.map(({ major, label }) => (
        <Chip key={major} label={label} onPress={() => onSelect(String(major))} className="grow px-1" />
      ))}
    </View>
  );
});

interface AmountPadProps {
  /** The amount as typed. */
  value: string;
  onChange: (text: string) => void;
  error?: string;
  label?: string;
  hasQuickAmounts?: boolean;
  /** Shown between the amount and the keys. */
  children?: ReactNode;
  /** Lets a form focus the amount input when it is invalid. */
  ref?: Ref<TextInput>;
}

/** A large amount over quick amounts and a keypad. The amount is a real field, so pasting and keyboards work too. */
export function AmountPad({
  value,
  onChange,
  error,
  label,
  hasQuickAmounts = true,
  children,
  ref,
}: AmountPadProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const money = useMoney();
  useAnnouncement(value);
  return (
    <View className="gap-3">
      <View className="items-center">
        <Text variant="label" tone="soft">{`${label ?? t('common.amount')} · ${money.currency}`}</Text>
        <TextInput
          ref={ref}
          aria-label={label ?? t('common.amount')}
          aria-invalid={!!error}
          accessibilityHint={error}
          value={value}
          onChangeText={onChange}
          placeholder={money.text(0)}
          placeholderTextColor={palette.soft}
          cursorColor={palette.primary}
          inputMode="none"
          maxFontSizeMultiplier={1.2}
          className="h-14 w-full p-0 text-center text-[40px] font-extrabold text-ink web:outline-none web:placeholder-shown:text-ink"
        />
        {!!error && <FieldError message={error} />}
      </View>
      {hasQuickAmounts && <QuickAmounts onSelect={onChange} />}
      {children}
      <Keypad value={value} onChange={onChange} decimals={money.decimals} />
    </View>
  );
}
