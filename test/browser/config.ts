import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = BROWSER_NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name)));

export const browserConfig: PlaywrightTestConfig = {
  outputDir: join(__dirname, '../../test-results'),
  // Its `paths` resolve @paintjar/core to the source, so the tests need no build.
  tsconfig: join(__dirname, '../tsconfig.json'),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file)),
      args: ['--disable-quic'],
    },
  },
};
