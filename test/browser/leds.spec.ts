import type { Page } from '@playwright/test';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { expect, test } from './support/fixtures';

/** A position as fractions of an element's width and height. */
type RelativePoint = [x: number, y: number];

/** The ring's centre line, as a fraction of the wheel's size. */
const RING_RADIUS = 0.446;

function getRingPoint(hue: number): RelativePoint {
  const angle = (hue * Math.PI) / 180;
  return [0.5 + RING_RADIUS * Math.sin(angle), 0.5 - RING_RADIUS * Math.cos(angle)];
}

async function dragSlider(page: Page, name: string, from: RelativePoint, to: RelativePoint) {
  const slider = page.getByRole('slider', { name, exact: true });
  // Waits for the screen transition to end.
  await slider.hover({ trial: true, position: { x: 2, y: 20 } });
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(x + from[0] * width, y + from[1] * height);
  await page.mouse.down();
  await page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page, openApp, pairDevice }) => {
  await openApp();
  await pairDevice();
  await page.getByRole('button', { name: /^LEDs/ }).click();
});

test('drags on the ring and the square pick hue 120 at full saturation and value', async ({
  page,
  relay,
}) => {
  await dragSlider(page, 'Hue', getRingPoint(60), getRingPoint(120));
  await dragSlider(page, 'Saturation', [0.4, 0.6], [1.1, -0.1]);

  await expect(page.getByRole('textbox', { name: 'Hex colour' })).toHaveValue('#00FF00');
  await expect.poll(() => relay.getDisplay(TEST_DEVICE_IDS.normal).getLedColor()).toBe('#00FF00');
});

test('a drag on the slider sets the LED brightness', async ({ page, relay }) => {
  await dragSlider(page, 'Brightness', [0.7, 0.5], [0, 0.5]);

  await expect
    .poll(() => relay.getDisplay(TEST_DEVICE_IDS.normal).getState().ledBrightness)
    .toBe(0);
});
