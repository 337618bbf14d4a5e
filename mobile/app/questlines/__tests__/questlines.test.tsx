import { fireEvent, screen } from '@testing-library/react-native';
import { demoHistory } from '../../../../dev/backend/demo/demoHistory';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

test('logging cash from Home reveals more of the painting', async () => {
  await renderApp();
  await pressButton('Log cash');
  await pressButton('$10.00');
  await pressButton('Save');

  expect(await screen.findByLabelText('Painting of Weekend at the seaside, 58% painted')).toBeOnTheScreen();
});

test('completing the goal from Questline Detail shows the celebration', async () => {
  await renderApp();
  await pressButton(/^Weekend at the seaside, 52% saved/);
  await pressButton('Log cash');
  fireEvent.changeText(screen.getByLabelText('Amount'), '76');
  await pressButton('Save');

  expect(await screen.findByText('Goal reached!')).toBeOnTheScreen();
});

test('saving a new Questline opens its detail screen', async () => {
  await renderApp(demoHistory('UTC').filter(({ kind }) => kind === 'family.create'));
  await pressButton('New Questline');
  fireEvent.changeText(screen.getByLabelText('Title'), 'New bike');
  fireEvent.changeText(screen.getByLabelText('Target amount'), '250');
  await pressButton('Save');

  expect(await screen.findByText('No cash logged yet')).toBeOnTheScreen();
});

test('a gallery painting opens full screen', async () => {
  await renderApp();
  await openDrawerItem('Questlines');
  await pressButton('View A bike for Leo full screen');

  expect(await screen.findByLabelText('Painting of A bike for Leo, 100% painted')).toBeOnTheScreen();
});
