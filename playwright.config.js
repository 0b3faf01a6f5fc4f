import { defineConfig } from '@playwright/test';
import { IN_SYDNEY, launchOptions, PHONE } from './test/journeys/support/chromium.js';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/globalSetup.js',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  // The server is plain JavaScript, and starts much sooner without Playwright's Babel pass.
  build: { external: ['**/server/src/**', '**/core/src/**', '**/dev/**'] },
  use: {
    ...IN_SYDNEY,
    launchOptions,
    viewport: PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Otherwise each journey would download the whole app for use offline.
    serviceWorkers: 'block',
  },
});
