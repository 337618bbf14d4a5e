import { defineConfig } from '@playwright/test';
import { browserConfig } from './browser/config';

export default defineConfig({
  ...browserConfig,
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'screens', testMatch: '*.tour.ts', timeout: 300_000 },
  ],
});
