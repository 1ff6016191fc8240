import { setPhoneSettings } from '../browser/support/appActions';
import { test } from './support/fixtures';
import { createDesigns, LONG_NAMES, NICKNAMES } from './support/sampleData';

test('availability', async ({ app, capture, captureUnavailable, page }) => {
  await app.launch();
  await capture('online');
  await captureUnavailable();
  await setPhoneSettings(page, { network: 'offline' });
  await capture('no-network');
});

test('connecting', async ({ app, capture, relay }) => {
  relay.setFaults({ silent: true });
  await app.launch();
  await capture('connecting');
});

test('quick status', async ({ app, capture, captureTimeout }) => {
  await app.launch();
  await app.press('Meeting');
  await app.waitForText('is on the display');
  await capture('status-shown');
  await captureTimeout(() => app.press('Busy'), 'status-');
});

test('sheets', async ({ app, capture }) => {
  await app.launch({ nicknames: NICKNAMES });
  await app.press(/^Switch device/);
  await capture('switcher');
  await app.closeSheet();
  await app.press('Set a time');
  await capture('status-sheet');
  await app.select('radio', 'Choose time');
  await app.select('switch', /^All online displays/);
  await capture('status-sheet-time');
  await app.press('Show on 3 displays');
  await capture('status-results');
  await app.press('Done', 'Set a time');
  app.display.setOnline(false);
  await app.scrollToEnd();
  await capture('status-sheet-offline');
});

test('modes', async ({ app, capture }) => {
  await app.launch();
  app.display.setVersions({ latestFirmware: '2.0.0' });
  app.display.showPlugin('weather', { city: 'London', units: 'C' });
  await capture('plugin');
  await app.press(/^Focus Timer/, 'Start', 'Back');
  await capture('timer');
  await app.press('Busy');
  await capture('stop-timer');
  await app.press('Keep timer');
  await app.scrollToEnd();
  await capture('end');
});

for (const { suffix, nickname, designName } of LONG_NAMES) {
  test(suffix, async ({ app, capture }) => {
    const designs = createDesigns(1, { name: designName });
    await app.launch({ nicknames: [nickname, 'Studio'], designs });
    await app.press(/^Editor/, /^More actions/, 'Pin to Home', 'Pin to Home', 'Back', /, pinned$/);
    await app.waitForText('is on the display');
    await capture(`toast-${suffix}`);
    await app.press(/^Switch device/);
    await capture(`switcher-${suffix}`);
    await app.closeSheet();
    await capture(suffix);
    await app.press('Set a time');
    await capture(`status-sheet-${suffix}`);
    await app.select('switch', /^All online displays/);
    await app.press('Show on 2 displays');
    await capture(`status-results-${suffix}`);
  });
}
