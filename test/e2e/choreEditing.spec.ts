import { formatDay, getDay, seedFamily, selectRadio, toggleCheckbox } from '../browser/choreSteps';
import { expect, test, type Phone, type Seed } from '../browser/fixtures';

function seedChore(seed: Seed) {
  const childId = seedFamily(seed);
  return seed.add('chore.create', { childId, title: 'Dishes', rewardMinor: 200, repeat: 'daily' });
}

async function fillNewChore(phone: Phone, title: string, reward: string) {
  await phone.goTo('Chores');
  await phone.button('New chore').click();
  await phone.field('Title').fill(title);
  await phone.field('Reward (USD)').fill(reward);
}

async function openChore(phone: Phone, title: string) {
  await phone.goTo('Chores');
  await selectRadio(phone, 'All chores');
  await phone.button(new RegExp(`^${title}`)).click();
}

test('a parent creates a chore', async ({ account, openPhone }) => {
  const childId = await account.seed(seedFamily);
  const phone = await openPhone(account);
  await fillNewChore(phone, ' Wash the car ', '2,50');
  await selectRadio(phone, 'Car');
  await selectRadio(phone, 'Weekly');
  await phone.button('Add chore').click();

  await expect(phone.text('$2.50 · Once a week')).toBeVisible();
  await expect
    .poll(async () => (await account.rows()).chores)
    .toMatchObject([{ childId, title: 'Wash the car', rewardMinor: 250, repeat: 'weekly', icon: 'car' }]);
});

test('an invalid chore shows each error and keeps the input', async ({ account, openPhone }) => {
  await account.seed((seed) => [seedFamily(seed), seed.child('Ben')]);
  const phone = await openPhone(account);
  await fillNewChore(phone, ' ', '1..2');
  await phone.button('Add chore').click();

  await expect(phone.page.getByRole('alert')).toHaveText([
    'Choose at least one child.',
    'Enter a title.',
    /^That isn't an amount/,
  ]);
  await expect(phone.field('Reward (USD)')).toHaveValue('1..2');
});

test('closing a half-filled chore form asks first', async ({ account, openPhone }) => {
  await account.seed(seedFamily);
  const phone = await openPhone(account);
  await fillNewChore(phone, 'Dishes', '');
  await phone.button('Close').click();
  await phone.button('Keep editing').click();

  await expect(phone.field('Title')).toHaveValue('Dishes');
});

test('one chore is given to several children at once', async ({ account, openPhone }) => {
  await account.seed((seed) => [seedFamily(seed), seed.child('Ben'), seed.child('Cleo')]);
  const phone = await openPhone(account);
  await fillNewChore(phone, 'Make the bed', '1');
  await toggleCheckbox(phone, 'Ada');
  await toggleCheckbox(phone, 'Cleo');
  await phone.button('Add chore').click();

  await expect(phone.button('Tick and approve Make the bed for Ada')).toBeVisible();
  await expect(phone.button('Tick and approve Make the bed for Cleo')).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Ben' })).toContainText('Nothing to do today');
});

test('a chore on chosen weekdays is due only on those days', async ({ account, openPhone }) => {
  await account.seed(seedFamily);
  const phone = await openPhone(account);
  await fillNewChore(phone, 'Bins', '1');
  await phone.button('Choose days').click();
  await toggleCheckbox(phone, formatDay(1, { weekday: 'long' }));
  await phone.button('Add chore').click();
  await expect(phone.text('Nothing to do today')).toBeVisible();

  await openChore(phone, 'Bins');
  await toggleCheckbox(phone, formatDay(0, { weekday: 'long' }));
  await phone.button('Save').click();
  await selectRadio(phone, 'Today');
  await expect(phone.button('Tick and approve Bins for Ada')).toBeVisible();
});

test('a parent edits a chore', async ({ account, openPhone }) => {
  await account.seed(seedChore);
  const phone = await openPhone(account);
  await openChore(phone, 'Dishes');
  await phone.field('Title').fill('Dry the dishes');
  await phone.field('Reward (USD)').fill('3');
  await selectRadio(phone, 'Once');
  await phone.button('Save').click();

  await expect(phone.button('Dry the dishes $3.00 · Once')).toBeVisible();
});

test("an edit preserves another device's edit of a different field", async ({ account, openPhone }) => {
  const choreId = await account.seed(seedChore);
  const phone = await openPhone(account);
  await openChore(phone, 'Dishes');
  await account.seed((seed) => seed.add('chore.edit', { choreId, rewardMinor: 900 }));
  await phone.field('Title').fill('Dry the dishes');
  await phone.button('Save').click();

  await expect
    .poll(async () => (await account.rows()).chores)
    .toMatchObject([{ title: 'Dry the dishes', rewardMinor: 900 }]);
});

test('removing a chore warns of its pending mark and drops it', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.add('chore.mark', { choreId: seedChore(seed), rewardMinor: 200 }));
  const phone = await openPhone(account);
  await openChore(phone, 'Dishes');
  await phone.button('Remove chore').click();
  await expect(phone.page.getByRole('alertdialog')).toContainText("waiting for approval won't be paid");
  await phone.button('Remove').click();

  await expect(phone.text('No chores yet')).toBeVisible();
  await expect.poll(async () => (await account.rows()).choreCompletions).toEqual([]);
});

test("starter chores match the child's age", async ({ account, openPhone }) => {
  const birthYear = Number(getDay(0).slice(0, 4)) - 4;
  await account.seed((seed) => seedFamily(seed, 0, { birthYear }));
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button('Pick starter chores').click();
  await toggleCheckbox(phone, 'Tidy the toys');
  await toggleCheckbox(phone, 'Water the plants');
  await phone.field('Reward for each (USD)').fill('0.25');
  await phone.button('Add 2 chores').click();

  await expect(phone.button(/^Tick and approve/)).toContainText([
    'Tidy the toys$0.25 · Every day',
    'Water the plants$0.25 · Once a week',
  ]);
});
