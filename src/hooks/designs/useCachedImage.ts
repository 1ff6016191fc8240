import { useCallback, useEffect, useSyncExternalStore } from 'react';

import type { CachedImage } from '../../domain/designs/cachedImage';
import { useAppRuntime } from '../useAppRuntime';

/** The phone's copy of a file on the device: undefined while loading, null when there is none. */
export function useCachedImage(
  deviceId: string,
  deviceFileName: string,
): CachedImage | null | undefined {
  const { screenImages } = useAppRuntime().designs;
  useEffect(() => {
    void screenImages.loadImages(deviceId);
  }, [deviceId, screenImages]);
  return useSyncExternalStore(
    screenImages.subscribe,
    useCallback(
      () => screenImages.findImage(deviceId, deviceFileName),
      [deviceFileName, deviceId, screenImages],
    ),
  );
}
