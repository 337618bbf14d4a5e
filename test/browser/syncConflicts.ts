import { expect } from '@playwright/test';
import type { Account } from './account';
import { ChildDetail } from './childDetail';
import type { Phone } from './phone';

/** Seeds Ada with $10.00 in her Spend jar, and returns her id. */
export function seedSpendJar(account: Account) {
  return account.seed((seed) => {
    seed.family();
    const childId = seed.child('Ada');
    seed.add('jar.add', { childId, jar: 'spend', amountMinor: 1000, note: 'Birthday' });
    return childId;
  });
}

/** Spends $7.00 offline while another device spends $8.00, then opens Needs attention. */
export async function createOverdraftConflict(phone: Phone, account: Account, childId: string) {
  const detail = await ChildDetail.open(phone, 'Ada');
  await phone.setServerReachable(false);
  await detail.submitEntry('Spend', { amount: '7', reason: 'Comic' });
  await detail.expectBalance('Spend', '$3.00');
  await account.seed((seed) => seed.add('jar.spend', { childId, jar: 'spend', amountMinor: 800, note: 'Toy' }));
  await phone.setServerReachable(true);
  await phone.page.reload();
  await phone.button('Review').click();
  await expect(phone.button('Discard')).toBeVisible();
}

/** Creates and approves a chore offline while another device removes its child, then opens Needs attention. */
export async function createRemovedChildConflict(phone: Phone, account: Account, childId: string) {
  await phone.goTo('Chores');
  await phone.setAirplaneMode(true);
  await phone.button('New chore').click();
  await phone.field('Title').fill('Dishes');
  await phone.field('Reward (USD)').fill('2');
  await phone.button('Add chore').click();
  await phone.button('Tick and approve Dishes for Ada').click();
  await expect(phone.text('Done and paid')).toBeVisible();
  await account.seed((seed) => seed.add('child.remove', { childId }));

  await phone.setAirplaneMode(false);
  await phone.goTo('Home');
  await phone.button('Review').click();
  await expect(phone.button('Discard')).toBeVisible();
}
