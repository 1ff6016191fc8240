import { clamp } from 'es-toolkit/math';

import {
  MAX_DESIGN_NAME_LENGTH,
  MAX_ELEMENT_COUNT,
  MAX_FONT_SIZE,
  MAX_TEXT_LENGTH,
  MIN_FONT_SIZE,
  type Background,
  type DesignElement,
  type TextElement,
} from '../designs/design';
import { truncateText } from '../text';
import { adjustPlacement, type Adjustment } from './adjustments';
import { recordEdit, redoEdit, undoEdit, type EditHistory } from './editHistory';
import {
  findElement,
  removeBlankText,
  removeElement,
  reorderElement,
  setElements,
  updateElement,
  type EditorDocument,
} from './editorDocument';
import { CANVAS_CENTER, clampPlacement, getCoveredLength, type Placement } from './placement';

export type TextChanges = Partial<Pick<TextElement, 'text' | 'fontSize' | 'fontWeight' | 'color'>>;

export type EditorAction =
  | { type: 'select'; elementId: string | null }
  | { type: 'add'; element: DesignElement }
  | { type: 'duplicate'; elementId: string; newElementId: string }
  | { type: 'delete'; elementId: string }
  | { type: 'place'; elementId: string; placement: Placement }
  | { type: 'adjust'; elementId: string; adjustment: Adjustment }
  | { type: 'reorder'; elementId: string; offset: 1 | -1 }
  | { type: 'editText'; elementId: string; changes: TextChanges }
  | { type: 'setBackground'; background: Background }
  | { type: 'rename'; name: string }
  | { type: 'endEditGroup' | 'undo' | 'redo' };

const DUPLICATE_OFFSET = 16;

export function canAddElement({ elements }: EditorDocument): boolean {
  return elements.length < MAX_ELEMENT_COUNT;
}

function placeElement(element: DesignElement, placement: Placement): DesignElement {
  return { ...element, ...clampPlacement(placement, getCoveredLength(element)) };
}

function changeText(element: DesignElement, changes: TextChanges): DesignElement {
  if (element.kind !== 'text') {
    return element;
  }
  const changed = { ...element, ...changes };
  return {
    ...changed,
    text: truncateText(changed.text, MAX_TEXT_LENGTH),
    fontSize: clamp(Math.round(changed.fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE),
  };
}

function selectElement(history: EditHistory, elementId: string | null): EditHistory {
  const selectedElementId = findElement(history.document, elementId)?.id ?? null;
  if (selectedElementId === history.selectedElementId) {
    return history;
  }
  const document = removeBlankText(history.document, selectedElementId);
  return { ...history, document, selectedElementId, editGroupKey: null };
}

function addElement(history: EditHistory, element: DesignElement): EditHistory {
  if (!canAddElement(history.document)) {
    return history;
  }
  const elements = [...history.document.elements, placeElement(element, element)];
  const document = setElements(history.document, elements);
  return recordEdit(history, { document, selectedElementId: element.id });
}

/** The copy is offset towards the centre, where clamping cannot put it back on the original. */
function copyElement(element: DesignElement, id: string): DesignElement {
  const x = element.x + (element.x > CANVAS_CENTER.x ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
  const y = element.y + (element.y > CANVAS_CENTER.y ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
  return { ...element, id, x, y };
}

/** Holding a stepper or typing repeats an edit. A colour or weight is one choice. */
function getTextGroupKey(elementId: string, { text, fontSize }: TextChanges): string | null {
  if (text !== undefined) {
    return `text:${elementId}`;
  }
  return fontSize === undefined ? null : `fontSize:${elementId}`;
}

/** Returns `history` itself when `action` changes nothing. */
export function reduceEditorAction(history: EditHistory, action: EditorAction): EditHistory {
  const { document, selectedElementId } = history;

  function editElement(
    elementId: string,
    update: (element: DesignElement) => DesignElement,
    editGroupKey: string | null = null,
  ): EditHistory {
    const edit = { document: updateElement(document, elementId, update) };
    return recordEdit(history, edit, editGroupKey);
  }

  switch (action.type) {
    case 'select':
      return selectElement(history, action.elementId);
    case 'add':
      return addElement(history, action.element);
    case 'duplicate': {
      const element = findElement(document, action.elementId);
      return element ? addElement(history, copyElement(element, action.newElementId)) : history;
    }
    case 'delete':
      return recordEdit(history, {
        document: removeElement(document, action.elementId),
        selectedElementId: selectedElementId === action.elementId ? null : selectedElementId,
      });
    case 'place':
      return editElement(action.elementId, element => placeElement(element, action.placement));
    case 'adjust':
      return editElement(action.elementId, element =>
        placeElement(element, adjustPlacement(element, action.adjustment)),
      );
    case 'reorder':
      return recordEdit(history, {
        document: reorderElement(document, action.elementId, action.offset),
      });
    case 'editText':
      return editElement(
        action.elementId,
        element => changeText(element, action.changes),
        getTextGroupKey(action.elementId, action.changes),
      );
    case 'setBackground':
      return recordEdit(history, { document: { ...document, background: action.background } });
    case 'rename': {
      const name = truncateText(action.name.trim(), MAX_DESIGN_NAME_LENGTH).trim();
      return name === '' ? history : recordEdit(history, { document: { ...document, name } });
    }
    case 'endEditGroup':
      return history.editGroupKey === null ? history : { ...history, editGroupKey: null };
    case 'undo':
      return undoEdit(history);
    case 'redo':
      return redoEdit(history);
  }
}
