import { isEqual } from 'es-toolkit/predicate';

import { removeBlankText, type EditorDocument } from './editorDocument';

export const MAX_UNDO_STEP_COUNT = 100;

export interface Snapshot {
  document: EditorDocument;
  selectedElementId: string | null;
}

export interface EditHistory extends Snapshot {
  undoStack: Snapshot[];
  redoStack: Snapshot[];
  /** Consecutive edits with the same key, such as a run of typing, are one undo step. */
  editGroupKey: string | null;
}

export function createHistory(document: EditorDocument): EditHistory {
  return { document, selectedElementId: null, undoStack: [], redoStack: [], editGroupKey: null };
}

function getSnapshot({ document, selectedElementId }: EditHistory): Snapshot {
  return { document, selectedElementId };
}

/** An edit that changes nothing is not a step. */
export function recordEdit(
  history: EditHistory,
  edit: Pick<Snapshot, 'document'> & Partial<Snapshot>,
  editGroupKey: string | null = null,
): EditHistory {
  if (isEqual(edit.document, history.document)) {
    return history;
  }
  const { selectedElementId = history.selectedElementId } = edit;
  const isSameGroup = editGroupKey !== null && editGroupKey === history.editGroupKey;
  return {
    document: removeBlankText(edit.document, selectedElementId),
    selectedElementId,
    undoStack: isSameGroup
      ? history.undoStack
      : [...history.undoStack, getSnapshot(history)].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
    editGroupKey,
  };
}

export function undoEdit(history: EditHistory): EditHistory {
  const snapshot = history.undoStack[history.undoStack.length - 1];
  if (!snapshot) {
    return history;
  }
  return {
    ...snapshot,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, getSnapshot(history)],
    editGroupKey: null,
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const snapshot = history.redoStack[history.redoStack.length - 1];
  if (!snapshot) {
    return history;
  }
  return {
    ...snapshot,
    undoStack: [...history.undoStack, getSnapshot(history)],
    redoStack: history.redoStack.slice(0, -1),
    editGroupKey: null,
  };
}
