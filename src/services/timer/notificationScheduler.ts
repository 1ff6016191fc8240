import { isEqual } from 'es-toolkit/predicate';

import type { Clock } from '../../platform/clock';
import type { Notifier, ScheduledNotification } from '../../platform/notifier';
import { parseTriggerTime } from './phaseNotifications';

/** iOS rounds a trigger time up and Android delays inexact alarms, so a due one may be pending. */
const DELIVERY_GRACE_PERIOD_MS = 60_000;

export interface NotificationScheduler {
  /** Makes the system's pending notifications equal the expected ones. */
  synchronize(): void;
  /** Also submits the unchanged ones again, as a change of permissions requires. */
  rescheduleAll(): void;
  dispose(): void;
}

interface NotificationSchedulerOptions {
  clock: Clock;
  notifier: Notifier;
  getExpectedNotifications(): ScheduledNotification[];
  onSettled(hasFailed: boolean): void;
}

export function createNotificationScheduler(
  options: NotificationSchedulerOptions,
): NotificationScheduler {
  const { clock, notifier } = options;
  let submitted = new Map<string, ScheduledNotification>();
  let needsPass = false;
  let isRunning = false;
  let isDisposed = false;

  function isAwaitingDelivery(id: string): boolean {
    const delayMs = clock.getTime() - parseTriggerTime(id);
    return delayMs >= 0 && delayMs < DELIVERY_GRACE_PERIOD_MS;
  }

  async function runPass(): Promise<void> {
    const pendingIds = await notifier.getScheduledIds();
    if (isDisposed) {
      return;
    }
    const expected = options.getExpectedNotifications();
    const obsoleteIds = pendingIds.filter(
      id => !expected.some(notification => notification.id === id) && !isAwaitingDelivery(id),
    );
    const current = new Map([...submitted].filter(([id]) => pendingIds.includes(id)));
    submitted = current;
    // Cancelling first keeps the total under the system's limit.
    if (obsoleteIds.length > 0) {
      await notifier.cancelNotifications(obsoleteIds);
    }
    // Earliest first, in case the app is suspended before the last one is submitted.
    for (const notification of expected) {
      if (needsPass || isDisposed) {
        return;
      }
      if (!isEqual(current.get(notification.id), notification)) {
        await notifier.scheduleNotification(notification);
        current.set(notification.id, notification);
      }
    }
  }

  /** Passes never overlap, so a slow one cannot schedule what a later one has cancelled. */
  async function runPasses(): Promise<void> {
    isRunning = true;
    while (needsPass && !isDisposed) {
      needsPass = false;
      try {
        await runPass();
        options.onSettled(false);
      } catch {
        options.onSettled(true);
      }
    }
    isRunning = false;
  }

  function synchronize(): void {
    needsPass = true;
    if (!isRunning) {
      void runPasses();
    }
  }

  return {
    synchronize,
    rescheduleAll() {
      submitted = new Map();
      synchronize();
    },
    dispose() {
      isDisposed = true;
    },
  };
}
