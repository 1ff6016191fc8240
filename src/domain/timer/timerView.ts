import moment from 'moment';

import type { TimerPhase } from '../../contracts/deviceState';
import { getCurrentRun, type ForeignRun, type SyncState } from './syncState';
import { getRemainingSec, type ActiveRun, type TimerRun } from './timerRun';

/** The timer that a display runs at one instant, whoever started it. */
export interface TimerView {
  phase: TimerPhase | 'paused';
  color: string;
  remainingSec: number;
  /** Null while paused. */
  phaseEndsAt: number | null;
  /** Null for a foreign run, whose schedule the phone does not know. */
  run: ActiveRun | null;
}

function getForeignView(foreignRun: ForeignRun, time: number): TimerView {
  const { phase, color, remainingSec, reportTime } = foreignRun;
  if (phase === 'paused') {
    return { phase, color, remainingSec: Math.ceil(remainingSec), phaseEndsAt: null, run: null };
  }
  const phaseEndsAt = reportTime + remainingSec * 1000;
  const countdownSec = Math.max(0, Math.ceil((phaseEndsAt - time) / 1000));
  return { phase, color, remainingSec: countdownSec, phaseEndsAt, run: null };
}

/** Returns null when no timer runs. */
export function getTimerView(
  state: Pick<SyncState, 'candidates' | 'foreignRun'>,
  time: number,
): TimerView | null {
  const run = getCurrentRun(state, time);
  if (run === null) {
    return state.foreignRun && getForeignView(state.foreignRun, time);
  }
  return {
    phase: run.status === 'paused' ? 'paused' : run.phase,
    color: run.color,
    remainingSec: Math.ceil(getRemainingSec(run, time)),
    phaseEndsAt: run.status === 'paused' ? null : run.phaseEndsAt,
    run,
  };
}

export function getTimerStatus(view: TimerView | null): TimerRun['status'] {
  if (view === null) {
    return 'idle';
  }
  return view.phase === 'paused' ? 'paused' : 'running';
}

/** The part of the phase that is left, from 0 to 1. It is 1 when the phase's length is unknown. */
export function getRemainingFraction(view: TimerView | null): number {
  return view?.run ? Math.min(view.remainingSec / view.run.durationSec, 1) : 1;
}

/** The completed rounds, plus the elapsed part of the current one. */
export function getRoundProgress(view: TimerView | null): number {
  const elapsedFraction = view?.run?.phase === 'work' ? 1 - getRemainingFraction(view) : 0;
  return (view?.run?.completedWork ?? 0) + elapsedFraction;
}

export function hasHourDigits(remainingSec: number): boolean {
  return remainingSec >= 3600;
}

/** Formats as `05:00`, or as `1:30:00` from one hour. */
export function formatCountdown(remainingSec: number): string {
  return moment.utc(remainingSec * 1000).format(hasHourDigits(remainingSec) ? 'H:mm:ss' : 'mm:ss');
}
