import { Skia } from '@shopify/react-native-skia';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import { withResources } from './resources';
import { createSurface, encodePng } from './surface';

/** Returns the centre of an image, at most the canvas size, as a PNG; null if it is undecodable. */
export function cropToCanvas(
  base64: string,
): Promise<{ base64: string; width: number; height: number } | null> {
  return withResources(resources => {
    const image = Skia.Image.MakeImageFromEncoded(resources.add(Skia.Data.fromBase64(base64)));
    if (!image) {
      return null;
    }
    resources.add(image);
    const width = Math.min(image.width(), SCREEN_WIDTH);
    const height = Math.min(image.height(), SCREEN_HEIGHT);
    const left = Math.round((width - image.width()) / 2);
    const top = Math.round((height - image.height()) / 2);

    const surface = resources.add(createSurface(width, height));
    surface.getCanvas().drawImage(image, left, top);
    return { base64: encodePng(surface), width, height };
  });
}
