import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextElement } from '../../domain/designs/design';
import type { Renderer, TextRaster } from '../../rendering/renderer';
import type { EditorStore } from './editorState';

export interface ElementRaster extends TextRaster {
  /** The element's scale when it was rasterised, which sets the resolution. */
  scale: number;
  /** Unique within the session. */
  revision: number;
}

export interface TextRasterState {
  /** By element ID. An element keeps its previous raster until the next one is ready. */
  rasters: Record<string, ElementRaster>;
  hasFailed: boolean;
}

export interface TextRasters {
  store: StoreApi<TextRasterState>;
  stop(): void;
}

const RASTER_INPUTS = ['text', 'fontSize', 'fontWeight', 'color', 'scale'] as const;

type RasterRequest = Pick<TextElement, (typeof RASTER_INPUTS)[number]>;

/** Rasterises each text element, with the function that the export uses, whenever it changes. */
export function startTextRasters(
  renderer: Pick<Renderer, 'rasterizeText'>,
  editorStore: EditorStore,
  pixelRatio: number,
): TextRasters {
  const store = createStore<TextRasterState>(() => ({ rasters: {}, hasFailed: false }));
  const latestRequests = new Map<string, RasterRequest>();
  let revision = 0;

  async function rasterizeElement(elementId: string, request: RasterRequest): Promise<void> {
    latestRequests.set(elementId, request);
    const result = await renderer
      .rasterizeText(request, pixelRatio * request.scale)
      .catch(() => null);
    if (latestRequests.get(elementId) !== request) {
      return;
    }
    if (result === null) {
      // Forgetting the request makes the next edit try again.
      latestRequests.delete(elementId);
      store.setState({ hasFailed: true });
      return;
    }
    revision += 1;
    const raster = { ...result, scale: request.scale, revision };
    store.setState(({ rasters }) => ({
      rasters: { ...pick(rasters, [...latestRequests.keys()]), [elementId]: raster },
      hasFailed: false,
    }));
  }

  function updateRasters(): void {
    const { elements } = editorStore.getState().history.document;
    for (const elementId of latestRequests.keys()) {
      if (!elements.some(element => element.id === elementId)) {
        latestRequests.delete(elementId);
      }
    }
    for (const element of elements.filter(candidate => candidate.kind === 'text')) {
      const request = pick(element, RASTER_INPUTS);
      if (!isEqual(request, latestRequests.get(element.id))) {
        void rasterizeElement(element.id, request);
      }
    }
  }

  updateRasters();
  const unsubscribe = editorStore.subscribe(updateRasters);
  return {
    store,
    stop() {
      unsubscribe();
      latestRequests.clear();
    },
  };
}
