import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getStatusLedState, type QuickStatus } from '../../domain/designs/quickStatus';
import { CANCELLED_SEND, type SendRequest, type SendResult } from '../../domain/designs/sendState';
import { useTimerGuard } from '../timer/useTimerGuard';
import { useTimerStopPrompt } from '../timer/useTimerStopPrompt';
import { useAppRuntime } from '../useAppRuntime';
import { useFormatTime } from '../useFormatTime';
import { useSendFeedback } from './useSendFeedback';

export interface DeviceSendResult {
  deviceId: string;
  result: SendResult;
}

/** `untilTime` is in milliseconds since the Unix epoch. No promise rejects. */
export interface SendActions {
  sendDesign(designId: string): Promise<SendResult>;
  sendQuickStatus(status: QuickStatus, untilTime?: number): Promise<SendResult>;
  /** Shows no toast or storage dialog: the caller presents each result as it arrives. */
  sendQuickStatusToDevices(
    deviceIds: readonly string[],
    status: QuickStatus,
    untilTime: number | undefined,
    onResult: (deviceResult: DeviceSendResult) => void,
  ): Promise<void>;
  retrySend(): Promise<SendResult>;
}

/** Sends after asking about a running timer. Pair it with `SendProgressCard`. */
export function useSendDesign(deviceId: string): SendActions {
  const { t } = useTranslation('apply');
  const { designs, devices } = useAppRuntime();
  const guardTimer = useTimerGuard(deviceId);
  const presentResult = useSendFeedback(deviceId);
  const formatTime = useFormatTime();
  const promptTimerStop = useTimerStopPrompt();

  return useMemo(() => {
    const { sendContent, retrySend } = designs.sender;

    async function runSend(send: () => Promise<SendResult>): Promise<SendResult> {
      return (await guardTimer()) ? presentResult(await send()) : CANCELLED_SEND;
    }

    function createRequest(status: QuickStatus, untilTime?: number): SendRequest {
      return {
        contentId: status.id,
        ledState: getStatusLedState(status),
        untilText:
          untilTime === undefined ? undefined : t('until', { time: formatTime(untilTime) }),
      };
    }

    /** Unlike `guardTimer`, names the device, which need not be the one on screen. */
    function guardNamedTimer(id: string): Promise<boolean> {
      const device = devices.getDevice(id)?.nickname;
      return promptTimerStop(id, t('timerRunningOn', { device }));
    }

    return {
      sendDesign: contentId => runSend(() => sendContent(deviceId, { contentId })),
      sendQuickStatus: (status, untilTime) =>
        runSend(() => sendContent(deviceId, createRequest(status, untilTime))),
      retrySend: () => runSend(() => retrySend(deviceId)),
      async sendQuickStatusToDevices(deviceIds, status, untilTime, onResult) {
        const request = createRequest(status, untilTime);
        const sends: Promise<void>[] = [];
        // The prompts are sequential, but the sends are concurrent.
        for (const id of deviceIds) {
          const send = (await guardNamedTimer(id)) ? sendContent(id, request) : CANCELLED_SEND;
          sends.push(Promise.resolve(send).then(result => onResult({ deviceId: id, result })));
        }
        await Promise.all(sends);
      },
    };
  }, [designs, deviceId, devices, formatTime, guardTimer, presentResult, promptTimerStop, t]);
}
