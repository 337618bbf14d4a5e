import { toAsciiDigits } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextStyle } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { usePalette, withAlpha } from '../../theme';
import { Field, type FieldProps } from './Field';

const LENGTH = 6;
// The library takes styles, not classes.
const CELL: TextStyle = {
  flex: 1,
  width: 0,
  height: 58,
  margin: 0,
  padding: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 12,
  fontSize: 24,
  fontWeight: '700',
};

interface CodeInputProps extends FieldProps {
  /** ASCII digits. */
  value: string;
  onChange: (code: string) => void;
  /** Called when the sixth digit arrives. */
  onComplete?: (code: string) => void;
  disabled?: boolean;
}

/**
 * The library's cells refuse other scripts' digits and keep one digit of a paste. So they only show the code, and one
 * unseen field over them takes typing, pasting and autofill, which is also simpler with a screen reader.
 */
export function CodeInput({ value, onChange, onComplete, disabled, ...field }: CodeInputProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const idle = field.error ? palette.danger : withAlpha(palette.soft, 0.25);
  const borders = Array.from({ length: LENGTH }, (_, cell) =>
    focused && cell === value.length ? palette.primary : idle,
  );
  const cell: TextStyle = { ...CELL, color: palette.ink, backgroundColor: palette.field };

  function enter(text: string): void {
    const digits = toAsciiDigits(text).replace(/\D/g, '');
    const pastedAfterOld = digits.length === value.length + LENGTH && digits.startsWith(value);
    const code = pastedAfterOld ? digits.slice(-LENGTH) : digits.slice(0, LENGTH);
    if (disabled || code === value) return;
    onChange(code);
    if (code.length === LENGTH) onComplete?.(code);
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden pointerEvents="none">
          <OtpTextInput
            key={value}
            defaultValue={value}
            inputCount={LENGTH}
            disabled
            tabIndex={-1}
            maxFontSizeMultiplier={1.4}
            tintColor={borders}
            offTintColor={borders}
            containerStyle={{ gap: 8 }}
            textInputStyle={cell}
          />
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={field.label}
          aria-invalid={!!field.error}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          selectionColor="transparent"
          value={value}
          onChangeText={enter}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // Android treats `transparent` (color value 0) as unset and draws the text.
          className="absolute h-full w-full text-white/0 web:outline-none"
        />
      </View>
    </Field>
  );
}
