import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
  },
});
