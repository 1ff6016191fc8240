import { defineConfig } from '@playwright/test';
import path from 'node:path';

import browserConfig from '../../playwright.config';
import type { PhoneOptions } from './support/fixtures';

const README_SPEC = 'readme.spec.ts';

/** An iPhone 14 and a first-generation iPhone SE. */
const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig<PhoneOptions>({
  ...browserConfig,
  testDir: __dirname,
  outputDir: path.join(__dirname, '../../output/screenshot-failures'),
  timeout: 240_000,
  use: { ...browserConfig.use, actionTimeout: 20_000 },
  projects: [
    { name: '390', testIgnore: README_SPEC, use: LARGE_PHONE },
    { name: '320', testIgnore: README_SPEC, use: SMALL_PHONE },
    {
      name: 'readme',
      testMatch: README_SPEC,
      // The large phone without its status bar and home indicator.
      use: {
        viewport: { width: 390, height: 756 },
        safeAreaInsets: { top: 12, bottom: 8 },
        deviceScaleFactor: 2,
      },
    },
  ],
});
