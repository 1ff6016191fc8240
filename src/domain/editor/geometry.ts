/** The worklets in this directory run on the UI thread; each is defined before its first use. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Degrees, clockwise from the positive x axis. */
export function getAngle(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** Returns the equivalent angle in the range (-180, 180]. */
export function normalizeAngle(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

/** Rotates `vector` clockwise about the origin. */
export function rotateVector(vector: Point, degrees: number): Point {
  'worklet';
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: vector.x * cos - vector.y * sin, y: vector.x * sin + vector.y * cos };
}
