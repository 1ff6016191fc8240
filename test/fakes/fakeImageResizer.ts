import { Skia } from '@shopify/react-native-skia';

import type { ImageResizer } from '../../src/platform/imageResizer';
import type { FakeFileStore } from './fakeFileStore';

/** Resizes real pixels with Skia, between temporary files of `fileStore`. */
export function createFakeImageResizer(fileStore: FakeFileStore): ImageResizer {
  return {
    async resizeImage(uri, { width, height, mode }) {
      const base64 = await fileStore.readTemporaryFile(uri, Infinity);
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
      if (image === null) {
        throw new Error(`Cannot decode ${uri}.`);
      }
      const selectRatio = mode === 'contain' ? Math.min : Math.max;
      const scale = Math.min(1, selectRatio(width / image.width(), height / image.height()));
      const surface = Skia.Surface.Make(
        Math.max(1, Math.round(image.width() * scale)),
        Math.max(1, Math.round(image.height() * scale)),
      )!;
      surface.getCanvas().clear(Skia.Color('transparent'));
      surface.getCanvas().scale(scale, scale);
      surface.getCanvas().drawImage(image, 0, 0);
      return fileStore.addTemporaryFile(surface.makeImageSnapshot().encodeToBytes(), 'resized.png');
    },
  };
}
