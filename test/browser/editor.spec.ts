import type { Page } from '@playwright/test';

import type { MockRelay } from '../../dev/mock-relay/startMockRelay';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../src/contracts/deviceState';
import { createPng } from '../support/images/createImages';
import { decodePng, findColorBounds, type Bitmap } from '../support/images/decodeImages';
import { getButton, pickImage } from './support/appActions';
import { expect, test } from './support/fixtures';

/** In canvas pixels. */
type Point = [x: number, y: number];
type FingerPath = { from: Point; to: Point };

const RED = '#FF0000';
const GREEN = '#00FF00';
const FRAME_COUNT = 12;
/** The editor rounds the display's corners; the uploaded image does not. */
const CORNER_SIZE = 22;
/** Antialiasing differs along edges. A shift of two pixels gives several times this. */
const MAX_MISMATCH_RATIO = 0.006;

/** Red on the left and green on the right, so that its rotation can be read from the pixels. */
const TWO_TONE_IMAGE = {
  name: 'two-tone.png',
  bytes: createPng({ width: 80, height: 40, getColor: x => (x < 40 ? RED : GREEN) }),
};

async function addImage(page: Page): Promise<void> {
  await pickImage(page, () => getButton(page, 'Add image').click(), TWO_TONE_IMAGE);
  await getButton(page, 'Image').waitFor();
}

/** Lands the fingers one after another, moves them together and lifts them. */
async function moveFingers(page: Page, ...fingers: FingerPath[]): Promise<void> {
  const canvas = (await page.getByTestId('editor-canvas').boundingBox())!;
  const zoom = canvas.width / SCREEN_WIDTH;
  const client = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    fingers.map(({ from, to }, id) => ({
      id,
      x: canvas.x + (from[0] + (to[0] - from[0]) * fraction) * zoom,
      y: canvas.y + (from[1] + (to[1] - from[1]) * fraction) * zoom,
    }));

  for (let count = 1; count <= fingers.length; count += 1) {
    const touchPoints = getTouchPoints(0).slice(0, count);
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }
  for (let frame = 1; frame <= FRAME_COUNT; frame += 1) {
    const touchPoints = getTouchPoints(frame / FRAME_COUNT);
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}

async function applyDesign(page: Page, relay: MockRelay): Promise<Bitmap> {
  await getButton(page, 'Apply').click();
  await page.getByText('is on the display').waitFor();
  return decodePng(relay.getDisplay(TEST_DEVICE_IDS.normal).getDisplayedFile()!.bytes);
}

function getChannels({ width, data }: Bitmap, x: number, y: number): number[] {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** The fraction of the uploaded pixels that clearly differ from the same point on the screen. */
function getMismatchRatio(uploaded: Bitmap, screenshot: Bitmap): number {
  const zoom = screenshot.width / SCREEN_WIDTH;
  let mismatchCount = 0;
  for (let y = 0; y < SCREEN_HEIGHT; y += 1) {
    for (let x = 0; x < SCREEN_WIDTH; x += 1) {
      const isCorner =
        Math.min(x, SCREEN_WIDTH - x) < CORNER_SIZE && Math.min(y, SCREEN_HEIGHT - y) < CORNER_SIZE;
      const shown = getChannels(screenshot, (x + 0.5) * zoom, (y + 0.5) * zoom);
      const differs = getChannels(uploaded, x, y).some(
        (value, index) => Math.abs(value - shown[index]!) > 110,
      );
      mismatchCount += differs && !isCorner ? 1 : 0;
    }
  }
  return mismatchCount / (SCREEN_WIDTH * SCREEN_HEIGHT);
}

function expectColorCenter(image: Bitmap, color: string, [x, y]: Point): void {
  const { left, top, right, bottom } = findColorBounds(image, color)!;
  expect(Math.hypot((left + right) / 2 - x, (top + bottom) / 2 - y)).toBeLessThan(3);
}

test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ page, openApp, pairDevice }) => {
  await openApp();
  await pairDevice();
  await page.getByRole('button', { name: /^Editor/ }).click();
  await getButton(page, 'New design').first().click();
  // Waits for the screen transition to end.
  await getButton(page, 'Add text').click({ trial: true });
});

test('the display shows what the editor showed after a drag, a pinch and a rotation', async ({
  page,
  relay,
}) => {
  await addImage(page);
  await moveFingers(page, { from: [100, 140], to: [60, 50] }, { from: [140, 140], to: [115, 85] });
  await getButton(page, 'Add text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Back at\n3 pm');
  await moveFingers(page, { from: [120, 140], to: [135, 190] });
  await moveFingers(
    page,
    { from: [135, 190], to: [135, 190] },
    { from: [230, 250], to: [255, 215] },
  );

  const uploaded = await applyDesign(page, relay);
  const screenshot = decodePng(await page.getByTestId('editor-canvas').screenshot());

  expect(getMismatchRatio(uploaded, screenshot)).toBeLessThan(MAX_MISMATCH_RATIO);
});

test('two fingers move, scale and rotate an element in one gesture', async ({ page, relay }) => {
  await addImage(page);
  await moveFingers(page, { from: [100, 140], to: [70, 60] }, { from: [140, 140], to: [70, 140] });

  const uploaded = await applyDesign(page, relay);
  expectColorCenter(uploaded, RED, [70, 60]);
  expectColorCenter(uploaded, GREEN, [70, 140]);
});

test('a second finger outside the canvas still scales the element', async ({ page, relay }) => {
  await addImage(page);
  await moveFingers(
    page,
    { from: [120, 140], to: [120, 140] },
    { from: [260, 140], to: [190, 140] },
  );

  expectColorCenter(await applyDesign(page, relay), RED, [110, 140]);
});

test('the corner handle scales and rotates with one finger', async ({ page, relay }) => {
  await addImage(page);
  await moveFingers(page, { from: [160, 160], to: [80, 220] });

  expectColorCenter(await applyDesign(page, relay), RED, [120, 100]);
});

test('closing the position buttons does not put the focus back in the text', async ({ page }) => {
  await getButton(page, 'Add text').click();
  await getButton(page, 'Position and size').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('textbox', { name: 'Text' })).not.toBeFocused();
});

test('typing after Add text replaces the initial text', async ({ page }) => {
  await getButton(page, 'Add text').click();
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await page.keyboard.type('Busy', { delay: 50 });

  await expect(getButton(page, 'Text: Busy')).toBeVisible();
});
