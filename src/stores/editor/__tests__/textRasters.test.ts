import { createStore } from 'zustand/vanilla';

import { createText } from '../../../domain/editor/__tests__/fixtures';
import { createHistory } from '../../../domain/editor/editHistory';
import { reduceEditorAction, type EditorAction } from '../../../domain/editor/editorReducer';
import { createBlankScene } from '../../../domain/editor/newElements';
import type { TextAppearance, TextRaster } from '../../../rendering/renderer';
import type { EditorState } from '../editorState';
import { startTextRasters } from '../textRasters';

/** Starts with one text element, `a`. Each raster's URI is its text, and it is ready on `finish`. */
function startRasters() {
  const document = { ...createBlankScene(), name: 'Design', elements: [createText('a')] };
  const editorStore = createStore<EditorState>(() => ({
    history: createHistory(document),
    designId: null,
    baseline: document,
    panel: 'default',
    focusRequestCount: 0,
    importUsage: null,
  }));
  const requests: { finish(): void; fail(): void; pixelRatio: number }[] = [];
  const rasterizeText = ({ text }: TextAppearance, pixelRatio: number) =>
    new Promise<TextRaster>((resolve, fail) => {
      requests.push({
        finish: () => resolve({ uri: text, width: 1, height: 1 }),
        fail,
        pixelRatio,
      });
    });
  const { store } = startTextRasters({ rasterizeText }, editorStore, 3);
  const dispatch = (action: EditorAction) =>
    editorStore.setState(({ history }) => ({ history: reduceEditorAction(history, action) }));
  return { store, requests, dispatch };
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

it('ignores a raster that arrives after a newer one', async () => {
  const { store, requests, dispatch } = startRasters();
  dispatch({ type: 'editText', elementId: 'a', changes: { text: 'newer' } });
  requests.reverse().forEach(request => request.finish());
  await flushPromises();

  expect(store.getState().rasters.a?.uri).toBe('newer');
});

it('does not rasterise again for a move', () => {
  const { requests, dispatch } = startRasters();
  dispatch({ type: 'adjust', elementId: 'a', adjustment: 'moveLeft' });

  expect(requests).toHaveLength(1);
});

it('raises the resolution with the scale', () => {
  const { requests, dispatch } = startRasters();
  dispatch({ type: 'place', elementId: 'a', placement: createText('a', { scale: 2 }) });

  expect(requests.map(request => request.pixelRatio)).toEqual([3, 6]);
});

it('reports a failure', async () => {
  const { store, requests } = startRasters();
  requests[0]?.fail();
  await flushPromises();

  expect(store.getState().hasFailed).toBe(true);
});
