import { v4 as createUuid } from 'uuid';

import type { TimerState } from '../../contracts/deviceState';
import type { CommandResult } from '../../domain/commandResult';
import { stopRun } from '../../domain/timer/runTransitions';
import {
  applyReport,
  applyRequest,
  applyResult,
  getCurrentRun,
  type SyncState,
  type TimerAction,
  type TimerRequest,
} from '../../domain/timer/syncState';
import type { TimerConfig } from '../../domain/timer/timerConfig';
import {
  createRequest,
  createRetryRequest,
  type RequestContext,
} from '../../domain/timer/timerRequests';
import { createTimerPayload } from '../../domain/timer/timerRun';
import type { AppStateMonitor } from '../../platform/appStateMonitor';
import type { Clock } from '../../platform/clock';
import type { SendCommand } from '../relay/relayClient';
import { createRestartableTimer } from '../restartableTimer';

export interface TimerSessionOptions {
  deviceId: string;
  initialState: SyncState;
  appStateMonitor: AppStateMonitor;
  clock: Clock;
  sendCommand: SendCommand;
  canSend(): boolean;
  getConfig(): TimerConfig;
  restoreLeds(): void;
  onChange(state: SyncState): void;
  /** Called in the foreground only. */
  onPhaseEnd(): void;
}

export interface TimerSession {
  /** Resolves to null when `action` does not apply and nothing was sent. */
  performAction(action: TimerAction): Promise<CommandResult | null>;
  retry(): Promise<CommandResult | null>;
  handleReport(report: TimerState | null, isResync: boolean): void;
  dispose(): void;
}

/** Keeps one display's timer and the phone's copy of it in agreement. */
export function createTimerSession(options: TimerSessionOptions): TimerSession {
  const { deviceId, appStateMonitor, clock, sendCommand } = options;
  let state = options.initialState;
  let isDisposed = false;
  /** True while the display may have ended the run without the phone having received that state. */
  let needsResync = true;
  /** Identifies the `getInfo` whose reply may renew the schedule. */
  let resyncToken: symbol | null = null;
  let phaseEndTime = Infinity;
  const phaseEndTimer = createRestartableTimer(clock, handlePhaseEndTimer);

  function schedulePhaseEnd(): void {
    const run = getCurrentRun(state, clock.getTime());
    phaseEndTimer.cancel();
    if (run?.status === 'running' && appStateMonitor.isForeground()) {
      phaseEndTime = run.phaseEndsAt;
      phaseEndTimer.restart(phaseEndTime - clock.getTime());
    }
  }

  function setState(nextState: SyncState): void {
    const hasRunChanged = nextState.candidates !== state.candidates;
    state = nextState;
    if (!isDisposed) {
      if (hasRunChanged) {
        schedulePhaseEnd();
      }
      options.onChange(state);
    }
  }

  function getContext(): RequestContext {
    return { config: options.getConfig(), time: clock.getTime(), createRunId: createUuid };
  }

  async function sendRequest(
    request: TimerRequest | null,
    time: number,
  ): Promise<CommandResult | null> {
    if (request === null) {
      return null;
    }
    needsResync = false;
    resyncToken = null;
    setState(applyRequest(state, request));
    const payload = createTimerPayload(request.run, time);
    const resultPromise = sendCommand(deviceId, 'timerPhase', payload, result => {
      setState(applyResult(state, request, result));
    });
    // Sent without awaiting the reply, so it precedes any colour that the user chooses next.
    if (request.action === 'stop' && options.canSend()) {
      options.restoreLeds();
    }
    const result = await resultPromise;
    if (result.status === 'timedOut' && !isDisposed) {
      // The state in the reply tells whether the command was executed.
      void sendCommand(deviceId, 'getInfo', {});
    }
    return result;
  }

  function performAction(action: TimerAction): Promise<CommandResult | null> {
    const context = getContext();
    return sendRequest(createRequest(state, action, context), context.time);
  }

  function handlePhaseEndTimer(): void {
    // A platform timer can fire a few milliseconds early.
    const hasPhaseEnded = clock.getTime() >= phaseEndTime;
    schedulePhaseEnd();
    if (!hasPhaseEnded) {
      return;
    }
    options.onPhaseEnd();
    needsResync ||= !options.canSend();
    if (!needsResync && state.pendingRequest === null) {
      void performAction('renew');
    }
  }

  function isOwnRun(report: TimerState | null | undefined): boolean {
    return Boolean(report) && state.foreignRun === null && state.pendingRequest === null;
  }

  /**
   * A pushed state may have waited in the socket of the suspended app while the run was stopped,
   * and a renewal would restart it. Only the reply to a new command is known to be current.
   */
  function resynchronize(): void {
    const token = Symbol('resync');
    resyncToken = token;
    void sendCommand(deviceId, 'getInfo', {}, result => {
      if (token !== resyncToken) {
        return;
      }
      resyncToken = null;
      if (result.status === 'acked' && options.canSend() && isOwnRun(result.data.timerState)) {
        void performAction('renew');
      }
    });
  }

  function handleReport(report: TimerState | null, isResync: boolean): void {
    const { pendingRequest } = state;
    const time = clock.getTime();
    const isRenewing = pendingRequest?.action === 'renew' && pendingRequest.run.status !== 'idle';
    if (isRenewing && report === null) {
      // The run was stopped on the desktop just before the renewal arrived and restarted it.
      void sendRequest({ action: 'renew', run: stopRun(pendingRequest.run) }, time);
      return;
    }
    setState(applyReport(state, report, time));
    needsResync ||= isResync;
    const canResync = resyncToken === null && appStateMonitor.isForeground() && options.canSend();
    if (needsResync && canResync && isOwnRun(report)) {
      resynchronize();
    }
  }

  const unsubscribe = appStateMonitor.subscribe(() => {
    needsResync = true;
    resyncToken = null;
    schedulePhaseEnd();
  });
  schedulePhaseEnd();

  return {
    performAction,
    retry() {
      const context = getContext();
      return sendRequest(createRetryRequest(state, context), context.time);
    },
    handleReport,
    dispose() {
      isDisposed = true;
      resyncToken = null;
      phaseEndTimer.cancel();
      unsubscribe();
    },
  };
}
