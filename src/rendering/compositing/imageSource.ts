import { type SkAnimatedImage, type SkData, Skia, type SkImage } from '@shopify/react-native-skia';

import type { ImageElement } from '../../domain/designs/design';
import type { FileStore } from '../../platform/fileStore';
import { SourceImageError } from '../errors';
import { inspectGif } from '../gif/inspectGif';
import type { Task } from '../task';
import { locateFrame } from '../timeline';
import type { Resources } from './resources';

export interface ImageSource {
  /** The delay of each frame, or null for a still image. */
  delaysMs: number[] | null;
  /** The image is valid until the next `seek`. */
  getImage(): SkImage;
  seek(timeMs: number): Task<void>;
  dispose(): void;
}

function openStillImage(data: SkData, fileName: string): ImageSource {
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) {
    throw new SourceImageError(fileName);
  }
  return { delaysMs: null, getImage: () => image, *seek() {}, dispose: () => image.dispose() };
}

/** Holds one decoded frame at a time. Skia applies the disposal modes. */
function openGif(data: SkData, fileName: string, delaysMs: number[]): ImageSource {
  let decoder = createDecoder();
  let frameIndex = 0;
  let image: SkImage | null = null;

  function createDecoder(): SkAnimatedImage {
    const animatedImage = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
    if (!animatedImage) {
      throw new SourceImageError(fileName);
    }
    return animatedImage;
  }

  function releaseImage(): void {
    image?.dispose();
    image = null;
  }

  return {
    delaysMs,
    getImage() {
      image ??= decoder.getCurrentFrame();
      if (!image) {
        throw new SourceImageError(fileName);
      }
      return image;
    },
    *seek(timeMs) {
      const targetIndex = locateFrame(delaysMs, timeMs).index;
      if (targetIndex !== frameIndex) {
        releaseImage();
      }
      if (targetIndex < frameIndex) {
        // Skia cannot rewind, and it stops for good at the end of a play-once GIF.
        const finishedDecoder = decoder;
        decoder = createDecoder();
        finishedDecoder.dispose();
        frameIndex = 0;
      }
      while (frameIndex < targetIndex) {
        decoder.decodeNextFrame();
        frameIndex += 1;
        yield;
      }
    },
    dispose() {
      releaseImage();
      decoder.dispose();
    },
  };
}

export async function loadImageSource(
  { kind, fileName }: Pick<ImageElement, 'kind' | 'fileName'>,
  fileStore: FileStore,
  resources: Resources,
): Promise<ImageSource> {
  const base64 = await fileStore.readFile(fileName).catch(() => {
    throw new SourceImageError(fileName);
  });
  const data = resources.add(Skia.Data.fromBase64(base64));
  if (kind === 'image') {
    return resources.add(openStillImage(data, fileName));
  }
  const gif = inspectGif(base64);
  if (!gif || gif.delaysMs.length === 0) {
    throw new SourceImageError(fileName);
  }
  return resources.add(openGif(data, fileName, gif.delaysMs));
}
