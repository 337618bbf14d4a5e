import { addDays, dayOf } from '@paintjar/core';
import { expect, test, type Phone } from '../browser/fixtures';
import { GOAL_TITLE, seedGoal } from '../browser/questlineSeeds';
import {
  expectPoints,
  expectProgress,
  openCompletedQuestline,
  openQuestline,
  showDeposits,
} from '../browser/questlineSteps';

async function selectMenuAction(phone: Phone, action: 'Archive' | 'Delete') {
  await phone.button('More actions').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: action }).click();
}

function getContributions(phone: Phone) {
  return phone.page.getByRole('list', { name: 'Who gave what' }).getByRole('listitem');
}

test("deleting a child's deposit refunds the jar and deletes its match", async ({ account, openPhone }) => {
  await seedGoal(account, { matchPercent: 50, familyMinor: 1000, childMinor: 1001 });
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);
  await showDeposits(phone);

  await phone.button(/^Delete \$10\.01, Ada's Save jar/).click();
  await expect(phone.text(/\$10\.01 goes back to Ada's Save jar\. Its match is deleted too\./)).toBeVisible();
  await phone.button('Delete').click();

  await expect(phone.text('$15.00 of $100.00')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.button('Ada, $30.00 in total')).toBeVisible();
});

test('deleting a match keeps its deposit', async ({ account, openPhone }) => {
  await seedGoal(account, { matchPercent: 50, familyMinor: 1000 });
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);
  const deposits = await showDeposits(phone);

  await phone.button(/^Delete \$5\.00, Parent match/).click();
  await phone.button('Delete').click();

  await expect(deposits).toHaveText([/Family.*\$10\.00/]);
});

test('deleting a deposit reopens a completed goal after confirmation', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9000, childMinor: 2500 });
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, GOAL_TITLE);
  await showDeposits(phone);

  await phone.button(/^Delete \$25\.00/).click();
  await expect(phone.text(/the goal becomes active again/)).toBeVisible();
  await phone.button('Delete and reopen').click();

  await expectProgress(phone, 90);
  await expect(phone.button('Log cash')).toBeVisible();
});

test('an archived Questline leaves Home and can be restored', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 4000 });
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);

  await selectMenuAction(phone, 'Archive');
  await expect(phone.button('Restore')).toBeVisible();
  await phone.button('Back').click();
  await expect(phone.text('What will you save for next?')).toBeVisible();

  await phone.goTo('Questlines');
  await phone.button(`Restore ${GOAL_TITLE}`).click();
  await expectProgress(phone, 40);
});

test('deleting an unfinished Questline names and pays the refunds', async ({ account, openPhone }) => {
  await seedGoal(account, { childMinor: 1250 });
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);

  await selectMenuAction(phone, 'Delete');
  await expect(phone.text(/\$12\.50 goes back to Ada's Save jar/)).toBeVisible();
  await phone.button('Delete').click();

  await expect(phone.button('Ada, $30.00 in total')).toBeVisible();
  await expectPoints(phone, 2);
});

test('deleting a completed Questline refunds nothing', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9000, childMinor: 1000 });
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, GOAL_TITLE);

  await selectMenuAction(phone, 'Delete');
  await expect(phone.text(/no money goes back/)).toBeVisible();
  await phone.button('Delete').click();

  await expect(phone.text('No Questlines yet')).toBeVisible();
  await phone.goTo('Home');
  await expect(phone.button('Ada, $20.00 in total')).toBeVisible();
});

test('an open Questline that another device deletes says so', async ({ account, openPhone }) => {
  const { questlineId } = await seedGoal(account);
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);

  await phone.setAirplaneMode(true);
  await account.seed((seed) => seed.add('questline.delete', { questlineId, refund: true }));
  await phone.setAirplaneMode(false);

  await expect(phone.text('This Questline is gone')).toBeVisible();
});

test('the forecast shows the weekly amount that meets the target date', async ({ account, openPhone }) => {
  // 31 days are four whole weeks even if midnight passes during the test.
  await seedGoal(account, { familyMinor: 2000, targetDate: addDays(dayOf(Date.now(), 'UTC'), 31) });
  const phone = await openPhone(account);

  await openQuestline(phone, GOAL_TITLE);

  await expect(phone.text('$20.00 a week')).toBeVisible();
});

test('the forecast shows the likely finish at the recent pace', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 2500 });
  const phone = await openPhone(account);

  await openQuestline(phone, GOAL_TITLE);

  await expect(phone.text('at your recent pace of $25.00 a week')).toBeVisible();
  const finishDate = new Date(addDays(dayOf(Date.now(), 'UTC'), 21));
  const expectedDate = finishDate.toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(phone.text(`Likely finish: ${expectedDate}`)).toBeVisible();
});

test('Who gave what lists each giver, largest first', async ({ account, openPhone }) => {
  await seedGoal(account, { matchPercent: 10, familyMinor: 800, childMinor: 1200 });
  const phone = await openPhone(account);

  await openQuestline(phone, GOAL_TITLE);

  await expect(getContributions(phone)).toHaveText([/Ada\$12\.00/, /Family\$8\.00/, /Parent match\$2\.00/]);
});

test('Who gave what totals a history longer than one page', async ({ account, openPhone }) => {
  const { questlineId } = await seedGoal(account);
  await account.seed((seed) => {
    for (let index = 0; index < 120; index++) seed.add('deposit.log', { questlineId, amountMinor: 10 });
  });
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);

  await phone.button('Show the totals').click();

  await expect(getContributions(phone)).toHaveText([/Family\$12\.00/]);
});
