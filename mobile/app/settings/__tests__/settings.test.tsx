import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { cancelScheduledNotificationAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { scheduleReminder, useReminderStore } from '../../../src/stores/reminderStore';
import { signOut } from '../../../src/stores/sessionStore';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function exportCsv() {
  await pressButton(/Export a spreadsheet/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp();
  await openDrawerItem('Settings');
});

test('Settings shows the not-financial-advice note', () => {
  expect(screen.getByText(/is not financial advice/)).toBeOnTheScreen();
});

test('the sync row opens the sync status', async () => {
  await pressButton(/^Sync\b/);
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});

test('an export is passed to the share sheet as a file', async () => {
  expect(await (await exportCsv()).text()).toContain('"Deposit"');
});

test('sign-out deletes exported files', async () => {
  const file = await exportCsv();
  await act(signOut);
  expect(file.exists).toBe(false);
});

test('sign-out ends the weekly reminder', async () => {
  await act(() => scheduleReminder({ weekday: 6, hour: 10 }));
  await act(signOut);
  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('weekly-reminder');
  expect(useReminderStore.getState()).toBeNull();
});
