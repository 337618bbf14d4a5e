import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../ui';

const FILLS = ['bg-save', 'bg-spend', 'bg-share'];

/** A bar in the jars' colours, divided as `shares` says for Save, Spend and Share. */
export function JarShares({ shares, className }: { shares: readonly number[]; className?: string }): ReactElement {
  const total = shares.reduce((sum, share) => sum + share, 0);
  return (
    <View aria-hidden className={cn('h-1.5 flex-row gap-0.5 rounded-full', total === 0 && 'bg-line', className)}>
      {FILLS.map(
        (fill, index) =>
          shares[index] > 0 && (
            <View
              key={fill}
              className={cn('min-w-1.5 basis-0 rounded-full', fill)}
              style={{ flexGrow: (100 * shares[index]) / total }}
            />
          ),
      )}
    </View>
  );
}
