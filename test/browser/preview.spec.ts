import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { getPreviewUrl, setPhoneSettings } from './support/appActions';
import { expect, test } from './support/fixtures';

test('a paired device survives a reload', async ({ page, openApp, pairDevice }) => {
  await openApp();
  await pairDevice({ nickname: 'Studio' });
  await page.reload();
  await expect(page.getByText('Studio').filter({ visible: true }).first()).toBeVisible();
});

test('allowing the camera in the settings dialog opens the scanner', async ({ page, openApp }) => {
  await openApp({ camera: 'denied' });
  await page.getByRole('button', { name: 'Scan QR' }).click();
  await page.getByText('Open Settings').click();
  await page.getByRole('combobox', { name: 'Camera' }).selectOption('granted');
  await page.getByRole('button', { name: 'Return to Glowsign' }).click();
  await expect(page.getByRole('button', { name: 'Simulate a scan' })).toBeVisible();
});

test('a click on the camera stand-in scans the normal display', async ({
  page,
  openApp,
  relay,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Scan QR' }).click();
  await page.getByRole('button', { name: 'Simulate a scan' }).click();
  await expect.poll(() => relay.getPayloads('hello', TEST_DEVICE_IDS.normal)).not.toEqual([]);
});

test('the network setting takes the app offline', async ({ page, openApp, pairDevice }) => {
  await openApp();
  await pairDevice();
  await setPhoneSettings(page, { network: 'offline' });
  await expect(
    page.getByText('PC or device offline').filter({ visible: true }).first(),
  ).toBeVisible();
});

test('the side panel of a wide window scans into the framed app', async ({ page, relay }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(getPreviewUrl(relay.url));
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Scan QR' }).click();
  await app.getByRole('button', { name: 'Simulate a scan' }).waitFor();
  await page.getByRole('button', { name: `Scan ${TEST_DEVICE_IDS.nearlyFull}` }).click();
  await expect.poll(() => relay.getPayloads('hello', TEST_DEVICE_IDS.nearlyFull)).not.toEqual([]);
});
