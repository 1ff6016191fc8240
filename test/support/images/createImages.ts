import type { CanvasKit } from 'canvaskit-wasm';
import { colord } from 'colord';
import { GifWriter } from 'omggif';
import { PNG } from 'pngjs';

/** `#RRGGBB` or `#RRGGBBAA`, or null for a transparent pixel. */
export type PixelColor = string | null;

interface Size {
  width: number;
  height: number;
}

type Fill = { color: PixelColor } | { getColor: (x: number, y: number) => PixelColor };

export type GifFrame = Fill &
  Partial<Size> & {
    x?: number;
    y?: number;
    delayMs?: number;
    /** 0 unspecified, 1 keep, 2 restore to background, 3 restore to previous. */
    disposal?: number;
  };

const MAX_SUB_BLOCK_LENGTH = 255;

function listPixels({ width, height }: Size, fill: Fill): PixelColor[] {
  return Array.from({ length: width * height }, (_, index) =>
    'color' in fill ? fill.color : fill.getColor(index % width, Math.floor(index / width)),
  );
}

export function createPng(image: Size & Fill): Buffer {
  const png = new PNG({ width: image.width, height: image.height });
  listPixels(image, image).forEach((color, index) => {
    const { r, g, b, a } = colord(color ?? '#00000000').toRgb();
    png.data.set([r, g, b, Math.round(a * 255)], index * 4);
  });
  return PNG.sync.write(png);
}

/** Uses the CanvasKit instance of the Jest environment. */
export function createJpeg(image: Size & Fill): Buffer {
  const canvasKit = (globalThis as unknown as { CanvasKit: CanvasKit }).CanvasKit;
  const decodedImage = canvasKit.MakeImageFromEncoded(createPng(image))!;
  const bytes = Buffer.from(decodedImage.encodeToBytes(canvasKit.ImageFormat.JPEG, 95)!);
  decodedImage.delete();
  return bytes;
}

/** Each frame has its own palette of at most 256 colours. */
export function createGif(gif: Size & { frames: GifFrame[]; playOnce?: boolean }): Buffer {
  const buffer = Buffer.alloc((gif.frames.length + 1) * (2 * gif.width * gif.height + 1024));
  const writer = new GifWriter(buffer, gif.width, gif.height, gif.playOnce ? {} : { loop: 0 });
  for (const frame of gif.frames) {
    const { x = 0, y = 0, width = gif.width, height = gif.height, delayMs = 100 } = frame;
    const pixels = listPixels({ width, height }, frame);
    const colors = [...new Set(pixels)];
    const indicesByColor = new Map(colors.map((color, index) => [color, index]));
    const paletteLength = 2 ** Math.max(Math.ceil(Math.log2(colors.length)), 1);
    const palette = Array.from({ length: paletteLength }, (_, index) =>
      parseInt(colors[index]?.slice(1) ?? '0', 16),
    );
    const indices = pixels.map(color => indicesByColor.get(color)!);
    writer.addFrame(x, y, width, height, indices, {
      palette,
      delay: delayMs / 10,
      disposal: frame.disposal ?? 2,
      transparent: indicesByColor.get(null),
    });
  }
  return Buffer.from(buffer.subarray(0, writer.end()));
}

/** Creates a looping GIF with one solid frame per colour. */
export function createAnimatedGif(
  colors: string[],
  { width = 40, height = 40, delayMs = 100 }: Partial<Size> & { delayMs?: number } = {},
): Buffer {
  return createGif({ width, height, frames: colors.map(color => ({ color, delayMs })) });
}

/** Inserts `block` before the trailer of `gif`. */
export function appendGifBlock(gif: Buffer, block: Uint8Array): Buffer {
  return Buffer.concat([gif.subarray(0, -1), block, gif.subarray(-1)]);
}

/** Enlarges `gif` to exactly `sizeBytes` with a comment, and with zeros after the trailer. */
export function padGif(gif: Buffer, sizeBytes: number): Buffer {
  const subBlockCount = Math.floor((sizeBytes - gif.length - 3) / (MAX_SUB_BLOCK_LENGTH + 1));
  const subBlocks = Buffer.alloc(subBlockCount * (MAX_SUB_BLOCK_LENGTH + 1), MAX_SUB_BLOCK_LENGTH);
  const comment = Buffer.concat([Buffer.of(0x21, 0xfe), subBlocks, Buffer.of(0)]);
  return Buffer.concat([appendGifBlock(gif, comment)], sizeBytes);
}
