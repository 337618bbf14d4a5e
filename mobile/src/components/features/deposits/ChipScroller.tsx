import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** A radio group in one horizontally scrolling row, which keeps a sheet's keypad on screen. */
export function ChipScroller({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {children}
      </View>
    </ScrollView>
  );
}
