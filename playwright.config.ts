import { defineConfig } from '@playwright/test';
import which from 'which';
import { CHROMIUM_ARGUMENTS } from './e2e/support/chromiumArguments.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.test.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    locale: 'en-GB',
    timezoneId: 'UTC',
    // Without transitions, no click or contrast check depends on the moment at which it runs.
    reducedMotion: 'reduce',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: CHROMIUM_ARGUMENTS,
    },
  },
});
