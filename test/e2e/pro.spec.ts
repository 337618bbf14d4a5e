import { DEFAULT_STORE, type StoreSettings } from '../../dev/mobile/billing/storeSettings';
import { accountKey } from '../../mobile/src/sync/storage/keys';
import { expect, PRO, test as base, type Phone } from '../browser/fixtures';
import { createQuestline } from '../browser/questlineSteps';

const PRICE = /\$\d/;
const HOUR_MS = 3_600_000;

const test = base.extend<{ openSettings: (store?: Partial<StoreSettings>) => Promise<Phone> }>({
  openSettings: async ({ account, openPhone }, provide) => {
    await account.seed((seed) => {
      seed.family();
      seed.questline('Seaside trip', 10_000);
    });
    await provide(async (store) => {
      const phone = await openPhone(account, { store });
      await phone.goTo('Settings');
      return phone;
    });
  },
});

function openPaywall(phone: Phone) {
  return phone.button(/^Free plan/).click();
}

test('Acceptance check 7: Plans fail to load', async ({ openSettings }) => {
  const phone = await openSettings({ delayMs: HOUR_MS });
  await phone.setServerReachable(false);
  const startedAtMs = Date.now();
  await openPaywall(phone);

  await expect(phone.text("Couldn't load plans — Try again")).toBeVisible();
  expect(Date.now() - startedAtMs).toBeGreaterThanOrEqual(10_000);
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.text(PRICE)).toHaveCount(0);
});

test('Acceptance check 8: Pro survives restart', async ({ account, openSettings }) => {
  const phone = await openSettings(PRO);
  await expect(phone.button(/^Pro, annual/)).toBeVisible();
  const staleCache = { ...DEFAULT_STORE.entitlement, checkedAt: new Date().toISOString(), hasHadPro: true };
  await phone.write('storage', accountKey(account.userId, 'entitlement'), JSON.stringify(staleCache));

  await phone.page.reload();
  await createQuestline(phone, 'New bike', '100');
  await expect.poll(() => account.rows()).toMatchObject({ questlines: [{ status: 'active' }, { status: 'active' }] });
});

test('Try again shows the plans once the store responds', async ({ account, openSettings }) => {
  const phone = await openSettings({ isFailing: true });
  await openPaywall(phone);
  await expect(phone.text("Couldn't load plans — Try again")).toBeVisible();

  await phone.setStore(account, {});
  await phone.button('Try again').click();
  await expect(phone.page.getByRole('radio', { name: /^Annual.*7-day free trial \$29\.99 a year/ })).toBeChecked();
  await expect(phone.page.getByRole('radio', { name: /^Monthly.*\$3\.99 a month/ })).toBeVisible();
});

test('the Paywall shows no price until the device is online', async ({ openSettings }) => {
  const phone = await openSettings();
  await phone.setAirplaneMode(true);
  await openPaywall(phone);
  await expect(phone.text('Connect to see plans and prices.')).toBeVisible();
  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.text(PRICE)).toHaveCount(0);

  await phone.setAirplaneMode(false);
  await expect(phone.text('$29.99')).toBeVisible();
});

test('starting the trial enables Pro and closes the Paywall', async ({ openSettings }) => {
  const phone = await openSettings();
  await openPaywall(phone);
  await expect(phone.text('7 days free, then $29.99 a year. Renews until you cancel.')).toBeVisible();
  await phone.button('Start free trial').click();
  await expect(phone.button(/^Pro, free trial Trial ends/)).toBeVisible();
});

test('an account without a trial is billed today for the selected plan', async ({ openSettings }) => {
  const phone = await openSettings({ plans: DEFAULT_STORE.plans.map((plan) => ({ ...plan, trialDays: 0 })) });
  await openPaywall(phone);
  await phone.page.getByRole('radio', { name: /^Monthly/ }).click();
  await expect(phone.text('$3.99 a month, billed today. Renews until you cancel.')).toBeVisible();
  await phone.button('Subscribe').click();
  await expect(phone.button(/^Pro, monthly Renews/)).toBeVisible();
});

for (const [purchases, expectedMessage] of [
  ['cancel', /^Purchase cancelled/],
  ['fail', /^The purchase didn't go through/],
] as const) {
  test(`a purchase that ends in "${purchases}" is reported and leaves the family on Free`, async ({ openSettings }) => {
    const phone = await openSettings({ purchases });
    await openPaywall(phone);
    await phone.button('Start free trial').click();
    await expect(phone.text(expectedMessage)).toBeVisible();
    await phone.button('Back').click();
    await expect(phone.button(/^Free plan/)).toBeVisible();
  });
}

test('restore enables a subscription that was bought on another device', async ({ account, openSettings }) => {
  const phone = await openSettings();
  await openPaywall(phone);
  await phone.setStore(account, PRO);
  await phone.button('Restore purchases').click();
  await expect(phone.button(/^Pro, annual/)).toBeVisible();
});

test('restore reports that there is no subscription', async ({ openSettings }) => {
  const phone = await openSettings();
  await openPaywall(phone);
  await phone.button('Restore purchases').click();
  await expect(phone.text('The store has no active subscription for this account.')).toBeVisible();
});

test('cached Pro stays on when the store fails at launch', async ({ account, openSettings }) => {
  const phone = await openSettings(PRO);
  await expect(phone.button(/^Pro, annual/)).toBeVisible();
  await phone.setStore(account, { isFailing: true });
  await phone.page.reload();
  await phone.goTo('Settings');
  await expect(phone.button(/^Pro, annual/)).toBeVisible();
});

test('Settings reports a lapsed subscription', async ({ account, openSettings }) => {
  const phone = await openSettings(PRO);
  await expect(phone.button(/^Pro, annual/)).toBeVisible();
  await phone.setStore(account, {});
  await phone.page.reload();
  await phone.goTo('Settings');
  await expect(phone.button(/^Pro has ended/)).toBeVisible();
});

test('the dev billing panel sets the entitlement', async ({ openSettings }) => {
  const phone = await openSettings();
  await phone.page.addInitScript(() =>
    Object.defineProperty(globalThis, 'PAINTJAR_HIDE_DEV_TOOLS', { get: () => false, set() {} }),
  );
  await phone.page.reload();
  await phone.goTo('Settings');

  await phone.button('Dev billing').click();
  await phone.page.getByRole('radio', { name: 'monthly' }).click();
  await phone.button('Close').click();
  await expect(phone.button(/^Pro, monthly/)).toBeVisible();
});
