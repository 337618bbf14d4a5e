import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { renderOnPhone } from '../../../../../test/renderOnPhone';
import { scheduleReminder, useReminderStore } from '../../../../stores/reminderStore';
import { ReminderCard } from '../ReminderCard';

const notifications = jest.mocked(Notifications);

async function renderCard() {
  renderOnPhone(<ReminderCard />);
  await act(async () => {});
}

function setPermission(granted: boolean) {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted } as Notifications.NotificationPermissionsStatus);
}

function setSwitch(value: boolean) {
  return act(async () => fireEvent(screen.getByLabelText('Weekly reminder'), 'valueChange', value));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  setPermission(true);
  await renderCard();
});

test('the reminder starts off and requests no permission', () => {
  expect(screen.getByText('A nudge to fill the jar together')).toBeOnTheScreen();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('switching on requests the permission and schedules Saturday at 10:00', async () => {
  await setSwitch(true);
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ trigger: { type: 'weekly', weekday: 7, hour: 10, minute: 0 } }],
  ]);
});

test('a denied permission schedules nothing and offers the system settings', async () => {
  setPermission(false);
  await setSwitch(true);
  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(screen.getByText('A nudge to fill the jar together')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a new schedule replaces the previous notification', async () => {
  await setSwitch(true);
  await act(() => scheduleReminder({ weekday: 7, hour: 18 }));
  const [[firstRequest], [secondRequest]] = notifications.scheduleNotificationAsync.mock.calls;
  expect(secondRequest).toMatchObject({ identifier: firstRequest.identifier, trigger: { weekday: 1, hour: 18 } });
});

test('the reminder is still on after a restart', async () => {
  await setSwitch(true);
  screen.unmount();
  useReminderStore.setState(null, true);
  await renderCard();
  expect(screen.getByText(/^Saturday at 10:00/)).toBeOnTheScreen();
});

test('switching off cancels the notification', async () => {
  await setSwitch(true);
  await setSwitch(false);
  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekly-reminder');
});

test('a failed storage write cancels the notification', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(scheduleReminder({ weekday: 1, hour: 9 })).rejects.toThrow('Disk full');
  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekly-reminder');
});
