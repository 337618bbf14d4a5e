import { screen } from '@testing-library/react-native';
import { openDrawerItem, renderApp } from '../../../test/renderApp';

it('shows the threshold of the next level', async () => {
  await renderApp();
  await openDrawerItem('Score');
  expect(await screen.findByText(/more to reach Oak at 350$/)).toBeOnTheScreen();
});
