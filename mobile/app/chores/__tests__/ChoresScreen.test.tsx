import { fireEvent, screen } from '@testing-library/react-native';
import { describeSchedule } from '../../../src/components/features/chores/describeSchedule';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

async function renderTab(name: string) {
  await renderApp();
  await openDrawerItem('Chores');
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('approves a mark from the queue', async () => {
  await renderTab('Today');
  await pressButton('Approve Feed the cat for Leo');
  expect(await screen.findByText('Leo earned $0.50')).toBeOnTheScreen();
});

it("fills the edit form with the chore's values", async () => {
  await renderTab('All chores');
  await pressButton(/^Take out the bins/);
  expect(screen.getByLabelText('Reward (USD)')).toHaveDisplayValue('1.50');
  expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
});

it('disables a starter chore that the child already has', async () => {
  await renderTab('All chores');
  await pressButton(/^Pick starter chores/);
  expect(screen.getByRole('checkbox', { name: /^Wash the dishes/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /^Walk the dog/ })).toBeEnabled();
});

it("fills the allowance form with the child's terms", async () => {
  await renderTab('Allowance');
  await pressButton(/\$4\.00 every Saturday/);
  expect(screen.getByLabelText('Amount each week (USD)')).toHaveDisplayValue('4.00');
  expect(screen.getByRole('radio', { name: 'Saturday' })).toBeChecked();
});

it('preselects every child for a holiday', async () => {
  await renderTab('Allowance');
  await pressButton(/^Holiday pause/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it.each([
  [[], 'Every day'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 7], 'Weekends'],
  [[1, 3], 'Mon, Wed'],
])('describes a daily chore on weekdays %j as "%s"', (weekdays, expected) => {
  expect(describeSchedule({ repeat: 'daily', weekdays })).toBe(expected);
});
