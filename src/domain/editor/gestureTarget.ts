import { containsPoint, isOnHandle, type ElementBox } from './elementBox';
import { getMidpoint, type Point } from './geometry';

export interface CanvasContent {
  /** Ordered from back to front. */
  boxes: ElementBox[];
  selectedElementId: string | null;
  /** The smallest touch target, in canvas pixels. */
  touchSize: number;
}

export interface GestureTarget {
  box: ElementBox;
  /** The handle scales and rotates the element about its centre with one finger. */
  isHandle: boolean;
}

function getArea(box: ElementBox): number {
  'worklet';
  return box.width * box.height * box.scale * box.scale;
}

/** A selected element can be moved from under a larger one, but does not block a smaller one. */
function findTouchedBox(content: CanvasContent, points: Point[]): ElementBox | undefined {
  'worklet';
  const touchedBoxes = content.boxes.filter(box =>
    points.some(point => containsPoint(box, point, content.touchSize)),
  );
  const selected = touchedBoxes.find(box => box.id === content.selectedElementId);
  const topmost = touchedBoxes.pop();
  return selected && topmost && getArea(selected) <= getArea(topmost) ? selected : topmost;
}

/**
 * Two fingers rarely fit on a small element, so one on it, or one on each side, is enough. When they
 * touch nothing, they manipulate the selection.
 */
function findPinchedBox(
  content: CanvasContent,
  selected: ElementBox | undefined,
  first: Point,
  second: Point,
): ElementBox | undefined {
  'worklet';
  const fingers = [first, second];
  // Pinching a selected photo must not catch a caption that happens to lie between the fingers.
  const isSelectedTouched =
    selected && fingers.some(point => containsPoint(selected, point, content.touchSize));
  const points = isSelectedTouched ? fingers : [first, second, getMidpoint(first, second)];
  return findTouchedBox(content, points) ?? selected;
}

/** Decides which element the fingers at `points` manipulate. */
export function findGestureTarget(content: CanvasContent, points: Point[]): GestureTarget | null {
  'worklet';
  const [first, second] = points;
  if (!first) {
    return null;
  }
  const selected = content.boxes.find(box => box.id === content.selectedElementId);
  if (!second && selected && isOnHandle(selected, first, content.touchSize)) {
    return { box: selected, isHandle: true };
  }
  const box = second
    ? findPinchedBox(content, selected, first, second)
    : findTouchedBox(content, [first]);
  return box ? { box, isHandle: false } : null;
}
