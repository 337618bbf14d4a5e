import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { expect, test } from '../browser/fixtures';
import { shoot } from './shoot';

test('sign-in and the drawer', async ({ account, openPhone, server }) => {
  await account.push(demoHistory('UTC'));
  const phone = await openPhone();
  await phone.field('E-mail address').fill(account.email);
  await shoot(phone.page, 'sign-in');

  await phone.button('Send code').click();
  const code = await server.codeFor(account.email);
  await phone.field('Six-digit code').fill(code.slice(0, 4));
  await shoot(phone.page, 'sign-in-code');

  await phone.field('Six-digit code').fill(code);
  await phone.button('Open menu').click();
  await expect(phone.button('Chores, 2 waiting')).toBeVisible();
  await shoot(phone.page, 'drawer');
});
