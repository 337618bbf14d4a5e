import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const CELL_WIDTHS = { 2: 'w-1/2', 3: 'w-1/3' };

export function Grid({ columnCount = 2, children }: PropsWithChildren<{ columnCount?: 2 | 3 }>): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className={cn('p-1.5', CELL_WIDTHS[columnCount])}>
            {child}
          </View>
        ))}
    </View>
  );
}
