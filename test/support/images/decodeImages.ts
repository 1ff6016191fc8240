import { sumBy } from 'es-toolkit/math';
import { decompressFrames, type ParsedFrame, parseGIF } from 'gifuct-js';
import { PNG } from 'pngjs';

import type { PixelColor } from './createImages';

export interface Bitmap {
  width: number;
  height: number;
  /** RGBA, row by row. */
  data: Uint8Array;
}

export interface DecodedGif {
  /** What a player shows for each frame. */
  frames: (Bitmap & { delayMs: number })[];
  durationMs: number;
  loopsForever: boolean;
}

/** Inclusive pixel coordinates. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const RESTORE_TO_BACKGROUND = 2;
const RESTORE_TO_PREVIOUS = 3;
const INFINITE_LOOP_EXTENSION = Buffer.from('NETSCAPE2.0\x03\x01\x00\x00', 'latin1');

export function decodePng(bytes: Uint8Array): Bitmap {
  const { width, height, data } = PNG.sync.read(Buffer.from(bytes));
  return { width, height, data };
}

export function decodePngUri(uri: string): Bitmap {
  return decodePng(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'));
}

function forEachPixel(
  { dims }: ParsedFrame,
  screenWidth: number,
  visit: (patchIndex: number, screenIndex: number) => void,
): void {
  for (let y = 0; y < dims.height; y++) {
    for (let x = 0; x < dims.width; x++) {
      visit(y * dims.width + x, (dims.top + y) * screenWidth + dims.left + x);
    }
  }
}

export function decodeGif(bytes: Uint8Array): DecodedGif {
  const gif = parseGIF(new Uint8Array(bytes).buffer);
  const { width, height } = gif.lsd;
  let screen = new Uint32Array(width * height);

  const frames = decompressFrames(gif, true).map(frame => {
    const patch = new Uint32Array(frame.patch.buffer);
    const pixels = screen.slice();
    forEachPixel(frame, width, (patchIndex, screenIndex) => {
      if (patch[patchIndex]! >>> 24 !== 0) {
        pixels[screenIndex] = patch[patchIndex]!;
      }
    });
    if (frame.disposalType !== RESTORE_TO_PREVIOUS) {
      screen = pixels.slice();
    }
    if (frame.disposalType === RESTORE_TO_BACKGROUND) {
      forEachPixel(frame, width, (_, screenIndex) => (screen[screenIndex] = 0));
    }
    return { width, height, data: new Uint8Array(pixels.buffer), delayMs: frame.delay };
  });

  return {
    frames,
    durationMs: sumBy(frames, frame => frame.delayMs),
    loopsForever: Buffer.from(bytes).includes(INFINITE_LOOP_EXTENSION),
  };
}

/** Returns `#RRGGBB` in upper case, `#RRGGBBAA` when translucent, and null when transparent. */
export function getPixelColor({ width, data }: Bitmap, x: number, y: number): PixelColor {
  const offset = 4 * (y * width + x);
  const alpha = data[offset + 3];
  const channels = Buffer.from(data.subarray(offset, offset + (alpha === 255 ? 3 : 4)));
  return alpha === 0 ? null : `#${channels.toString('hex').toUpperCase()}`;
}

/** Finds the smallest rectangle that contains every opaque pixel of exactly `color`. */
export function findColorBounds({ width, height, data }: Bitmap, color: string): Bounds | null {
  const expectedPixel = parseInt(`${color.slice(1)}FF`, 16);
  const view = new DataView(data.buffer, data.byteOffset);
  const bounds = { left: width, top: height, right: -1, bottom: -1 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (view.getUint32(4 * (y * width + x)) === expectedPixel) {
        bounds.left = Math.min(bounds.left, x);
        bounds.top = Math.min(bounds.top, y);
        bounds.right = Math.max(bounds.right, x);
        bounds.bottom = y;
      }
    }
  }
  return bounds.right < 0 ? null : bounds;
}
