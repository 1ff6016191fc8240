import { useCallback, useEffect, useState } from 'react';

import type { AppEvents } from '../../stores/core/appServices';
import { useAppRuntime } from '../useAppRuntime';
import { useCanSend } from '../useAvailability';
import { useDeviceState } from '../useDeviceState';

/**
 * Keeps the copy of the displayed file current, and returns whether it is being fetched. No event
 * reports a replaced file, so it is checked again when the used storage changes and on a resync.
 */
export function useScreenImageRefresh(
  deviceId: string,
  fileName: string,
  isMissing: boolean,
): boolean {
  const { designs, events } = useAppRuntime();
  const canSend = useCanSend(deviceId);
  const storageUsed = useDeviceState(deviceId, state => state.storageUsed);
  const [checkedFileName, setCheckedFileName] = useState<string | null>(null);

  const refreshImage = useCallback(() => {
    if (canSend) {
      void designs.screenImages
        .refreshImage(deviceId, fileName)
        .then(() => setCheckedFileName(fileName));
    }
  }, [canSend, designs, deviceId, fileName]);

  useEffect(refreshImage, [refreshImage, storageUsed]);

  // Deleting the displayed design removes its output from the cache.
  useEffect(() => {
    if (isMissing) {
      refreshImage();
    }
  }, [isMissing, refreshImage]);

  useEffect(() => {
    function handleState(event: AppEvents['stateReceived']): void {
      if (event.deviceId === deviceId && event.isResync) {
        refreshImage();
      }
    }
    events.on('stateReceived', handleState);
    return () => events.off('stateReceived', handleState);
  }, [deviceId, events, refreshImage]);

  return canSend && checkedFileName !== fileName;
}
