import { expect, test } from '../browser/fixtures';
import { GOAL_TITLE, seedGoal } from '../browser/questlineSeeds';
import {
  expectProgress,
  fillNewQuestline,
  getRadio,
  openCompletedQuestline,
  openQuestline,
} from '../browser/questlineSteps';

test('the title suggests the scene', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);

  await fillNewQuestline(phone, 'Puppy fund', '250');
  await expect(phone.button('Change picture: New pet')).toBeVisible();
  await phone.button('Save').click();

  await expect.poll(async () => (await account.rows()).paintings).toMatchObject([{ sceneId: 'pet' }]);
});

test('a chosen scene and style override the suggestion', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await fillNewQuestline(phone, 'Something', '250');

  await phone.button(/^Change picture/).click();
  await getRadio(phone, 'Bike ride').click();
  await getRadio(phone, 'Chalk').click();
  await phone.field('Title').fill('Beach day');
  await phone.button('Save').click();

  await expect
    .poll(async () => (await account.rows()).paintings)
    .toMatchObject([{ sceneId: 'bike', styleId: 'chalk' }]);
});

test('each invalid field shows its own error', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);

  await fillNewQuestline(phone, 'x'.repeat(41), '1000000.01');
  await phone.page.getByLabel('Target date (optional)').fill('2020-01-01');
  await phone.button('Save').click();

  await expect(phone.page.getByRole('alert')).toHaveText([
    'A title can be 40 characters at most.',
    'One amount can be a million at most.',
    'That date has already passed.',
  ]);
});

test('Back asks before it discards a typed Questline', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await fillNewQuestline(phone, 'New bike', '50');

  await phone.button('Back').click();
  await phone.button('Keep editing').click();

  await expect(phone.field('Title')).toHaveValue('New bike');
});

test('a Questline can belong to one child', async ({ account, openPhone }) => {
  await account.seed((seed) => [seed.family(), seed.child('Ada')]);
  const phone = await openPhone(account);

  await fillNewQuestline(phone, 'New bike', '50');
  await phone.button('More options').click();
  await getRadio(phone, 'Ada').click();
  await phone.button('Save').click();

  await expect(phone.text("Ada's own goal")).toBeVisible();
});

test('lowering the target to the savings completes the goal', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 4000 });
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);

  await phone.button('Edit').click();
  await phone.field('Target amount').fill('40');
  await expect(phone.text('You have saved $40.00, so this target completes the goal.')).toBeVisible();
  await phone.button('Save').click();

  await expect(phone.text('Goal reached!')).toBeVisible();
});

test('raising a completed target reopens the goal', async ({ account, openPhone }) => {
  await seedGoal(account, { familyMinor: 10_000 });
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, GOAL_TITLE);

  await phone.button('Edit').click();
  await phone.field('Target amount').fill('200');
  await phone.button('Save').click();

  await expectProgress(phone, 50);
  await expect(phone.button('Log cash')).toBeVisible();
});

test("editing the title keeps another device's new target", async ({ account, openPhone }) => {
  const { questlineId } = await seedGoal(account);
  const phone = await openPhone(account);
  await openQuestline(phone, GOAL_TITLE);
  await phone.button('Edit').click();
  await phone.field('Title').fill('Summer by the sea');

  await account.seed((seed) => seed.add('questline.edit', { questlineId, targetMinor: 30_000 }));
  await phone.button('Save').click();

  await expect
    .poll(async () => (await account.rows()).questlines)
    .toMatchObject([{ title: 'Summer by the sea', targetMinor: 30_000 }]);
});
