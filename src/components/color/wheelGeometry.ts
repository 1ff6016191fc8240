import type { Hsv } from '../../contracts/deviceState';

export interface Point {
  x: number;
  y: number;
}

export interface WheelGeometry {
  size: number;
  ringThickness: number;
  squareSize: number;
  /** The distance from the wheel's top left corner to the square's, on both axes. */
  squareOffset: number;
}

export type WheelRegion = 'ring' | 'square';

/** How far outside the ring or the square a touch still grabs it. */
const TOUCH_SLOP = 14;

export function createWheelGeometry(size: number): WheelGeometry {
  const squareSize = 2 * Math.round(size * 0.255);
  return {
    size,
    ringThickness: Math.round(size * 0.108),
    squareSize,
    squareOffset: (size - squareSize) / 2,
  };
}

/** Hue 0 is at the top, and hue increases clockwise. */
export function getHuePoint(size: number, ringThickness: number, hue: number): Point {
  'worklet';
  const radius = (size - ringThickness) / 2;
  const angle = (hue * Math.PI) / 180;
  return { x: size / 2 + radius * Math.sin(angle), y: size / 2 - radius * Math.cos(angle) };
}

/** Returns null for a point that belongs to neither control, where a drag should scroll. */
export function findRegion(
  { size, ringThickness, squareSize }: WheelGeometry,
  point: Point,
): WheelRegion | null {
  'worklet';
  const offsetX = point.x - size / 2;
  const offsetY = point.y - size / 2;
  const distanceToRing =
    Math.abs(Math.hypot(offsetX, offsetY) - (size - ringThickness) / 2) - ringThickness / 2;
  const distanceToSquare = Math.max(Math.abs(offsetX), Math.abs(offsetY)) - squareSize / 2;
  if (Math.min(distanceToRing, distanceToSquare) > TOUCH_SLOP) {
    return null;
  }
  // The square's thumb overhangs its corners, so the square has priority outside the ring itself.
  return distanceToRing > 0 && distanceToSquare <= TOUCH_SLOP ? 'square' : 'ring';
}

function convertToPercent(fraction: number): number {
  'worklet';
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}

/** Returns `color` with the components that `region` controls set from `point`. */
export function pickColor(
  { size, squareSize, squareOffset }: WheelGeometry,
  region: WheelRegion,
  point: Point,
  color: Hsv,
): Hsv {
  'worklet';
  if (region === 'ring') {
    const degrees = (Math.atan2(point.x - size / 2, size / 2 - point.y) * 180) / Math.PI;
    return { h: Math.round(degrees + 360) % 360, s: color.s, v: color.v };
  }
  return {
    h: color.h,
    s: convertToPercent((point.x - squareOffset) / squareSize),
    v: convertToPercent(1 - (point.y - squareOffset) / squareSize),
  };
}
