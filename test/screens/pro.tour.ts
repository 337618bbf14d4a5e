import { expect, test } from '../browser/fixtures';
import { shoot } from './shoot';

test('Paywall', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account, { store: { isFailing: true } });
  await phone.goTo('Settings');
  await phone.button(/^Free plan/).click();
  await expect(phone.button('Try again')).toBeVisible();
  await shoot(phone.page, 'paywall-load-failed');

  await phone.setStore(account, { purchases: 'fail' });
  await phone.button('Try again').click();
  await expect(phone.text('$29.99')).toBeVisible();
  await shoot(phone.page, 'paywall');

  await phone.button('Start free trial').click();
  await expect(phone.text(/^The purchase didn't go through/)).toBeVisible();
  await phone.button('Terms').scrollIntoViewIfNeeded();
  await shoot(phone.page, 'paywall-purchase-failed');

  await phone.setStore(account, {});
  await phone.button('Start free trial').click();
  await phone.button(/^Pro, free trial/).click();
  await expect(phone.text(/^Pro is on/)).toBeHidden();
  await shoot(phone.page, 'paywall-subscribed');
});
