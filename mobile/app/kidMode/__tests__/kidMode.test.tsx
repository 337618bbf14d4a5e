import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

async function openKidHome(childName: string) {
  await renderApp();
  await openDrawerItem('Kid Mode');
  await pressButton(childName);
}

beforeEach(() => jest.mocked(Speech.speak).mockClear());

it('reads a chore and its reward aloud', async () => {
  await openKidHome('Zoë');
  await pressButton('Read aloud: Brush teeth');
  expect(Speech.speak).toHaveBeenCalledWith(
    'Brush teeth. It earns $0.10.',
    expect.objectContaining({ language: 'en' }),
  );
});

it('reads the jar balances aloud', async () => {
  await openKidHome('Zoë');
  await pressButton('Read aloud: My jars');
  const [spokenText] = jest.mocked(Speech.speak).mock.calls[0];
  for (const jar of ['Save', 'Spend', 'Share']) {
    const spokenAmount = new RegExp(`(\\S+) in your ${jar} jar`).exec(spokenText)?.[1];
    expect(screen.getByLabelText(`${jar} jar, ${spokenAmount}`)).toBeOnTheScreen();
  }
});

it('reads a lesson step aloud', async () => {
  await openKidHome('Zoë');
  await pressButton('More lessons');
  await pressButton(/, Done$/);
  await pressButton('Read aloud: Step 1');
  const [spokenText] = jest.mocked(Speech.speak).mock.calls[0];
  expect(screen.getByText(spokenText)).toBeOnTheScreen();
});

it('stops reading when the child switches profile', async () => {
  await openKidHome('Zoë');
  await pressButton('Read aloud: Brush teeth');
  jest.mocked(Speech.stop).mockClear();
  await pressButton('Switch profile');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('stays in the parent view when the Kid Mode flag cannot be stored', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Open menu' });
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await openDrawerItem('Kid Mode');
  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});
