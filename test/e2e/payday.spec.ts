import { ChildDetail } from '../browser/childDetail';
import { expect, test, type Account, type Seed } from '../browser/fixtures';

function addApprovedChore(seed: Seed, childId: string, rewardMinor: number) {
  const choreId = seed.add('chore.create', { childId, title: 'Dishes', rewardMinor, repeat: 'none' });
  seed.add('chore.mark', { choreId, rewardMinor, approve: true });
}

/** The parent owes Ada 2.00 in chore pay and the Kite Questline a 5.00 match. Returns Ada's id. */
function seedPayday(account: Account) {
  return account.seed((seed) => {
    seed.family();
    const childId = seed.child('Ada');
    addApprovedChore(seed, childId, 200);
    const questlineId = seed.questline('Kite', 10_000, { matchPercent: 50 });
    seed.add('deposit.log', { questlineId, amountMinor: 1000, withMatch: true });
    return childId;
  });
}

async function getServerOwedAmounts(account: Account) {
  const { jars, questlines } = await account.rows();
  return { save: jars.find(({ kind }) => kind === 'save')?.owedMinor, questline: questlines[0].owedMinor };
}

test('one tap marks everything as handed over', async ({ account, openPhone }) => {
  await seedPayday(account);
  const phone = await openPhone(account);
  await expect(phone.text('Payday: $7.00 to hand over')).toBeVisible();
  await phone.button('Mark all as handed over').click();

  await expect(phone.button(/^Payday/)).toBeHidden();
  await expect.poll(() => getServerOwedAmounts(account)).toEqual({ save: 0, questline: 0 });
});

test('Undo in the toast makes the cash owed again', async ({ account, openPhone }) => {
  await seedPayday(account);
  const phone = await openPhone(account);
  await phone.button('Mark all as handed over').click();
  await phone.button('Undo').click();

  await expect(phone.text('Payday: $7.00 to hand over')).toBeVisible();
  await phone.expectSynced();
  expect(await getServerOwedAmounts(account)).toEqual({ save: 200, questline: 500 });
});

test('Payday is visible on Home without scrolling', async ({ account, openPhone }) => {
  await seedPayday(account);
  const phone = await openPhone(account);
  await expect(phone.button('Mark all as handed over')).toBeInViewport({ ratio: 1 });
});

test('five quick taps on one child do not pay the next row', async ({ account, openPhone }) => {
  await seedPayday(account);
  const phone = await openPhone(account);
  await phone.button(/^Payday/).click();
  await phone.button('Mark $2.00 as handed over to Ada').click({ clickCount: 5, delay: 20 });

  await expect(phone.text('$2.00 handed over')).toBeVisible();
  await phone.expectSynced();
  expect(await getServerOwedAmounts(account)).toEqual({ save: 0, questline: 500 });
});

test('paying one child leaves the Questline owed', async ({ account, openPhone }) => {
  await seedPayday(account);
  const phone = await openPhone(account);
  await phone.button(/^Payday/).click();
  await phone.button('Mark $2.00 as handed over to Ada').click();

  await expect(phone.text('Payday: $5.00 to hand over')).toBeVisible();
  await expect.poll(() => getServerOwedAmounts(account)).toEqual({ save: 0, questline: 500 });
});

test("marks a child's cash as handed over from Child Detail", async ({ account, openPhone }) => {
  await seedPayday(account);
  const phone = await openPhone(account);
  await ChildDetail.open(phone, 'Ada');
  await expect(phone.text('$2.00 to hand over')).toBeVisible();
  await phone.button('Mark handed over').click();

  await expect.poll(() => getServerOwedAmounts(account)).toEqual({ save: 0, questline: 500 });
});

test('two phones marking the same payday clear it once', async ({ account, openPhone }) => {
  const childId = await seedPayday(account);
  const phones = [await openPhone(account), await openPhone(account)];
  for (const phone of phones) {
    await expect(phone.text('Payday: $7.00 to hand over')).toBeVisible();
    await phone.setAirplaneMode(true);
    await phone.button('Mark all as handed over').click();
    await expect(phone.button(/^Payday/)).toBeHidden();
  }
  // Neither phone has seen this pay, so a mark that was applied twice would reduce it.
  await account.seed((seed) => addApprovedChore(seed, childId, 300));
  for (const phone of phones) {
    await phone.setAirplaneMode(false);
    await phone.expectSynced();
  }

  expect(await getServerOwedAmounts(account)).toEqual({ save: 300, questline: 0 });
  for (const phone of phones) await expect(phone.text('Payday: $3.00 to hand over')).toBeVisible();
});
