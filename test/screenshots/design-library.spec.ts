import type { Page } from '@playwright/test';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { draftRecordType } from '../../src/services/designs/recordTypes';
import { setPhoneSettings } from '../browser/support/appActions';
import { createScene } from '../support/images/createScenes';
import { test } from './support/fixtures';
import { createDesigns, LONG_NAMES, NICKNAMES } from './support/sampleData';
import { createEntry } from './support/seedStorage';

/** Thumbnails are rendered one after another; the first four fill a screen. */
function waitForThumbnails(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Out today/ })
    .locator('img')
    .first()
    .waitFor({ state: 'attached' });
}

test('loading', async ({ app, capture, page, relay }) => {
  // A finished preview download would make the app read every display's designs before the stall.
  relay.setFaults({ latencyMs: 2000 });
  await app.launch({ nicknames: NICKNAMES });
  // The first display's designs have already been read, so the second display is opened.
  await setPhoneSettings(page, { storage: 'stalled' });
  await app.press('All devices', /^Home study/, /^Editor/);
  await capture('loading');
  await setPhoneSettings(page, { storage: 'failing' });
  await capture('load-failed');
});

test('empty', async ({ app, capture }) => {
  await app.launch();
  await app.press(/^Editor/);
  await capture('empty');
});

test('browsing', async ({ app, capture, captureUnavailable, page }) => {
  await app.launch({ designs: createDesigns(24) });
  await app.press(/^Editor/);
  await waitForThumbnails(page);
  await capture('grid');
  await app.press('Templates');
  await capture('templates');
  await app.closeSheet();
  await app.scrollToEnd();
  await capture('end');
  await app.type('Search designs', 'Holiday');
  await capture('no-results');
  await app.press('Show all designs');
  await captureUnavailable();
});

test('sending', async ({ app, capture, captureTimeout }) => {
  await app.launch({ designs: createDesigns(4) });
  await app.press(/^Editor/);
  await captureTimeout(() => app.press('Send to device'));
  app.display.setStorageTotal(app.display.getState().storageUsed);
  await app.press('Retry');
  await capture('storage-full');
  app.display.setStorageTotal(2 * app.display.getState().storageUsed);
  await app.press('Cancel', 'Send to device');
  await app.waitForText('is on the display');
  await capture('shown');
});

for (const { suffix, nickname, designName } of LONG_NAMES) {
  test(suffix, async ({ app, capture, page }) => {
    const [, ...otherDesigns] = createDesigns(4);
    const draft = { designId: null, name: designName, scene: createScene([]) };
    await app.launch({
      nicknames: [nickname, nickname],
      designs: [...createDesigns(1, { name: designName }), ...otherDesigns],
      otherEntries: [createEntry(draftRecordType, { deviceId: TEST_DEVICE_IDS.normal }, draft)],
    });
    await app.press(/^Editor/);
    await waitForThumbnails(page);
    await capture(suffix);
    await app.press(/^More actions/);
    await capture(`actions-${suffix}`);
    await app.press('Copy to');
    await capture(`copy-${suffix}`);
    await app.closeSheet();
    await app.press(/^More actions/, 'Pin to Home');
    await capture(`pin-${suffix}`);
    await app.closeSheet();
    await app.press(/^More actions/, 'Rename');
    await capture(`rename-${suffix}`);
    await app.press('Cancel', /^More actions/, 'Delete');
    await capture(`delete-${suffix}`);
    await app.press('Cancel', 'New design');
    await capture(`draft-${suffix}`);
  });
}
