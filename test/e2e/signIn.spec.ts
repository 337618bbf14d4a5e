import { expect, test } from '../browser/fixtures';

test('a parent signs in however the address and the code are typed', async ({ account, openPhone, server }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone();

  await phone.field('E-mail address').fill('not an address');
  await phone.button('Send code').click();
  await expect(phone.text(/^Enter an e-mail address/)).toBeVisible();
  await expect(phone.field('E-mail address')).toHaveValue('not an address');

  await phone.field('E-mail address').fill(` ${account.email.toUpperCase()} `);
  await phone.button('Send code').click();
  const code = await server.codeFor(account.email);
  await phone.field('Six-digit code').fill(code.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10)));
  await expect(phone.text(/^Invalid code/)).toBeVisible();

  await phone.field('Six-digit code').fill(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]));
  await phone.expectSynced();
  await phone.page.reload();
  await phone.expectSynced();
});

test('signing in needs a connection', async ({ account, openPhone }) => {
  const phone = await openPhone();
  await phone.field('E-mail address').fill(account.email);
  await phone.setAirplaneMode(true);
  await phone.button('Send code').click();
  await expect(phone.text('Connect to sign in')).toBeVisible();
});

test('a failed first download offers another try, never Family Setup', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account, { beforeLaunch: (page) => page.route(/\/sync\?/, (route) => route.abort()) });
  await expect(phone.text("Couldn't fetch your family")).toBeVisible();
  await phone.button('Try again').click();
  await phone.page.unrouteAll();
  await phone.expectSynced();
});
