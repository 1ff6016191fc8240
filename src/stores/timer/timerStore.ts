import { omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CommandResult } from '../../domain/commandResult';
import { applyReport, getCurrentRun, type TimerAction } from '../../domain/timer/syncState';
import type { TimerConfig } from '../../domain/timer/timerConfig';
import { getTimerView } from '../../domain/timer/timerView';
import { createTimerSession, type TimerSession } from '../../services/timer/timerSession';
import type { AppCore } from '../core/appCore';
import { createTimerAlerts, type TimerAlerts } from './timerAlerts';
import { timerConfigRecordType, timerRunRecordType } from './timerRecords';
import { createTimerGuard, type TimerGuard } from './timerGuard';
import { selectTimer, type DeviceTimer, type TimerStoreState } from './timerState';

export type TimerControl = Exclude<TimerAction, 'update' | 'renew'>;

export interface TimerStore {
  store: StoreApi<TimerStoreState>;
  alerts: TimerAlerts;
  guardChange: TimerGuard;
  load(): Promise<void>;
  /** Resolves to null when `control` does not apply and nothing was sent. */
  sendControl(deviceId: string, control: TimerControl): Promise<CommandResult | null>;
  retry(deviceId: string): void;
  /** Resolves to false, and keeps the previous settings, when they could not be stored. */
  updateConfig(deviceId: string, changes: Partial<TimerConfig>): Promise<boolean>;
  /** Turns the current run's notifications off or on. It sends nothing, so it works offline. */
  setMuted(deviceId: string, isMuted: boolean): void;
}

export function createTimerStore(core: AppCore): TimerStore {
  const { controls, devices, events, records } = core;
  const { appStateMonitor, clock } = core.dependencies;
  const store = createStore<TimerStoreState>(() => ({ timers: {} }));
  const alerts = createTimerAlerts(core, store);
  const sessions = new Map<string, TimerSession>();

  function getTimer(deviceId: string): DeviceTimer {
    return selectTimer(store.getState(), deviceId);
  }

  function setTimer(deviceId: string, changes: Partial<DeviceTimer>): void {
    const timer = { ...getTimer(deviceId), ...changes };
    if (devices.isPaired(deviceId)) {
      store.setState(state => ({ timers: { ...state.timers, [deviceId]: timer } }));
    }
  }

  function saveRun(deviceId: string, changes: Partial<DeviceTimer>): void {
    const previous = pick(getTimer(deviceId), ['candidates', 'mutedRunId']);
    setTimer(deviceId, changes);
    const record = pick(getTimer(deviceId), ['candidates', 'mutedRunId']);
    if (!isEqual(record, previous)) {
      void records.writeRecord(timerRunRecordType, { deviceId }, record);
    }
  }

  function restoreLeds(deviceId: string): void {
    // A timer overrides the LEDs without changing `ledState`, so that is still the previous state.
    const ledState = controls.getRequestedLedState(deviceId);
    if (ledState !== null) {
      void controls.restoreLedState(deviceId, ledState);
    }
  }

  /** Until the first state arrives, the stored snapshot tells whether a foreign run is shown. */
  function restoreForeignRun(deviceId: string): void {
    const { snapshot, lastSeen } = devices.getDevice(deviceId) ?? {};
    if (snapshot && lastSeen && getCurrentRun(getTimer(deviceId), clock.getTime()) === null) {
      const state = applyReport(getTimer(deviceId), snapshot.timerState, Date.parse(lastSeen));
      setTimer(deviceId, { foreignRun: state.foreignRun });
    }
  }

  function startSession(deviceId: string): void {
    restoreForeignRun(deviceId);
    const session = createTimerSession({
      deviceId,
      initialState: omit(getTimer(deviceId), ['config', 'mutedRunId']),
      appStateMonitor,
      clock,
      sendCommand: core.sendCommand,
      canSend: () => core.availability.getAvailability(deviceId) === 'online',
      getConfig: () => getTimer(deviceId).config,
      restoreLeds: () => restoreLeds(deviceId),
      onChange: state => saveRun(deviceId, state),
      onPhaseEnd: alerts.synchronize,
    });
    sessions.set(deviceId, session);
  }

  async function sendControl(
    deviceId: string,
    control: TimerControl,
  ): Promise<CommandResult | null> {
    const result = sessions.get(deviceId)?.performAction(control) ?? null;
    if (control === 'start') {
      void alerts.requestPermissions();
    }
    return result;
  }

  events.on('stateReceived', ({ deviceId, report, isResync }) => {
    if (report.online) {
      sessions.get(deviceId)?.handleReport(report.timerState, isResync);
    }
  });
  events.on('deviceRemoved', ({ deviceId }) => {
    sessions.get(deviceId)?.dispose();
    sessions.delete(deviceId);
    store.setState(state => ({ timers: omit(state.timers, [deviceId]) }));
  });
  core.addCleanup(() => sessions.forEach(session => session.dispose()));

  return {
    store,
    alerts,
    guardChange: createTimerGuard({
      isRunning: deviceId => getTimerView(getTimer(deviceId), clock.getTime()) !== null,
      stopTimer: deviceId => sendControl(deviceId, 'stop'),
    }),
    async load() {
      const [configs, runs] = await Promise.all([
        records.readRecords(timerConfigRecordType),
        records.readRecords(timerRunRecordType),
      ]);
      configs.forEach(({ deviceId, value }) => setTimer(deviceId, { config: value }));
      runs.forEach(({ deviceId, value }) => setTimer(deviceId, value));
      devices.listDevices().forEach(({ id }) => startSession(id));
      events.on('deviceAdded', ({ deviceId }) => startSession(deviceId));
      alerts.start();
    },
    sendControl,
    retry(deviceId) {
      void sessions.get(deviceId)?.retry();
    },
    async updateConfig(deviceId, changes) {
      const previous = getTimer(deviceId).config;
      const config = { ...previous, ...changes };
      setTimer(deviceId, { config });
      if (!(await records.writeRecord(timerConfigRecordType, { deviceId }, config))) {
        setTimer(deviceId, { config: previous });
        return false;
      }
      // The alert sound is the phone's alone.
      if (!isEqual(omit(config, ['hasSound']), omit(previous, ['hasSound']))) {
        void sessions.get(deviceId)?.performAction('update');
      }
      return true;
    },
    setMuted(deviceId, isMuted) {
      const runId = getCurrentRun(getTimer(deviceId), clock.getTime())?.runId ?? null;
      saveRun(deviceId, { mutedRunId: isMuted ? runId : null });
    },
  };
}
