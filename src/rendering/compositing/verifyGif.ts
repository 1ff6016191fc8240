import { type SkAnimatedImage, Skia } from '@shopify/react-native-skia';

import type { Clock } from '../../platform/clock';
import type { GifStructure } from '../gif/inspectGif';
import { runTask, type Task } from '../task';
import { withResources } from './resources';

/** `decodeNextFrame` returns this on an error, and on the valid last frame of a play-once GIF. */
const FINISHED = -1;

function* decodeFrames(decoder: SkAnimatedImage, gif: GifStructure): Task<boolean> {
  const verifiableFrameCount = gif.delaysMs.length - (gif.isLooping ? 0 : 1);
  for (let index = 1; index < verifiableFrameCount; index++) {
    if (decoder.decodeNextFrame() === FINISHED) {
      return false;
    }
    yield;
  }
  return true;
}

/** Returns the size of a GIF, or null unless Skia can play every frame. */
export function verifyGif(
  base64: string,
  gif: GifStructure,
  clock: Clock,
): Promise<{ width: number; height: number } | null> {
  return withResources(async resources => {
    const data = resources.add(Skia.Data.fromBase64(base64));
    const decoder = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
    const firstFrame = decoder && resources.add(decoder).getCurrentFrame();
    if (!decoder || !firstFrame) {
      return null;
    }
    resources.add(firstFrame);
    const isPlayable =
      decoder.getFrameCount() === gif.delaysMs.length &&
      (await runTask(decodeFrames(decoder, gif), clock));
    return isPlayable ? { width: firstFrame.width(), height: firstFrame.height() } : null;
  });
}
