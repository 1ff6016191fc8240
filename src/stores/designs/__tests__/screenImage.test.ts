import {
  createNoisePng,
  listLocalFiles,
  sendContent,
  startWithListing,
} from '../../../../test/support/designs';
import { DEVICE_ID, getDisplay } from '../../../../test/support/display';
import { createAnimatedGif, padGif } from '../../../../test/support/images/createImages';
import type { RuntimeHarness } from '../../../../test/support/startRuntime';
import { MAX_DOWNLOAD_SIZE_BYTES } from '../../../services/designs/downloadScreenImage';

const GIF = createAnimatedGif(['#FF0000', '#00FF00']);

/** Returns the bytes that the preview would show, or null for its placeholder. */
async function refreshImage(app: RuntimeHarness, name: string): Promise<Buffer | null> {
  const { screenImages } = app.runtime.designs;
  await screenImages.refreshImage(DEVICE_ID, name);
  await app.settle();
  const image = screenImages.findImage(DEVICE_ID, name);
  return image ? app.dependencies.fileStore.files.get(image.fileName)! : null;
}

async function showFromDesktop(app: RuntimeHarness, bytes: Buffer, name: string = 'photo') {
  const display = getDisplay(app);
  display.addFile({ name, kind: 'image', bytes });
  display.showFile(name);
  await app.settle();
  return refreshImage(app, name);
}

test('a file of several chunks is downloaded byte for byte', async () => {
  const png = createNoisePng();

  expect((await showFromDesktop(await startWithListing(), png))?.equals(png)).toBe(true);
});

test('a file that this phone sent is not downloaded', async () => {
  const app = await startWithListing();
  await sendContent(app, 'busy');
  const { name, bytes } = getDisplay(app).getDisplayedFile()!;

  expect(await refreshImage(app, name)).toEqual(bytes);
  expect(app.getSentCommands('getInfo')).toEqual([]);
});

test('a cached download is confirmed with one request after a relaunch', async () => {
  const app = await startWithListing();
  await showFromDesktop(app, createNoisePng());
  await app.relaunch();
  const requestCount = app.getSentCommands('getInfo').length;

  await refreshImage(app, 'photo');

  expect(app.getSentCommands('getInfo')).toHaveLength(requestCount + 1);
});

test('previews that ask at the same time share one request', async () => {
  const app = await startWithListing();
  await showFromDesktop(app, GIF);

  await Promise.all([refreshImage(app, 'photo'), refreshImage(app, 'photo')]);

  expect(app.getSentCommands('getInfo')).toHaveLength(2);
});

test('a replacement with the same name and size is downloaded again', async () => {
  const app = await startWithListing();
  await showFromDesktop(app, padGif(GIF, 4_000));
  const replacement = padGif(createAnimatedGif(['#0000FF', '#FFFFFF']), 4_000);

  expect(await showFromDesktop(app, replacement)).toEqual(replacement);
  expect(listLocalFiles(app)).toHaveLength(1);
});

test('a sent file that the desktop app overwrote is downloaded', async () => {
  const app = await startWithListing();
  await sendContent(app, 'busy');
  const { name } = getDisplay(app).getDisplayedFile()!;

  expect(await showFromDesktop(app, GIF, name)).toEqual(GIF);
});

test('the name from the relay is not used as a path', async () => {
  const app = await startWithListing();

  await showFromDesktop(app, GIF, '../../photo.gif');

  expect(listLocalFiles(app)).toEqual([expect.stringMatching(/^cache-[0-9a-f]{32}\.gif$/)]);
});

test.each([
  ['is not an image', Buffer.alloc(100, 'text')],
  ['is empty', Buffer.alloc(0)],
  ['exceeds the size limit', padGif(GIF, MAX_DOWNLOAD_SIZE_BYTES + 1)],
  ['declares huge dimensions', Buffer.from(GIF).fill(0xff, 6, 10)],
])('a file that %s is not stored', async (_description, bytes) => {
  const app = await startWithListing();

  expect(await showFromDesktop(app, bytes)).toBeNull();
  expect(listLocalFiles(app)).toEqual([]);
});

test('a reply without screenImage gives no image', async () => {
  const app = await startWithListing();
  app.relay.setFaults({ omitOptionalData: true });

  expect(await showFromDesktop(app, GIF)).toBeNull();
});

test('a download is discarded when the screen changes meanwhile', async () => {
  const app = await startWithListing();
  app.dependencies.fileStore.onWrite = () => getDisplay(app).showFile('sunset.png');

  expect(await showFromDesktop(app, createNoisePng())).toBeNull();
  expect(listLocalFiles(app)).toEqual([]);
});
