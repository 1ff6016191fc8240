import { PNG } from 'pngjs';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../src/contracts/deviceState';
import { getLength, mixColors, sin, type Rgb } from './pixelMath';

const HORIZON_Y = 190;
const SUN = { x: 150, y: 128, radius: 38 };
const RIDGE_COUNT = 4;
const RIDGE_SPACING = 27;

interface LandscapeColors {
  zenith: Rgb;
  horizon: Rgb;
  sun: Rgb;
  farRidge: Rgb;
  nearRidge: Rgb;
}

export const SUNSET_COLORS: LandscapeColors = {
  zenith: [74, 44, 140],
  horizon: [255, 150, 96],
  sun: [255, 236, 179],
  farRidge: [196, 84, 118],
  nearRidge: [38, 22, 74],
};

export const NIGHT_COLORS: LandscapeColors = {
  zenith: [8, 16, 48],
  horizon: [48, 122, 168],
  sun: [232, 242, 255],
  farRidge: [32, 84, 132],
  nearRidge: [6, 16, 38],
};

function getRidgeY(ridgeIndex: number, x: number): number {
  const offset = 13 * sin(x / 38 + ridgeIndex * 2.1) + 5 * sin(x / 15 + ridgeIndex * 4.3);
  return HORIZON_Y - 22 + ridgeIndex * RIDGE_SPACING + offset;
}

/** A sun behind mountain ridges, at the size of the screen. */
export function createLandscapePng(colors: LandscapeColors): Buffer {
  const png = new PNG({ width: SCREEN_WIDTH, height: SCREEN_HEIGHT });
  for (let x = 0; x < SCREEN_WIDTH; x += 1) {
    const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => ({
      y: getRidgeY(index, x),
      color: mixColors(colors.farRidge, colors.nearRidge, index / (RIDGE_COUNT - 1)),
    }));
    for (let y = 0; y < SCREEN_HEIGHT; y += 1) {
      const sky = mixColors(colors.zenith, colors.horizon, y / HORIZON_Y);
      // A distance in pixels, used as the ratio, gives a one-pixel anti-aliased edge.
      let color = mixColors(sky, colors.sun, SUN.radius - getLength(x - SUN.x, y - SUN.y));
      for (const ridge of ridges) {
        color = mixColors(color, ridge.color, y - ridge.y);
      }
      const offset = (y * SCREEN_WIDTH + x) * 4;
      png.data[offset] = color[0];
      png.data[offset + 1] = color[1];
      png.data[offset + 2] = color[2];
      png.data[offset + 3] = 255;
    }
  }
  // One fixed filter (Sub) avoids trying all five on every row.
  return PNG.sync.write(png, { filterType: 1 });
}
