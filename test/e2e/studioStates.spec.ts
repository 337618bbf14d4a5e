import { expect, PRO, test as base, type Account, type Phone } from '../browser/fixtures';
import { fillNewQuestline } from '../browser/questlineSteps';
import {
  expectImageBytes,
  fetchAsAccount,
  paintPreview,
  submitDescription,
  waitForUpload,
} from '../browser/studioSteps';
import { setRepaintCount } from '../support/repaintCounter';
import {
  createStubPreview,
  DELAY_ENDED_LOG,
  DELAY_STARTED_LOG,
  STUB_STYLE_NAME,
  STUB_WORDS,
} from '../support/stubPainter';

const CUSTOM_STYLE_ID = expect.stringMatching(/^[\da-f-]{36}$/);

/** `phone` has Pro and a controllable clock, and starts on Paint Studio. */
const test = base.extend<{ phone: Phone }>({
  phone: async ({ account, openPhone }, provide) => {
    const phone = await openPhone(account, { store: PRO, beforeLaunch: (page) => page.clock.install() });
    await phone.goTo('Paint Studio');
    await expect(phone.text('30 repaints left this month')).toBeVisible();
    await provide(phone);
  },
});

test.use({ serverOptions: { stubPainter: true } });

test.beforeEach(({ account }) =>
  account.seed((seed) => {
    seed.family();
    seed.questline('Beach trip', 20_000);
  }),
);

function getCurrentPainting(phone: Phone, styleName: string) {
  return phone.page.getByRole('img', { name: `Beach trip in ${styleName}` });
}

async function fetchRepaintsLeft(account: Account) {
  return (await (await fetchAsAccount(account, '/paint-styles/quota')).json()).repaintsLeft;
}

test('discarding a preview keeps the style and counts the repaint', async ({ phone }) => {
  await paintPreview(phone, 'starry night');
  await phone.button('Discard').click();
  await expect(getCurrentPainting(phone, 'Oil paint')).toBeVisible();
  await expect(phone.text('29 repaints left this month')).toBeVisible();
});

test('a description under five characters shows its error', async ({ phone }) => {
  await submitDescription(phone, 'red');
  await expect(phone.text('Use at least 5 characters.')).toBeVisible();
});

test('an example replaces a description that was not understood', async ({ phone }) => {
  await submitDescription(phone, STUB_WORDS.notUnderstood);
  await expect(phone.text(/couldn't find anything to paint/)).toBeVisible();
  await phone.button('Starry night with fireworks').click();
  await expect(phone.field('Describe a look')).toHaveValue('Starry night with fireworks');
});

test('a timeout keeps the style and counts no repaint', async ({ phone, account, server }) => {
  await submitDescription(phone, STUB_WORDS.delayed);
  await expect(phone.page.getByRole('progressbar', { name: 'Painting your preview' })).toBeVisible();
  await expect.poll(server.logs).toContain(DELAY_STARTED_LOG);
  await phone.page.clock.fastForward(60_000);

  await expect(phone.text(/That took too long/)).toBeVisible();
  await expect(getCurrentPainting(phone, 'Oil paint')).toBeVisible();
  await expect.poll(server.logs).toContain(DELAY_ENDED_LOG);
  expect(await fetchRepaintsLeft(account)).toBe(30);
});

test('a 429 shows the monthly limit', async ({ phone, account, server }) => {
  await setRepaintCount(server.databaseUrl, account.userId, 30);
  await submitDescription(phone, 'starry night');
  await expect(phone.text(/You've used all 30 repaints for this month\. More arrive on \w+ 1\./)).toBeVisible();
});

test('retrying after a failed preview download counts one repaint', async ({ phone, account, server }) => {
  await phone.page.route(`${server.url}/paintings/*`, (route) => route.abort(), { times: 1 });
  await submitDescription(phone, 'starry night');
  await expect(phone.text(/We couldn't paint that just now/)).toBeVisible();
  await paintPreview(phone, 'starry night');
  expect(await fetchRepaintsLeft(account)).toBe(29);
});

test('offline, painting is disabled with a message', async ({ phone }) => {
  await phone.setAirplaneMode(true);
  await expect(phone.text(/Connect to paint your own look/)).toBeVisible();
  await expect(phone.button('Paint a preview')).toBeDisabled();
});

test('a preset is applied offline on the free plan, and uploaded later', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.goTo('Paint Studio');
  await phone.setServerReachable(false);
  await phone.page.getByRole('radio', { name: 'Crayon' }).click();
  await phone.button('Apply').click();
  await expect(getCurrentPainting(phone, 'Crayon')).toBeVisible();

  await phone.setServerReachable(true);
  await expectImageBytes(getCurrentPainting(phone, 'Crayon'), await waitForUpload(account, { styleId: 'crayon' }));
});

test('a style is applied to the chosen Questline only', async ({ phone, account }) => {
  await account.seed((seed) => seed.questline('New bike', 5000, { sceneId: 'bike' }));
  await phone.button('Beach trip in Oil paint').click();
  await phone.button('New bike in Oil paint').click();
  await phone.page.getByRole('radio', { name: 'Chalk' }).click();
  await phone.button('Apply').click();

  const fetchStyles = async () =>
    (await account.rows()).questlines.map(({ title, styleId }) => [title, styleId]).sort();
  await expect.poll(fetchStyles).toEqual([
    ['Beach trip', 'oil'],
    ['New bike', 'chalk'],
  ]);
});

test('the free plan opens the Paywall and keeps the description', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await phone.goTo('Paint Studio');
  await submitDescription(phone, 'starry night');
  await expect(phone.text(/Paint Studio repaints your goal/)).toBeVisible();
  await phone.button(/^(Back|Close)$/).click();
  await expect(phone.field('Describe a look')).toHaveValue('starry night');
});

test('a Questline in the outbox is sent before its repaint', async ({ account, openPhone, server }) => {
  const phone = await openPhone(account, { store: PRO });
  await fillNewQuestline(phone, 'New bike', '100');
  let releasePush = () => {};
  const pushReleased = new Promise<void>((resolve) => (releasePush = resolve));
  await phone.page.route(`${server.url}/sync`, (route) => pushReleased.then(() => route.continue()));
  await phone.button('Save').click();
  await phone.button(/Paint Studio/).click();
  await submitDescription(phone, 'starry night');
  await expect(phone.text('Painting your picture…')).toBeVisible();

  releasePush();
  await expect(phone.button('Apply')).toBeVisible();
});

test('a failed upload is retried', async ({ phone, account, server }) => {
  await waitForUpload(account);
  let attemptCount = 0;
  await phone.page.route(`${server.url}/paintings`, (route) =>
    ++attemptCount <= 3 ? route.abort() : route.continue(),
  );
  await paintPreview(phone, 'starry night');
  await phone.button('Apply').click();

  expect(await waitForUpload(account, { styleId: CUSTOM_STYLE_ID })).toEqual(await createStubPreview());
  expect(attemptCount).toBe(4);
});

test('an image that is not uploaded yet survives a restart', async ({ phone, server }) => {
  await phone.page.route(`${server.url}/paintings`, (route) => route.abort());
  await paintPreview(phone, 'starry night');
  await phone.button('Apply').click();
  await expect(getCurrentPainting(phone, STUB_STYLE_NAME)).toBeVisible();

  await phone.setServerReachable(false);
  await phone.page.reload();
  await expectImageBytes(phone.button(/^Beach trip, 0% saved/), await createStubPreview());
});

test('a second device shows its cached image offline', async ({ phone, account, openPhone }) => {
  await paintPreview(phone, 'starry night');
  await phone.button('Apply').click();
  const uploadedImage = await waitForUpload(account, { styleId: CUSTOM_STYLE_ID });
  const tablet = await openPhone(account);
  await expectImageBytes(tablet.button(/^Beach trip, 0% saved/), uploadedImage);

  await tablet.setServerReachable(false);
  await tablet.page.reload();
  await expectImageBytes(tablet.button(/^Beach trip, 0% saved/), uploadedImage);
});

test('an image that the server no longer has is painted again', async ({ account, openPhone }) => {
  const [{ questlineId }] = (await account.rows()).paintings;
  const styleId = crypto.randomUUID();
  await account.seed((seed) => {
    seed.add('paintStyle.add', { styleId, name: 'Starry', promptText: 'starry night' });
    seed.add('painting.set', { questlineId, styleId, imageRemotePath: `/paintings/${crypto.randomUUID()}` });
  });
  const phone = await openPhone(account);
  await expectImageBytes(phone.button(/^Beach trip, 0% saved/), await createStubPreview());
});
