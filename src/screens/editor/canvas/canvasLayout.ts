import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import type { Point, Size } from '../../../domain/editor/geometry';

export interface CanvasLayout {
  /** Points per canvas pixel. */
  zoom: number;
  /** The canvas's top left corner within the stage, in points. */
  origin: Point;
}

export const MAX_ZOOM = 1.3;
const MIN_ZOOM = 0.25;
/** In canvas pixels, so that the bezel shrinks with the canvas. */
export const BEZEL_WIDTH = 8;
export const SCREEN_RADIUS = 22;
/** Leaves room for the handle, which can be centred on the edge of the canvas. */
const STAGE_PADDING = 8;

/** Centres the largest canvas that fits the stage. */
export function getCanvasLayout({ width, height }: Size): CanvasLayout {
  const fitZoom = Math.min(
    (width - 2 * STAGE_PADDING) / (SCREEN_WIDTH + 2 * BEZEL_WIDTH),
    (height - 2 * STAGE_PADDING) / (SCREEN_HEIGHT + 2 * BEZEL_WIDTH),
    MAX_ZOOM,
  );
  // Steps of 1/40 make both sides a whole number of points.
  const zoom = Math.max(Math.floor(fitZoom * 40) / 40, MIN_ZOOM);
  const origin = {
    x: Math.round((width - SCREEN_WIDTH * zoom) / 2),
    y: Math.round((height - SCREEN_HEIGHT * zoom) / 2),
  };
  return { zoom, origin };
}
