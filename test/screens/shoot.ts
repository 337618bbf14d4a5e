import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PHONE } from '../browser/phone';

const PICTURES = join(__dirname, '../../out/screens');
const EVERY_SIZE = [PHONE, { width: 320, height: 568 }, { width: 820, height: 1180 }];
const SETTLE_MS = 400;

async function expectAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.slice(0, 200)}`));
  expect.soft(serious, `axe on ${name}`).toEqual([]);
}

/** Saves what the page shows in both themes under out/screens, and has axe check it. */
export async function shoot(page: Page, name: string) {
  for (const size of test.info().config.metadata.everySize ? EVERY_SIZE : [PHONE]) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(PICTURES, `${name}-${size.width}-${colorScheme}.png`) });
      if (size === PHONE) await expectAccessible(page, `${name} (${colorScheme})`);
    }
  }
  await page.setViewportSize(PHONE);
}
