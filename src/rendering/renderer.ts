import { byteLength } from 'base64-js';
import { noop } from 'es-toolkit/function';

import type { Reductions } from '../domain/designs/cachedImage';
import type { Scene } from '../domain/designs/design';
import type { AppDependencies } from '../platform/appDependencies';
import { type Compositor, createCompositor } from './compositing/compositor';
import { loadLayers } from './compositing/layers';
import { renderFirstFrame } from './compositing/renderFirstFrame';
import { withResources } from './compositing/resources';
import { encodeAnimation } from './gif/encodeAnimation';
import { getOutputKind, type OutputKind } from './outputKind';
import { runTask, throwIfCancelled } from './task';
import { createFontLoader } from './text/fonts';
import { rasterizeText, type TextRaster } from './text/rasterizeText';
import type { TextAppearance } from './text/textLayout';
import { writeBytes } from './writeBytes';

export type { TextAppearance, TextRaster };

export interface RenderOptions {
  signal?: AbortSignal;
  /** Receives fractions from 0 to 1 that never decrease. */
  onProgress?: (fraction: number) => void;
}

export interface RenderResult {
  kind: OutputKind;
  sizeBytes: number;
  reductions: Reductions;
}

export interface Renderer {
  rasterizeText(text: TextAppearance, pixelRatio: number): Promise<TextRaster>;
  /** Returns the first frame of a stored GIF, with its transparency, as a PNG data URI. */
  renderFirstFrame(fileName: string): Promise<string>;
  /** Returns the first frame of `scene` as a PNG in base64. */
  renderThumbnail(scene: Scene): Promise<string>;
  /** Writes a PNG or a looping GIF. The write is not atomic; a partial file is deleted. */
  renderScene(scene: Scene, outputFileName: string, options?: RenderOptions): Promise<RenderResult>;
}

export function createRenderer({
  assetReader,
  fileStore,
  clock,
}: Pick<AppDependencies, 'assetReader' | 'fileStore' | 'clock'>): Renderer {
  const loadFonts = createFontLoader(assetReader);

  function withCompositor<Result>(
    scene: Scene,
    action: (compositor: Compositor) => Promise<Result>,
  ): Promise<Result> {
    return withResources(async resources => {
      const layers = await loadLayers(scene, { fileStore, loadFonts, resources });
      return action(createCompositor(scene, layers, resources));
    });
  }

  function renderPng(scene: Scene, signal?: AbortSignal): Promise<string> {
    return withCompositor(scene, compositor => runTask(compositor.renderPng(), clock, signal));
  }

  async function writePng(
    scene: Scene,
    fileName: string,
    { signal }: RenderOptions,
  ): Promise<RenderResult> {
    const base64 = await renderPng(scene, signal);
    await fileStore.writeFile(fileName, base64);
    const reductions = { colors: false, frameRate: false };
    return { kind: 'image', sizeBytes: byteLength(base64), reductions };
  }

  async function writeGif(
    scene: Scene,
    fileName: string,
    { signal, onProgress }: RenderOptions,
  ): Promise<RenderResult> {
    const { bytes, reductions } = await withCompositor(scene, compositor =>
      runTask(encodeAnimation(compositor, onProgress), clock, signal),
    );
    await writeBytes(fileStore, fileName, bytes, signal);
    return { kind: 'gif', sizeBytes: bytes.length, reductions };
  }

  return {
    rasterizeText: async (text, pixelRatio) => rasterizeText(text, await loadFonts(), pixelRatio),
    renderFirstFrame: fileName => renderFirstFrame(fileName, fileStore),
    renderThumbnail: scene => renderPng(scene),
    async renderScene(scene, outputFileName, options = {}) {
      const writeOutput = getOutputKind(scene) === 'gif' ? writeGif : writePng;
      try {
        const result = await writeOutput(scene, outputFileName, options);
        throwIfCancelled(options.signal);
        options.onProgress?.(1);
        return result;
      } catch (error) {
        // A failed clean-up must not replace the error that caused it.
        await fileStore.deleteFile(outputFileName).catch(noop);
        throw error;
      }
    },
  };
}
