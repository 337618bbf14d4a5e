import { defineConfig } from '@playwright/test';
import { browserConfig } from '../browser/config';

export default defineConfig({
  ...browserConfig,
  testMatch: '*.tour.ts',
  timeout: 600_000,
  metadata: { everySize: true },
});
