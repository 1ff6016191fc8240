import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { GifReader } from 'omggif';

import { createFakeClock } from '../../../../test/fakes/fakeClock';
import { createRandom } from '../../../../test/support/images/createRandom';
import { decodeGif, getPixelColor } from '../../../../test/support/images/decodeImages';
import { runTask } from '../../task';
import { encodeAnimation } from '../encodeAnimation';
import { packColor } from '../packedColor';

const WIDTH = 240;
const PIXEL_COUNT = WIDTH * 280;
const OPAQUE = 0xff000000;
const DELAY_MS = 50;

function createFrame(getColor: (x: number, y: number) => number): Int32Array {
  return new Int32Array(PIXEL_COUNT).map(
    (_, offset) => OPAQUE | getColor(offset % WIDTH, (offset / WIDTH) | 0),
  );
}

function createNoise(seed: number, colorCount: number): Int32Array {
  const random = createRandom(seed);
  // An odd multiplier gives each number a different, scattered colour.
  return createFrame(() => (random(colorCount) * 0x9e3779) & 0xffffff);
}

async function encodePixels(frames: Int32Array[], flatColors: string[] = []) {
  const fractions: number[] = [];
  const task = encodeAnimation(
    {
      sourceDelaysMs: [frames.map(() => DELAY_MS)],
      flatColors,
      *renderPixels(timeMs) {
        return frames[Math.floor(timeMs / DELAY_MS)]!;
      },
    },
    fraction => fractions.push(fraction),
  );
  const { bytes, reductions } = await runTask(task, createFakeClock());
  return { bytes, reductions, fractions, reader: new GifReader(bytes) };
}

async function expectLossless(frames: Int32Array[]) {
  const decodedFrames = decodeGif((await encodePixels(frames)).bytes).frames;
  const matches = frames.map((frame, index) =>
    Buffer.from(frame.buffer).equals(decodedFrames[index]!.data),
  );
  expect(matches).not.toContain(false);
}

describe('with at most 255 colours', () => {
  it.each([2, 3, 4, 16, 100, 255])('reproduces noise of %d colours exactly', async colorCount => {
    await expectLossless([createNoise(1, colorCount), createNoise(2, colorCount)]);
  });

  it('reproduces a change to any run of pixels exactly', async () => {
    const background = createFrame(() => 0x123456);
    const noise = createNoise(1, 5);
    const runs = fc.tuple(fc.nat(PIXEL_COUNT - 1), fc.integer({ min: 1, max: 3000 }));
    const property = fc.asyncProperty(runs, async ([start, length]) => {
      const changed = background.slice();
      changed.set(noise.subarray(start, start + length), start);

      await expectLossless([background, changed, background]);
    });

    await fc.assert(property, { numRuns: 20 });
  });

  it('reproduces colours that appear in one pixel of a later frame', async () => {
    const frames = range(12).map(index =>
      createFrame((x, y) => (x === index && y === 7 ? packColor(index, 1, 1) : 0)),
    );

    await expectLossless(frames);
  });

  it('stores only the changed rectangle of a frame', async () => {
    const isInside = (x: number, y: number) => x >= 30 && x < 50 && y >= 260 && y < 270;

    const { reader } = await encodePixels([
      createFrame(() => 0),
      createFrame((x, y) => +isInside(x, y)),
    ]);

    expect(reader.frameInfo(1)).toMatchObject({ x: 30, y: 260, width: 20, height: 10 });
  });
});

describe('with more colours', () => {
  const getGradientColor = (x: number, y: number) => packColor(x, Math.min(y, 255), 128);

  it('keeps a requested colour exact even in one pixel', async () => {
    const frame = createFrame((x, y) => (x + y === 1 ? 0x030201 : getGradientColor(x, y)));

    const { frames } = decodeGif((await encodePixels([frame], ['#010203'])).bytes);

    expect(getPixelColor(frames[0]!, 1, 0)).toBe('#010203');
  });

  it('keeps the colour of a large flat area exact', async () => {
    const frame = createFrame((x, y) => (y < 10 ? 0x816263 : getGradientColor(x, y)));

    const { frames } = decodeGif((await encodePixels([frame])).bytes);

    expect(getPixelColor(frames[0]!, 5, 5)).toBe('#636281');
  });

  it('keeps two almost equal flat colours apart', async () => {
    const frame = createFrame((x, y) => (y < 20 ? 0xf8f8f8 + 3 * (y & 1) : getGradientColor(x, y)));

    const { frames } = decodeGif((await encodePixels([frame])).bytes);

    expect([0, 1].map(y => getPixelColor(frames[0]!, 5, y))).toEqual(['#F8F8F8', '#FBF8F8']);
  });

  it('keeps every channel close to the source across a scene cut', async () => {
    const frames = [
      createFrame(getGradientColor),
      createFrame((x, y) => getGradientColor(x, y) >> 8),
    ];

    const decodedFrames = decodeGif((await encodePixels(frames)).bytes).frames;

    const maxErrors = frames.map((frame, index) =>
      new Uint8Array(frame.buffer).reduce(
        (max, value, offset) =>
          Math.max(max, Math.abs(value - decodedFrames[index]!.data[offset]!)),
        0,
      ),
    );
    expect(Math.max(...maxErrors)).toBeLessThan(24);
  });
});

describe('over 2 MB', () => {
  const noiseFrames = range(4).map(seed => createNoise(seed, 255));
  const encodeNoise = (frameCount: number) =>
    encodePixels(range(frameCount).map(index => noiseFrames[index % noiseFrames.length]!));

  it('reduces the colours first', async () => {
    const { bytes, reductions, reader } = await encodeNoise(28);

    expect(bytes.length).toBeLessThanOrEqual(2_097_152);
    expect(reductions).toEqual({ colors: true, frameRate: false });
    expect(reader.numFrames()).toBe(28);
  });

  describe('even with fewer colours', () => {
    let result: Awaited<ReturnType<typeof encodePixels>>;

    beforeAll(async () => {
      result = await encodeNoise(100);
    });

    it('reduces the frame rate', () => {
      expect(result.bytes.length).toBeLessThanOrEqual(2_097_152);
      expect(result.reductions).toEqual({ colors: true, frameRate: true });
    });

    it('keeps the duration', () => {
      expect(decodeGif(result.bytes).durationMs).toBe(100 * DELAY_MS);
    });

    it('never moves the progress backwards', () => {
      expect(result.fractions).toEqual([...result.fractions].sort());
    });
  });
});
