import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { createHistory, recordEdit } from '../../domain/editor/editHistory';
import type { EditorDocument } from '../../domain/editor/editorDocument';
import { reduceEditorAction, type EditorAction } from '../../domain/editor/editorReducer';
import { createImageElement, createTextElement } from '../../domain/editor/newElements';
import type {
  ImageUsage,
  ImportedImage,
  ImportRejection,
} from '../../services/images/importResult';
import type { AppRuntime } from '../appRuntime';
import type { FileLease } from '../designs/fileLease';
import { startDraftAutosave } from './draftAutosave';
import {
  selectDraft,
  selectHasUnsavedChanges,
  type EditorPanel,
  type EditorState,
  type EditorStore,
} from './editorState';
import type { EditorSource } from './loadEditorSource';
import { startTextRasters, type TextRasters } from './textRasters';

export type PickFailure = ImportRejection | { reason: 'pickerDenied' | 'pickerFailed' };

export interface EditorSessionOptions {
  deviceId: string;
  source: EditorSource;
  /** Holds every file of the session, so that no undo step loses its image. */
  lease: FileLease;
  /** Physical pixels per canvas pixel for rasterised text. */
  pixelRatio: number;
}

export interface EditorSession {
  deviceId: string;
  store: EditorStore;
  rasterStore: TextRasters['store'];
  dispatch(action: EditorAction): void;
  showPanel(panel: EditorPanel): void;
  focusText(): void;
  addText(text: string): void;
  duplicateElement(elementId: string): void;
  /** Resolves to null when the image was added or the user cancelled. */
  pickImage(usage: ImageUsage): Promise<PickFailure | null>;
  /** Resolves to the design's ID, or to null when it could not be stored. */
  saveDesign(): Promise<string | null>;
  /** Ends autosaving and deletes the draft. */
  discardChanges(): Promise<void>;
  dispose(): void;
}

/** A restored draft is one undo step on top of the saved design. */
function createInitialState({ designId, baseline, document }: EditorSource): EditorState {
  const history = recordEdit(createHistory(baseline ?? document), { document });
  return { history, designId, baseline, panel: 'default', focusRequestCount: 0, importUsage: null };
}

export function createEditorSession(
  runtime: AppRuntime,
  { deviceId, source, lease, pixelRatio }: EditorSessionOptions,
): EditorSession {
  const { designs, dependencies } = runtime;
  const store = createStore(() => createInitialState(source));
  const autosave = startDraftAutosave(runtime, deviceId, store);
  const textRasters = startTextRasters(designs.renderer, store, pixelRatio);
  const getDocument = (): EditorDocument => store.getState().history.document;
  let previousSave: Promise<unknown> = Promise.resolve();

  function dispatch(action: EditorAction): void {
    store.setState(state => {
      const history = reduceEditorAction(state.history, action);
      return history.selectedElementId === state.history.selectedElementId
        ? { history }
        : { history, panel: 'default', focusRequestCount: 0 };
    });
  }

  function focusText(): void {
    store.setState(state => ({ panel: 'default', focusRequestCount: state.focusRequestCount + 1 }));
  }

  function placeImage(image: ImportedImage, usage: ImageUsage): void {
    const { kind, fileName } = image;
    dispatch(
      usage === 'background'
        ? { type: 'setBackground', background: { type: 'image', kind, fileName } }
        : { type: 'add', element: createImageElement(getDocument(), createUuid(), image) },
    );
  }

  async function importPickedImage(usage: ImageUsage): Promise<PickFailure | null> {
    const picked = await dependencies.imagePicker.pickImage();
    if (picked.status === 'cancelled') {
      return null;
    }
    if (picked.status !== 'picked') {
      return { reason: picked.status === 'denied' ? 'pickerDenied' : 'pickerFailed' };
    }
    const result = await lease.importImage(picked.uri, usage);
    if (result.status === 'rejected') {
      return result;
    }
    placeImage(result, usage);
    return null;
  }

  async function storeDesign(): Promise<string | null> {
    const state = store.getState();
    if (state.designId !== null && !selectHasUnsavedChanges(state)) {
      return state.designId;
    }
    const design = await designs.library.saveDesign(deviceId, selectDraft(state));
    if (design === null) {
      return null;
    }
    // An edit made during the write differs from this baseline, so it stays unsaved.
    store.setState({ designId: design.id, baseline: state.history.document });
    dispatch({ type: 'endEditGroup' });
    await autosave.flush();
    return design.id;
  }

  return {
    deviceId,
    store,
    rasterStore: textRasters.store,
    dispatch,
    focusText,
    showPanel(panel) {
      if (panel === 'background') {
        dispatch({ type: 'select', elementId: null });
      }
      store.setState({ panel, focusRequestCount: 0 });
    },
    addText(text) {
      dispatch({ type: 'add', element: createTextElement(getDocument(), createUuid(), text) });
      focusText();
    },
    duplicateElement: elementId =>
      dispatch({ type: 'duplicate', elementId, newElementId: createUuid() }),
    async pickImage(usage) {
      if (store.getState().importUsage !== null) {
        return null;
      }
      store.setState({ importUsage: usage });
      return importPickedImage(usage).finally(() => store.setState({ importUsage: null }));
    },
    saveDesign() {
      // Saves run in order: two at once would store a new design twice.
      const save = previousSave.then(storeDesign);
      previousSave = save;
      return save;
    },
    async discardChanges() {
      autosave.stop();
      await designs.drafts.clearDraft(deviceId);
    },
    dispose() {
      void autosave.flush();
      autosave.stop();
      textRasters.stop();
    },
  };
}
