import { cn, tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette, type TextTone, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tints } from './tints';
import { useGuardedPress, type PressHandler } from './useGuardedPress';

const labelTones = { primary: 'white', secondary: 'ink', ghost: 'primary', danger: 'white', gold: 'on-gold' } as const;

const buttonClass = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary-fill',
      secondary: 'border border-soft/25 bg-field',
      ghost: '',
      danger: 'bg-danger-fill',
      gold: 'bg-gold-fill',
    },
    size: { lg: 'min-h-14 px-5', sm: 'min-h-11 px-3.5' },
    disabled: { true: 'opacity-40' },
  },
});

interface ControlProps extends Omit<PressableProps, 'onPress' | 'children' | 'disabled'> {
  label: string;
  onPress: PressHandler;
  disabled?: boolean;
  /** The colour of the label and icon. */
  tone?: TextTone;
}

export interface ButtonProps extends ControlProps {
  variant?: keyof typeof labelTones;
  /** 56 or 44 points high. */
  size?: 'lg' | 'sm';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'lg',
  tone = labelTones[variant],
  icon,
  loading = false,
  disabled = false,
  className,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { press, busy } = useGuardedPress(loading ? undefined : onPress);
  const waiting = loading || busy;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={waiting}
      disabled={disabled}
      onPress={press}
      className={buttonClass({ variant, size, disabled, class: className })}
      {...props}
    >
      {waiting ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text
        variant="strong"
        tone={tone}
        className={cn('shrink text-center', size === 'lg' && 'text-[16px] font-bold leading-[22px]')}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconName;
  /** Draws a tinted circle behind the icon. */
  tint?: Tone;
  /** 44 or 56 points. */
  size?: 'sm' | 'lg';
}

export function IconButton({
  icon,
  label,
  onPress,
  tint,
  tone = tint ?? 'ink',
  size = 'sm',
  disabled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const { press } = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={cn(
        'items-center justify-center rounded-full active:opacity-50',
        size === 'lg' ? 'h-14 w-14' : 'h-11 w-11',
        tint && tints[tint],
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} tone={tone} size={size === 'lg' ? 28 : 23} />
    </Pressable>
  );
}
