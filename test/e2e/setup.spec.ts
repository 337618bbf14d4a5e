import { expect, test, type Phone } from '../browser/fixtures';
import { addChild, selectFirstMatch, answerPinPrompt } from '../browser/settingsActions';

async function submitNameAndPin(phone: Phone, name: string) {
  await phone.field('Family name').fill(name);
  await phone.button('Continue').click();
  await answerPinPrompt(phone, 'Choose a 4-digit parent PIN', '2580');
  await answerPinPrompt(phone, 'Enter it once more', '2580');
}

test('first run creates the family with the currency and time zone of the device', async ({ account, openPhone }) => {
  const phone = await openPhone(account, { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await submitNameAndPin(phone, ' Die Müllers ');
  await addChild(phone, 'Zoë', '2018');
  await addChild(phone, 'Max');
  await phone.button('Start saving').click();

  await expect(phone.text('Set your first family goal')).toBeVisible();
  await phone.expectSynced();
  const { families, children } = await account.rows();
  expect(families).toMatchObject([{ name: 'Die Müllers', currency: 'EUR', timeZone: 'Europe/Berlin' }]);
  expect(Object.fromEntries(children.map(({ name, birthYear }) => [name, birthYear]))).toEqual({
    Zoë: 2018,
    Max: null,
  });
});

test('Family Setup saves a currency and time zone chosen by search', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await selectFirstMatch(phone, 'Currency', 'japan');
  await selectFirstMatch(phone, 'Time zone', 'osaka');
  await submitNameAndPin(phone, 'Tanaka');
  await phone.button('Start saving').click();

  await phone.expectSynced();
  expect((await account.rows()).families).toMatchObject([{ currency: 'JPY', timeZone: 'Asia/Tokyo' }]);
});

test('the PIN chosen in Family Setup is the parent PIN', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await submitNameAndPin(phone, 'Tanaka');
  await phone.button('Start saving').click();

  await phone.goTo('Settings');
  await phone.button('Parent PIN').click();
  await answerPinPrompt(phone, 'Enter your current PIN', '2580');
  await expect(phone.text('Choose a 4-digit parent PIN')).toBeVisible();
});

test('Family Setup requires a family name', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.button('Continue').click();
  await expect(phone.text('Enter a name.')).toBeVisible();
});

test('going back in Family Setup keeps the name and the children', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await submitNameAndPin(phone, 'Tanaka');
  await addChild(phone, 'Aiko');

  await phone.button('Back').click();
  await phone.button('Back').click();
  await expect(phone.field('Family name')).toHaveValue('Tanaka');
  await phone.button('Continue').click();
  await expect(phone.button('Aiko')).toBeVisible();
});

test('a parent can sign out from Family Setup', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.button('Sign out').click();
  await expect(phone.button('Send code')).toBeVisible();
});
