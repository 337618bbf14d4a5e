import { expect, PIN, test, type Account, type Phone } from '../browser/fixtures';
import { enterKidMode, exitKidMode, typePin } from '../browser/kidModeSteps';

function seedChildWithChore(account: Account) {
  return account.seed((seed) => {
    seed.family();
    const childId = seed.child('Mia');
    seed.add('chore.create', { childId, title: 'Feed the cat', rewardMinor: 200, repeat: 'none' });
    return childId;
  });
}

function findPainting(phone: Phone, title: string) {
  return phone.page.getByRole('img', { name: `Painting of ${title},` });
}

test('Acceptance check 4: Chore approval', async ({ account, openPhone }) => {
  await seedChildWithChore(account);
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone.button('I did it: Feed the cat').click();
  await expect(phone.text('Waiting for a grown-up')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Save.*\$0\.00/ })).toBeVisible();

  await exitKidMode(phone, PIN);
  await phone.goTo('Chores');
  await phone.button('Approve Feed the cat for Mia').click();
  await phone.goTo('Kids');
  await phone.button(/^Mia/).click();

  await expect(phone.page.getByRole('img', { name: /^Save.*\$2\.00/ })).toBeVisible();
  await expect(phone.button(/^Feed the cat/)).toHaveCount(1);
  await expect
    .poll(async () => (await account.rows()).jarTransactions)
    .toMatchObject([{ kind: 'chore', amountMinor: 200 }]);
});

test('five quick taps mark a chore once', async ({ account, openPhone }) => {
  await seedChildWithChore(account);
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone.button('I did it: Feed the cat').click({ clickCount: 5, delay: 40 });

  await expect(phone.text('Waiting for a grown-up')).toBeVisible();
  await expect.poll(async () => (await account.rows()).choreCompletions).toMatchObject([{ state: 'pending' }]);
});

test('a child unmarks a pending chore', async ({ account, openPhone }) => {
  await seedChildWithChore(account);
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone.button('I did it: Feed the cat').click();
  await phone.button('Take back: Feed the cat').click();

  await expect(phone.button('I did it: Feed the cat')).toBeVisible();
  await expect.poll(async () => (await account.rows()).choreCompletions).toMatchObject([{ state: 'rejected' }]);
});

test("a child's own Questline is shown first", async ({ account, openPhone }) => {
  await account.seed((seed) => {
    seed.family();
    seed.child('Mia');
    seed.questline('Beach trip', 10_000);
    seed.questline('New bike', 10_000, { sceneId: 'bike', childId: seed.child('Ben') });
  });
  const phone = await openPhone(account);
  await enterKidMode(phone);

  await phone.button('Ben').click();
  await expect(findPainting(phone, 'New bike')).toBeVisible();
  await phone.button('Switch profile').click();
  await phone.button('Mia').click();
  await expect(findPainting(phone, 'Beach trip')).toBeVisible();
});

test('the paint added since the last view is animated', async ({ account, openPhone }) => {
  await seedChildWithChore(account);
  const questlineId = await account.seed((seed) => seed.questline('Beach trip', 10_000));
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await exitKidMode(phone, PIN);

  await account.seed((seed) => seed.add('deposit.log', { questlineId, amountMinor: 5000 }));
  await expect(phone.text('$50.00').first()).toBeVisible();
  await enterKidMode(phone);
  await expect(phone.text('You found the whale!')).toBeVisible();
});

test('completing a lesson requires the PIN', async ({ account, openPhone }) => {
  await seedChildWithChore(account);
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone
    .button(/ minutes$/)
    .first()
    .click();
  await phone.button('Done together').click();

  await typePin(phone, '1111');
  await expect(phone.text('Wrong PIN. Try again.')).toBeVisible();
  expect((await account.rows()).lessonProgress).toEqual([]);

  await typePin(phone, PIN);
  await expect(phone.text('Hi, Mia!')).toBeVisible();
  await expect.poll(async () => (await account.rows()).lessonProgress).toHaveLength(1);
});
