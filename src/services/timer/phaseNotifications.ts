import type { TFunction } from 'i18next';

import { listPhases, type RunningRun } from '../../domain/timer/timerRun';
import type { ScheduledNotification } from '../../platform/notifier';

/** Android holds 50 pending notifications and iOS 64. */
const MAX_NOTIFICATION_COUNT = 48;

export interface AlertedRun {
  deviceId: string;
  /** Null when the phone has one device, which needs no name. */
  deviceName: string | null;
  run: RunningRun;
  hasSound: boolean;
}

/** An ID holds the trigger time, because the system lists pending notifications by ID only. */
function formatNotificationId(runId: string, triggerTime: number): string {
  return `${triggerTime}-${runId}`;
}

export function parseTriggerTime(notificationId: string): number {
  return Number.parseInt(notificationId, 10);
}

function createRunNotifications(
  { deviceId, deviceName, run, hasSound }: AlertedRun,
  translate: TFunction<'timer'>,
): ScheduledNotification[] {
  return listPhases(run).map(({ phase, phaseEndsAt, scheduledPhases: [next] }) => {
    const title = translate(`notification.ended.${phase}`);
    return {
      id: formatNotificationId(run.runId, phaseEndsAt),
      deviceId,
      title:
        deviceName === null ? title : translate('notification.deviceTitle', { title, deviceName }),
      body:
        next === undefined
          ? translate('notification.finished')
          : translate(`notification.next.${next.phase}`, { count: next.durationSec / 60 }),
      triggerTime: phaseEndsAt,
      hasSound,
    };
  });
}

/** One notification per phase end: the earliest `MAX_NOTIFICATION_COUNT` across all `runs`. */
export function createPhaseNotifications(
  runs: AlertedRun[],
  translate: TFunction<'timer'>,
): ScheduledNotification[] {
  return runs
    .flatMap(run => createRunNotifications(run, translate))
    .sort((left, right) => left.triggerTime - right.triggerTime)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
