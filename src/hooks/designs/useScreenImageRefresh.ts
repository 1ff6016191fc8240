import { useEffect, useState } from 'react';

import { useAppRuntime } from '../useAppRuntime';
import { useAvailability } from '../useAvailability';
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
  const isOnline = useAvailability(deviceId) === 'online';
  const storageUsed = useDeviceState(deviceId, state => state.storageUsed);
  const [resyncCount, setResyncCount] = useState(0);
  const [checkedFileName, setCheckedFileName] = useState<string | null>(null);

  useEffect(() => {
    function handleState(event: { deviceId: string; isResync: boolean }): void {
      if (event.deviceId === deviceId && event.isResync) {
        setResyncCount(count => count + 1);
      }
    }
    events.on('stateReceived', handleState);
    return () => events.off('stateReceived', handleState);
  }, [deviceId, events]);

  useEffect(() => {
    let isCurrent = isOnline;
    if (isOnline) {
      void designs.screenImages
        .refreshImage(deviceId, fileName)
        .then(() => isCurrent && setCheckedFileName(fileName));
    }
    return () => {
      isCurrent = false;
    };
  }, [designs, deviceId, fileName, isMissing, isOnline, resyncCount, storageUsed]);

  return isOnline && checkedFileName !== fileName;
}
