import { screen } from '@testing-library/react-native';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

function isDrawerSwipeEnabled() {
  return screen.UNSAFE_queryAllByProps({ drawerType: 'front', swipeEnabled: true }).length > 0;
}

test('an edge swipe opens the drawer from a section', async () => {
  await renderApp();
  await openDrawerItem('Paint Studio');

  expect(isDrawerSwipeEnabled()).toBe(true);
});

test('the drawer leaves the edge swipe to a section that another screen pushed', async () => {
  await renderApp();
  await pressButton(/^Weekend at the seaside, 52% saved/);
  await pressButton(/Paint Studio/);

  expect(screen.getByLabelText('Describe a look')).toBeOnTheScreen();
  expect(isDrawerSwipeEnabled()).toBe(false);
});
