import { useEffect, useRef, type ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';
import { services } from '../../services/appServices';
import { Text, type TextProps } from './Text';

/** Longer than a sheet's opening animation, so that the native view is mounted and at rest. */
const FOCUS_DELAY_MS = 250;

/** The heading of a sheet or dialog. It takes the screen reader's focus on mount. */
export function DialogTitle(props: TextProps): ReactElement {
  const ref = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (ref.current) services().device.screenReader.moveFocus(ref.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Text ref={ref} role="heading" aria-level={2} variant="heading" {...props} />;
}
