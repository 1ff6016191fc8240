import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { DesignElement } from '../designs/design';
import { clampValue, normalizeAngle, type Point } from './geometry';

export type Placement = Pick<DesignElement, 'x' | 'y' | 'scale' | 'rotation'>;

export const MIN_SCALE = 0.2;
export const MAX_SCALE = 10;
export const CANVAS_CENTER: Point = { x: SCREEN_WIDTH / 2, y: SCREEN_HEIGHT / 2 };

/** Keeps a small element's centre clear of the display's rounded corners. */
const EDGE_INSET = 8;
/** An image whose short side is longer than this may have its centre outside the canvas. */
const OVERHANG_THRESHOLD = 160;
const SNAP_DISTANCE = 4;
const SNAP_ANGLE = 4;

/** The side of a square, at scale 1, that the element is certain to cover. Text covers none. */
export function getCoveredLength(element: DesignElement): number {
  return element.kind === 'text' ? 0 : Math.min(element.width, element.height);
}

/**
 * Keeps part of the element on the canvas. The centre of an enlarged image may leave the canvas,
 * so that the user can bring any part of the picture into view.
 */
export function clampPlacement(placement: Placement, coveredLength: number): Placement {
  'worklet';
  const scale = clampValue(placement.scale, MIN_SCALE, MAX_SCALE);
  const overhang = Math.max((coveredLength * scale - OVERHANG_THRESHOLD) / 4, -EDGE_INSET);
  return {
    x: clampValue(placement.x, -overhang, SCREEN_WIDTH + overhang),
    y: clampValue(placement.y, -overhang, SCREEN_HEIGHT + overhang),
    scale,
    rotation: normalizeAngle(placement.rotation),
  };
}

function snapValue(value: number, initialValue: number, target: number, tolerance: number): number {
  'worklet';
  return value !== initialValue && Math.abs(value - target) <= tolerance ? target : value;
}

/** Snaps to the centre lines and to right angles, but only values that differ from `initial`. */
export function snapPlacement(placement: Placement, initial: Placement): Placement {
  'worklet';
  const rightAngle = Math.round(placement.rotation / 90) * 90;
  return {
    x: snapValue(placement.x, initial.x, CANVAS_CENTER.x, SNAP_DISTANCE),
    y: snapValue(placement.y, initial.y, CANVAS_CENTER.y, SNAP_DISTANCE),
    scale: placement.scale,
    rotation: normalizeAngle(
      snapValue(placement.rotation, initial.rotation, rightAngle, SNAP_ANGLE),
    ),
  };
}

/** True when `next` is on a centre line or at a right angle that `previous` was not. */
export function hasReachedSnapTarget(previous: Placement, next: Placement): boolean {
  'worklet';
  return (
    (next.x === CANVAS_CENTER.x && previous.x !== next.x) ||
    (next.y === CANVAS_CENTER.y && previous.y !== next.y) ||
    (next.rotation % 90 === 0 && previous.rotation !== next.rotation)
  );
}
