import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PNG } from 'pngjs';

import { createLandscapePng, SUNSET_COLORS } from '../../dev/mock-relay/sample-files/landscapePng';
import { pickImage } from '../browser/support/appActions';
import type { AppDriver } from './support/appDriver';
import { test } from './support/fixtures';
import { createDesigns } from './support/sampleData';

const IMAGE_DIRECTORY = path.join(__dirname, '../../docs/images');
const MORNING = new Date('2027-01-11T09:40:00Z');
/** This PNG row filter gives the smallest files for the app's gradients. */
const SUB_FILTER = 1;
const PHOTO = { name: 'sunset.png', bytes: createLandscapePng(SUNSET_COLORS) };

/** Chromium's encoder favours speed, so the image is encoded again without its alpha channel. */
async function writeImage(page: Page, app: AppDriver, name: string): Promise<void> {
  await app.waitForAnimations();
  const image = PNG.sync.read(await page.screenshot());
  const bytes = PNG.sync.write(image, { colorType: 2, deflateStrategy: 0, filterType: SUB_FILTER });
  await writeFile(path.join(IMAGE_DIRECTORY, `${name}.png`), bytes);
}

test.beforeEach(({ page }) => page.clock.install({ time: MORNING }));

test('home', async ({ app, page }) => {
  await app.launch({ designs: createDesigns(6) });
  await app.openSheet('Set a time');
  await app.select('radio', 'Meeting');
  await app.press(/^Show on/);
  await app.waitForText('is on the display');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await writeImage(page, app, 'home');
});

test('editor', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch();
  await app.press(/^Editor/, 'New design', 'Rename design');
  await page.getByRole('dialog').getByRole('textbox').fill('Holiday');
  await page.keyboard.press('Enter');
  await app.press('Background');
  await pickImage(page, () => app.press('Use image'), PHOTO);
  await app.find('Change image').waitFor();
  await app.press('Add text');
  await app.type('Text', 'ON HOLIDAY');
  await app.find('Text', 'textbox').blur();
  await app.drag(app.find('Text: ON HOLIDAY'), { x: 0, y: -105 });
  await writeImage(page, app, 'editor');
});

test('leds', async ({ app, page }) => {
  await app.launch();
  await app.press(/^LEDs/);
  await app.select('radio', 'Purple');
  await app.waitForText('Showing on');
  await writeImage(page, app, 'leds');
});

test('timer', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch();
  await app.press(/^Focus Timer/, 'Start', 'Skip', 'Skip');
  await app.waitForText('Focus · 2 of 4');
  await page.clock.setSystemTime(MORNING.getTime() + 7 * 60_000);
  await app.waitForText(/^1\d:/);
  await writeImage(page, app, 'timer');
});
