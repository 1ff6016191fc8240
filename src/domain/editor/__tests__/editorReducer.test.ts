import { MAX_ELEMENT_COUNT, type DesignElement } from '../../designs/design';
import { createHistory, MAX_UNDO_STEP_COUNT, type EditHistory } from '../editHistory';
import { createDocument } from '../editorDocument';
import { reduceEditorAction, type EditorAction } from '../editorReducer';
import { createBlankScene } from '../newElements';
import { createImage, createText } from './fixtures';

const FAMILY_EMOJI = '👨‍👩‍👧';

function applyActions(elements: DesignElement[], ...actions: EditorAction[]): EditHistory {
  const document = createDocument({ ...createBlankScene(), name: 'Design', elements });
  return actions.reduce(reduceEditorAction, createHistory(document));
}

function createTypingAction(text: string, elementId = 'a'): EditorAction {
  return { type: 'editText', elementId, changes: { text } };
}

function getIds({ document }: EditHistory): string[] {
  return document.elements.map(element => element.id);
}

describe('undo', () => {
  it('reverts a run of typing in one step', () => {
    const history = applyActions(
      [createText('a')],
      createTypingAction('B'),
      createTypingAction('Bu'),
      createTypingAction('Busy'),
      { type: 'undo' },
    );
    expect(history.document.elements[0]).toMatchObject({ text: 'a' });
  });

  it('starts a new step when typing resumes after the field was left', () => {
    const history = applyActions(
      [createText('a')],
      createTypingAction('Busy'),
      { type: 'endEditGroup' },
      createTypingAction('Busy!'),
      {
        type: 'undo',
      },
    );
    expect(history.document.elements[0]).toMatchObject({ text: 'Busy' });
  });

  it('keeps typing in two elements apart', () => {
    const history = applyActions(
      [createText('a'), createText('b')],
      createTypingAction('One'),
      createTypingAction('Two', 'b'),
    );
    expect(history.undoStack).toHaveLength(2);
  });

  it('selects a deleted element again', () => {
    const history = applyActions(
      [],
      { type: 'add', element: createText('a') },
      { type: 'delete', elementId: 'a' },
      { type: 'undo' },
    );
    expect(history.selectedElementId).toBe('a');
  });

  it('records no step for a gesture that ends where it began', () => {
    const element = createText('a');
    expect(
      applyActions([element], { type: 'place', elementId: 'a', placement: element }).undoStack,
    ).toEqual([]);
  });

  it('forgets the redo steps after a new edit', () => {
    expect(
      applyActions(
        [createText('a')],
        createTypingAction('One'),
        { type: 'undo' },
        createTypingAction('Two'),
      ).redoStack,
    ).toEqual([]);
  });

  it('keeps a bounded number of steps', () => {
    const renames = Array.from(
      { length: MAX_UNDO_STEP_COUNT + 5 },
      (_, index): EditorAction => ({ type: 'rename', name: `Name ${index}` }),
    );
    expect(applyActions([], ...renames).undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
  });
});

describe('elements', () => {
  it('refuses a 21st element', () => {
    const elements = Array.from({ length: MAX_ELEMENT_COUNT }, (_, z) =>
      createText(`e${z}`, { z }),
    );
    expect(
      getIds(applyActions(elements, { type: 'add', element: createText('extra') })),
    ).not.toContain('extra');
  });

  it('offsets a duplicate from an original in the corner', () => {
    const history = applyActions([createText('a', { x: 232, y: 272 })], {
      type: 'duplicate',
      elementId: 'a',
      newElementId: 'copy',
    });
    expect(history.document.elements[1]).toMatchObject({ id: 'copy', x: 216, y: 256 });
  });

  it('swaps an element with the one in front of it', () => {
    const elements = ['a', 'b', 'c'].map((id, z) => createText(id, { z }));
    expect(getIds(applyActions(elements, { type: 'reorder', elementId: 'a', offset: 1 }))).toEqual([
      'b',
      'a',
      'c',
    ]);
  });

  it('orders the elements of a stored design by z', () => {
    expect(getIds(applyActions([createText('a', { z: 7 }), createText('b', { z: 2 })]))).toEqual([
      'b',
      'a',
    ]);
  });

  it('keeps blank text while it is selected', () => {
    expect(
      getIds(
        applyActions([], { type: 'add', element: createText('a') }, createTypingAction(' \n')),
      ),
    ).toEqual(['a']);
  });

  it('removes blank text when it is deselected', () => {
    const history = applyActions(
      [],
      { type: 'add', element: createText('a') },
      createTypingAction(' \n'),
      {
        type: 'select',
        elementId: null,
      },
    );
    expect(getIds(history)).toEqual([]);
  });

  it('lets the corner of an enlarged image reach the corner of the canvas', () => {
    const placement = { x: -120, y: -80, scale: 3, rotation: 0 };
    const history = applyActions([createImage('a', { height: 240 })], {
      type: 'place',
      elementId: 'a',
      placement,
    });
    expect(history.document.elements[0]).toMatchObject(placement);
  });

  it('straightens a tilted element with the rotate buttons', () => {
    const history = applyActions([createText('a', { rotation: 17 })], {
      type: 'adjust',
      elementId: 'a',
      adjustment: 'rotateLeft',
    });
    expect(history.document.elements[0]?.rotation).toBe(0);
  });
});

describe('length limits', () => {
  it('cuts a name after 40 whole characters', () => {
    expect(applyActions([], { type: 'rename', name: FAMILY_EMOJI.repeat(41) }).document.name).toBe(
      FAMILY_EMOJI.repeat(40),
    );
  });

  it('ignores a blank name', () => {
    expect(applyActions([], { type: 'rename', name: '  ' }).document.name).toBe('Design');
  });

  it('cuts text after 200 whole characters', () => {
    const history = applyActions([createText('a')], createTypingAction(FAMILY_EMOJI.repeat(201)));
    expect(history.document.elements[0]).toMatchObject({ text: FAMILY_EMOJI.repeat(200) });
  });
});
