import { DEFAULT_STORE } from '../../dev/mobile/billing/storeSettings';
import { expect, PRO, test, type Account, type Phone } from '../browser/fixtures';
import { addCustomStyle, GOAL_TITLE, seedGoal } from '../browser/questlineSeeds';
import {
  createQuestline,
  expectProgress,
  fillLogCash,
  fillNewQuestline,
  getRadio,
  logCash,
  openCompletedQuestline,
  showDeposits,
} from '../browser/questlineSteps';

async function expectPaywall(phone: Phone) {
  await expect(phone.page.getByRole('heading', { name: 'Paintjar Pro' })).toBeVisible();
}

async function enableMatch(phone: Phone) {
  await phone.button('More options').click();
  await phone.page.getByRole('switch', { name: 'Match what is saved' }).click();
}

async function expireSubscription(phone: Phone, account: Account) {
  await phone.expectSynced();
  await phone.setStore(account, { entitlement: DEFAULT_STORE.entitlement });
  await phone.page.reload();
}

test('Acceptance check 1: Free Questline limit', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await expect(phone.text('Set your first family goal')).toBeVisible();

  await createQuestline(phone, GOAL_TITLE, '100.00');
  await expect(phone.text('$0.00 of $100.00')).toBeVisible();
  await phone.button('Back').click();
  await fillNewQuestline(phone, 'New bike', '50');
  await phone.button('Save').click();

  await expectPaywall(phone);
  await expect
    .poll(async () => (await account.rows()).questlines)
    .toMatchObject([{ title: GOAL_TITLE, targetMinor: 10_000 }]);
});

test('buying Pro at the limit saves the Questline that was typed', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await fillNewQuestline(phone, 'New bike', '50');
  await phone.button('Save').click();

  await phone.button('Start free trial').click();

  await expect(phone.page.getByRole('heading', { name: 'New bike' })).toBeVisible();
  await expect(phone.text('$0.00 of $50.00')).toBeVisible();
});

test('leaving the Paywall keeps what was typed', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await fillNewQuestline(phone, 'New bike', '50');
  await phone.button('Save').click();
  await expectPaywall(phone);

  await phone.button('Back').click();

  await expect(phone.field('Title')).toHaveValue('New bike');
});

test('on Free, restoring a second active Questline opens the Paywall', async ({ account, openPhone }) => {
  await seedGoal(account);
  await account.seed((seed) => seed.add('questline.archive', { questlineId: seed.questline('New bike', 5000) }));
  const phone = await openPhone(account);
  await phone.goTo('Questlines');

  await phone.button('Restore New bike').click();

  await expectPaywall(phone);
});

test('on Free, raising a completed target beside an active goal opens the Paywall', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 10_000 });
  await account.seed((seed) => seed.questline('New bike', 5000));
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, GOAL_TITLE);

  await phone.button('Edit').click();
  await phone.field('Target amount').fill('150');
  await phone.button('Save').click();

  await expectPaywall(phone);
});

test('on Free, the match switch opens the Paywall', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.button('New Questline').click();

  await enableMatch(phone);

  await expectPaywall(phone);
});

test('on Free, a custom style opens the Paywall and is selected after the purchase', async ({ account, openPhone }) => {
  await account.seed((seed) => [seed.family(), addCustomStyle(seed, 'Snowy night')]);
  const phone = await openPhone(account);
  await phone.button('New Questline').click();

  await getRadio(phone, 'Snowy night').click();
  await phone.button('Start free trial').click();

  await expect(getRadio(phone, 'Snowy night')).toBeChecked();
});

test('Acceptance check 9: Match boost', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account, { store: PRO });
  await fillNewQuestline(phone, GOAL_TITLE, '100');
  await enableMatch(phone);
  await phone.button('Save').click();
  await expect(phone.text('50% match boost')).toBeVisible();

  await logCash(phone, '10.00');

  await expect(await showDeposits(phone)).toHaveText([/Parent match.*\$5\.00/, /Family.*\$10\.00/]);
});

test('unticking the match logs the deposit alone', async ({ account, openPhone }) => {
  await seedGoal(account, { matchPercent: 50 });
  const phone = await openPhone(account, { store: PRO });

  await fillLogCash(phone, '10');
  await phone.page.getByRole('checkbox', { name: 'Add your 50% match: $5.00' }).click();
  await phone.button('Save').click();

  await expectProgress(phone, 10);
});

test('the offered remainder allows for the match', async ({ account, openPhone }) => {
  await seedGoal(account, { matchPercent: 50, targetMinor: 3000 });
  const phone = await openPhone(account, { store: PRO });

  await fillLogCash(phone, '25');

  await expect(phone.button('Use $20.00')).toBeVisible();
});

test('after Pro lapses, a Questline over the limit still takes deposits, without a match', async ({
  account,
  openPhone,
}) => {
  await seedGoal(account);
  await account.seed((seed) => seed.questline('New bike', 5000, { matchPercent: 50 }));
  const phone = await openPhone(account, { store: PRO });
  await expireSubscription(phone, account);

  await fillLogCash(phone, '10');
  await getRadio(phone, 'New bike').click();
  await phone.button('Save').click();

  await expect(phone.text('$10.00 of $50.00')).toBeVisible();
});

test('after Pro lapses, a new Questline over the limit opens the Paywall', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account, { store: PRO });
  await expireSubscription(phone, account);

  await fillNewQuestline(phone, 'New bike', '50');
  await phone.button('Save').click();

  await expectPaywall(phone);
});
