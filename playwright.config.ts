import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { launchOptions } from '@/scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // They share the machine with Jest and the linter. One that passes only the second time is listed as flaky.
  retries: 1,
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    // Only offline.spec.ts needs the whole app downloaded.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
});
