import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { expect, PRO, test } from '../browser/fixtures';
import { addCustomStyle } from '../browser/questlineSeeds';
import { fillLogCash, fillNewQuestline, logCash, openQuestline, showDeposits } from '../browser/questlineSteps';
import { shoot } from './shoot';

const DEMO_GOAL = 'Weekend at the seaside';
const LONG_TITLE = 'A wonderful summer with Grandma Wilhelma';

test('Home and Log Cash', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  await phone.expectSynced();
  await shoot(phone.page, 'home');

  await phone.button(/^Money Habits Score/).scrollIntoViewIfNeeded();
  await shoot(phone.page, 'home-family');

  await fillLogCash(phone, '40');
  await shoot(phone.page, 'log-cash');

  await phone.button('Save').click();
  await expect(phone.text('You found the crab!')).toBeVisible();
  await shoot(phone.page, 'home-discovery');

  await logCash(phone, '36');
  await expect(phone.text('You found the lighthouse!')).toBeVisible();
  await shoot(phone.page, 'goal-reached');
});

test('Questline Detail and the gallery', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  await openQuestline(phone, DEMO_GOAL);
  await shoot(phone.page, 'questline');

  await phone.text('The painting').scrollIntoViewIfNeeded();
  await shoot(phone.page, 'questline-forecast');

  await phone.button('More actions').click();
  await phone.button(/^Delete Remove it/).click();
  await shoot(phone.page, 'questline-delete');

  await phone.button('Cancel').click();
  await phone.button('Back').click();
  await phone.goTo('Questlines');
  await shoot(phone.page, 'questlines');

  await phone.button('View A bike for Leo full screen').click();
  await shoot(phone.page, 'painting-viewer');

  await phone.button('See the details').click();
  await shoot(phone.page, 'questline-completed');
});

test('a family with no Questline creates one', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.expectSynced();
  await shoot(phone.page, 'home-empty');

  await phone.goTo('Questlines');
  await shoot(phone.page, 'questlines-empty');

  await fillNewQuestline(phone, 'Puppy fund', '250');
  await shoot(phone.page, 'questline-form');

  await phone.button(/^Change picture/).click();
  await shoot(phone.page, 'questline-form-scenes');

  await phone.button('Close').click();
  await phone.button('Save').click();
  await expect(phone.button('More actions')).toBeVisible();
  await shoot(phone.page, 'questline-new');
});

test('Questlines with long names and large amounts', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    seed.family({ name: 'The Featherstonehaugh-Cholmondeleys' });
    addCustomStyle(seed, 'Snowy night in blue and silver chalk');
    const childId = seed.child('Maximiliana Wilhelmina Featherstonehaugh');
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 50_000_000, note: 'Inheritance' });
    const questlineId = seed.questline(LONG_TITLE, 100_000_000, { childId, matchPercent: 50 });
    const note = 'Everything that we found behind the sofa cushions this year';
    seed.add('deposit.log', { questlineId, childId, amountMinor: 22_345_678, withMatch: true, note });
    seed.questline('New bikes', 30_000, { sceneId: 'bike', styleId: 'crayon' });
    for (const [title, sceneId] of [
      ['A very long day out at the big funfair', 'funfair'],
      ['Tent', 'camping'],
    ] as const) {
      seed.add('deposit.log', { questlineId: seed.questline(title, 2000, { sceneId }), amountMinor: 2000 });
    }
    seed.add('questline.archive', { questlineId: seed.questline('Trampoline for the back garden', 25_000) });
  });
  const phone = await openPhone(account, { store: PRO });
  await phone.expectSynced();
  await shoot(phone.page, 'home-long');

  await fillLogCash(phone, '999999.99');
  await phone.page.getByRole('radio', { name: /Save jar/ }).click();
  await phone.button('Save').click();
  await shoot(phone.page, 'log-cash-long');

  await phone.button('Close').click();
  await phone.button('Discard').click();
  await phone.goTo('Questlines');
  await shoot(phone.page, 'questlines-long');

  await openQuestline(phone, LONG_TITLE);
  await shoot(phone.page, 'questline-long');

  await expect(await showDeposits(phone)).toHaveCount(2);
  await shoot(phone.page, 'questline-long-deposits');

  await phone.button('Edit').click();
  await phone.text(/^For every/).scrollIntoViewIfNeeded();
  await shoot(phone.page, 'questline-form-options');
});
