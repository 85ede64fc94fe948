// Browser tests: the web build in the machine's own Chromium, against the real server.
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/browser/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // Generous, since nothing here measures speed and the machine may be busy.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 30_000 },
});
