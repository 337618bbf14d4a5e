import { expect, test, type Phone } from '../browser/fixtures';

async function completeFirstLesson(phone: Phone) {
  await phone
    .button(/, (\d+ minutes|Done)$/)
    .first()
    .click();
  await phone.button('Done together').click();
}

test('Acceptance check 11: Lesson scoring', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    seed.family();
    const questlineId = seed.questline('Beach trip', 10_000);
    for (let index = 0; index < 24; index++) seed.add('deposit.log', { questlineId, amountMinor: 100 });
  });
  const phone = await openPhone(account);
  await expect(phone.button('Money Habits Score: Acorn, 48 points')).toBeVisible();

  await phone.goTo('Lessons');
  await completeFirstLesson(phone);
  await expect(phone.text("You've reached Sprout!")).toBeVisible();
  await phone.button('Hooray!').click();

  await phone.goTo('Score');
  await expect(phone.text('53 points')).toBeVisible();
  await expect(phone.text('Sprout')).toBeVisible();
  await expect(phone.text('97 more to reach Sapling at 150')).toBeVisible();
});

test('a repeated lesson scores once', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.goTo('Lessons');
  await completeFirstLesson(phone);
  await completeFirstLesson(phone);
  await expect(phone.text('Well done! Practice makes it stick.')).toBeVisible();

  await phone.goTo('Score');
  await expect(phone.text('5 points')).toBeVisible();
});

test('lessons are suggested by birth year', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    seed.family();
    seed.child('Mia', { birthYear: new Date().getFullYear() - 11 });
  });
  const phone = await openPhone(account);
  await phone.goTo('Lessons');
  await expect(phone.text('Suggested for Mia')).toBeVisible();
  await expect(phone.page.getByRole('radio', { name: 'Ages 9–12' })).toBeChecked();
});
