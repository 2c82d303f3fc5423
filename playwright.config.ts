import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_VIEWPORT } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    // An English-speaking region with metric units.
    locale: 'en-AU',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
