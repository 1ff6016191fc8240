import type { Scene } from '../../../src/domain/designs/design';
import { createRenderer, type RenderOptions } from '../../../src/rendering/renderer';
import { createFakeAssetReader } from '../../fakes/fakeAssetReader';
import { createFakeClock } from '../../fakes/fakeClock';
import { createFakeFileStore } from '../../fakes/fakeFileStore';
import { decodeGif, decodePng } from './decodeImages';

export const OUTPUT_FILE_NAME = 'output';

/** Creates a renderer on an in-memory file store that contains `files`. */
export function setUpRenderer(files: Record<string, Buffer> = {}) {
  const fileStore = createFakeFileStore(Object.entries(files));
  const assetReader = createFakeAssetReader();
  const renderer = createRenderer({ assetReader, fileStore, clock: createFakeClock() });

  async function render(scene: Scene, options?: RenderOptions) {
    const result = await renderer.renderScene(scene, OUTPUT_FILE_NAME, options);
    return { ...result, bytes: fileStore.files.get(OUTPUT_FILE_NAME)! };
  }

  return {
    fileStore,
    renderer,
    render,
    renderPng: async (scene: Scene) => decodePng((await render(scene)).bytes),
    renderGif: async (scene: Scene) => decodeGif((await render(scene)).bytes),
  };
}
