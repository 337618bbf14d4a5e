import { weekdayOf } from '@paintjar/core';
import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { getDay, selectRadio, setSeedDay, toggleCheckbox } from '../browser/choreSteps';
import { expect, PRO, test } from '../browser/fixtures';
import { shoot } from './shoot';

test('chores and allowance of the demo family', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await shoot(phone.page, 'chores-today');

  await selectRadio(phone, 'All chores');
  await shoot(phone.page, 'chores-all');
  await phone.button(/^Feed the cat/).click();
  await phone.button('Choose days').click();
  await toggleCheckbox(phone, 'Monday');
  await shoot(phone.page, 'chores-edit');
  await phone.button('Save').click();

  await selectRadio(phone, 'Allowance');
  await shoot(phone.page, 'chores-allowance');
  await phone.button(/^Maya.*every Saturday/).click();
  await shoot(phone.page, 'chores-allowance-form');
  await phone.button('Close').click();

  await phone.button(/^Holiday pause/).click();
  await toggleCheckbox(phone, 'Maya');
  await phone.page.getByLabel('Last day (optional)').fill(getDay(10));
  await shoot(phone.page, 'chores-holiday-form');
  await phone.button('Pause chores and allowance').click();
  await selectRadio(phone, 'Today');
  await phone.button(/^Approve all/).click();
  await shoot(phone.page, 'chores-approved');
});

test('chores of a new family', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.goTo('Chores');
  await shoot(phone.page, 'chores-no-children');

  await account.seed((seed) => [seed.child('Ada'), seed.child('Ben', { colour: '#f2765c' })]);
  await expect(phone.text('No chores yet')).toBeVisible();
  await shoot(phone.page, 'chores-empty');

  await phone.button('New chore').click();
  await phone.button('Add chore').click();
  await shoot(phone.page, 'chores-form-errors');
  await phone.button('Close').click();

  await phone.button('Pick starter chores').click();
  await toggleCheckbox(phone, 'Make the bed');
  await shoot(phone.page, 'chores-starters');
});

test('chores with long names and large amounts', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    setSeedDay(seed, -80);
    seed.family();
    const childId = seed.child('Maximiliana Wolfeschlegelsteinhausen III');
    seed.child('Bo', { colour: '#f2765c' });
    const rewardMinor = 100_000_000;
    const title = 'Reorganise the cupboard under the stairs';
    const choreId = seed.add('chore.create', { childId, title, rewardMinor, repeat: 'daily' });
    seed.add('allowance.set', { childId, amountMinor: rewardMinor, weekday: weekdayOf(getDay(-80)) });
    seed.add('interest.set', { childId, weeklyRateBp: 500 });
    for (let offsetDays = -8; offsetDays < 0; offsetDays++) {
      setSeedDay(seed, offsetDays);
      seed.add('chore.mark', { choreId, rewardMinor });
    }
    seed.add('pause.set', { childId: seed.child('Cleo'), from: getDay(5), until: getDay(20) });
  });
  const phone = await openPhone(account, { store: PRO });
  await phone.text('Paid into the jars').scrollIntoViewIfNeeded();
  await shoot(phone.page, 'chores-long-home');
  await phone.goTo('Chores');
  await shoot(phone.page, 'chores-long-today');
  await selectRadio(phone, 'All chores');
  await shoot(phone.page, 'chores-long-all');
  await selectRadio(phone, 'Allowance');
  await shoot(phone.page, 'chores-long-allowance');
});
