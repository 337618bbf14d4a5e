import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { expect, test } from '../browser/fixtures';
import { enterKidMode, typePin } from '../browser/kidModeSteps';
import { shoot } from './shoot';

test('Kid Mode', async ({ account, openPhone }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone(account, { reducedMotion: 'reduce' });
  await enterKidMode(phone);
  await shoot(phone.page, 'kid-profiles');

  await phone.button('Zoë').click();
  await shoot(phone.page, 'kid-home');

  await phone.button('I did it: Tidy the toys').click();
  await phone.button('More lessons').scrollIntoViewIfNeeded();
  await shoot(phone.page, 'kid-chores');

  await phone
    .button(/ minutes$/)
    .first()
    .click();
  await shoot(phone.page, 'kid-lesson');

  await phone.button('Leave Kid Mode').click();
  await typePin(phone, '1111');
  await expect(phone.text('Wrong PIN. Try again.')).toBeVisible();
  await shoot(phone.page, 'kid-exit');
});

test('Kid Mode with a long name and no data', async ({ account, openPhone }) => {
  await account.seed((seed) => {
    seed.family();
    seed.child('Maximiliana-Josephine Anne');
  });
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await shoot(phone.page, 'kid-home-empty');
});
