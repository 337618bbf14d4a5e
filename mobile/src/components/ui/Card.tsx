import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import type { Tone } from '../../theme';
import { tints } from './tints';
import { useGuardedPress, type PressHandler } from './useGuardedPress';

export interface CardProps extends ViewProps {
  /** Tints the card. */
  tone?: Tone;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: PressHandler;
  disabled?: boolean;
}

export function Card({ tone, onPress, disabled, className, ...props }: CardProps): ReactElement {
  const { press } = useGuardedPress(onPress);
  const look = cn(
    'overflow-hidden rounded-[20px] border p-4',
    tone ? tints[tone] : 'border-line bg-card',
    disabled && 'opacity-40',
    className,
  );
  if (!onPress) return <View className={look} {...props} />;
  return (
    <Pressable role="button" disabled={disabled} onPress={press} className={cn(look, 'active:opacity-70')} {...props} />
  );
}
