import { TEST_DEVICE_IDS, TEST_FIRMWARE_VERSIONS } from '../../dev/mock-relay/testDevices';
import { test } from './support/fixtures';
import { LONG_NAMES, NICKNAMES } from './support/sampleData';

const SWIPE_LEFT = { x: -140, y: 0 };

test('list and actions', async ({ app, capture, relay }) => {
  relay.getDisplay(TEST_DEVICE_IDS.firmwareUpdate).setOnline(false);
  await app.launch({ nicknames: NICKNAMES });
  await app.press('All devices');
  await capture('list');
  await app.drag(app.find(/^Home study/), SWIPE_LEFT);
  await capture('swiped');
  await app.press('Rename');
  await app.type('Nickname', '');
  await app.press('Save');
  await capture('rename-invalid');
  await app.press('Cancel');
  app.display.setFirmwareOutcome('stall');
  app.display.startFirmwareUpdate(TEST_FIRMWARE_VERSIONS.latest);
  await capture('firmware-locked');
  await relay.stop();
  await capture('reconnecting');
});

for (const { suffix, nickname } of LONG_NAMES) {
  test(suffix, async ({ app, capture }) => {
    await app.launch({ nicknames: [nickname, 'Studio'] });
    await app.press('All devices');
    await capture(suffix);
    await app.drag(app.find(new RegExp(`^${nickname}`)), SWIPE_LEFT);
    await app.press('Remove');
    await capture(`remove-${suffix}`);
  });
}
