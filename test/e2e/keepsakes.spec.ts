import sharp from 'sharp';
import { expect, test, type Phone } from '../browser/fixtures';
import { openCompletedQuestline, openQuestline } from '../browser/questlineSteps';
import { getPrintFrame, openPrintedPage } from '../browser/studioSteps';

test.beforeEach(({ account }) =>
  account.seed((seed) => {
    seed.at = '2025-03-14T12:00:00.000Z';
    seed.family();
    seed.child('Sam');
    const childId = seed.child('<b>Zoë</b>');
    seed.add('jar.add', { childId, jar: 'save', amountMinor: 2000, note: 'Birthday' });
    const questlineId = seed.questline('New bike', 5000, { sceneId: 'bike' });
    seed.add('deposit.log', { questlineId, amountMinor: 2000, childId });
    seed.add('deposit.log', { questlineId, amountMinor: 3000 });
    seed.questline('Sun & <i>sand</i>', 20_000);
  }),
);

async function expectPrintedImage(phone: Phone, name: string) {
  await expect(getPrintFrame(phone).contentFrame().getByAltText(name)).toHaveJSProperty('naturalWidth', 1280);
}

test('the colouring sheet has the sketch, and the title as text', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openQuestline(phone, 'Sun & <i>sand</i>');
  await phone.button('Print a colouring sheet').click();

  await expect(getPrintFrame(phone).contentFrame().locator('h1')).toHaveText('Sun & <i>sand</i>');
  await expectPrintedImage(phone, 'The sketch to colour in');
});

test("the certificate has the painting, the goal, the date and the savers' names as text", async ({
  account,
  openPhone,
}) => {
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, 'New bike');
  await phone.button('Print a certificate').click();

  await expect(getPrintFrame(phone).contentFrame().locator('main')).toContainText(
    'Proudly awarded to <b>Zoë</b> and The Testers for saving $50.00, little by little, for New bike March 14, 2025',
  );
  await expectPrintedImage(phone, 'The finished painting');
});

test('a finished painting is saved to Photos at full size', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, 'New bike');
  const download = phone.page.waitForEvent('download');
  await phone.button('Save to Photos').click();

  await expect(phone.text('Saved to Photos')).toBeVisible();
  const savedImage = sharp(await (await download).path());
  expect(await savedImage.metadata()).toMatchObject({ format: 'jpeg', width: 1280, height: 960 });
});

test('an unfinished painting offers neither Photos nor a certificate', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openQuestline(phone, 'Sun & <i>sand</i>');
  await expect(phone.button('Print a colouring sheet')).toBeVisible();
  await expect(phone.button(/Save to Photos|Print a certificate/)).toHaveCount(0);
});

test('a certificate with many long names fits one A4 or Letter page', async ({ account, openPhone }) => {
  const title = 'A whole week at the seaside with Grandma';
  await account.seed((seed) => {
    const questlineId = seed.questline(title, 1800);
    for (let index = 0; index < 18; index++) {
      const childId = seed.child(`Maximiliana Wolfeschlegelsteinhausen ${index}`);
      seed.add('jar.add', { childId, jar: 'save', amountMinor: 100, note: 'Gift' });
      seed.add('deposit.log', { questlineId, amountMinor: 100, childId });
    }
  });
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, title);
  await phone.button('Print a certificate').click();

  const page = await openPrintedPage(phone);
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
