import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { toAsciiDigits } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { useTranslation } from '../../i18n';
import { services } from '../../services/appServices';
import { FieldError } from './Field';
import { DELETE_KEY, KeyGrid } from './KeyGrid';
import { reportFailure } from './useGuardedPress';

const DOTS = [0, 1, 2, 3];
const SHAKE = [-12, 12, -8, 8, 0];

interface PinPadProps {
  /** Called with four ASCII digits; the pad then empties. Answer false to shake it. */
  onComplete: (pin: string) => boolean | void | Promise<boolean | void>;
  /** Read out but not drawn. */
  label?: string;
  error?: string;
  disabled?: boolean;
}

export function PinPad({ onComplete, label, error, disabled }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function submit(complete: string): Promise<void> {
    if ((await onComplete(complete)) !== false) return;
    offset.set(withSequence(...SHAKE.map((to) => withTiming(to, { duration: 55 }))));
    services().device.haptics.error();
  }

  function enter(text: string): void {
    if (disabled || pin.length === DOTS.length) return;
    const digits = toAsciiDigits(text).replace(/\D/g, '').slice(0, DOTS.length);
    setPin(digits);
    if (digits.length === DOTS.length)
      void submit(digits)
        .catch(reportFailure)
        .finally(() => setPin(''));
  }

  const emptyDot = error && pin === '' ? 'border-danger' : 'border-soft';
  return (
    <View className="items-center gap-2">
      <Animated.View style={shake}>
        <View className="h-11 flex-row items-center gap-5">
          {DOTS.map((dot) => (
            <View
              key={dot}
              className={cn(
                'h-4 w-4 rounded-full border-2',
                dot < pin.length ? 'border-primary-fill bg-primary-fill' : emptyDot,
              )}
            />
          ))}
          {/* An unseen field over the dots takes a hardware keyboard's digits. */}
          <TextInput
            autoFocus
            secureTextEntry
            caretHidden
            autoComplete="off"
            keyboardType="number-pad"
            showSoftInputOnFocus={false}
            aria-label={label ?? t('common.pin')}
            accessibilityHint={t('common.pinProgress', { entered: pin.length, length: DOTS.length })}
            readOnly={disabled}
            value={pin}
            onChangeText={enter}
            // Android treats `transparent` (color value 0) as unset and draws the text.
            className="absolute h-full w-full text-white/0 web:outline-none"
          />
        </View>
      </Animated.View>
      <View className="min-h-7 max-w-full">{!!error && <FieldError message={error} />}</View>
      <KeyGrid round disabled={disabled} onKey={(key) => enter(key === DELETE_KEY ? pin.slice(0, -1) : pin + key)} />
    </View>
  );
}
