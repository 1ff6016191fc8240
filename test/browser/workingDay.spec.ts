import type { Locator, Page } from '@playwright/test';
import { GifReader } from 'omggif';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { TEMPLATES } from '../../src/domain/designs/templates';
import { DEFAULT_TIMER_CONFIG } from '../../src/domain/timer/timerConfig';
import { createAnimatedGif } from '../support/images/createImages';
import {
  closeSheet,
  getButton,
  pairAnotherDevice,
  pickImage,
  scanCode,
} from './support/appActions';
import { expect, test } from './support/fixtures';

const HOME_STUDY_ID = TEST_DEVICE_IDS.normal;
const OFFICE_ID = TEST_DEVICE_IDS.firmwareUpdate;

const GIF_COLORS = ['#FF0000', '#00FF00', '#0000FF'];
const GIF = { name: 'colours.gif', bytes: createAnimatedGif(GIF_COLORS) };

const OUTAGE_MS = 60_000;
/** The longest real wait is 60 s. The rest is margin for a slow machine. */
const REAL_TIME = { timeout: 100_000 };
const TEST_TIMEOUT_MS = 600_000;

/** Screens under the top one stay in the document. */
function getVisibleText(page: Page, text: string): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .first();
}

// The fixture fails the test on any console error or warning, and on any request beyond loopback.
test('a whole working day', async ({ page, relay, openApp }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  page.setDefaultTimeout(REAL_TIME.timeout);
  const office = relay.getDisplay(OFFICE_ID);
  const homeStudy = relay.getDisplay(HOME_STUDY_ID);
  const initialHomeStudyState = homeStudy.getState();

  await test.step('pair one display by QR code and another by ID', async () => {
    await openApp();
    await getButton(page, 'Scan QR').click();
    await page.getByRole('textbox', { name: 'Nickname' }).fill('Home study');
    await expect(page.getByText(/^Point the camera/)).toBeVisible();
    await scanCode(page, HOME_STUDY_ID);
    await expect(getButton(page, 'Switch device, Home study')).toBeVisible();

    await pairAnotherDevice(page, { deviceId: OFFICE_ID, nickname: 'Office' });

    await expect(getButton(page, 'Switch device, Office')).toBeVisible();
  });

  await test.step('set a quick status', async () => {
    await getButton(page, 'Busy').click();

    await expect(getVisibleText(page, 'Design · Busy')).toBeVisible(REAL_TIME);
    expect(office.getDisplayedFile()?.name).toMatch(/^busy-/);
    await expect.poll(office.getLedColor).toBe(TEMPLATES.busy.ledColor);
  });

  await test.step('apply a GIF design', async () => {
    await getButton(page, /^Editor/).click();
    await getButton(page, 'New design').click();
    await pickImage(page, () => getButton(page, 'Add image').click(), GIF);
    await expect(getButton(page, 'GIF')).toBeVisible();

    await getButton(page, 'Apply').click();

    await expect.poll(() => office.getDisplayedFile()?.kind, REAL_TIME).toBe('gif');
    expect(new GifReader(office.getDisplayedFile()!.bytes).numFrames()).toBe(GIF_COLORS.length);
    await expect.poll(office.getLedColor).toBe(TEMPLATES.busy.ledColor);
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Untitled design, On display/)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, 'Design · Untitled design')).toBeVisible();
  });

  await test.step('run a one-minute focus phase', async () => {
    const { colors } = DEFAULT_TIMER_CONFIG;
    await getButton(page, /^Focus Timer/).click();
    await getButton(page, /^Work,/).click();
    await page.getByRole('textbox', { name: 'Minutes' }).fill('1');
    await getButton(page, 'Save').click();

    await getButton(page, 'Start').click();

    await expect(getVisibleText(page, 'Focus · 1 of 4')).toBeVisible();
    await expect.poll(office.getLedColor).toBe(colors.work);
    const notification = page.getByRole('region', { name: 'Notification' });
    await expect(notification).toContainText('Focus round complete · Office', REAL_TIME);
    await notification.getByRole('button', { name: /^Focus round complete/ }).click();
    await expect(getVisibleText(page, 'Break · 1 of 4')).toBeVisible();
    await expect.poll(office.getLedColor).toBe(colors.break);
    await getButton(page, 'Back').click();
  });

  await test.step('show a plugin, which stops the timer', async () => {
    await getButton(page, /^Plugins/).click();
    await getButton(page, /^Weather,/).click();
    await page.getByRole('textbox', { name: 'City' }).fill('London');

    await getButton(page, 'Show on device').click();
    await getButton(page, 'Stop timer').click();

    await expect(getVisibleText(page, 'Showing on Office')).toBeVisible();
    expect(office.getState()).toMatchObject({
      timerState: null,
      screenContent: { type: 'plugin', plugin: 'weather', settings: { city: 'London' } },
    });
    await closeSheet(page);
    await getButton(page, 'Back').click();
    await expect(getVisibleText(page, 'Plugin · Weather')).toBeVisible();
  });

  await test.step('lose the relay for 60 s', async () => {
    await relay.stop();
    const outage = page.waitForTimeout(OUTAGE_MS);

    await expect(getVisibleText(page, 'Reconnecting…')).toBeVisible();
    await expect(getButton(page, 'Free')).toBeDisabled();
    await expect(getVisibleText(page, 'PC or device offline')).toBeVisible(REAL_TIME);
    await outage;
  });

  await test.step('recover, and see what changed on the desktop meanwhile', async () => {
    office.setSolid({ h: 240, s: 100, v: 100 });

    await relay.restart();

    await expect(getVisibleText(page, 'Online')).toBeVisible(REAL_TIME);
    await expect(getVisibleText(page, 'PC or device offline')).toBeHidden();
    await expect(getVisibleText(page, '#0000FF')).toBeVisible();
    await expect(getButton(page, 'Free')).toBeEnabled();
  });

  await test.step('update the firmware', async () => {
    await getButton(page, /^Device,/).click();
    await getButton(page, 'Update firmware').click();

    await getButton(page, 'Update').click();

    await expect(page.getByRole('slider', { name: 'Screen brightness' })).toBeDisabled();
    await expect(getVisibleText(page, 'Updated to 1.10.0')).toBeVisible(REAL_TIME);
    await expect(page.getByRole('slider', { name: 'Screen brightness' })).toBeEnabled();
    expect(office.getState().firmware).toBe('1.10.0');
  });

  await test.step('remove a device', async () => {
    await getButton(page, 'Remove device').click();

    await getButton(page, 'Remove').click();

    await expect(getButton(page, /^Home study, Online/)).toBeVisible();
    await expect(getButton(page, /^Office/)).toBeHidden();
  });

  await test.step('the other display was never changed', async () => {
    expect(homeStudy.getState()).toEqual(initialHomeStudyState);
  });
});
