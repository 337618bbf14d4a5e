import type { Locator } from '@playwright/test';
import { ChildDetail } from '../browser/childDetail';
import { expect, test as base, type Phone } from '../browser/fixtures';

/** `phone` is 320 points wide, and its family's amounts read like "JOD 32.550". */
const test = base.extend<{ phone: Phone }>({
  phone: async ({ account, openPhone }, provide) => {
    await account.seed((seed) => {
      seed.family({ currency: 'JOD' });
      seed.questline('Tent', 150_000);
      seed.add('jar.add', { childId: seed.child('Ada'), jar: 'save', amountMinor: 32_550, note: 'Gift' });
    }, 'JOD');
    await provide(await openPhone(account, { viewport: { width: 320, height: 568 } }));
  },
});

function countRows(items: Locator) {
  return items.evaluateAll((elements) => new Set(elements.map((element) => element.getBoundingClientRect().top)).size);
}

test('the quick amounts fit in one row', async ({ phone }) => {
  await phone.button('Log cash').click();
  await expect.poll(() => countRows(phone.button(/^JOD\s[\d.]+$/))).toBe(1);
});

test('the three jars fit in one row', async ({ phone }) => {
  await ChildDetail.open(phone, 'Ada');
  await expect.poll(() => countRows(phone.page.getByRole('img', { name: / jar, JOD/ }))).toBe(1);
});
