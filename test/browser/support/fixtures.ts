import { test as baseTest, expect } from '@playwright/test';

import { startMockRelay, type MockRelay } from '../../../dev/mock-relay/startMockRelay';
import type { PhoneSettings } from '../../../dev/preview/previewControls';
import { systemClock } from '../../../src/platform/clock';
import { openApp, pairDevice, type PairingOptions } from './appActions';
import { collectPageProblems } from './pageProblems';

interface Fixtures {
  /** A mock relay of this test's own, on the real clock. */
  relay: MockRelay;
  openApp(settings?: Partial<PhoneSettings>): Promise<void>;
  pairDevice(options?: PairingOptions): Promise<void>;
  /** Must be empty when the test ends. */
  pageProblems: string[];
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.
  relay: async ({ page: _page }, provideFixture) => {
    const relay = await startMockRelay({ clock: systemClock });
    await provideFixture(relay);
    await relay.dispose();
  },
  openApp: ({ page, relay }, provideFixture) =>
    provideFixture(settings => openApp(page, relay.url, settings)),
  pairDevice: ({ page }, provideFixture) => provideFixture(options => pairDevice(page, options)),
  pageProblems: [
    async ({ page }, provideFixture) => {
      const problems = collectPageProblems(page);
      await provideFixture(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
