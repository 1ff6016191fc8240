import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import { clampValue, getDistance, rotateVector, type Point, type Size } from './geometry';
import type { Placement } from './placement';

/** What the UI thread knows about an element. `width` and `height` are at scale 1. */
export interface ElementBox extends Placement, Size {
  id: string;
  /** See `getCoveredLength`. */
  coveredLength: number;
}

/** The outline that is drawn and touched. A small element is padded to `touchSize`. */
export function getFrameSize(box: ElementBox, touchSize: number): Size {
  'worklet';
  return {
    width: Math.max(box.width * box.scale, touchSize),
    height: Math.max(box.height * box.scale, touchSize),
  };
}

export function containsPoint(box: ElementBox, point: Point, touchSize: number): boolean {
  'worklet';
  const { width, height } = getFrameSize(box, touchSize);
  const local = rotateVector({ x: point.x - box.x, y: point.y - box.y }, -box.rotation);
  return Math.abs(local.x) <= width / 2 && Math.abs(local.y) <= height / 2;
}

/** `boxes` is ordered from back to front. */
export function findTopmostBox(
  boxes: ElementBox[],
  point: Point,
  touchSize: number,
): ElementBox | undefined {
  'worklet';
  return boxes.filter(box => containsPoint(box, point, touchSize)).pop();
}

/** `direction` has the components -1 or 1; (1, 1) is the bottom right corner. */
function getCorner(box: ElementBox, direction: Point, touchSize: number): Point {
  'worklet';
  const { width, height } = getFrameSize(box, touchSize);
  const local = { x: (direction.x * width) / 2, y: (direction.y * height) / 2 };
  const offset = rotateVector(local, box.rotation);
  return { x: box.x + offset.x, y: box.y + offset.y };
}

/** The bottom right corner, kept on the canvas so that the handle is always within reach. */
export function getHandlePoint(box: ElementBox, touchSize: number): Point {
  'worklet';
  const corner = getCorner(box, { x: 1, y: 1 }, touchSize);
  return { x: clampValue(corner.x, 0, SCREEN_WIDTH), y: clampValue(corner.y, 0, SCREEN_HEIGHT) };
}

/** The other three corners work as handles too. */
export function isOnHandle(box: ElementBox, point: Point, touchSize: number): boolean {
  'worklet';
  const handlePoints = [
    getHandlePoint(box, touchSize),
    getCorner(box, { x: -1, y: -1 }, touchSize),
    getCorner(box, { x: 1, y: -1 }, touchSize),
    getCorner(box, { x: -1, y: 1 }, touchSize),
  ];
  // The second limit leaves the middle of a small element free for dragging.
  const radius = Math.min(touchSize / 2, getDistance(box, point) / 2);
  return handlePoints.some(handlePoint => getDistance(handlePoint, point) <= radius);
}
