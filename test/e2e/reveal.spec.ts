import { expect, test, type Phone } from '../browser/fixtures';
import { GOAL_TITLE, seedGoal } from '../browser/questlineSeeds';
import { expectPoints, expectProgress, logCash, openQuestline } from '../browser/questlineSteps';
import { measureRevealedPercent } from '../browser/revealedPixels';

/** Polls, because the brush, the discovery banner and the toast cover part of the painting for a few seconds. */
async function expectRevealedPercent(phone: Phone, expectedPercent: number) {
  const painting = phone.page.getByRole('img', { name: /^Painting of/ });
  const measureError = async () => Math.abs((await measureRevealedPercent(painting)) - expectedPercent);
  await expect.poll(measureError).toBeLessThanOrEqual(1);
}

test('Acceptance check 2: Reveal and milestones', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);
  await expectRevealedPercent(phone, 0);

  await logCash(phone, '30.00');

  await expect(phone.text('You found the sailing boat!')).toBeVisible();
  await expect(phone.text('30%')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^25% milestone: sailing boat, reached/ })).toBeVisible();
  await expect(phone.page.getByRole('img', { name: '50% milestone: not reached yet' })).toBeVisible();
  await expectRevealedPercent(phone, 30);
});

test('Acceptance check 3: Goal completion', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9000 });
  const phone = await openPhone(account);
  await expectPoints(phone, 2);
  await openQuestline(phone, GOAL_TITLE);

  await logCash(phone, '10.00');

  await expect(phone.text('Goal reached!')).toBeVisible();
  await phone.button('Done').click();
  await expect(phone.text('Completed')).toBeVisible();
  await expect(phone.button('Log cash')).toBeHidden();
  await expectRevealedPercent(phone, 100);
  await phone.button('Back').click();
  await expectPoints(phone, 2 + 20 + 2);
});

test('completing a goal from Home shows the celebration', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 9000 });
  const phone = await openPhone(account);

  await logCash(phone, '10');

  await expect(phone.page.getByRole('dialog', { name: 'Goal reached!' })).toContainText('You found the lighthouse!');
  await phone.button('Done').click();
  await expect(phone.text('What will you save for next?')).toBeVisible();
});

test('a goal that is one cent short shows 99% and stays active', async ({ account, openPhone }) => {
  await seedGoal(account, { targetMinor: 20_000 });
  const phone = await openPhone(account);

  await logCash(phone, '199.99');

  await expectProgress(phone, 99);
  await expect(phone.button('Log cash')).toBeVisible();
});

test('a deposit too small to clear a cell says how much more will', async ({ account, openPhone }) => {
  await seedGoal(account, { targetMinor: 400_000 });
  const phone = await openPhone(account);

  await logCash(phone, '3');

  await expect(phone.text('$3.00 logged. $7.00 more adds the next dab of paint.')).toBeVisible();
});

test('Log cash scrolls Home back to the painting', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account, { viewport: { width: 320, height: 568 } });
  await phone.button(/^Money Habits Score/).scrollIntoViewIfNeeded();

  await logCash(phone, '5');

  await expect(phone.page.getByRole('img', { name: /^Painting of/ })).toBeInViewport({ ratio: 0.99 });
});
