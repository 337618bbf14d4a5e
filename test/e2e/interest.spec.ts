import { ChildDetail } from '../browser/childDetail';
import { expect, PRO, test, type Account } from '../browser/fixtures';

const TEN_DAYS_MS = 10 * 86_400_000;

/** Seeds Ada with 100.00 in Save ten days ago, so one payment is due if `weeklyRateBp` is above 0. */
function seedAda(account: Account, weeklyRateBp = 0) {
  return account.seed((seed) => {
    seed.at = new Date(Date.now() - TEN_DAYS_MS).toISOString();
    seed.family();
    const childId = seed.child('Ada');
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 10_000, note: 'Gift' });
    if (weeklyRateBp > 0) seed.add('interest.set', { childId, weeklyRateBp });
  });
}

async function getServerRateBp(account: Account) {
  return (await account.rows()).interestSettings[0]?.weeklyRateBp;
}

test('Interest opens the Paywall on Free, then the Studio after a purchase', async ({ account, openPhone }) => {
  await seedAda(account);
  const phone = await openPhone(account);
  await ChildDetail.open(phone, 'Ada');
  await phone.button(/^Interest/).click();
  await phone.button('Start free trial').click();

  await expect(phone.text("Ada's Save jar")).toBeVisible();
});

test('projects the next payment and the 52-week cost at the maximum rate', async ({ account, openPhone }) => {
  await seedAda(account);
  const phone = await openPhone(account, { store: PRO });
  const detail = await ChildDetail.open(phone, 'Ada');
  await phone.button(/^Interest/).click();
  await detail.selectOption('10%');

  await expect(phone.button('Increase Weekly rate')).toBeDisabled();
  await expect(phone.page.getByLabel('The Save jar grows from $100.00 to $14,199.60 in 52 weeks')).toBeVisible();
  await expect(phone.text('$14,099.60')).toBeVisible();
  await expect(phone.text('$10.00')).toBeVisible();
});

test('saves a weekly rate', async ({ account, openPhone }) => {
  await seedAda(account);
  const phone = await openPhone(account, { store: PRO });
  const detail = await ChildDetail.open(phone, 'Ada');
  await phone.button(/^Interest/).click();
  await detail.selectOption('2%');
  await phone.button('Increase Weekly rate').click();
  await phone.button('Save rate').click();

  await expect(phone.text(/^2\.25% a week · next/)).toBeVisible();
  await expect.poll(() => getServerRateBp(account)).toBe(225);
});

test('due interest appears in the history on Pro', async ({ account, openPhone }) => {
  await seedAda(account, 500);
  const phone = await openPhone(account, { store: PRO });
  const detail = await ChildDetail.open(phone, 'Ada');

  await detail.expectBalance('Save', '$105.00');
  await expect(phone.button('Interest, Save, +$5.00')).toBeVisible();
});

test('explains that interest is not paid after Pro lapses', async ({ account, openPhone }) => {
  await seedAda(account, 500);
  const phone = await openPhone(account);
  const detail = await ChildDetail.open(phone, 'Ada');

  await expect(phone.text("Interest isn't being paid")).toBeVisible();
  await detail.expectBalance('Save', '$100.00');
});

test('turns interest off without Pro and pays no missed week', async ({ account, openPhone }) => {
  await seedAda(account, 500);
  const phone = await openPhone(account);
  const detail = await ChildDetail.open(phone, 'Ada');
  await phone.button('Turn off').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Turn off' }).click();

  await expect.poll(() => getServerRateBp(account)).toBe(0);
  await detail.expectBalance('Save', '$100.00');
});
