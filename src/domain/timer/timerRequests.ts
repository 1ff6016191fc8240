import { last } from 'es-toolkit/array';

import { pauseRun, renewRun, resumeRun, skipPhase, startRun, stopRun } from './runTransitions';
import { getCurrentRun, type SyncState, type TimerAction, type TimerRequest } from './syncState';
import type { TimerConfig } from './timerConfig';

export interface RequestContext {
  config: TimerConfig;
  time: number;
  createRunId(): string;
}

function createRequestWithoutRun(
  state: SyncState,
  action: TimerAction,
  { config, time, createRunId }: RequestContext,
): TimerRequest | null {
  const endedRun = last(state.candidates);
  if (action === 'start') {
    return { action, run: startRun(createRunId(), config, time) };
  }
  if (action === 'stop' && state.foreignRun !== null) {
    return { action, run: stopRun(state.foreignRun) };
  }
  // A run that has outlived its schedule ends on the display too.
  return action === 'renew' && endedRun?.status === 'running'
    ? { action, run: stopRun(endedRun) }
    : null;
}

/** Returns null when `action` does not apply, such as a pause while no timer runs. */
export function createRequest(
  state: SyncState,
  action: TimerAction,
  context: RequestContext,
): TimerRequest | null {
  const { config, time } = context;
  const current = getCurrentRun(state, time);
  if (current === null) {
    return createRequestWithoutRun(state, action, context);
  }
  const run = renewRun(current, config);
  switch (action) {
    case 'start':
      return null;
    case 'pause':
      return run.status === 'running' ? { action, run: pauseRun(run, time) } : null;
    case 'resume':
      return run.status === 'paused' ? { action, run: resumeRun(run, time) } : null;
    case 'skip': {
      const nextRun = skipPhase(run, config, time);
      return { action: nextRun.status === 'idle' ? 'stop' : action, run: nextRun };
    }
    case 'stop':
      return { action, run: stopRun(run) };
    case 'update':
    case 'renew':
      return { action, run };
  }
}

/** Recomputes the failed request for the current time. */
export function createRetryRequest(state: SyncState, context: RequestContext): TimerRequest | null {
  if (state.failedRequest === null) {
    return null;
  }
  const { run } = state.failedRequest;
  const action = state.failedRequest.action === 'renew' ? 'update' : state.failedRequest.action;
  if (run.status === 'idle') {
    return { action, run: stopRun(run) };
  }
  // After a lost reply the phone still shows the requested run, so acting again would skip twice.
  const isAlreadyApplied = last(state.candidates) === run;
  const request = createRequest(state, isAlreadyApplied ? 'update' : action, context);
  return request && isAlreadyApplied ? { ...request, action } : request;
}
