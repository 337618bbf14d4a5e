import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { services } from '../services/appServices';

// The scheduled notification belongs to the device, so its key is outside the account's keys.
const STORAGE_KEY = 'reminder';

/** In the device's local time. `weekday` 1 is Monday. */
export interface ReminderSchedule {
  weekday: number;
  hour: number;
}

/** Null while the reminder is off. */
export const useReminderStore = create<ReminderSchedule | null>(() => null);

const mutex = new Mutex();

export function loadReminder(): Promise<void> {
  return mutex.runExclusive(async () => {
    const json = await services().device.storage.get(STORAGE_KEY);
    useReminderStore.setState(JSON.parse(json ?? 'null') as ReminderSchedule | null, true);
  });
}

async function clearReminder(): Promise<void> {
  const { reminders, storage } = services().device;
  await reminders.cancel();
  await storage.remove([STORAGE_KEY]);
  useReminderStore.setState(null, true);
}

/** Requires the notification permission. On failure it rejects and leaves the reminder off. */
export function scheduleReminder(schedule: ReminderSchedule): Promise<void> {
  return mutex.runExclusive(async () => {
    const { reminders, storage } = services().device;
    try {
      await reminders.scheduleWeekly({
        ...schedule,
        minute: 0,
        title: i18n.t('settings.reminder.notificationTitle'),
        body: i18n.t('settings.reminder.notificationBody'),
      });
      await storage.set(STORAGE_KEY, JSON.stringify(schedule));
      useReminderStore.setState(schedule, true);
    } catch (error) {
      await clearReminder();
      throw error;
    }
  });
}

export function cancelReminder(): Promise<void> {
  return mutex.runExclusive(clearReminder);
}
