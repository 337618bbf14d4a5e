import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AmountPad } from '../money/AmountPad';

const MIN_HEIGHT_FOR_INLINE_FIELDS = 740;

/** Renders `children` between the amount and the keypad, or below the keypad if the window is too short for both. */
export function AmountFormLayout({ children, ...padProps }: ComponentProps<typeof AmountPad>): ReactElement {
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_INLINE_FIELDS;
  return (
    <View className="gap-3">
      <AmountPad hasQuickAmounts={false} {...padProps}>
        {!isShortWindow && children}
      </AmountPad>
      {isShortWindow && children}
    </View>
  );
}
