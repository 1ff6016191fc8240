import { GifWriter } from 'omggif';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../src/contracts/deviceState';
import { abs, getLength, max, min, mixColors, round, type Rgb } from './pixelMath';

const FRAME_COUNT = 8;
const FRAME_DELAY_CENTISECONDS = 12;
const PALETTE_SIZE = 16;
const BACKGROUND: Rgb = [28, 6, 14];
const FOREGROUND: Rgb = [255, 69, 84];
const DOT_RADIUS = 30;
const RING_SPACING = 30;
const RING_HALF_WIDTH = 4;
const OUTER_RADIUS = 116;

function createPalette(): number[] {
  return Array.from({ length: PALETTE_SIZE }, (_, index) => {
    const [red, green, blue] = mixColors(BACKGROUND, FOREGROUND, index / (PALETTE_SIZE - 1));
    return round(red) * 0x10000 + round(green) * 0x100 + round(blue);
  });
}

/** The intensity from 0 to 1 at `radius`: a solid dot, then rings that fade outwards. */
function getIntensity(radius: number, ringOffset: number): number {
  const ringDistance = abs(
    ((radius + RING_SPACING - ringOffset) % RING_SPACING) - RING_SPACING / 2,
  );
  const ringCoverage = min(1, max(0, RING_HALF_WIDTH - ringDistance));
  const ringOpacity = max(0, (OUTER_RADIUS - radius) / (OUTER_RADIUS - DOT_RADIUS));
  return min(1, max(DOT_RADIUS - radius, ringCoverage * ringOpacity));
}

/** A looping broadcast signal, at the size of the screen. */
export function createOnAirGif(): Buffer {
  const output = Buffer.alloc(SCREEN_WIDTH * SCREEN_HEIGHT * FRAME_COUNT);
  const writer = new GifWriter(output, SCREEN_WIDTH, SCREEN_HEIGHT, {
    palette: createPalette(),
    loop: 0,
  });
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
    const ringOffset = (frameIndex / FRAME_COUNT) * RING_SPACING;
    const paletteIndexes: number[] = [];
    for (let y = 0; y < SCREEN_HEIGHT; y += 1) {
      for (let x = 0; x < SCREEN_WIDTH; x += 1) {
        const radius = getLength(x - SCREEN_WIDTH / 2, y - SCREEN_HEIGHT / 2);
        paletteIndexes.push(round(getIntensity(radius, ringOffset) * (PALETTE_SIZE - 1)));
      }
    }
    writer.addFrame(0, 0, SCREEN_WIDTH, SCREEN_HEIGHT, paletteIndexes, {
      delay: FRAME_DELAY_CENTISECONDS,
    });
  }
  return output.subarray(0, writer.end());
}
