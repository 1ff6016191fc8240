import { Skia } from '@shopify/react-native-skia';

import { SCREEN_HEIGHT } from '../../contracts/deviceState';
import type { FileStore } from '../../platform/fileStore';
import { drawImage } from './drawImage';
import { loadImageSource } from './imageSource';
import { withResources } from './resources';
import { createSurface, encodePngUri } from './surface';

const MAX_SIDE_LENGTH = 2 * SCREEN_HEIGHT;

export function renderFirstFrame(fileName: string, fileStore: FileStore): Promise<string> {
  return withResources(async resources => {
    const source = await loadImageSource({ kind: 'gif', fileName }, fileStore, resources);
    const image = source.getImage();
    const scale = Math.min(MAX_SIDE_LENGTH / Math.max(image.width(), image.height()), 1);
    const width = Math.ceil(image.width() * scale);
    const height = Math.ceil(image.height() * scale);

    const surface = resources.add(createSurface(width, height));
    drawImage(surface.getCanvas(), image, { width, height }, resources.add(Skia.Paint()));
    return encodePngUri(surface);
  });
}
