import { accountKey } from '../../mobile/src/sync/storage/keys';
import { expect, PIN, test, type Phone } from '../browser/fixtures';
import { enterKidMode, exitKidMode, typePin } from '../browser/kidModeSteps';
import { query } from '../support/postgres';

const INCORRECT_PIN = '1111';

async function expectKidMode(phone: Phone) {
  await expect(phone.text('Hi, Mia!')).toBeVisible();
  await expect(phone.page.getByRole('navigation', { includeHidden: true })).toHaveCount(0);
}

test.beforeEach(({ account }) =>
  account.seed((seed) => {
    seed.family();
    seed.child('Mia');
  }),
);

test('Acceptance check 6: Kid Mode exit', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone.button('Leave Kid Mode').click();

  await typePin(phone, INCORRECT_PIN);
  await expect(phone.text('Wrong PIN. Try again.')).toBeVisible();
  await expectKidMode(phone);

  await typePin(phone, PIN);
  await expect(phone.button('Open menu')).toBeVisible();
});

test('Kid Mode persists through a reload, a link, Back and a 401', async ({ account, openPhone, appUrl, server }) => {
  const phone = await openPhone(account);
  await enterKidMode(phone);

  await phone.page.reload();
  await expectKidMode(phone);
  await phone.page.goto(`${appUrl}/?screen=Settings#/Settings`);
  await expectKidMode(phone);
  await phone.page.goBack();
  await expectKidMode(phone);

  await query(server.databaseUrl, `DELETE FROM sessions WHERE "userId" = '${account.userId}'`);
  await expect(phone.field('E-mail address')).not.toBeEditable();
  await phone.page.reload();
  await expect(phone.field('E-mail address')).not.toBeEditable();
  await phone.button('Send code').click();
  await phone.field('Six-digit code').fill(await server.codeFor(account.email));
  await expectKidMode(phone);
});

test('changing account after a 401 in Kid Mode requires the PIN', async ({ account, openPhone, server }) => {
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await query(server.databaseUrl, `DELETE FROM sessions WHERE "userId" = '${account.userId}'`);
  await expect(phone.field('E-mail address')).not.toBeEditable();
  await phone.page.reload();

  await phone.button('Use another address').click();
  await typePin(phone, PIN);
  await expect(phone.field('E-mail address')).toBeEditable();
});

test('an unreadable Kid Mode flag shows an error instead of the parent view', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone.write('storage', accountKey(account.userId, 'kidMode'), '{"isEna');
  await phone.page.reload();
  await expect(phone.text("Couldn't open your savings")).toBeVisible();
});

test('the lockout after five incorrect PINs survives a restart', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await enterKidMode(phone);
  await phone.button('Leave Kid Mode').click();
  for (let attempt = 0; attempt < 5; attempt++) await typePin(phone, INCORRECT_PIN);
  await expect(phone.text('Too many wrong PINs. Try again in 1 minute.')).toBeVisible();

  await phone.page.reload();
  await phone.button('Leave Kid Mode').click();
  await expect(phone.button('2')).toBeDisabled();
});

test('a PIN reset by e-mail code is announced on the other device', async ({ account, openPhone, server }) => {
  const phone = await openPhone(account);
  const otherPhone = await openPhone(account);
  await enterKidMode(phone);
  await phone.button('Leave Kid Mode').click();
  await phone.button('Forgot the PIN?').click();
  await phone.button('Send code').click();
  await phone.field('Six-digit code').fill(await server.codeFor(account.email));
  await typePin(phone, '9753');
  await typePin(phone, '9753');

  await expect(phone.text(/^The parent PIN was reset/)).toBeVisible();
  await expect(otherPhone.text(/^The parent PIN was reset/)).toBeVisible();
  await enterKidMode(otherPhone);
  await exitKidMode(otherPhone, '9753');
});

test('changing the PIN in Settings replaces the old one', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.goTo('Settings');
  await phone.button(/PIN/).click();
  for (const pin of [PIN, '9753', '9753']) await typePin(phone, pin);
  await expect(phone.text('PIN changed')).toBeVisible();

  await enterKidMode(phone);
  await phone.button('Leave Kid Mode').click();
  await typePin(phone, PIN);
  await expect(phone.text('Wrong PIN. Try again.')).toBeVisible();
  await typePin(phone, '9753');
  await expect(phone.button('Open menu')).toBeVisible();
});
