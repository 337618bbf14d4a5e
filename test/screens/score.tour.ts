import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { expect, test } from '../browser/fixtures';
import { shoot } from './shoot';

test('score and lessons', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  await phone.goTo('Score');
  await shoot(phone.page, 'score');

  await phone.goTo('Lessons');
  await shoot(phone.page, 'lessons');

  await phone
    .button(/ minutes$/)
    .first()
    .click();
  await shoot(phone.page, 'lesson');
});

test('a new level', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.goTo('Score');
  await shoot(phone.page, 'score-empty');

  await account.seed((seed) => {
    const questlineId = seed.questline('Beach trip', 10_000);
    for (let index = 0; index < 25; index++) seed.add('deposit.log', { questlineId, amountMinor: 100 });
  });
  await expect(phone.button('Hooray!')).toBeVisible();
  await shoot(phone.page, 'score-level-up');
});
