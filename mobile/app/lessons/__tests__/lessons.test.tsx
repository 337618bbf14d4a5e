import { screen } from '@testing-library/react-native';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

it('opens a lesson from the list', async () => {
  await renderApp();
  await openDrawerItem('Lessons');
  await pressButton(/, Done$/);
  expect(await screen.findByRole('button', { name: 'Done together' })).toBeOnTheScreen();
});
