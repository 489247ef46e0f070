import { defineConfig } from '@playwright/test';
import { launchOptions } from '../../scripts/chromium.js';

const chromium = launchOptions();

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 12_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      ...chromium,
      // Browsers trust localhost, so plain HTTP is also tried under another name.
      args: [...chromium.args, '--host-resolver-rules=MAP office.test 127.0.0.1'],
    },
  },
});
