import type { Page } from '@playwright/test';
import path from 'node:path';

import { commandTypeSchema } from '../../../dev/mock-relay/faults';
import { test as browserTest } from '../../browser/support/fixtures';
import { createAppDriver, type AppDriver } from './appDriver';

export interface PhoneOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  app: AppDriver;
  /** Writes `output/screenshots/<spec name>/<stateName>-<width>-<scheme>.png` for both schemes. */
  capture(stateName: string): Promise<void>;
  /** Silences the relay, and captures the command of `sendCommand` pending and timed out. */
  captureTimeout(sendCommand: () => Promise<void>, namePrefix?: string): Promise<void>;
  /** Captures the current screen reconnecting, offline and locked by a firmware update. */
  captureUnavailable(namePrefix?: string): Promise<void>;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../output/screenshots');

/** The first frame reports the change, React renders after it, and the next frames show that. */
async function changeColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  for (let frameCount = 0; frameCount < 3; frameCount += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Playwright scrolls a moving target into view, even in views that a phone never scrolls. */
function resetClippedViews(page: Page): Promise<void> {
  return page.evaluate(() =>
    [...document.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'hidden')
      .forEach(element => (element.scrollTop = 0)),
  );
}

export const test = browserTest.extend<Fixtures & PhoneOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  app: async ({ page, relay, safeAreaInsets }, provideFixture) => {
    const client = await page.context().newCDPSession(page);
    await client.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provideFixture(createAppDriver(page, relay));
  },

  capture: ({ app, page }, provideFixture, { file, project }) =>
    provideFixture(async stateName => {
      const directory = path.join(OUTPUT_DIRECTORY, path.basename(file, '.spec.ts'));
      await app.waitForAnimations();
      await resetClippedViews(page);
      for (const scheme of ['light', 'dark'] as const) {
        await changeColorScheme(page, scheme);
        const fileName = `${stateName}-${project.name}-${scheme}.png`;
        await page.screenshot({ path: path.join(directory, fileName) });
      }
    }),

  captureTimeout: ({ app, capture, relay }, provideFixture) =>
    provideFixture(async (sendCommand, namePrefix = '') => {
      // `hello` is answered, because the app reconnects after a timeout.
      relay.setFaults({ silent: commandTypeSchema.exclude(['hello']).options });
      await sendCommand();
      await capture(`${namePrefix}pending`);
      await app.find('Retry').click({ trial: true });
      await capture(`${namePrefix}timed-out`);
      relay.clearFaults();
    }),

  captureUnavailable: ({ app, capture, relay }, provideFixture) =>
    provideFixture(async (namePrefix = '') => {
      const { display } = app;
      await relay.stop();
      await app.waitForText(/^Reconnecting/);
      await capture(`${namePrefix}reconnecting`);

      display.setOnline(false);
      await relay.restart();
      await app.waitForText(/^PC or device offline/);
      await capture(`${namePrefix}offline`);

      display.setOnline(true);
      display.setVersions({ latestFirmware: '2.0.0' });
      display.setFirmwareOutcome('stall');
      display.startFirmwareUpdate('2.0.0');
      await app.waitForText(/^Updating/);
      await capture(`${namePrefix}firmware-locked`);
    }),
});
