import { GIFEncoder } from 'gifenc';

import type { Region } from './changedRegion';
import { TRANSPARENT_INDEX } from './colorMap';
import { DELAY_UNIT_MS, MAX_DELAY_MS } from './limits';
import { type PackedColor, unpackColor } from './packedColor';

export interface GifWriter {
  addFrame(indices: Uint8Array, region: Region, delayMs: number): void;
  /** Shows the last frame for longer. */
  extendFrame(delayMs: number): void;
  getSize(): number;
  finish(): Uint8Array;
}

const KEEP_FRAME = 1;
const COLOR_TABLE_OFFSET = 13;
const FIRST_FRAME_OFFSET = COLOR_TABLE_OFFSET + 3 * 256 + 19;
const FIELD_OFFSETS = { delay: 4, x: 9, y: 11 };

/** `colors` is read when the file is finished, so it can grow between frames. */
export function createGifWriter(colors: PackedColor[]): GifWriter {
  const encoder = GIFEncoder();
  let frameOffset = 0;
  let frameDelayMs = 0;

  function setField(field: keyof typeof FIELD_OFFSETS, value: number): void {
    encoder.bytesView().set([value & 0xff, value >> 8], frameOffset + FIELD_OFFSETS[field]);
  }

  return {
    addFrame(indices, { x, y, width, height }, delayMs) {
      const isFirst = frameOffset === 0;
      frameOffset = isFirst ? FIRST_FRAME_OFFSET : encoder.bytesView().length;
      frameDelayMs = delayMs;
      encoder.writeFrame(indices, width, height, {
        palette: isFirst ? new Array(256).fill([0, 0, 0]) : undefined,
        delay: delayMs,
        dispose: KEEP_FRAME,
        transparent: !isFirst,
        transparentIndex: TRANSPARENT_INDEX,
        colorDepth: Math.max(Math.ceil(Math.log2(colors.length)), 2),
      });
      setField('x', x);
      setField('y', y);
    },
    extendFrame(delayMs) {
      frameDelayMs = Math.min(frameDelayMs + delayMs, MAX_DELAY_MS);
      setField('delay', frameDelayMs / DELAY_UNIT_MS);
    },
    getSize: () => encoder.bytesView().length + 1,
    finish() {
      encoder.finish();
      encoder.bytesView().set(colors.flatMap(unpackColor), COLOR_TABLE_OFFSET);
      return encoder.bytesView();
    },
  };
}
