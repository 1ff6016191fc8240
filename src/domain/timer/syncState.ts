import { last, without } from 'es-toolkit/array';

import type { TimerState } from '../../contracts/deviceState';
import type { CommandFailure, CommandResult } from '../commandResult';
import { findReportedRun } from './reportMatching';
import { stopRun } from './runTransitions';
import { advanceRun, type ActiveRun, type TimerRun } from './timerRun';

const MAX_CANDIDATE_COUNT = 8;
/** The PC's clock can gain this much on the phone's over a whole schedule. */
const CLOCK_DRIFT_MS = 3000;

/** `update` carries changed settings. `renew` is the only action that the user does not cause. */
export type TimerAction = 'start' | 'pause' | 'resume' | 'skip' | 'stop' | 'update' | 'renew';

export interface TimerRequest {
  action: TimerAction;
  run: TimerRun;
}

/** A run that another phone or the desktop app started, as reported at `reportTime`. */
export interface ForeignRun extends TimerState {
  reportTime: number;
}

/** What the phone knows about one display's timer. */
export interface SyncState {
  /**
   * Every run that the display may have. The last is the one that the phone shows and alerts for.
   * There are several from a command until its ack, which never comes when the reply is lost.
   */
  candidates: TimerRun[];
  foreignRun: ForeignRun | null;
  pendingRequest: TimerRequest | null;
  failedRequest: (TimerRequest & { failure: CommandFailure }) | null;
}

export function createSyncState(candidates: TimerRun[] = []): SyncState {
  return { candidates, foreignRun: null, pendingRequest: null, failedRequest: null };
}

export function getCurrentRun(
  { candidates }: Pick<SyncState, 'candidates'>,
  time: number,
): ActiveRun | null {
  return advanceRun(last(candidates), time);
}

/** Only a report drops old candidates: until then, any of them can be the display's run. */
function selectCandidate(candidates: TimerRun[], run: TimerRun): TimerRun[] {
  return last(candidates) === run
    ? candidates
    : [...without(candidates, run), run].slice(-MAX_CANDIDATE_COUNT);
}

/** The requested run applies at once, so the alerts are set even if the phone locks before the ack. */
export function applyRequest(state: SyncState, request: TimerRequest): SyncState {
  return {
    ...state,
    candidates: [...state.candidates, request.run],
    pendingRequest: request,
    failedRequest: request.action === 'renew' ? state.failedRequest : null,
  };
}

/** A run replaces whatever the display had, but `idle` ends only the run with its `runId`. */
function isReplacedBy(earlier: TimerRun, run: TimerRun): boolean {
  return run.status !== 'idle' || earlier.runId === run.runId;
}

function settleCandidates(
  candidates: TimerRun[],
  run: TimerRun,
  result: CommandResult,
): TimerRun[] {
  if (result.status === 'acked') {
    const ackedIndex = candidates.indexOf(run);
    return candidates.filter((other, index) => index >= ackedIndex || !isReplacedBy(other, run));
  }
  const mayHaveExecuted = result.status === 'timedOut' || result.reason === 'disconnected';
  return mayHaveExecuted ? candidates : without(candidates, run);
}

function isScheduleAction(action: TimerAction): boolean {
  return action === 'update' || action === 'renew';
}

export function applyResult(
  state: SyncState,
  request: TimerRequest,
  result: CommandResult,
): SyncState {
  const candidates = settleCandidates(state.candidates, request.run, result);
  if (request !== state.pendingRequest) {
    return { ...state, candidates };
  }
  // A renewal delivers the settings, but it does not make up for a failed pause, skip or stop.
  const earlierFailure =
    state.failedRequest && !isScheduleAction(state.failedRequest.action)
      ? state.failedRequest
      : null;
  const isAcked = result.status === 'acked';
  return {
    candidates,
    foreignRun: isAcked ? null : state.foreignRun,
    pendingRequest: null,
    failedRequest: earlierFailure ?? (isAcked ? null : { ...request, failure: result }),
  };
}

/** False when the display already does what `request` asked for, or when its run is over. */
function isRetryNeeded(
  { action, run }: TimerRequest,
  current: ActiveRun | null,
  report: TimerState | null,
): boolean {
  if (action === 'start') {
    return report === null;
  }
  if (run.status === 'idle') {
    return report?.runId === run.runId;
  }
  if (current === null) {
    return false;
  }
  if (action === 'skip') {
    return current.phase !== run.phase;
  }
  return isScheduleAction(action) || current.status !== run.status;
}

function endCurrentRun(state: SyncState, time: number): TimerRun[] {
  // A run that is about to end by itself is left to do so, which keeps its final alert.
  const run = getCurrentRun(state, time + CLOCK_DRIFT_MS);
  return run === null ? state.candidates : selectCandidate(state.candidates, stopRun(run));
}

/** Applies the `timerState` of an online device. */
export function applyReport(state: SyncState, report: TimerState | null, time: number): SyncState {
  // A reply precedes the state that it causes, so this state predates the pending command.
  if (state.pendingRequest !== null) {
    return state;
  }
  const ownRun = report && findReportedRun(state.candidates, report, time);
  const candidates = ownRun
    ? selectCandidate(state.candidates, ownRun)
    : endCurrentRun(state, time);
  const { failedRequest } = state;
  const current = getCurrentRun({ candidates }, time);
  return {
    candidates,
    foreignRun: report && !ownRun ? { ...report, reportTime: time } : null,
    pendingRequest: null,
    failedRequest:
      failedRequest && isRetryNeeded(failedRequest, current, report) ? failedRequest : null,
  };
}
