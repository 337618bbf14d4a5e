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

export function Card({ tone, onPress, disabled, className, children, ...props }: CardProps): ReactElement {
  const { press } = useGuardedPress(onPress);
  const look = cn(
    'overflow-hidden rounded-[20px] border border-line p-4',
    tone && tints[tone],
    'bg-card',
    disabled && 'opacity-40',
    className,
  );
  // The tint lies over the card's own colour; straight on the cream page it turns muddy.
  const wash = tone && <View pointerEvents="none" className={cn('absolute inset-0', tints[tone])} />;
  if (!onPress)
    return (
      <View className={look} {...props}>
        {wash}
        {children}
      </View>
    );
  return (
    <Pressable
      // Otherwise Android fades each child separately, and a pressed card shows the painting through its sketch.
      needsOffscreenAlphaCompositing
      role="button"
      disabled={disabled}
      onPress={press}
      className={cn(look, 'active:opacity-70')}
      {...props}
    >
      {wash}
      {children}
    </Pressable>
  );
}
