import { useMemo } from 'react';

import type { CachedImage } from '../../domain/designs/cachedImage';
import { getImageThumbnail } from '../../services/designs/thumbnails';
import { useDependencies } from '../useDependencies';
import { useThumbnail } from './useThumbnail';

/** The URI of a PNG, or of a GIF's first frame. Null until that frame has been rendered. */
export function useStillImageUri(image: CachedImage | null | undefined): string | null {
  const { fileStore } = useDependencies();
  const firstFrame = useThumbnail(
    useMemo(() => (image?.kind === 'gif' ? getImageThumbnail(image) : null), [image]),
  );
  if (image?.kind === 'image') {
    return fileStore.getUri(image.fileName);
  }
  return firstFrame.status === 'ready' ? firstFrame.uri : null;
}
