import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { scanCode } from '../browser/support/appActions';
import { test } from './support/fixtures';
import { LONG_NAMES } from './support/sampleData';

test('scanning', async ({ app, capture, page, relay }) => {
  await app.launch({ nicknames: [] });
  await app.press('Scan QR');
  await capture('scan');
  await scanCode(page, 'A restaurant menu');
  await capture('scan-invalid');
  relay.setFaults({ silent: true });
  await scanCode(page, TEST_DEVICE_IDS.normal);
  await capture('scan-pending');
  await app.waitForText('There was no reply');
  await capture('scan-timed-out');
});

test('typing', async ({ app, capture, relay }) => {
  await app.launch({ nicknames: [] });
  await app.press('Enter ID');
  await capture('empty');
  await app.type('Device ID', 'AAAABBBBCCCC');
  await app.type('Nickname', LONG_NAMES[0]!.nickname);
  await app.press('Add device');
  await capture('not-found');
  relay.setFaults({ silent: true });
  await app.press('Add device');
  await capture('pending');
  await app.waitForText('There was no reply');
  await capture('timed-out');
});

test('camera denied', async ({ app, capture }) => {
  await app.launch({ nicknames: [], settings: { camera: 'denied', network: 'offline' } });
  await app.press('Scan QR');
  await capture('camera-denied');
  await app.type('Device ID', TEST_DEVICE_IDS.normal);
  await app.press('Add device');
  await capture('offline');
});
