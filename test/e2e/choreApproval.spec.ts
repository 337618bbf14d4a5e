import type { ChoreRepeat } from '@paintjar/core';
import type { Locator } from '@playwright/test';
import { expectTotalBalance, seedFamily } from '../browser/choreSteps';
import { expect, test, type Account, type Seed } from '../browser/fixtures';

/** Gives Ada two chores: Dishes for 2.00 and Bins for 0.50. */
function seedChores(seed: Seed, repeat: ChoreRepeat = 'daily', offsetDays = 0) {
  const childId = seedFamily(seed, offsetDays);
  return Object.entries({ Dishes: 200, Bins: 50 }).map(([title, rewardMinor]) => ({
    choreId: seed.add('chore.create', { childId, title, rewardMinor, repeat }),
    rewardMinor,
  }));
}

function seedPendingMarks(seed: Seed, offsetDays = 0) {
  for (const mark of seedChores(seed, 'daily', offsetDays)) seed.add('chore.mark', mark);
}

function tapFiveTimes(button: Locator) {
  return button.click({ clickCount: 5, delay: 20 });
}

async function getAwardedPoints(account: Account) {
  return (await account.rows()).scoreEvents.map(({ points }) => points);
}

test("Home's alert leads to the queue, where approving pays one chore", async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.button(/^2 chores to approve/).click();
  await phone.button('Approve Dishes for Ada').click();

  await expect(phone.text('Ada earned $2.00')).toBeVisible();
  await expect(phone.button('Approve Bins for Ada')).toBeVisible();
  await expectTotalBalance(account, 200);
});

test('rejecting pays nothing and frees the chore', async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button('Reject Dishes for Ada').click();

  await expect(phone.button('Tick and approve Dishes for Ada')).toBeVisible();
  await phone.expectSynced();
  await expectTotalBalance(account, 0);
});

test("rejecting yesterday's mark asks first, because it cannot be marked again", async ({ account, openPhone }) => {
  await account.seed((seed) => seedPendingMarks(seed, -1));
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button('Reject Dishes for Ada').click();
  await expect(phone.page.getByRole('alertdialog')).toContainText("can't tick that one again");
  await phone.button('Reject').click();

  await expect(phone.text('Rejected. Nothing was paid.')).toBeVisible();
});

test('Approve all pays every pending mark', async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button('Approve all · $2.50').click();

  await expect(phone.text('To approve')).toBeHidden();
  await expectTotalBalance(account, 250);
});

test('Undo after Approve all returns every mark to the queue', async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button('Approve all · $2.50').click();
  await phone.button('Undo').click();

  await expect(phone.button('Approve all · $2.50')).toBeVisible();
  await phone.expectSynced();
  await expectTotalBalance(account, 0);
});

test('an undone approval keeps its 3 points, and approving again earns no more', async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button('Approve Dishes for Ada').click();
  await phone.button('Undo').click();
  await expect.poll(async () => (await account.rows()).jarTransactions).toHaveLength(2);
  expect(await getAwardedPoints(account)).toEqual([3]);

  await phone.button('Approve Dishes for Ada').click();
  await expectTotalBalance(account, 200);
  expect(await getAwardedPoints(account)).toEqual([3]);
});

for (const repeat of ['daily', 'none'] as const) {
  test(`five quick taps tick and approve one chore (repeat: ${repeat})`, async ({ account, openPhone }) => {
    await account.seed((seed) => seedChores(seed, repeat));
    const phone = await openPhone(account);
    await phone.goTo('Chores');
    await tapFiveTimes(phone.button('Tick and approve Dishes for Ada'));

    await expect(phone.text('Ada earned $2.00')).toBeVisible();
    await phone.expectSynced();
    await expectTotalBalance(account, 200);
  });
}

test('five quick taps in the queue do not approve the next mark', async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await tapFiveTimes(phone.button('Approve Dishes for Ada'));

  await expect(phone.text('Ada earned $2.00')).toBeVisible();
  await phone.expectSynced();
  await expectTotalBalance(account, 200);
});

test('an offline approval syncs when the connection returns', async ({ account, openPhone }) => {
  await account.seed(seedPendingMarks);
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.setAirplaneMode(true);
  await phone.button('Approve Dishes for Ada').click();
  await expect(phone.text('Done and paid')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expectTotalBalance(account, 200);
});
