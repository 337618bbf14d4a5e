import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import mark from '../../../assets/brand/mark.png';

/** Decoration only: the app's name must stand beside it. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return <Image aria-hidden accessibilityLabel="" source={mark} style={{ width: size, height: size }} />;
}
