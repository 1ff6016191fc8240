import fc from 'fast-check';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { createFakeFileStore } from '../../../../test/fakes/fakeFileStore';
import { createFakeImageResizer } from '../../../../test/fakes/fakeImageResizer';
import {
  appendGifBlock,
  createAnimatedGif,
  createGif,
  createJpeg,
  createPng,
  padGif,
} from '../../../../test/support/images/createImages';
import { createImageElement, createScene } from '../../../../test/support/images/createScenes';
import { decodePng, getPixelColor } from '../../../../test/support/images/decodeImages';
import { setUpRenderer } from '../../../../test/support/images/setUpRenderer';
import { importImage } from '../importImage';
import type { ImageUsage } from '../importResult';

const RED = '#FF0000';
const BLUE = '#0000FF';
const GIF = createAnimatedGif([RED, BLUE, RED], { width: 30, height: 20 });
const PNG = createPng({ width: 30, height: 20, getColor: x => (x < 15 ? null : RED) });
const DAMAGED = { status: 'rejected', reason: 'damaged' };

function setUpImport(fileStore = createFakeFileStore()) {
  const imageResizer = createFakeImageResizer(fileStore);
  const dependencies = { fileStore, imageResizer, clock: createFakeClock() };
  return {
    fileStore,
    dependencies,
    importBytes: (bytes: Uint8Array, usage: ImageUsage = 'element') =>
      importImage(dependencies, fileStore.addTemporaryFile(bytes, 'picked.gif'), usage),
    getStoredFile: () => [...fileStore.files.values()][0]!,
  };
}

describe('a still image', () => {
  it('is identified by its signature, not by its extension', async () => {
    const result = await setUpImport().importBytes(
      createJpeg({ width: 30, height: 20, color: RED }),
    );

    expect(result).toMatchObject({ kind: 'image', fileName: expect.stringMatching(/\.png$/) });
  });

  it('is reduced to fit the canvas', async () => {
    const result = await setUpImport().importBytes(
      createPng({ width: 480, height: 40, color: RED }),
    );

    expect(result).toMatchObject({ width: 240, height: 20 });
  });

  it('is not enlarged', async () => {
    const result = await setUpImport().importBytes(createPng({ width: 1, height: 1, color: RED }));

    expect(result).toMatchObject({ width: 1, height: 1 });
  });

  it('keeps its transparency', async () => {
    const { importBytes, getStoredFile } = setUpImport();

    await importBytes(PNG);

    expect([5, 25].map(x => getPixelColor(decodePng(getStoredFile()), x, 5))).toEqual([null, RED]);
  });

  it('is cropped to its centre as a background', async () => {
    const { importBytes, getStoredFile } = setUpImport();
    const getColor = (x: number) => (x >= 80 && x < 320 ? BLUE : RED);

    await importBytes(createPng({ width: 400, height: 280, getColor }), 'background');

    const bitmap = decodePng(getStoredFile());
    expect(bitmap).toMatchObject({ width: 240, height: 280 });
    expect([0, 239].map(x => getPixelColor(bitmap, x, 0))).toEqual([BLUE, BLUE]);
  });
});

describe('a GIF', () => {
  it('keeps its bytes', async () => {
    const { importBytes, getStoredFile } = setUpImport();

    expect(await importBytes(GIF)).toMatchObject({ kind: 'gif', width: 30, height: 20 });
    expect(getStoredFile()).toEqual(GIF);
  });

  it.each([
    ['of exactly 2 MB', () => padGif(GIF, 2_097_152)],
    ['of 100 frames', () => createAnimatedGif(Array(100).fill(RED), { width: 2, height: 2 })],
    ['2048 pixels wide', () => createAnimatedGif([RED], { width: 2048, height: 1 })],
    ['with an unknown extension', () => appendGifBlock(GIF, Buffer.of(0x21, 0x2a, 1, 7, 0))],
    ['without a trailer', () => GIF.subarray(0, -1)],
    [
      'that plays once',
      () =>
        createGif({
          width: 2,
          height: 2,
          frames: [{ color: RED }, { color: BLUE }],
          playOnce: true,
        }),
    ],
  ])('%s is accepted', async (_, createFile) => {
    expect(await setUpImport().importBytes(createFile())).toMatchObject({ status: 'imported' });
  });

  it('one byte over 2 MB is rejected with its size', async () => {
    expect(await setUpImport().importBytes(padGif(GIF, 2_097_153))).toEqual({
      status: 'rejected',
      reason: 'fileTooLarge',
      sizeBytes: 2_097_153,
      maxSizeBytes: 2_097_152,
    });
  });

  it('of 101 frames is rejected with its frame count', async () => {
    const gif = createAnimatedGif(Array(101).fill(RED), { width: 2, height: 2 });

    expect(await setUpImport().importBytes(gif)).toEqual({
      status: 'rejected',
      reason: 'tooManyFrames',
      frameCount: 101,
      maxFrameCount: 100,
    });
  });

  it('2049 pixels high is rejected with its dimensions', async () => {
    expect(
      await setUpImport().importBytes(createAnimatedGif([RED], { width: 1, height: 2049 })),
    ).toEqual({
      status: 'rejected',
      reason: 'dimensionsTooLarge',
      width: 1,
      height: 2049,
      maxSideLength: 2048,
    });
  });

  it('whose frame is larger than its header states is rejected', async () => {
    const gif = createAnimatedGif([RED], { width: 3000, height: 1 });
    gif.writeUInt16LE(1, 6);

    expect(await setUpImport().importBytes(gif)).toMatchObject({ reason: 'dimensionsTooLarge' });
  });

  it.each([0, 1, 2])('with corrupt pixel data in frame %d is rejected', async frameIndex => {
    const frames = [0, 1, 2].map(index => ({ color: index === frameIndex ? BLUE : RED }));
    const gif = createGif({ width: 30, height: 20, frames });
    // The frame's data follows its two-entry palette, the code size and the sub-block length.
    const dataOffset = gif.indexOf(Buffer.of(0, 0, 0xff, 0, 0, 0, 2)) + 8;
    gif.fill(0xff, dataOffset, dataOffset + 4);

    expect(await setUpImport().importBytes(gif)).toEqual(DAMAGED);
  });
});

describe('importImage', () => {
  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a truncated GIF', GIF.subarray(0, -10)],
    ['a GIF without frames', createAnimatedGif([])],
    ['a PNG without its content', PNG.subarray(0, 20)],
  ])('rejects %s as damaged', async (_, bytes) => {
    expect(await setUpImport().importBytes(bytes)).toEqual(DAMAGED);
  });

  it('rejects a file that is not an image', async () => {
    const result = await setUpImport().importBytes(Buffer.from('%PDF-1.7 a document'));

    expect(result).toEqual({ status: 'rejected', reason: 'unsupportedFormat' });
  });

  it('reports a picked file that no longer exists', async () => {
    const result = await importImage(setUpImport().dependencies, 'file:///missing', 'element');

    expect(result).toEqual({ status: 'rejected', reason: 'readFailed' });
  });

  it('reports a failed write and leaves no file', async () => {
    const { fileStore, importBytes } = setUpImport();
    fileStore.onWrite = () => (fileStore.failsWrites = true);

    expect(await importBytes(GIF)).toEqual({ status: 'rejected', reason: 'writeFailed' });
    expect(fileStore.files.size).toBe(0);
  });

  it('stores the same content once, under its hash', async () => {
    const { fileStore, importBytes } = setUpImport();

    await importBytes(GIF);
    await importBytes(GIF);

    expect(await fileStore.listFileNames()).toEqual([
      expect.stringMatching(/^source-[0-9a-f]{32}\.gif$/),
    ]);
  });

  it.each([
    ['an accepted still image', PNG],
    ['an accepted GIF', GIF],
    ['a rejected file', GIF.subarray(0, 30)],
  ])('deletes the temporary files of %s', async (_, bytes) => {
    const { fileStore, importBytes } = setUpImport();

    await importBytes(bytes);

    expect(fileStore.temporaryFiles.size).toBe(0);
  });
});

describe('a mutated file', () => {
  const mutatedFiles = fc
    .tuple(
      fc.constantFrom(GIF, PNG, createJpeg({ width: 30, height: 20, color: RED })),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 }),
      fc.oneof(fc.constant(0), fc.nat(60)),
    )
    .map(([original, edits, removedLength]) => {
      const bytes = Buffer.from(original);
      edits.forEach(([offset, value]) => (bytes[offset % bytes.length] = value));
      return bytes.subarray(0, bytes.length - removedLength);
    });

  it('is either rejected without a change to stored files, or can be rendered', async () => {
    const property = fc.asyncProperty(mutatedFiles, async bytes => {
      const { fileStore, render } = setUpRenderer({ 'source-existing.gif': GIF });

      const result = await setUpImport(fileStore).importBytes(bytes);

      if (result.status === 'imported') {
        await render(createScene([createImageElement(result.fileName)]));
      } else {
        expect([...fileStore.files]).toEqual([['source-existing.gif', GIF]]);
      }
    });

    await fc.assert(property, { numRuns: 200 });
  });
});
