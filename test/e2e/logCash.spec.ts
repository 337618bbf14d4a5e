import { expect, PRO, test } from '../browser/fixtures';
import { GOAL_TITLE, seedGoal } from '../browser/questlineSeeds';
import {
  expectPoints,
  expectProgress,
  fillLogCash,
  getRadio,
  logCash,
  openQuestline,
  showDeposits,
} from '../browser/questlineSteps';

test('a usual deposit takes three taps from Home', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);

  await phone.button('Log cash').click();
  await phone.button('$5.00').click();
  await phone.button('Save').click();

  await expect(phone.button(`${GOAL_TITLE}, 5% saved, $95.00 to go`)).toBeVisible();
});

test('a double tap on Save logs one deposit', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await phone.button('Log cash').click();
  for (const key of ['7', 'Decimal point', '2', '5']) await phone.button(key).click();

  await phone.button('Save').dblclick();

  await expect(phone.button('Undo')).toBeVisible();
  await phone.expectSynced();
  expect((await account.rows()).deposits).toMatchObject([{ amountMinor: 725 }]);
});

test('Acceptance check 10: Offline logging', async ({ account, openPhone }) => {
  await seedGoal(account);
  const firstPhone = await openPhone(account);
  const secondPhone = await openPhone(account);
  await expectProgress(firstPhone, 0);
  await expectProgress(secondPhone, 0);

  await firstPhone.setServerReachable(false);
  await firstPhone.setAirplaneMode(true);
  await logCash(firstPhone, '12.00');
  await expectProgress(firstPhone, 12);

  // The browser needs the network to reload the bundle; the API stays unreachable.
  await firstPhone.setAirplaneMode(false);
  await firstPhone.page.reload();
  await expectProgress(firstPhone, 12);
  expect((await account.rows()).deposits).toEqual([]);

  await firstPhone.setAirplaneMode(true);
  await firstPhone.setServerReachable(true);
  await firstPhone.setAirplaneMode(false);
  await firstPhone.expectSynced();

  await secondPhone.page.reload();
  await openQuestline(secondPhone, GOAL_TITLE);
  await expectProgress(secondPhone, 12);
  await expect(await showDeposits(secondPhone)).toHaveText([/Family.*\$12\.00/]);
});

test("a deposit from a child's Save jar moves the money out of that jar", async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);

  await fillLogCash(phone, '10.01');
  await getRadio(phone, "Ada's Save jar").click();
  await phone.button('Save').click();

  await expectProgress(phone, 10);
  await expect(phone.button('Ada, $19.99 in total')).toBeVisible();
});

test('a deposit above the Save balance is refused with the balance named', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);

  await fillLogCash(phone, '30.01');
  await getRadio(phone, "Ada's Save jar").click();
  await phone.button('Save').click();

  await expect(phone.text('The Save jar only has $30.00.')).toBeVisible();
  await expect(phone.field('Amount')).toHaveValue('30.01');
  await getRadio(phone, 'Family').click();
  await expect(phone.text('The Save jar only has $30.00.')).toBeHidden();
});

test('an invalid amount shows its cause and stays in the field', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await phone.button('Log cash').click();

  for (const [amount, expectedError] of [
    ['', /^Enter an amount/],
    ['.', /isn't an amount/],
    ['0', /more than 0/],
    ['-2', /can't be negative/],
    ['1..2', /isn't an amount/],
    ['1.005', /decimals/],
    ['1000000.01', /a million at most/],
  ] as const) {
    await phone.field('Amount').fill(amount);
    await phone.button('Save').click();
    await expect(phone.page.getByRole('alert')).toHaveText(expectedError);
    await expect(phone.field('Amount')).toHaveValue(amount);
  }
  expect((await account.rows()).deposits).toEqual([]);
});

test('amounts are read with a decimal comma, a currency sign or Arabic digits', async ({ account, openPhone }) => {
  await seedGoal(account, { targetMinor: 20_000 });
  const phone = await openPhone(account);

  for (const amount of ['7,25', ' $19.99 ', '١٢٣٫٥٠']) await logCash(phone, amount);

  await expect(phone.text('$150.74 of $200.00')).toBeVisible();
});

test('closing the sheet asks before it discards a typed amount', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await fillLogCash(phone, '12');

  await phone.button('Close').click();
  await phone.button('Keep editing').click();

  await expect(phone.field('Amount')).toHaveValue('12');
});

test('an amount beyond the target offers the exact remainder', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9001 });
  const phone = await openPhone(account);

  await fillLogCash(phone, '25');
  await expect(phone.text("That's $15.01 more than the goal needs.")).toBeVisible();
  await phone.button('Use $9.99').click();

  await expect(phone.field('Amount')).toHaveValue('9.99');
});

test('an amount beyond the target is recorded whole', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9000 });
  const phone = await openPhone(account);

  await logCash(phone, '25');

  await expect(phone.text(/^You saved \$115\.00/)).toBeVisible();
});

test('Undo in the toast removes the deposit and its points', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 1000 });
  const phone = await openPhone(account);
  await logCash(phone, '30');

  await phone.button('Undo').click();

  await expectProgress(phone, 10);
  await expectPoints(phone, 2);
});

test('Undo asks before it reopens a completed goal', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9000 });
  const phone = await openPhone(account);
  await logCash(phone, '10');

  await phone.button('Undo').click();
  await phone.button('Undo and reopen').click();

  await expectProgress(phone, 90);
  await expectPoints(phone, 2);
});

test('a deposit takes a note and an earlier date', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);

  await fillLogCash(phone, '4');
  await phone.button('More options').click();
  await phone.field('Note (optional)').fill('Lemonade stand');
  await phone.page.getByLabel('Date saved').fill('2024-03-05');
  await phone.button('Save').click();

  await expect(await showDeposits(phone)).toHaveText([/Mar 5, 2024 · Lemonade stand/]);
});

test('a future deposit date is refused', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);

  await fillLogCash(phone, '4');
  await phone.button('More options').click();
  await phone.page.getByLabel('Date saved').fill('2199-01-01');
  await phone.button('Save').click();

  await expect(phone.text("That date hasn't come yet.")).toBeVisible();
});

test('with several goals, the one chosen in the sheet gets the deposit and leads Home', async ({
  account,
  openPhone,
}) => {
  await seedGoal(account);
  await account.seed((seed) => seed.questline('New bike', 5000));
  const phone = await openPhone(account, { store: PRO });

  await fillLogCash(phone, '10');
  await getRadio(phone, 'New bike').click();
  await phone.button('Save').click();

  await expectProgress(phone, 20);
  await expect(phone.button(`${GOAL_TITLE}, 0% saved, $100.00 to go`)).toBeVisible();
});

test('the chosen goal still leads Home after a restart', async ({ account, openPhone }) => {
  await seedGoal(account);
  await account.seed((seed) => seed.questline('New bike', 5000));
  const phone = await openPhone(account, { store: PRO });
  await fillLogCash(phone, '10');
  await getRadio(phone, 'New bike').click();
  await phone.button('Save').click();
  await expectProgress(phone, 20);

  await phone.page.reload();
  await expectProgress(phone, 20);
});
