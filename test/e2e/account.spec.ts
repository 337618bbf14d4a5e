import { Account, expect, PIN, test as base, type Phone } from '../browser/fixtures';
import {
  addChild,
  listAccountKeys,
  pressDialogButton,
  renameFamily,
  answerPinPrompt,
} from '../browser/settingsActions';

const test = base.extend<{ phone: Phone }>({
  phone: async ({ account, openPhone }, provide) => {
    await account.seed((seed) => seed.family());
    const phone = await openPhone(account);
    await phone.goTo('Settings');
    await provide(phone);
  },
});

/** Queues a `child.add`, then ends the phone's session on the server before the change is sent. */
async function expireSessionWithUnsentChild(phone: Phone, account: Account, childName: string) {
  const request = await phone.page.waitForRequest((request) => 'authorization' in request.headers());
  await phone.setAirplaneMode(true);
  await addChild(phone, childName);
  await fetch(`${account.server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: request.headers().authorization },
  });
  await phone.setAirplaneMode(false);
  await expect(phone.text(/^Please sign in again/)).toBeVisible();
}

async function deleteAccount(phone: Phone) {
  await phone.button('Delete account').click();
  await expect(phone.text(/You must cancel that in your app store/)).toBeVisible();
  await pressDialogButton(phone, 'Delete');
  await answerPinPrompt(phone, 'Enter your PIN to delete the account', PIN);
}

test('sign-out erases the family from the device', async ({ account, phone }) => {
  expect(await listAccountKeys(phone, account.userId)).not.toEqual([]);
  await phone.button(/^Sign out/).click();
  await pressDialogButton(phone, 'Sign out');
  await expect(phone.button('Send code')).toBeVisible();
  await expect.poll(() => listAccountKeys(phone, account.userId)).toEqual([]);
});

test('sign-out counts the unsynced changes, and staying keeps them', async ({ account, phone }) => {
  await phone.setAirplaneMode(true);
  await renameFamily(phone, 'The Okafors');
  await addChild(phone, 'Ada');
  await phone.button(/^Sign out/).click();
  await expect(phone.text("2 changes haven't been synced")).toBeVisible();

  await pressDialogButton(phone, 'Stay signed in');
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => account.rows())
    .toMatchObject({ families: [{ name: 'The Okafors' }], children: [{ name: 'Ada' }] });
});

test('signing out anyway discards the unsynced changes', async ({ account, phone }) => {
  await phone.setAirplaneMode(true);
  await addChild(phone, 'Ada');
  await phone.button(/^Sign out/).click();
  await pressDialogButton(phone, 'Sign out anyway');
  await expect(phone.button('Send code')).toBeVisible();

  await phone.setAirplaneMode(false);
  await phone.signIn(account);
  await phone.expectSynced();
  expect((await account.rows()).children).toEqual([]);
});

test('after a 401 the same account sends its outbox once', async ({ account, phone }) => {
  await expireSessionWithUnsentChild(phone, account, 'Ada');
  await phone.page.reload();
  await phone.signIn(account);
  await phone.expectSynced();
  expect((await account.rows()).children).toMatchObject([{ name: 'Ada' }]);
});

test('after a 401 another account neither sees nor sends the outbox', async ({ account, phone, server }) => {
  const otherAccount = await Account.create(server);
  await otherAccount.seed((seed) => seed.family({ name: 'The Neighbours' }));
  await expireSessionWithUnsentChild(phone, account, 'Ada');

  await phone.signIn(otherAccount);
  await phone.goTo('Settings');
  await phone.expectSynced();
  await expect(phone.button('Family name The Neighbours')).toBeVisible();
  await expect(phone.button('Ada')).toHaveCount(0);
  expect((await otherAccount.rows()).children).toEqual([]);
  expect((await account.rows()).children).toEqual([]);
});

test('account deletion erases the family from a second device too', async ({ account, openPhone, phone }) => {
  const secondPhone = await openPhone(account);
  await secondPhone.expectSynced();
  await deleteAccount(phone);

  for (const device of [phone, secondPhone]) {
    await expect(device.text(/^The account has been deleted/)).toBeVisible();
    await expect.poll(() => listAccountKeys(device, account.userId)).toEqual([]);
  }
});

test('account deletion erases nothing while offline', async ({ account, phone }) => {
  await phone.setAirplaneMode(true);
  await deleteAccount(phone);
  await expect(phone.text("You're offline. Connect and try again.")).toBeVisible();
  await expect(phone.button('Family name The Testers')).toBeVisible();
  expect((await account.rows()).families).toHaveLength(1);
});
