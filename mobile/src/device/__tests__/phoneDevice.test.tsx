import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { scheduleNotificationAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { phoneDevice } from '..';
import { renderOnPhone } from '../../../test/renderOnPhone';
import { DateInput } from '../../components/ui';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('storage removes the named keys, and accepts an empty list', async () => {
  const { storage } = phoneDevice;
  await storage.set('a', '1');
  await storage.set('b', '2');
  await storage.remove([]);
  await storage.remove(['a']);
  expect(await storage.keys()).toEqual(['b']);
});

describe('saving to Photos', () => {
  const library = jest.mocked(Asset);

  test('asks for add-only access and saves a JPEG', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
    const saveAsync = ({ format }: { format: string }) => ({ uri: `file:///copy.${format}` });
    jest.mocked(ImageManipulator).manipulate.mockReturnValue({ renderAsync: () => ({ saveAsync }) } as never);
    expect(await phoneDevice.photos.save('file:///painting.webp')).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(library.create.mock.calls).toEqual([['file:///copy.jpeg']]);
  });

  test('saves nothing when access is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
    expect(await phoneDevice.photos.save('file:///painting.webp')).toBe('denied');
    expect(library.create.mock.calls).toEqual([]);
  });
});

test.each([
  [1, 2],
  [6, 7],
  [7, 1],
])("a reminder on weekday %i is scheduled on the system's weekday %i", async (weekday, fromSunday) => {
  await phoneDevice.reminders.scheduleWeekly({ weekday, hour: 18, minute: 0, title: 'Jar time', body: 'Any coins?' });
  expect(jest.mocked(scheduleNotificationAsync).mock.lastCall).toMatchObject([{ trigger: { weekday: fromSunday } }]);
});

test('a closed print dialog is no failure, but a failed print is', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(phoneDevice.documents.print('<p>')).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('no printer'));
  await expect(phoneDevice.documents.print('<p>')).rejects.toThrow('no printer');
});

test('the date field reports the day that was picked, whatever the hour', () => {
  const onChange = jest.fn();
  renderOnPhone(<DateInput label="Target date" value="2027-05-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Target date, May 1, 2027' }));
  const picked = new Date(2027, 5, 30, 23, 59);
  if (Platform.OS === 'ios') fireEvent(screen.getByTestId('date-wheel'), 'valueChange', {}, picked);
  else jest.mocked(DateTimePickerAndroid).open.mock.lastCall![0].onValueChange!({} as never, picked);
  expect(onChange.mock.calls).toEqual([['2027-06-30']]);
});
