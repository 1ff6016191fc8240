import type { ElementBox } from './elementBox';
import {
  clampValue,
  getAngle,
  getDistance,
  getMidpoint,
  rotateVector,
  type Point,
} from './geometry';
import { findGestureTarget, type CanvasContent, type GestureTarget } from './gestureTarget';
import { clampPlacement, MAX_SCALE, MIN_SCALE, snapPlacement, type Placement } from './placement';

/** A finger, in canvas pixels. */
export interface Pointer extends Point {
  id: number;
}

/** Lasts from the first finger down to the last finger up. Fingers can be added and removed. */
export interface CanvasGesture {
  pointers: Pointer[];
  /** Where a tap would select. Null once a finger has moved or a second one has landed. */
  tapPoint: Point | null;
  hasMoved: boolean;
  /** `target.box` is the element as it was when the gesture began. */
  target: GestureTarget | null;
  /** Where the fingers have put the element, before snapping. */
  placement: Placement | null;
}

type PointPair = [Point, Point];

export const IDLE_GESTURE: CanvasGesture = {
  pointers: [],
  tapPoint: null,
  hasMoved: false,
  target: null,
  placement: null,
};

/** How far a finger may slip during a tap, as a fraction of the touch size. */
const TAP_SLOP_RATIO = 0.125;
/** Below this distance between two points, their angle and ratio are mostly noise. */
const MIN_SPAN = 4;

/** Applies the move, scale and rotation that takes the points `from` to the points `to`. */
function transformPlacement(placement: Placement, from: PointPair, to: PointPair): Placement {
  'worklet';
  const fromSpan = getDistance(from[0], from[1]);
  const toSpan = getDistance(to[0], to[1]);
  const hasSpan = fromSpan >= MIN_SPAN && toSpan >= MIN_SPAN;
  const angle = hasSpan ? getAngle(to[0], to[1]) - getAngle(from[0], from[1]) : 0;
  const spanRatio = hasSpan ? toSpan / fromSpan : 1;
  const scale = clampValue(placement.scale * spanRatio, MIN_SCALE, MAX_SCALE);

  const fromPivot = getMidpoint(from[0], from[1]);
  const toPivot = getMidpoint(to[0], to[1]);
  const offset = rotateVector(
    { x: placement.x - fromPivot.x, y: placement.y - fromPivot.y },
    angle,
  );
  return {
    x: toPivot.x + (offset.x * scale) / placement.scale,
    y: toPivot.y + (offset.y * scale) / placement.scale,
    scale,
    rotation: placement.rotation + angle,
  };
}

function followPointers(
  placement: Placement,
  isHandle: boolean,
  from: Pointer[],
  to: Pointer[],
): Placement {
  'worklet';
  const [fromFirst, fromSecond] = from;
  const [toFirst, toSecond] = to;
  if (!fromFirst || !toFirst) {
    return placement;
  }
  if (isHandle) {
    const center = { x: placement.x, y: placement.y };
    return { ...transformPlacement(placement, [center, fromFirst], [center, toFirst]), ...center };
  }
  // One finger is a pair without a span, which only moves the element.
  return transformPlacement(
    placement,
    [fromFirst, fromSecond ?? fromFirst],
    [toFirst, toSecond ?? toFirst],
  );
}

export function addPointers(
  gesture: CanvasGesture,
  addedPointers: Pointer[],
  content: CanvasContent,
): CanvasGesture {
  'worklet';
  const pointers = gesture.pointers
    .filter(pointer => !addedPointers.some(({ id }) => id === pointer.id))
    .concat(addedPointers);
  // An element that is already moving stays the target, wherever the next finger lands.
  if (gesture.hasMoved && gesture.target) {
    return { ...gesture, pointers, target: { box: gesture.target.box, isHandle: false } };
  }
  const target = findGestureTarget(content, pointers);
  const tapPoint = pointers.length === 1 && !gesture.hasMoved ? pointers[0] ?? null : null;
  return { ...gesture, pointers, tapPoint, target, placement: target ? target.box : null };
}

export function movePointers(
  gesture: CanvasGesture,
  movedPointers: Pointer[],
  touchSize: number,
): CanvasGesture {
  'worklet';
  const { target, placement } = gesture;
  const pointers = gesture.pointers.map(
    pointer => movedPointers.find(({ id }) => id === pointer.id) ?? pointer,
  );
  const hasMoved =
    gesture.hasMoved ||
    gesture.pointers.some(
      (pointer, index) =>
        getDistance(pointer, pointers[index] ?? pointer) > touchSize * TAP_SLOP_RATIO,
    );
  // The pointers keep their first positions until then, so the element catches up exactly.
  if (!hasMoved) {
    return gesture;
  }
  const nextPlacement =
    target &&
    placement &&
    clampPlacement(
      followPointers(placement, target.isHandle, gesture.pointers, pointers),
      target.box.coveredLength,
    );
  return { pointers, tapPoint: null, hasMoved, target, placement: nextPlacement };
}

export function removePointers(gesture: CanvasGesture, removedPointers: Pointer[]): CanvasGesture {
  'worklet';
  const pointers = gesture.pointers.filter(
    pointer => !removedPointers.some(({ id }) => id === pointer.id),
  );
  return { ...gesture, pointers };
}

/** The element as it is drawn, with snapping, or null while the gesture has moved none. */
export function getMovedBox({ hasMoved, target, placement }: CanvasGesture): ElementBox | null {
  'worklet';
  return hasMoved && target && placement
    ? { ...target.box, ...snapPlacement(placement, target.box) }
    : null;
}
