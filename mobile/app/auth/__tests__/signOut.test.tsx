import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../../src/stores/sessionStore';
import { pressButton, renderApp } from '../../../test/renderApp';

it('removes an Undo toast when the session ends', async () => {
  await renderApp();
  await pressButton('Mark all as handed over');
  await screen.findByRole('button', { name: 'Undo' });
  await act(signOut);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
