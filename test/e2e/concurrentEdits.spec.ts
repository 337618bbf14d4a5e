import { seedFamily, selectRadio, toggleCheckbox } from '../browser/choreSteps';
import { expect, test, type Account, type Phone } from '../browser/fixtures';
import { fillLogCash, fillNewQuestline, getRadio } from '../browser/questlineSteps';

/** Removes Ada on another device, and waits until the open form no longer offers her. */
async function removeAda(account: Account, childId: string, phone: Phone) {
  await account.seed((seed) => seed.add('child.remove', { childId }));
  await expect(phone.page.getByRole('checkbox', { name: 'Ada' }).or(getRadio(phone, 'Ada'))).toBeHidden();
}

async function fillChoreForAda(phone: Phone) {
  await phone.goTo('Chores');
  await phone.button('New chore').click();
  await toggleCheckbox(phone, 'Ada');
  await phone.field('Title').fill('Dishes');
  await phone.field('Reward (USD)').fill('2');
}

test('a new chore leaves out a selected child who was removed', async ({ account, openPhone }) => {
  const [adaId, benId] = await account.seed((seed) => [seedFamily(seed), seed.child('Ben')]);
  const phone = await openPhone(account);
  await fillChoreForAda(phone);
  await toggleCheckbox(phone, 'Ben');
  await removeAda(account, adaId, phone);
  await phone.button('Add chore').click();

  await expect.poll(async () => (await account.rows()).chores).toMatchObject([{ childId: benId }]);
});

test('a new chore asks for a child when the only selected one was removed', async ({ account, openPhone }) => {
  const [adaId] = await account.seed((seed) => [seedFamily(seed), seed.child('Ben')]);
  const phone = await openPhone(account);
  await fillChoreForAda(phone);
  await removeAda(account, adaId, phone);
  await phone.button('Add chore').click();

  await expect(phone.text('Choose at least one child.')).toBeVisible();
});

test('a holiday leaves out a selected child who was removed', async ({ account, openPhone }) => {
  const [adaId] = await account.seed((seed) => [seedFamily(seed), seed.child('Ben')]);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await selectRadio(phone, 'Allowance');
  await phone.button(/^Holiday pause/).click();
  await removeAda(account, adaId, phone);
  await phone.button('Pause chores and allowance').click();

  await expect(phone.button('End holiday for Ben')).toBeVisible();
});

test('a new Questline whose owner was removed belongs to the family', async ({ account, openPhone }) => {
  const adaId = await account.seed(seedFamily);
  const phone = await openPhone(account);
  await fillNewQuestline(phone, 'Kite', '20');
  await phone.button('More options').click();
  await selectRadio(phone, 'Ada');
  await removeAda(account, adaId, phone);
  await phone.button('Save').click();

  await expect.poll(async () => (await account.rows()).questlines).toMatchObject([{ title: 'Kite', childId: null }]);
});

test('an amount typed for a deleted Questline can go to another one', async ({ account, openPhone }) => {
  const [, kiteId, tentId] = await account.seed((seed) => [
    seed.family(),
    seed.questline('Kite', 2000),
    seed.questline('Tent', 9000),
  ]);
  const phone = await openPhone(account);
  await fillLogCash(phone, '7');
  await selectRadio(phone, 'Kite');
  await account.seed((seed) => seed.add('questline.delete', { questlineId: kiteId, refund: true }));
  await expect(phone.text('That Questline is no longer there.')).toBeVisible();
  await selectRadio(phone, 'Tent');
  await phone.button('Save').click();

  await expect
    .poll(async () => (await account.rows()).deposits)
    .toMatchObject([{ questlineId: tentId, amountMinor: 700 }]);
});

test('a reward is saved when its minor units equal those from before a currency change', async ({
  account,
  openPhone,
}) => {
  await account.seed((seed) =>
    seed.add('chore.create', { childId: seedFamily(seed), title: 'Dishes', rewardMinor: 200, repeat: 'daily' }),
  );
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await selectRadio(phone, 'All chores');
  await phone.button(/^Dishes/).click();
  await account.seed((seed) => seed.add('family.edit', { currency: 'JPY' }));
  await phone.field('Reward (JPY)').fill('200');
  await phone.button('Save').click();

  await expect(phone.text('¥200 · Every day')).toBeVisible();
});
