import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { ImageElement } from '../designs/design';
import { CANVAS_CENTER, type Placement } from './placement';

const MOVE_STEP = 4;
const SCALE_FACTOR = 1.1;
const ROTATION_STEP = 15;

/** Rounds to a multiple of the step, so that the buttons can straighten an element. */
function stepRotation(rotation: number, direction: 1 | -1): number {
  return (Math.round(rotation / ROTATION_STEP) + direction) * ROTATION_STEP;
}

/** What the buttons and accessibility actions do in place of a gesture. */
const ADJUSTMENTS = {
  moveLeft: ({ x }) => ({ x: x - MOVE_STEP }),
  moveUp: ({ y }) => ({ y: y - MOVE_STEP }),
  moveDown: ({ y }) => ({ y: y + MOVE_STEP }),
  moveRight: ({ x }) => ({ x: x + MOVE_STEP }),
  center: () => CANVAS_CENTER,
  shrink: ({ scale }) => ({ scale: scale / SCALE_FACTOR }),
  enlarge: ({ scale }) => ({ scale: scale * SCALE_FACTOR }),
  rotateLeft: ({ rotation }) => ({ rotation: stepRotation(rotation, -1) }),
  rotateRight: ({ rotation }) => ({ rotation: stepRotation(rotation, 1) }),
} satisfies Record<string, (placement: Placement) => Partial<Placement>>;

export type Adjustment = keyof typeof ADJUSTMENTS;

export const ADJUSTMENT_NAMES = Object.keys(ADJUSTMENTS) as Adjustment[];

export function adjustPlacement(placement: Placement, adjustment: Adjustment): Placement {
  return { ...placement, ...ADJUSTMENTS[adjustment](placement) };
}

/** `fit` shows the whole image as large as possible; `fill` covers the canvas. */
export function getCanvasPlacement(
  { width, height }: ImageElement,
  mode: 'fit' | 'fill',
): Placement {
  const ratios = [SCREEN_WIDTH / width, SCREEN_HEIGHT / height];
  const scale = mode === 'fit' ? Math.min(...ratios) : Math.max(...ratios);
  return { ...CANVAS_CENTER, scale, rotation: 0 };
}
