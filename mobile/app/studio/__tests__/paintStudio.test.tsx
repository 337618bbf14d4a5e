import { act, fireEvent, screen } from '@testing-library/react-native';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openDrawerItem('Paint Studio');
});

test('applying a preset changes the current style', async () => {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Chalk' })));
  await pressButton('Apply');

  expect(await screen.findByLabelText('Weekend at the seaside in Chalk')).toBeOnTheScreen();
});

test('an example is appended to typed text', async () => {
  fireEvent.changeText(screen.getByLabelText('Describe a look'), 'Purple sea');
  await pressButton('Rainbow and butterflies');

  expect(screen.getByLabelText('Describe a look')).toHaveDisplayValue('Purple sea, rainbow and butterflies');
});
