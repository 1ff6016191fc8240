import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/appActions';
import { expect, test } from './support/fixtures';

const SWIPE_DISTANCE = 200;
const SWIPE_FRAME_COUNT = 10;
const REST_BEFORE_LIFT_MS = 300;

async function swipeLeft(page: Page, target: Locator): Promise<void> {
  // A trial click waits until the screen's transition has ended.
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const client = await page.context().newCDPSession(page);
  for (let frame = 0; frame <= SWIPE_FRAME_COUNT; frame += 1) {
    const distance = (SWIPE_DISTANCE * frame) / SWIPE_FRAME_COUNT;
    await client.send('Input.dispatchTouchEvent', {
      type: frame === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * 0.9 - distance, y: y + height / 2 }],
    });
  }
  // A finger that lifts while moving starts a fling, during which Chromium ignores the next tap.
  await page.waitForTimeout(REST_BEFORE_LIFT_MS);
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}

test.describe('Device ID field', () => {
  async function focusField(page: Page, text: string, cursorIndex: number): Promise<Locator> {
    await getButton(page, 'Enter ID').click();
    const field = page.getByRole('textbox', { name: 'Device ID' });
    await field.fill(text);
    await field.evaluate(
      (input: HTMLInputElement, index) => input.setSelectionRange(index, index),
      cursorIndex,
    );
    return field;
  }

  test('keeps the cursor while typing in the middle, across a dash', async ({ page, openApp }) => {
    await openApp();
    const field = await focusField(page, 'ABCD-EFGH', 2);

    await page.keyboard.type('wxyz');

    await expect(field).toHaveValue('ABWX-YZCD-EFGH');
  });

  test('keeps the cursor while deleting in the middle', async ({ page, openApp }) => {
    await openApp();
    const field = await focusField(page, 'ABCD-EFGH-JKLM', 3);

    await page.keyboard.press('Backspace');
    await page.keyboard.press('Backspace');

    await expect(field).toHaveValue('ADEF-GHJK-LM');
  });
});

test.describe('swiping a device card', () => {
  test.beforeEach(async ({ page, openApp, pairDevice }) => {
    await openApp();
    await pairDevice();
    await getButton(page, 'All devices').click();
    await expect(getButton(page, 'Remove')).toBeHidden();
    await swipeLeft(page, getButton(page, /^Office/));
  });

  test('reveals Rename', async ({ page }) => {
    await getButton(page, 'Rename').tap();

    await expect(page.getByRole('dialog', { name: 'Rename device' })).toBeVisible();
  });

  test('reveals Remove', async ({ page }) => {
    await getButton(page, 'Remove').tap();

    await expect(page.getByRole('dialog', { name: 'Remove Office?' })).toBeVisible();
  });
});
