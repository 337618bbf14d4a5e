import { screen } from '@testing-library/react-native';
import { LocalBilling } from '../../../../dev/mobile/billing/LocalBilling';
import { phoneDevice } from '../../../src/device';
import type { BillingService } from '../../../src/services/billing';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

async function openPaywall(billing?: BillingService) {
  await renderApp(undefined, { billing });
  await openDrawerItem('Settings');
  await pressButton(/Free plan/);
}

test('the Paywall shows the prices that the BillingService returns', async () => {
  await openPaywall(new LocalBilling(phoneDevice));
  expect(await screen.findByText('$29.99', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(screen.getByText('$3.99')).toBeOnTheScreen();
});

test('without a BillingService the Paywall shows no price', async () => {
  await openPaywall();
  expect(screen.getByText('Plans are unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/\$\d/)).toBeNull();
});
