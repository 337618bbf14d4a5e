import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

const DEBOUNCE_MS = 400;

function TapBlocker({ onTimeout }: { onTimeout: () => void }): ReactElement {
  const [tapCount, setTapCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(onTimeout, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [tapCount, onTimeout]);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setTapCount(tapCount + 1)}
      className="absolute inset-0"
    />
  );
}

type RepeatTapGuardProps = PropsWithChildren<{ rowCount: number; className: string }>;

/**
 * When `rowCount` decreases, another row moves under the finger. Blocks taps until they have stopped for
 * `DEBOUNCE_MS`, so that a double tap does not act on that row too.
 */
export function RepeatTapGuard({ rowCount, className, children }: RepeatTapGuardProps): ReactElement {
  const [stableRowCount, setStableRowCount] = useState(rowCount);
  if (rowCount > stableRowCount) setStableRowCount(rowCount);
  return (
    <View className={className}>
      {children}
      {rowCount < stableRowCount && <TapBlocker onTimeout={() => setStableRowCount(rowCount)} />}
    </View>
  );
}
