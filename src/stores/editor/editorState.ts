import { isEqual } from 'es-toolkit/predicate';
import type { StoreApi } from 'zustand/vanilla';

import type { DesignElement } from '../../domain/designs/design';
import type { DesignDraft } from '../../domain/designs/draft';
import type { EditHistory } from '../../domain/editor/editHistory';
import { findElement, type EditorDocument } from '../../domain/editor/editorDocument';
import type { ImageUsage } from '../../services/images/importResult';

/** `default` is the selected element's own panel, or a hint when nothing is selected. */
export type EditorPanel = 'default' | 'placement' | 'background';

export interface EditorState {
  history: EditHistory;
  /** Null until the design is first saved. */
  designId: string | null;
  /** The content that counts as unchanged. Null for the draft of a design that was never saved. */
  baseline: EditorDocument | null;
  panel: EditorPanel;
  /** Incremented to move the keyboard focus to the selected text; 0 once the panel has changed. */
  focusRequestCount: number;
  importUsage: ImageUsage | null;
}

export type EditorStore = StoreApi<EditorState>;

export function selectDraft({ designId, history }: EditorState): DesignDraft {
  const { name, ...scene } = history.document;
  return { designId, name, scene };
}

export function selectHasUnsavedChanges({ history, baseline }: EditorState): boolean {
  return !isEqual(history.document, baseline);
}

export function selectSelectedElement({ history }: EditorState): DesignElement | undefined {
  return findElement(history.document, history.selectedElementId);
}
