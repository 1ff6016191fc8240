import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../components/toast/useToast';
import type { QuickStatus } from '../../../../domain/designs/quickStatus';
import type { SendFailure } from '../../../../domain/designs/sendState';
import { useConfirmReplacement } from '../../../../hooks/designs/useConfirmReplacement';
import { useSendDesign } from '../../../../hooks/designs/useSendDesign';
import { useAppRuntime } from '../../../../hooks/useAppRuntime';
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
  const { t } = useTranslation('quickStatus');
  const { designs, devices } = useAppRuntime();
  const { showError } = useToast();
  const { sendQuickStatusToDevices } = useSendDesign(currentDeviceId);
  const confirmReplacement = useConfirmReplacement();
  const [broadcast, setBroadcast] = useState<Broadcast | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function recordResult(entry: Broadcast['results'][number]): void {
    // A timeout can arrive after the user has closed the list of results.
    if (!isMounted.current && entry.result.status === 'failed') {
      const nickname = devices.getDevice(entry.deviceId)?.nickname;
      showError(t('results.lateFailure', { nickname }));
    }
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

  async function offerReplacement(deviceId: string, failure: SendFailure): Promise<void> {
    if (await confirmReplacement(failure)) {
      recordResult({ deviceId, result: SENDING });
      const result = await designs.sender.retrySend(deviceId, { replacesPrevious: true });
      recordResult({ deviceId, result });
    }
  }

  return {
    broadcast,
    startBroadcast(deviceIds, status, untilTime) {
      const results = deviceIds.map(deviceId => ({ deviceId, result: SENDING }));
      setBroadcast({ status, untilTime, results });
      void sendQuickStatusToDevices(deviceIds, status, untilTime, recordResult);
    },
    retryDevice(deviceId) {
      const result = broadcast?.results.find(entry => entry.deviceId === deviceId)?.result;
      if (result?.status === 'failed' && result.failure.type === 'replacementRequired') {
        void offerReplacement(deviceId, result.failure);
      } else if (broadcast !== null) {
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
