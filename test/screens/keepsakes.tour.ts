import { join } from 'node:path';
import { demoHistory } from '../../dev/backend/demo/demoHistory';
import { expect, test, type Phone } from '../browser/fixtures';
import { openCompletedQuestline, openQuestline } from '../browser/questlineSteps';
import { openPrintedPage } from '../browser/studioSteps';

async function savePrintedPage(phone: Phone, name: string) {
  const page = await openPrintedPage(phone);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await page.pdf({ format: 'A4', path: join(__dirname, `../../out/screens/${name}.pdf`) });
}

test.beforeEach(({ account }) => account.push(demoHistory('UTC')));

test('the colouring sheet', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openQuestline(phone, 'Weekend at the seaside');
  await phone.button('Print a colouring sheet').click();
  await savePrintedPage(phone, 'colouring-sheet');
});

test('the certificate', async ({ account, openPhone }) => {
  const phone = await openPhone(account);
  await openCompletedQuestline(phone, 'A bike for Leo');
  await phone.button('Print a certificate').click();
  await savePrintedPage(phone, 'certificate');
});
