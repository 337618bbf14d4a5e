import type { DeviceServices } from '@paintjar/mobile/src/device/types';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- some phone libraries throw when a browser loads them, and
   the root must be registered before an import() could resolve */
export function loadDevice(): DeviceServices {
  if (Platform.OS === 'web') return (require('./browser') as typeof import('./browser')).browserDevice;
  return (require('@paintjar/mobile/src/device') as typeof import('@paintjar/mobile/src/device')).phoneDevice;
}
