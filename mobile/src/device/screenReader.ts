import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from './types';

export const screenReader: ScreenReader = {
  // Without `queue`, VoiceOver cuts off the previous announcement.
  announceMessage: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
