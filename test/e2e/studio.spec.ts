import { expect, PRO, test } from '../browser/fixtures';
import { fillNewQuestline } from '../browser/questlineSteps';
import { expectImageBytes, paintPreview, submitDescription, waitForUpload } from '../browser/studioSteps';

const CUSTOM_STYLE_ID = expect.stringMatching(/^[\da-f-]{36}$/);

test.beforeEach(({ account }) =>
  account.seed((seed) => {
    seed.family();
    seed.questline('Beach trip', 20_000);
  }),
);

test('a described style is previewed, applied and seen on a second device', async ({ account, openPhone }) => {
  test.slow();
  const phone = await openPhone(account, { store: PRO });
  await phone.goTo('Paint Studio');
  await paintPreview(phone, 'A sunset in crayon please');
  await expect(phone.page.getByRole('dialog').getByRole('listitem')).toHaveText(['sunset', 'crayon']);
  await phone.button('Apply').click();
  await expect(phone.text('29 repaints left this month')).toBeVisible();

  const uploadedImage = await waitForUpload(account, { styleId: CUSTOM_STYLE_ID });
  const tablet = await openPhone(account);
  await expectImageBytes(tablet.button(/^Beach trip, 0% saved/), uploadedImage);
});

test("a family's style is painted for a new Questline with another scene", async ({ account, openPhone }) => {
  test.slow();
  const styleId = crypto.randomUUID();
  await account.seed((seed) => {
    seed.add('paintStyle.add', { styleId, name: 'Our sunset', promptText: 'paper cut sunset' });
    seed.questline('Sandcastle kit', 1000, { styleId });
  });
  const phone = await openPhone(account, { store: PRO });
  await fillNewQuestline(phone, 'New bike', '100');
  await phone.page.getByRole('radio', { name: 'Our sunset' }).click();
  await phone.button('Save').click();

  const uploadedImage = await waitForUpload(account, { styleId, sceneId: 'bike' });
  await expectImageBytes(phone.page.getByRole('img', { name: /^Painting of New bike/ }), uploadedImage);
});

test('an unsafe description is refused and stays in the field', async ({ account, openPhone }) => {
  const phone = await openPhone(account, { store: PRO });
  await phone.goTo('Paint Studio');
  await submitDescription(phone, 'guns and blood');
  await expect(phone.text('Try a different description')).toBeVisible({ timeout: 60_000 });
  await expect(phone.field('Describe a look')).toHaveValue('guns and blood');
});
