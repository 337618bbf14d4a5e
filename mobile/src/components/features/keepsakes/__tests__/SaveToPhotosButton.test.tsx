import type { Painting } from '@paintjar/core';
import { screen, userEvent } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-media-library';
import { renderOnPhone } from '../../../../../test/renderOnPhone';
import { phoneDevice } from '../../../../device';
import { SaveToPhotosButton } from '../SaveToPhotosButton';

describe('when the Photos permission is denied', () => {
  const openSettings = jest.fn();

  beforeEach(async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
    renderOnPhone(<SaveToPhotosButton painting={{ sceneId: 'bike', styleId: 'oil' } as Painting} />, {
      device: { ...phoneDevice, openSettings },
    });
    await userEvent.press(screen.getByRole('button', { name: 'Save to Photos' }));
  });

  test('the settings hint shows instead of a success message', async () => {
    expect(await screen.findByText(/Allow it in Settings/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved to Photos')).toBeNull();
  });

  test('the hint opens the system settings', async () => {
    await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
