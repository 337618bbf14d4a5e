import {
  expectTotalBalance,
  formatDay,
  getDay,
  seedAllowance,
  seedFamily,
  selectRadio,
  setSeedDay,
} from '../browser/choreSteps';
import { expect, test, type Phone } from '../browser/fixtures';

const SHORT_DATE = { day: 'numeric', month: 'short' } as const;

function getPaymentDateText(phone: Phone, prefix: 'First' | 'Next', offsetDays: number) {
  return phone.text(new RegExp(`^${prefix} payment: .*${formatDay(offsetDays, SHORT_DATE)}\\b`));
}

async function openAllowanceTab(phone: Phone) {
  await phone.goTo('Chores');
  await selectRadio(phone, 'Allowance');
}

test("an allowance set up for today's weekday first pays in seven days", async ({ account, openPhone }) => {
  await account.seed(seedFamily);
  const phone = await openPhone(account);
  const weekday = formatDay(0, { weekday: 'long' });
  await openAllowanceTab(phone);
  await phone.button('Ada Set up a weekly allowance').click();
  await phone.field('Amount each week (USD)').fill('5');
  await selectRadio(phone, weekday);
  await expect(getPaymentDateText(phone, 'First', 7)).toBeVisible();
  await phone.button('Start allowance').click();

  await expect(phone.text(`$5.00 every ${weekday}`)).toBeVisible();
  await expect
    .poll(async () => (await account.rows()).allowances)
    .toMatchObject([{ amountMinor: 500, lastPaidOn: null, nextDueOn: getDay(7) }]);
});

test('an allowance that has paid shows its next date', async ({ account, openPhone }) => {
  await account.seed((seed) => seedAllowance(seed, -10));
  const phone = await openPhone(account);
  await openAllowanceTab(phone);

  await expect(getPaymentDateText(phone, 'Next', 4)).toBeVisible();
});

test('stopping an allowance keeps what it paid', async ({ account, openPhone }) => {
  await account.seed((seed) => seedAllowance(seed, -10));
  const phone = await openPhone(account);
  await openAllowanceTab(phone);
  await phone.button(/^Ada \$5\.00 every/).click();
  await phone.button('Stop allowance').click();
  await phone.button('Stop').click();

  await expect.poll(async () => (await account.rows()).allowances).toEqual([]);
  await expectTotalBalance(account, 500);
});

test('after eleven missed dates, Home reports eight paid and three skipped', async ({ account, openPhone }) => {
  await account.seed((seed) => seedAllowance(seed, -80));
  const phone = await openPhone(account);

  await expect(phone.text('Ada: $40.00 allowance for 8 weeks')).toBeVisible();
  await expect(phone.text(/^3 earlier weeks were skipped/)).toContainText(
    `${formatDay(-73, SHORT_DATE)} to ${formatDay(-59, SHORT_DATE)}`,
  );
  await expectTotalBalance(account, 4000);
});

test('the payments note survives a restart until it is dismissed', async ({ account, openPhone }) => {
  await account.seed((seed) => seedAllowance(seed, -10));
  const phone = await openPhone(account);
  await expectTotalBalance(account, 500);
  await phone.expectSynced();
  await phone.page.reload();
  await expect(phone.text('Ada: $5.00 allowance')).toBeVisible();

  await phone.button('Dismiss payments note').click();
  await expect(phone.text('Ada: $5.00 allowance')).toBeHidden();
});

test('a holiday pauses chores until it is ended', async ({ account, openPhone }) => {
  await account.seed((seed) =>
    seed.add('chore.create', { childId: seedFamily(seed), title: 'Dishes', rewardMinor: 200, repeat: 'daily' }),
  );
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await phone.button(/^Holiday pause/).click();
  await phone.button('Pause chores and allowance').click();
  await expect(phone.page.getByRole('group', { name: 'Ada' })).toContainText('On holiday');
  await expect(phone.button('Tick and approve Dishes for Ada')).toBeHidden();

  await phone.button('End holiday for Ada').click();
  await expect(phone.button('Tick and approve Dishes for Ada')).toBeVisible();
});

test('a holiday moves the payment date past its last day', async ({ account, openPhone }) => {
  await account.seed((seed) => seedAllowance(seed, 0));
  const phone = await openPhone(account);
  await openAllowanceTab(phone);
  await phone.button(/^Holiday pause/).click();
  await phone.page.getByLabel('Last day (optional)').fill(getDay(15));
  await phone.button('Pause chores and allowance').click();

  await expect(getPaymentDateText(phone, 'First', 21)).toBeVisible();
});

test('a holiday that ends before it starts is refused beside the field', async ({ account, openPhone }) => {
  await account.seed(seedFamily);
  const phone = await openPhone(account);
  await openAllowanceTab(phone);
  await phone.button(/^Holiday pause/).click();
  await phone.page.getByLabel('Last day (optional)').fill(getDay(2));
  await phone.page.getByLabel('First day').fill(getDay(5));
  await phone.button('Pause chores and allowance').click();

  await expect(phone.page.getByRole('dialog').getByRole('alert')).toHaveText("The holiday can't end before it starts.");
});

test('ending a holiday pays no catch-up', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    const childId = seedAllowance(seed, -31);
    setSeedDay(seed, -20);
    seed.add('pause.set', { childId });
  });
  await expectTotalBalance(account, 500);
  const phone = await openPhone(account);
  await openAllowanceTab(phone);
  await phone.button('End holiday for Ada').click();

  await expect(getPaymentDateText(phone, 'Next', 4)).toBeVisible();
  await phone.expectSynced();
  await expectTotalBalance(account, 500);
});
