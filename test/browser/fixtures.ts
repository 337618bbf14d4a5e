import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { StoreSettings } from '../../dev/mobile/billing/storeSettings';
import { startServer, type ServerOptions, type TestServer } from '../support/server';
import { Account } from './account';
import { startAppServer } from './appServer';
import { PHONE, Phone } from './phone';

export { expect };
export { Account, PIN, type Seed } from './account';
export { PRO, type Phone } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  store?: Partial<StoreSettings>;
  beforeLaunch?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
  /** A new account with no family yet. */
  account: Account;
  /** Launches the app on a new device, and signs in if given an account. */
  openPhone: (account?: Account, options?: PhoneOptions) => Promise<Phone>;
}

interface WorkerFixtures {
  serverOptions: ServerOptions;
  server: TestServer;
  appUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, provide) => {
      const server = await startServer(serverOptions);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
    async ({}, provide) => {
      if (process.env.APP_URL) return provide(process.env.APP_URL);
      const appServer = await startAppServer();
      await provide(appServer.url);
      appServer.stop();
    },
    { scope: 'worker' },
  ],

  account: async ({ server }, provide) => provide(await Account.create(server)),

  openPhone: async ({ browser, server, appUrl }, provide, testInfo) => {
    const pages: Page[] = [];
    const crashes: string[] = [];

    await provide(async (account, { store, beforeLaunch, ...options } = {}) => {
      const apiUrl = (account?.server ?? server).url;
      const context = await browser.newContext({ viewport: PHONE, locale: 'en-US', timezoneId: 'UTC', ...options });
      await context.addInitScript(
        (url) => Object.assign(globalThis, { PAINTJAR_API_URL: url, PAINTJAR_HIDE_DEV_TOOLS: true }),
        apiUrl,
      );
      // A running Metro would otherwise reload the page whenever a file is saved.
      if (process.env.APP_URL) await context.routeWebSocket(/./, () => undefined);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await beforeLaunch?.(page);
      await page.goto(appUrl);

      const phone = new Phone(page, apiUrl);
      if (account && store) await phone.setStore(account, store);
      if (account) await phone.signIn(account);
      return phone;
    });

    for (const [index, page] of pages.entries()) {
      const hasFailed = testInfo.status !== 'passed' && !page.isClosed();
      if (hasFailed) await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      await page.context().close();
    }
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
