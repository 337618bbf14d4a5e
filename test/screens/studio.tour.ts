import { expect, PRO, test } from '../browser/fixtures';
import { paintPreview, submitDescription } from '../browser/studioSteps';
import { setRepaintCount } from '../support/repaintCounter';
import { shoot } from './shoot';

test.slow();

test('Paint Studio on the free plan', async ({ account, openPhone }) => {
  await account.seed((seed) => seed.family());
  const phone = await openPhone(account);
  await phone.goTo('Paint Studio');
  await shoot(phone.page, 'studio-empty');

  await account.seed((seed) => {
    seed.questline('A whole week at the seaside with Grandma', 20_000);
    seed.questline('New bike', 12_000, { sceneId: 'bike', styleId: 'papercut' });
  });
  await expect(phone.field('Describe a look')).toBeVisible();
  await shoot(phone.page, 'studio');

  await phone.button(/in Oil paint$/).click();
  await shoot(phone.page, 'studio-questlines');
  await phone.button('New bike in Paper cut').click();

  await phone.setServerReachable(false);
  await expect(phone.button('Paint a preview')).toBeDisabled();
  await shoot(phone.page, 'studio-offline');
});

test('Paint Studio with Pro', async ({ account, openPhone, server }) => {
  await account.seed((seed) => {
    seed.family();
    seed.add('deposit.log', { questlineId: seed.questline('Beach trip', 20_000), amountMinor: 8000 });
  });
  await setRepaintCount(server.databaseUrl, account.userId, 29);
  const phone = await openPhone(account, { store: PRO });
  await phone.goTo('Paint Studio');
  await submitDescription(phone, 'Qwxzv jjkqp');
  await expect(phone.text(/couldn't find anything to paint/)).toBeVisible({ timeout: 60_000 });
  await shoot(phone.page, 'studio-not-understood');

  await phone.page.route(`${server.url}/paint-styles`, () => undefined, { times: 1 });
  await submitDescription(phone, 'Starry night with fireworks');
  await shoot(phone.page, 'studio-painting');
  await phone.button('Cancel').click();

  await paintPreview(phone, 'Starry night with fireworks');
  await shoot(phone.page, 'studio-preview');

  await phone.button('Apply').click();
  await expect(phone.text(/You've used all 30 repaints/)).toBeVisible();
  await shoot(phone.page, 'studio-limit');
});
