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
