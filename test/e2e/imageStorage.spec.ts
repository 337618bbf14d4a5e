import { expect, test as base, type Phone } from '../browser/fixtures';
import { openQuestline } from '../browser/questlineSteps';
import { pressDialogButton } from '../browser/settingsActions';
import { waitForUpload } from '../browser/studioSteps';

/** Every upload of `phone` gets the response that the server gives at the family's storage limit. */
const test = base.extend<{ phone: Phone }>({
  phone: async ({ account, openPhone, server }, provide) => {
    await account.seed((seed) => {
      seed.family();
      seed.questline('Kite', 2000);
      seed.questline('Tent', 9000, { sceneId: 'camping' });
    });
    const refusal = { status: 413, json: { code: 'imageStorageFull' } };
    await provide(
      await openPhone(account, {
        beforeLaunch: (page) => page.route(`${server.url}/paintings`, (route) => route.fulfill(refusal)),
      }),
    );
  },
});

test('Home reports an upload that was refused at the storage limit', async ({ phone }) => {
  await expect(phone.text('Picture storage is full')).toBeVisible();
});

test('deleting a Questline retries a refused upload', async ({ account, phone, server }) => {
  await expect(phone.text('Picture storage is full')).toBeVisible();
  await openQuestline(phone, 'Kite');
  await phone.page.unroute(`${server.url}/paintings`);
  await phone.button('More actions').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await pressDialogButton(phone, 'Delete');

  await waitForUpload(account, { sceneId: 'camping' });
  await expect(phone.text('Picture storage is full')).toBeHidden();
});
