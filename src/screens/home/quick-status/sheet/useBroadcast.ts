import { useState } from 'react';

import type { QuickStatus } from '../../../../domain/designs/quickStatus';
import { useSendDesign } from '../../../../hooks/designs/useSendDesign';
import type { DeviceResult } from './DeviceResultRow';

/** One status sent to several devices. */
interface Broadcast {
  status: QuickStatus;
  untilTime?: number;
  results: ReadonlyArray<{ deviceId: string; result: DeviceResult }>;
}

export interface BroadcastControls {
  /** Null until `startBroadcast` is called. */
  broadcast: Broadcast | null;
  startBroadcast(deviceIds: readonly string[], status: QuickStatus, untilTime?: number): void;
  /** Sends the same status and time to one of the devices again. */
  retryDevice(deviceId: string): void;
}

const SENDING: DeviceResult = { status: 'sending' };

export function useBroadcast(currentDeviceId: string): BroadcastControls {
  const { sendQuickStatusToDevices } = useSendDesign(currentDeviceId);
  const [broadcast, setBroadcast] = useState<Broadcast | null>(null);

  function recordResult(entry: Broadcast['results'][number]): void {
    setBroadcast(
      current =>
        current && {
          ...current,
          results: current.results.map(other =>
            other.deviceId === entry.deviceId ? entry : other,
          ),
        },
    );
  }

  return {
    broadcast,
    startBroadcast(deviceIds, status, untilTime) {
      const results = deviceIds.map(deviceId => ({ deviceId, result: SENDING }));
      setBroadcast({ status, untilTime, results });
      void sendQuickStatusToDevices(deviceIds, status, untilTime, recordResult);
    },
    retryDevice(deviceId) {
      if (broadcast !== null) {
        recordResult({ deviceId, result: SENDING });
        void sendQuickStatusToDevices(
          [deviceId],
          broadcast.status,
          broadcast.untilTime,
          recordResult,
        );
      }
    },
  };
}
