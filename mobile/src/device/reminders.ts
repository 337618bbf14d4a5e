import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Reminders } from './types';

const REMINDER_ID = 'weekly-reminder';

export const reminders: Reminders = {
  async askPermission() {
    // Android shows its prompt only once the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: i18n.t('common.reminderChannel'),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  async scheduleWeekly({ weekday, hour, minute, title, body }) {
    const weekdayFromSunday = (weekday % 7) + 1;
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: REMINDER_ID,
        weekday: weekdayFromSunday,
        hour,
        minute,
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
