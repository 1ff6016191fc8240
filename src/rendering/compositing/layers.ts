import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { sortBy } from 'es-toolkit/array';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { DesignElement, ImageElement, Scene } from '../../domain/designs/design';
import type { FileStore } from '../../platform/fileStore';
import type { Fonts } from '../text/fonts';
import { layOutText } from '../text/textLayout';
import { drawImage } from './drawImage';
import { type ImageSource, loadImageSource } from './imageSource';
import type { Resources } from './resources';

export interface Layer extends Pick<DesignElement, 'x' | 'y' | 'scale' | 'rotation'> {
  width: number;
  height: number;
  source?: ImageSource;
  /** Draws into the rectangle from (0, 0) to (`width`, `height`). */
  draw(canvas: SkCanvas): void;
}

interface LayerContext {
  fileStore: FileStore;
  loadFonts: () => Promise<Fonts>;
  resources: Resources;
}

/** Returns the layers of `scene` from back to front. */
export async function loadLayers(
  { background, elements }: Scene,
  { fileStore, loadFonts, resources }: LayerContext,
): Promise<Layer[]> {
  const paint = resources.add(Skia.Paint());
  const sourcesByFileName = new Map<string, ImageSource>();

  /** Layers that show the same file share one decoder. */
  async function loadSource(file: Pick<ImageElement, 'kind' | 'fileName'>): Promise<ImageSource> {
    const source =
      sourcesByFileName.get(file.fileName) ?? (await loadImageSource(file, fileStore, resources));
    sourcesByFileName.set(file.fileName, source);
    return source;
  }

  function createImageLayer(source: ImageSource, geometry: Omit<Layer, 'draw'>): Layer {
    return {
      ...geometry,
      source,
      draw: canvas => drawImage(canvas, source.getImage(), geometry, paint),
    };
  }

  const layers: Layer[] = [];
  if (background.type === 'image') {
    const source = await loadSource(background);
    const width = source.getImage().width();
    const height = source.getImage().height();
    const scale = Math.max(SCREEN_WIDTH / width, SCREEN_HEIGHT / height);
    const center = { x: SCREEN_WIDTH / 2, y: SCREEN_HEIGHT / 2 };
    layers.push(createImageLayer(source, { ...center, width, height, scale, rotation: 0 }));
  }
  for (const element of sortBy(elements, ['z'])) {
    layers.push(
      element.kind === 'text'
        ? { ...element, ...layOutText(element, await loadFonts(), resources) }
        : createImageLayer(await loadSource(element), element),
    );
  }
  return layers;
}
