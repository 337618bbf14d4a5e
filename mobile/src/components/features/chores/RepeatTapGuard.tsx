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

/**
 * When `rowCount` decreases, another row moves under the finger. Blocks taps until they have stopped for
 * `DEBOUNCE_MS`, so that a double tap does not approve that row too.
 */
export function RepeatTapGuard({ rowCount, children }: PropsWithChildren<{ rowCount: number }>): ReactElement {
  const [stableRowCount, setStableRowCount] = useState(rowCount);
  if (rowCount > stableRowCount) setStableRowCount(rowCount);
  return (
    <View className="flex-1">
      {children}
      {rowCount < stableRowCount && <TapBlocker onTimeout={() => setStableRowCount(rowCount)} />}
    </View>
  );
}
