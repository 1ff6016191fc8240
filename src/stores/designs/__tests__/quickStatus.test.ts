import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import {
  createColorScene,
  listDeviceFiles,
  saveDesign,
  sendContent,
  startWithListing,
} from '../../../../test/support/designs';
import { DEVICE_ID, getDisplay, getDisplayedBytes } from '../../../../test/support/display';
import {
  decodePng,
  findColorBounds,
  getPixelColor,
  type Bitmap,
} from '../../../../test/support/images/decodeImages';
import type { RuntimeHarness } from '../../../../test/support/startRuntime';
import { getStatusLedState } from '../../../domain/designs/quickStatus';
import { TEMPLATE_IDS, TEMPLATES } from '../../../domain/designs/templates';

function decodeScreen(app: RuntimeHarness): Bitmap {
  return decodePng(getDisplayedBytes(app));
}

function listCommandTypes(app: RuntimeHarness, startIndex: number): string[] {
  const types = app.getSentCommands().map(command => command.type);
  return types.slice(startIndex).filter(type => type !== 'listFiles');
}

test.each(TEMPLATE_IDS)('%s sets the screen and the LEDs', async templateId => {
  const { backgroundColor, ledColor } = TEMPLATES[templateId];
  const app = await startWithListing();

  await sendContent(app, templateId, { ledState: getStatusLedState({ color: ledColor }) });

  expect(getPixelColor(decodeScreen(app), 5, 5)).toBe(backgroundColor);
  expect(getDisplay(app).getLedColor()).toBe(ledColor);
});

test.each(TEMPLATE_IDS)(
  '%s keeps a margin on every side with an "until" line',
  async templateId => {
    const app = await startWithListing();

    await sendContent(app, templateId, { untilText: 'until 12:30 pm' });

    const { left, top, right, bottom } = findColorBounds(decodeScreen(app), '#FFFFFF')!;
    expect(Math.min(left, top, 240 - right, 280 - bottom)).toBeGreaterThanOrEqual(16);
  },
);

test('the first send waits for one chunk only', async () => {
  const app = await startWithListing();
  const startIndex = app.getSentCommands().length;

  await sendContent(app, 'busy');

  expect(listCommandTypes(app, startIndex)).toEqual(['uploadFile', 'showFile', 'setSolid']);
});

test('a send after the warm-up does not wait for the fonts', async () => {
  const app = await startWithListing();
  await app.runtime.designs.warmUpRenderer();
  const readFonts = jest.spyOn(app.dependencies.assetReader, 'readFonts');

  await sendContent(app, 'busy');

  expect(readFonts).not.toHaveBeenCalled();
});

test('a repeated send starts with showFile and writes no file', async () => {
  const app = await startWithListing();
  await sendContent(app, 'busy');
  await sendContent(app, 'free');
  const startIndex = app.getSentCommands().length;
  app.dependencies.fileStore.onWrite = jest.fn();

  await sendContent(app, 'busy');

  expect(listCommandTypes(app, startIndex)).toEqual(['showFile', 'setSolid']);
  expect(app.dependencies.fileStore.onWrite).not.toHaveBeenCalled();
});

test('a timed file replaces the previous timed file and no other', async () => {
  const app = await startWithListing();
  await sendContent(app, 'busy');
  const plainFiles = listDeviceFiles(app, 'busy');
  await sendContent(app, 'busy', { untilText: 'until 10:00' });

  await sendContent(app, 'lunch', { untilText: 'until 13:00' });

  expect(listDeviceFiles(app, 'busy')).toEqual(plainFiles);
  expect(listDeviceFiles(app, 'lunch')).toHaveLength(1);
});

test('an "until" line on a light design is dark and at the bottom', async () => {
  const app = await startWithListing();
  const design = await saveDesign(app, createColorScene('#FFFFFF'));

  await sendContent(app, design.id, { untilText: 'until 10:00' });

  expect(findColorBounds(decodeScreen(app), '#000000')?.top).toBeGreaterThan(235);
});

test('several devices share one rendering and get a result each', async () => {
  const deviceIds = Object.values(TEST_DEVICE_IDS);
  const app = await startWithListing(deviceIds);
  const { renderer, sender } = app.runtime.designs;
  const renderScene = jest.spyOn(renderer, 'renderScene');

  const results = await Promise.all(
    deviceIds.map(id => sender.sendContent(id, { contentId: 'busy' })),
  );

  expect(results).toMatchObject([
    { status: 'shown' },
    { failure: { type: 'storageFull' } },
    { status: 'shown' },
  ]);
  expect(renderScene).toHaveBeenCalledTimes(1);
});

describe('pinned designs', () => {
  async function readPinsAfterRelaunch(app: RuntimeHarness) {
    await app.relaunch();
    await app.runtime.designs.lists.pinnedStatuses.loadItems(DEVICE_ID);
    return app.runtime.designs.lists.pinnedStatuses.getItems(DEVICE_ID);
  }

  test('keep their position when the colour changes', async () => {
    const app = await startWithListing();
    const { pinDesign } = app.runtime.designs.quickStatuses;
    await pinDesign(DEVICE_ID, 'first', '#FF0000');
    await pinDesign(DEVICE_ID, 'second', '#00FF00');

    await pinDesign(DEVICE_ID, 'first', '#0000FF');

    expect(await readPinsAfterRelaunch(app)).toEqual([
      { designId: 'first', color: '#0000FF' },
      { designId: 'second', color: '#00FF00' },
    ]);
  });

  test('are unpinned when the design is deleted', async () => {
    const app = await startWithListing();
    const design = await saveDesign(app, createColorScene('#FF0000'));
    await app.runtime.designs.quickStatuses.pinDesign(DEVICE_ID, design.id, '#FF0000');

    await app.runtime.designs.deleteDesign(design.id);

    expect(await readPinsAfterRelaunch(app)).toEqual([]);
  });
});
