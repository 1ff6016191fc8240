import { useEffect, useState } from 'react';

import type { Thumbnail } from '../../services/designs/thumbnails';
import { useAppRuntime } from '../useAppRuntime';

export type ThumbnailState = { status: 'loading' | 'failed' } | { status: 'ready'; uri: string };

/** `thumbnail` must be memoised. While it is null, the state is `loading`. */
export function useThumbnail(thumbnail: Thumbnail | null): ThumbnailState {
  const { dependencies, designs } = useAppRuntime();
  const [result, setResult] = useState<{ fileName: string; exists: boolean } | null>(null);

  useEffect(() => {
    if (thumbnail === null) {
      return undefined;
    }
    const controller = new AbortController();
    void designs.thumbnails.prepareThumbnail(thumbnail, controller.signal).then(exists => {
      if (!controller.signal.aborted) {
        setResult({ fileName: thumbnail.fileName, exists });
      }
    });
    return () => controller.abort();
  }, [designs, thumbnail]);

  if (result === null || result.fileName !== thumbnail?.fileName) {
    return { status: 'loading' };
  }
  return result.exists
    ? { status: 'ready', uri: dependencies.fileStore.getUri(result.fileName) }
    : { status: 'failed' };
}
