import { buildControlPage } from '../../dev/mock-relay/control/buildControlPage';
import { createControlListener } from '../../dev/mock-relay/control/controlListener';
import { startMockRelay, type MockRelay } from '../../dev/mock-relay/startMockRelay';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { systemClock } from '../../src/platform/clock';
import { expect, test } from './support/fixtures';

let relay: MockRelay;

test.beforeEach(async ({ page }) => {
  const pageResources = await buildControlPage();
  relay = await startMockRelay({
    clock: systemClock,
    createRequestListener: startedRelay => createControlListener(startedRelay, pageResources),
  });
  await page.goto(relay.url.replace('ws', 'http'));
});

test.afterEach(async ({ page }) => {
  await page.close();
  await relay.dispose();
});

test('a switch sets its fault', async ({ page }) => {
  await page.getByRole('switch', { name: 'Refuse commands' }).click();
  await expect.poll(() => relay.getFaults().refuse).toBe(true);
});

test('a stopped relay can be restarted', async ({ page }) => {
  await page.getByRole('button', { name: 'Stop relay' }).click();
  await expect.poll(() => relay.isRunning()).toBe(false);
  await page.getByRole('button', { name: 'Restart relay' }).click();
  await expect.poll(() => relay.isRunning()).toBe(true);
});

test('the LED colour control changes the display', async ({ page }) => {
  await page.getByRole('region', { name: 'Normal' }).getByLabel('LED colour').fill('#00ff00');
  await expect.poll(() => relay.getDisplay(TEST_DEVICE_IDS.normal).getLedColor()).toBe('#00FF00');
});

test('markup in a plugin setting is shown as text', async ({ page }) => {
  const text = '<b>Back at 3</b>';
  relay.getDisplay(TEST_DEVICE_IDS.normal).showPlugin('marquee', { text, speed: 1 });
  await expect(page.getByRole('region', { name: 'Normal' })).toContainText(text);
});
