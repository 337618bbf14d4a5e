import { act, fireEvent, screen } from '@testing-library/react-native';
import { signOut } from '../../../src/stores/sessionStore';
import { pressButton, renderApp } from '../../../test/renderApp';

it('shows the offline message when the code request fails', async () => {
  await renderApp();
  await act(signOut);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'parent@example.test');
  await pressButton('Send code');
  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});
