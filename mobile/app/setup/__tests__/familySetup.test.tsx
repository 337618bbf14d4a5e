import { familyOf } from '@paintjar/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { useFamilyStore } from '../../../src/stores/familyStore';
import { pressButton, renderApp } from '../../../test/renderApp';

test('an account without a family goes through Family Setup to Home', async () => {
  await renderApp([]);
  fireEvent.changeText(await screen.findByLabelText('Family name'), 'The Okafors');
  await pressButton('Continue');
  for (const digit of '2580'.repeat(2)) await pressButton(digit);
  await pressButton('Start saving');

  expect(await screen.findByText('Set your first family goal')).toBeOnTheScreen();
  expect(familyOf(useFamilyStore.getState().state)?.name).toBe('The Okafors');
});
