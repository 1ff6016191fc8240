import { createLandscapePng, SUNSET_COLORS } from '../../dev/mock-relay/sample-files/landscapePng';
import { pickImage, setPhoneSettings } from '../browser/support/appActions';
import { test } from './support/fixtures';
import { createDesigns, LONG_NAMES } from './support/sampleData';

const PHOTO = { name: 'sunset.png', bytes: createLandscapePng(SUNSET_COLORS) };
const TEXT_FILE = { name: 'notes.png', bytes: Buffer.from('This is not an image.') };

test('tools', async ({ app, capture, page }) => {
  await app.launch();
  await app.press(/^Editor/, 'New design');
  await capture('empty');
  await app.press('Layers');
  await capture('layers-empty');
  await app.closeSheet();
  await app.press('Background');
  await capture('background');
  await pickImage(page, () => app.press('Add image'), TEXT_FILE);
  await capture('import-failed');
  await pickImage(page, () => app.press('Choose another'), PHOTO);
  await capture('image');
  await app.press('Add text');
  await capture('text');
  await app.press('Custom colour');
  await capture('color-picker');
  await app.press('Done', 'Position and size');
  await capture('placement');
  await app.press('Layers');
  await capture('layers');
});

test('loading', async ({ app, capture, page, relay }) => {
  // A finished preview download would make the app read every display's designs before the stall.
  relay.setFaults({ latencyMs: 2000 });
  await app.launch({ nicknames: ['Office', 'Studio'] });
  await setPhoneSettings(page, { storage: 'stalled' });
  await app.press('All devices', /^Studio/, /^Editor/, 'New design');
  await capture('loading');
  await setPhoneSettings(page, { storage: 'failing' });
  await app.waitForText('couldn’t be opened');
  await capture('load-failed');
});

test('applying', async ({ app, capture, captureTimeout, captureUnavailable }) => {
  await app.launch();
  await app.press(/^Editor/, 'Meeting template');
  await capture('template');
  await captureTimeout(() => app.press('Apply'));
  await app.press('Retry');
  await app.waitForText('is on the display');
  await capture('shown');
  await captureUnavailable();
});

test('replacing', async ({ app, capture }) => {
  await app.launch();
  await app.press(/^Editor/, 'Meeting template', 'Apply');
  await app.waitForText('is on the display');
  // The new version fits only in place of the previous one.
  app.display.setStorageTotal(app.display.getState().storageUsed + 4096);
  await app.press('Background');
  await app.select('radio', 'Red');
  await app.press('Apply');
  await app.waitForText('Replace the previous version?');
  await capture('replace');
});

for (const { suffix, nickname, designName } of LONG_NAMES) {
  test(suffix, async ({ app, capture, relay }) => {
    const designs = createDesigns(1, { name: designName });
    await app.launch({ nicknames: [nickname, 'Studio'], designs });
    await app.press(/^Editor/, designName);
    relay.setFaults({ refuse: true });
    await app.press('Apply');
    await capture(`failed-${suffix}`);
    await app.press('Dismiss', 'Add text');
    await app.type('Text', designName);
    await capture(suffix);
    await app.press('Rename design');
    await capture(`rename-${suffix}`);
    await app.press('Cancel', 'Back');
    await capture(`leave-${suffix}`);
  });
}
