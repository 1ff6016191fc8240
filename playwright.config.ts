import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: path.join(__dirname, 'test/browser/support/startPreviewServer.ts'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
});
