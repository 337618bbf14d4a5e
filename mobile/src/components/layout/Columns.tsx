import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsWide } from './useIsWide';

/** Stacks its children on a phone and sets them two to a row on a tablet. A fragment counts as one child. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const wide = useIsWide();
  return (
    <View className={wide ? '-mx-2 flex-row flex-wrap gap-y-4' : 'gap-3'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={wide ? 'w-1/2 gap-3 px-2' : 'gap-3'}>
            {child}
          </View>
        ))}
    </View>
  );
}
