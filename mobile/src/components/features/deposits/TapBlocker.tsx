import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Covers its parent briefly after mounting, so that a button that replaces Save does not receive a double tap. */
export function TapBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isBlocking ? <View collapsable={false} className="absolute inset-0" /> : null;
}
