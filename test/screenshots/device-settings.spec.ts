import { test } from './support/fixtures';
import { createDesigns, LONG_NAMES } from './support/sampleData';

const DEVICE_TILE = /^Device,/;

test('availability', async ({ app, capture, captureUnavailable }) => {
  await app.launch();
  await app.press(DEVICE_TILE);
  await capture('online');
  await captureUnavailable();
});

test('storage', async ({ app, capture, relay }) => {
  relay.setFaults({ silent: ['listFiles'] });
  await app.launch();
  await app.press(DEVICE_TILE);
  await app.scrollToEnd();
  await app.waitForText('Loading files');
  await capture('files-loading');
  await app.waitForText('No reply');
  await capture('files-timed-out');
  relay.setFaults({ silent: ['deleteFile'] });
  await app.press('Retry', 'Delete sunset.png');
  await capture('delete');
  await app.press('Delete');
  await capture('delete-pending');
  await app.waitForText('No reply');
  await capture('delete-timed-out');
  app.display.getFiles().forEach(({ name }) => app.display.deleteFile(name));
  await capture('files-empty');
});

test('firmware', async ({ app, capture }) => {
  app.display.setVersions({ latestFirmware: '2.0.0' });
  app.display.setFirmwareOutcome('failedEvent');
  await app.launch();
  await app.press(DEVICE_TILE);
  await capture('update-available');
  await app.press('Update firmware');
  await capture('update-confirmation');
  await app.press('Update');
  await app.waitForText('Update failed');
  await capture('update-failed');
  app.display.setFirmwareOutcome('success');
  await app.press('Retry');
  await app.waitForText('Updated to');
  await capture('updated');
});

test('brightness failure', async ({ app, capture, relay }) => {
  await app.launch();
  await app.press(DEVICE_TILE);
  relay.setFaults({ refuse: ['setBrightness'] });
  await app.select('slider', 'Screen brightness');
  await app.waitForText('refused');
  await capture('brightness-failed');
});

for (const { suffix, nickname, designName } of LONG_NAMES) {
  test(suffix, async ({ app, capture }) => {
    const designs = createDesigns(1, { name: designName });
    await app.launch({ nicknames: [nickname, 'Studio'], designs });
    await app.press(/^Editor/, 'Send to device', 'Back', DEVICE_TILE, /^Nickname/);
    await capture(`rename-${suffix}`);
    await app.press('Cancel');
    await capture(suffix);
    await app.scrollToEnd();
    await capture(`end-${suffix}`);
  });
}
