import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCurrentRun } from '../../domain/timer/syncState';
import type { NotificationPermissions } from '../../platform/notifier';
import { createNotificationScheduler } from '../../services/timer/notificationScheduler';
import { createPhaseNotifications, type AlertedRun } from '../../services/timer/phaseNotifications';
import type { AppCore } from '../core/appCore';
import { selectTimer, type TimerStoreState } from './timerState';

export interface TimerAlertState {
  /** Null until the system has answered. */
  permissions: NotificationPermissions | null;
  hasSchedulingFailed: boolean;
}

export interface TimerAlerts {
  store: StoreApi<TimerAlertState>;
  /** Starts to follow the timers. They must be loaded, or their notifications would be cancelled. */
  start(): void;
  /** Prompts unless the user has already answered. */
  requestPermissions(): Promise<void>;
  /** Replenishes the notifications, and repeats any that could not be scheduled. */
  synchronize(): void;
}

/** Null until the user has answered the permission prompt, and while notifications work. */
export function selectAlertProblem({
  permissions,
  hasSchedulingFailed,
}: TimerAlertState): 'denied' | 'failed' | 'inexact' | null {
  if (permissions === null || permissions.notifications === 'notDetermined') {
    return null;
  }
  if (permissions.notifications === 'denied') {
    return 'denied';
  }
  if (hasSchedulingFailed) {
    return 'failed';
  }
  return permissions.canScheduleExactAlarms ? null : 'inexact';
}

/** The local notifications of every device's timer. */
export function createTimerAlerts(
  core: AppCore,
  timerStore: StoreApi<TimerStoreState>,
): TimerAlerts {
  const { appStateMonitor, clock, notifier } = core.dependencies;
  const store = createStore<TimerAlertState>(() => ({
    permissions: null,
    hasSchedulingFailed: false,
  }));
  let alertedRuns: AlertedRun[] = [];

  function listAlertedRuns(): AlertedRun[] {
    const devices = core.devices.listDevices();
    return devices.flatMap(({ id: deviceId, nickname }) => {
      const timer = selectTimer(timerStore.getState(), deviceId);
      const run = getCurrentRun(timer, clock.getTime());
      const deviceName = devices.length > 1 ? nickname : null;
      return run?.status === 'running' && run.runId !== timer.mutedRunId
        ? [{ deviceId, deviceName, run, hasSound: timer.config.hasSound }]
        : [];
    });
  }

  const scheduler = createNotificationScheduler({
    clock,
    notifier,
    getExpectedNotifications() {
      alertedRuns = listAlertedRuns();
      return createPhaseNotifications(alertedRuns, core.i18n.getFixedT(null, 'timer'));
    },
    onSettled: hasSchedulingFailed => store.setState({ hasSchedulingFailed }),
  });

  function synchronizeIfChanged(): void {
    if (!isEqual(listAlertedRuns(), alertedRuns)) {
      scheduler.synchronize();
    }
  }

  async function updatePermissions(query: Promise<NotificationPermissions>): Promise<void> {
    // The timer works without notifications, so a failed query keeps the last known answer.
    const permissions = await query.catch(() => store.getState().permissions);
    if (!isEqual(permissions, store.getState().permissions)) {
      store.setState({ permissions });
      scheduler.rescheduleAll();
    }
  }

  function handleAppStateChange(isForeground: boolean): void {
    if (isForeground) {
      scheduler.synchronize();
      void updatePermissions(notifier.getPermissions());
    }
  }

  core.addCleanup(scheduler.dispose);

  return {
    store,
    start() {
      core.addCleanup(timerStore.subscribe(synchronizeIfChanged));
      core.addCleanup(core.devices.store.subscribe(synchronizeIfChanged));
      core.addCleanup(appStateMonitor.subscribe(handleAppStateChange));
      handleAppStateChange(true);
    },
    async requestPermissions() {
      const answer = store.getState().permissions?.notifications ?? 'notDetermined';
      if (answer === 'notDetermined') {
        await updatePermissions(notifier.requestPermissions());
      }
    },
    synchronize: scheduler.synchronize,
  };
}
