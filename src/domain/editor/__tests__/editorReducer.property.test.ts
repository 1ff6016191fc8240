import fc from 'fast-check';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../../contracts/deviceState';
import { MAX_DESIGN_NAME_LENGTH, MAX_ELEMENT_COUNT, sceneSchema } from '../../designs/design';
import { countCharacters } from '../../text';
import { ADJUSTMENT_NAMES } from '../adjustments';
import { createHistory, type EditHistory } from '../editHistory';
import { findElement } from '../editorDocument';
import { reduceEditorAction, type EditorAction } from '../editorReducer';
import { clampValue, getDistance } from '../geometry';
import { createBlankScene } from '../newElements';
import { getCoveredLength } from '../placement';
import { createImage, createText } from './fixtures';

/** Builds an action for an element that exists at that point, with an ID that does not. */
type ActionFactory = (elementId: string, newElementId: string) => EditorAction;

const INITIAL_HISTORY = createHistory({ ...createBlankScene(), name: 'Design' });

const coordinate = fc.double({ min: -5_000, max: 5_000, noNaN: true });
const placementArbitrary = fc.record({
  x: coordinate,
  y: coordinate,
  scale: fc.double({ min: 0, max: 100, noNaN: true }),
  rotation: coordinate,
});
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' });
const changesArbitrary = fc.record(
  { text: fc.oneof(textArbitrary, fc.constant('')), fontSize: fc.integer({ min: -10, max: 200 }) },
  { requiredKeys: [] },
);

const factoryArbitrary = fc.oneof<fc.Arbitrary<ActionFactory>[]>(
  placementArbitrary.map(placement => (_, id) => ({
    type: 'add',
    element: createText(id, placement),
  })),
  placementArbitrary.map(placement => (_, id) => ({
    type: 'add',
    element: createImage(id, placement),
  })),
  placementArbitrary.map(placement => elementId => ({ type: 'place', elementId, placement })),
  changesArbitrary.map(changes => elementId => ({ type: 'editText', elementId, changes })),
  textArbitrary.map(name => () => ({ type: 'rename', name })),
  fc
    .constantFrom(...ADJUSTMENT_NAMES)
    .map(adjustment => elementId => ({ type: 'adjust', elementId, adjustment })),
  fc.constantFrom(1, -1).map(offset => elementId => ({ type: 'reorder', elementId, offset })),
  fc.constantFrom('select', 'delete').map(type => elementId => ({ type, elementId })),
  fc.constantFrom('undo', 'redo', 'endEditGroup').map(type => () => ({ type })),
  fc.constant((elementId, newElementId) => ({ type: 'duplicate', elementId, newElementId })),
);

/** Every state of a random editing session, long enough to reach the element limit. */
const sessionArbitrary = fc
  .array(fc.tuple(factoryArbitrary, fc.nat()), { maxLength: 100, size: 'max' })
  .map(steps => {
    let history = INITIAL_HISTORY;
    return steps.map(([createAction, elementIndex], stepIndex) => {
      const { elements } = history.document;
      const elementId = elements[elementIndex % elements.length]?.id ?? 'missing';
      history = reduceEditorAction(history, createAction(elementId, `e${stepIndex}`));
      return history;
    });
  });

function assertForEveryState(predicate: (history: EditHistory) => boolean): void {
  fc.assert(
    fc.property(sessionArbitrary, states => states.every(predicate)),
    { numRuns: 60 },
  );
}

function repeatAction(history: EditHistory, type: 'undo' | 'redo', count: number): EditHistory {
  return Array.from({ length: count }).reduce<EditHistory>(
    state => reduceEditorAction(state, { type }),
    history,
  );
}

function assertForFinalState(assertion: (history: EditHistory) => void): void {
  fc.assert(
    fc.property(sessionArbitrary, states => assertion(states.at(-1) ?? INITIAL_HISTORY)),
    { numRuns: 60 },
  );
}

describe('any sequence of edits', () => {
  it('gives a scene that can be stored', () => {
    assertForEveryState(({ document }) => sceneSchema.safeParse(document).success);
  });

  it('reaches the element limit in some sessions and never exceeds it', () => {
    const counts = fc
      .sample(sessionArbitrary, 60)
      .flat()
      .map(({ document }) => document.elements.length);
    expect(Math.max(...counts)).toBe(MAX_ELEMENT_COUNT);
  });

  it('keeps the name between 1 and 40 characters', () => {
    assertForEveryState(
      ({ document: { name } }) => name !== '' && countCharacters(name) <= MAX_DESIGN_NAME_LENGTH,
    );
  });

  it('numbers the layers from 0 without gaps', () => {
    assertForEveryState(({ document }) => document.elements.every(({ z }, index) => z === index));
  });

  it('selects only an element that exists', () => {
    assertForEveryState(
      ({ document, selectedElementId }) =>
        selectedElementId === null || findElement(document, selectedElementId) !== undefined,
    );
  });

  it('keeps part of every element on the canvas', () => {
    assertForEveryState(({ document }) =>
      document.elements.every(element => {
        const nearestPoint = {
          x: clampValue(element.x, 0, SCREEN_WIDTH),
          y: clampValue(element.y, 0, SCREEN_HEIGHT),
        };
        return (
          getDistance(element, nearestPoint) <= (getCoveredLength(element) * element.scale) / 2
        );
      }),
    );
  });

  it('can be undone back to the opened design', () => {
    assertForFinalState(history => {
      expect(repeatAction(history, 'undo', history.undoStack.length).document).toEqual(
        INITIAL_HISTORY.document,
      );
    });
  });

  it('is restored by redoing every undone step', () => {
    assertForFinalState(history => {
      const stepCount = history.undoStack.length;
      const redone = repeatAction(repeatAction(history, 'undo', stepCount), 'redo', stepCount);
      expect(redone).toEqual({
        ...history,
        editGroupKey: stepCount > 0 ? null : history.editGroupKey,
      });
    });
  });
});
