import fc from 'fast-check';

import {
  addPointers,
  getMovedBox,
  IDLE_GESTURE,
  movePointers,
  removePointers,
  type CanvasGesture,
} from '../canvasGesture';
import type { ElementBox } from '../elementBox';
import { hasReachedSnapTarget, MAX_SCALE, MIN_SCALE } from '../placement';
import { createBox } from './fixtures';

type TouchStep = [phase: 'down' | 'move' | 'up', pointerId: number, x: number, y: number];

const TOUCH_SIZE = 44;

function applyTouches(
  boxes: ElementBox[],
  selectedElementId: string | null,
  ...steps: TouchStep[]
): CanvasGesture {
  return steps.reduce((gesture, [phase, id, x, y]) => {
    const pointers = [{ id, x, y }];
    if (phase === 'down') {
      return addPointers(gesture, pointers, { boxes, selectedElementId, touchSize: TOUCH_SIZE });
    }
    return phase === 'move'
      ? movePointers(gesture, pointers, TOUCH_SIZE)
      : removePointers(gesture, pointers);
  }, IDLE_GESTURE);
}

function moveBox(...args: Parameters<typeof applyTouches>): ElementBox | null {
  return getMovedBox(applyTouches(...args));
}

describe('one finger', () => {
  it('moves the element by exactly the distance dragged', () => {
    const box = moveBox(
      [createBox('a')],
      null,
      ['down', 0, 110, 130],
      ['move', 0, 112, 130],
      ['move', 0, 140, 180],
    );
    expect(box).toMatchObject({ x: 150, y: 190, scale: 1, rotation: 0 });
  });

  it('is a tap when it slips only slightly', () => {
    expect(
      applyTouches([createBox('a')], null, ['down', 0, 110, 130], ['move', 0, 113, 132]).tapPoint,
    ).not.toBeNull();
  });

  it('moves nothing when it starts beside every element', () => {
    expect(moveBox([createBox('a')], 'a', ['down', 0, 10, 10], ['move', 0, 120, 140])).toBeNull();
  });

  it('follows the outline of a rotated element', () => {
    expect(
      moveBox(
        [createBox('a', { rotation: 90 })],
        null,
        ['down', 0, 120, 185],
        ['move', 0, 150, 185],
      )?.id,
    ).toBe('a');
  });

  it('reaches a tiny element through a full-size touch target', () => {
    expect(
      moveBox(
        [createBox('a', { width: 4, height: 4 })],
        null,
        ['down', 0, 140, 160],
        ['move', 0, 170, 160],
      )?.id,
    ).toBe('a');
  });

  it('drags the selected element from under a larger one', () => {
    const boxes = [createBox('small'), createBox('large', { scale: 2 })];
    expect(moveBox(boxes, 'small', ['down', 0, 120, 140], ['move', 0, 150, 140])?.id).toBe('small');
  });

  it('drags a small element that lies on the selected one', () => {
    const boxes = [createBox('large', { scale: 2 }), createBox('small')];
    expect(moveBox(boxes, 'large', ['down', 0, 120, 140], ['move', 0, 150, 140])?.id).toBe('small');
  });
});

describe('the handle', () => {
  it('scales and rotates about the centre', () => {
    const box = moveBox([createBox('a')], 'a', ['down', 0, 170, 170], ['move', 0, 60, 240]);
    expect(box).toMatchObject({ x: 120, y: 140, scale: expect.closeTo(2), rotation: 90 });
  });

  it('stays on the canvas when the corner is outside it', () => {
    expect(
      applyTouches([createBox('a', { scale: 8 })], 'a', ['down', 0, 238, 278]).target?.isHandle,
    ).toBe(true);
  });
});

describe('two fingers', () => {
  it('move, scale and rotate together', () => {
    const box = moveBox(
      [createBox('a')],
      null,
      ['down', 0, 100, 140],
      ['down', 1, 140, 140],
      ['move', 0, 60, 60],
      ['move', 1, 60, 140],
    );
    expect(box).toMatchObject({
      x: expect.closeTo(60),
      y: expect.closeTo(100),
      scale: expect.closeTo(2),
      rotation: 90,
    });
  });

  it('scale a small element when the second lands outside it', () => {
    const boxes = [createBox('photo', { scale: 5 }), createBox('small', { width: 10, height: 10 })];
    const box = moveBox(
      boxes,
      null,
      ['down', 0, 120, 140],
      ['down', 1, 180, 140],
      ['move', 1, 240, 140],
    );
    expect(box).toMatchObject({ id: 'small', x: 120, y: 140, scale: 2 });
  });

  it('scale the selection when neither touches an element', () => {
    expect(
      moveBox(
        [createBox('a')],
        'a',
        ['down', 0, 100, 20],
        ['down', 1, 140, 20],
        ['move', 1, 180, 20],
      )?.scale,
    ).toBe(2);
  });

  it.each([
    [null, 'caption'],
    ['photo', 'photo'],
  ])('around a caption on a photo, with %s selected, scale the %s', (selectedId, expectedId) => {
    const boxes = [createBox('photo', { scale: 5 }), createBox('caption')];
    expect(
      moveBox(boxes, selectedId, ['down', 0, 120, 60], ['down', 1, 120, 220], ['move', 1, 120, 250])
        ?.id,
    ).toBe(expectedId);
  });

  it('keep the element that is already moving', () => {
    const boxes = [createBox('a'), createBox('b', { y: 240 })];
    const box = moveBox(
      boxes,
      null,
      ['down', 0, 120, 140],
      ['move', 0, 120, 100],
      ['down', 1, 120, 240],
      ['move', 1, 120, 260],
    );
    expect(box?.id).toBe('a');
  });

  it('do not make the element jump when the first one lifts', () => {
    const box = moveBox(
      [createBox('a')],
      null,
      ['down', 0, 120, 140],
      ['move', 0, 80, 100],
      ['down', 1, 200, 200],
      ['up', 0, 80, 100],
      ['move', 1, 201, 200],
    );
    expect(box).toMatchObject({ x: 81, y: 100, scale: 1 });
  });
});

describe('snapping', () => {
  const offCenter = [createBox('a', { x: 60, y: 60 })];

  it('pulls an element onto a nearby centre line', () => {
    expect(moveBox(offCenter, null, ['down', 0, 60, 60], ['move', 0, 117, 60])?.x).toBe(120);
  });

  it('releases the snap once the finger has moved past it', () => {
    expect(
      moveBox(offCenter, null, ['down', 0, 60, 60], ['move', 0, 117, 60], ['move', 0, 126, 60])?.x,
    ).toBe(126);
  });

  it('keeps a small rotation during a drag', () => {
    expect(
      moveBox([createBox('a', { rotation: 2 })], null, ['down', 0, 120, 140], ['move', 0, 60, 60])
        ?.rotation,
    ).toBe(2);
  });

  it.each([
    [{ x: 110 }, { x: 120 }, true],
    [{ rotation: 84 }, { rotation: 90 }, true],
    [{ y: 10 }, { y: 20 }, false],
  ])('from %o to %o reports a snap: %s', (previous, next, expected) => {
    expect(hasReachedSnapTarget(createBox('a', previous), createBox('a', next))).toBe(expected);
  });
});

it('keeps the element on the canvas and within the scale limits under any touches', () => {
  const coordinate = fc.integer({ min: -300, max: 600 });
  const step = fc.tuple(
    fc.constantFrom('down', 'move', 'move', 'up'),
    fc.nat(2),
    coordinate,
    coordinate,
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), steps => {
      const box = moveBox([createBox('a')], 'a', ['down', 0, 120, 140], ...steps) ?? createBox('a');
      const isOnCanvas = box.x > 0 && box.x < 240 && box.y > 0 && box.y < 280;
      return (
        isOnCanvas &&
        box.scale >= MIN_SCALE &&
        box.scale <= MAX_SCALE &&
        Math.abs(box.rotation) <= 180
      );
    }),
  );
});
