import { fireEvent, screen } from '@testing-library/react-native';
import { ChangeLog, hashPin } from '../../../../dev/backend/demo/changeLog';
import type { BillingService } from '../../../src/services/billing';
import { openDrawerItem, pressButton, renderApp } from '../../../test/renderApp';

const proBilling: BillingService = {
  identify: async () => undefined,
  getEntitlement: async () => ({ isPro: true, plan: 'annual', inTrial: false, expiresAt: null }),
  loadPlans: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
};

async function openChildDetail() {
  const log = new ChangeLog(new Date(Date.now() - 5000).toISOString());
  log.add('family.create', { name: 'Test', currency: 'USD', timeZone: 'UTC', pinHash: hashPin('1234') });
  const childId = log.add('child.add', { name: 'Ada', colour: '#2bb5ad' });
  log.add('jar.add', { childId, jar: 'save', amountMinor: 10_000, note: 'Piggy bank' });
  await renderApp(log.changes, { billing: proBilling });
  await openDrawerItem('Kids');
  await screen.findByRole('button', { name: 'Edit Ada' });
  await pressButton('Ada, $100.00 in total');
}

test('adding money updates the jar', async () => {
  await openChildDetail();
  await pressButton('Add');
  await pressButton('5');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Birthday');
  await pressButton('Add money');

  expect(await screen.findByLabelText('Save jar, $105.00')).toBeOnTheScreen();
});

test('Interest Studio shows the next payment for the selected rate', async () => {
  await openChildDetail();
  await pressButton(/^Interest/);
  fireEvent.press(await screen.findByRole('radio', { name: '5%' }));

  expect(await screen.findByText('$5.00')).toBeOnTheScreen();
});
