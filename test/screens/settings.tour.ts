import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { expect, test } from '../browser/fixtures';
import { pressDialogButton, renameFamily } from '../browser/settingsActions';
import { createOverdraftConflict, createRemovedChildConflict, seedSpendJar } from '../browser/syncConflicts';
import { shoot } from './shoot';

test('Settings', async ({ account, openPhone }) => {
  await account.push(demoHistory('America/New_York'));
  const phone = await openPhone(account, { timezoneId: 'America/New_York' });
  await phone.goTo('Settings');
  await shoot(phone.page, 'settings');

  await phone.page.getByRole('switch', { name: 'Weekly reminder' }).click();
  await phone.button('Terms of use').scrollIntoViewIfNeeded();
  await shoot(phone.page, 'settings-reminder');

  await phone.button('What Paintjar stores').click();
  await shoot(phone.page, 'settings-privacy');
  await phone.button('Back').click();

  await phone.button('Delete account').click();
  await shoot(phone.page, 'settings-delete-account');
});

test('currency and time zone search', async ({ account, openPhone }) => {
  await account.push(demoHistory('America/New_York'));
  const phone = await openPhone(account, { timezoneId: 'America/New_York' });
  await phone.goTo('Settings');
  await phone.button(/^Time zone/).click();
  await shoot(phone.page, 'settings-time-zone');
  await phone.button('Close').click();

  await phone.button(/^Currency/).click();
  await phone.field('Search').fill('kr');
  await phone.page.getByRole('radio', { name: /^Won/ }).click();
  await expect(phone.text(/would lose a fraction/)).toBeVisible();
  await shoot(phone.page, 'settings-currency-refused');

  await phone.page.getByRole('radio', { name: /^Swedish Krona/ }).click();
  await shoot(phone.page, 'settings-currency-confirm');
});

test('sync states', async ({ account, openPhone }) => {
  const childId = await seedSpendJar(account);
  const phone = await openPhone(account);
  await createOverdraftConflict(phone, account, childId);
  await shoot(phone.page, 'sync-attention');

  await phone.button('Discard').click();
  await pressDialogButton(phone, 'Discard');
  await phone.button('Back').click();
  await phone.goTo('Settings');
  await phone.setServerReachable(false);
  await renameFamily(phone, 'The Okafors');
  await phone.button('Offline').click();
  await shoot(phone.page, 'sync-offline');

  await phone.button('Back').click();
  await phone.button(/^Sign out/).click();
  await shoot(phone.page, 'settings-sign-out-unsynced');
});

test('a refused change with a dependant', async ({ account, openPhone }) => {
  const childId = await seedSpendJar(account);
  const phone = await openPhone(account);
  await createRemovedChildConflict(phone, account, childId);
  await shoot(phone.page, 'sync-attention-dependants');
});
