import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from './types';

export const haptics: Haptics = {
  tap: () => void selectionAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  error: () => void notificationAsync(NotificationFeedbackType.Error),
};
