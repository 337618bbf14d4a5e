import { expect, test as base, type Phone } from '../browser/fixtures';
import { pressDialogButton } from '../browser/settingsActions';
import { createOverdraftConflict, createRemovedChildConflict, seedSpendJar } from '../browser/syncConflicts';

const REFUSED_CHANGE = "Spend $7.00 from Ada's Spend jar";

const test = base.extend<{ childId: string; phone: Phone }>({
  childId: async ({ account }, provide) => provide(await seedSpendJar(account)),
  phone: async ({ account, childId, openPhone }, provide) => {
    const phone = await openPhone(account);
    await createOverdraftConflict(phone, account, childId);
    await provide(phone);
  },
});

test('a refused change is listed with its reason', async ({ phone }) => {
  await expect(phone.text(REFUSED_CHANGE)).toBeVisible();
  await expect(phone.text('The Spend jar only had $2.00.')).toBeVisible();
});

test('a change that is refused again stays in the list', async ({ phone }) => {
  await phone.button('Try again').click();
  await expect(phone.text("That still can't be saved.")).toBeVisible();
  await expect(phone.text(REFUSED_CHANGE)).toBeVisible();
});

test('Try again saves the change once the jar holds enough', async ({ account, childId, phone }) => {
  await account.seed((seed) => seed.add('jar.add', { childId, jar: 'spend', amountMinor: 600, note: 'Top-up' }));
  await phone.button('Try again').click();
  await expect(phone.text('That change is saved now.')).toBeVisible();
  expect((await account.rows()).jars.find(({ kind }) => kind === 'spend')?.balanceMinor).toBe(100);
});

test('a discarded change stays gone after a restart', async ({ phone }) => {
  await phone.button('Discard').click();
  await pressDialogButton(phone, 'Discard');
  await expect(phone.button('Sync now')).toBeVisible();
  await phone.page.reload();
  await phone.expectSynced();
});

test('sign-out counts a refused change as unsynced', async ({ phone }) => {
  await phone.button('Back').click();
  await phone.goTo('Settings');
  await phone.button(/^Sign out/).click();
  await expect(phone.text("1 change hasn't been synced")).toBeVisible();
});

test('a change that depends on a refused one is listed under it', async ({ account, childId, openPhone }) => {
  const phone = await openPhone(account);
  await createRemovedChildConflict(phone, account, childId);
  await expect(phone.text('1 later change depends on it')).toBeVisible();
  await expect(phone.text("Mark a removed child's chore “Dishes” as done, for $2.00")).toBeVisible();
});
