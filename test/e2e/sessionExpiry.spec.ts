import { expect, test, type Account, type Phone } from '../browser/fixtures';
import { seedGoal } from '../browser/questlineSeeds';

/** Ends the session of `phone` on the server, and waits for the sign-in screen. */
async function expireSession(phone: Phone, { server }: Account) {
  const request = await phone.page.waitForRequest((request) => 'authorization' in request.headers());
  await fetch(`${server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: request.headers().authorization },
  });
  await expect(phone.text(/^Please sign in again/)).toBeVisible();
}

test('a 401 closes an open confirmation', async ({ account, openPhone }) => {
  await seedGoal(account);
  const phone = await openPhone(account);
  await phone.goTo('Kids');
  await phone.button('Edit Ada').click();
  await phone.button('Remove child').click();
  await expect(phone.page.getByRole('alertdialog')).toContainText('$30.00');
  await expireSession(phone, account);

  await expect(phone.page.getByRole('alertdialog')).toBeHidden();
});
