import { MAX_SCHEDULED_PHASE_COUNT, type ScheduledPhase } from '../../contracts/commands';
import type { TimerPhase } from '../../contracts/deviceState';
import { DURATION_SETTINGS, type TimerConfig } from './timerConfig';

export interface CyclePosition {
  phase: TimerPhase;
  /** Work phases completed or skipped since the last long break. */
  completedWork: number;
}

export const FIRST_POSITION: CyclePosition = { phase: 'work', completedWork: 0 };

/** The value of `completedWork` once the phase at `position` has ended. */
export function countCompletedWork({ phase, completedWork }: CyclePosition): number {
  if (phase === 'longBreak') {
    return 0;
  }
  return phase === 'work' ? completedWork + 1 : completedWork;
}

/** Returns null when the run ends with the phase at `position`. */
export function getNextPosition(
  position: CyclePosition,
  config: TimerConfig,
): CyclePosition | null {
  const completedWork = countCompletedWork(position);
  if (position.phase === 'work') {
    // `completedWork` exceeds `longEvery` when that setting was lowered during the cycle.
    return { phase: completedWork >= config.longEvery ? 'longBreak' : 'break', completedWork };
  }
  const isLastPhase = position.phase === 'longBreak' && config.stopsAfterLongBreak;
  return isLastPhase ? null : { phase: 'work', completedWork };
}

export function createScheduledPhase(phase: TimerPhase, config: TimerConfig): ScheduledPhase {
  return { phase, durationSec: config[DURATION_SETTINGS[phase]] * 60, color: config.colors[phase] };
}

/** The phases that follow `position`, as many as one `timerPhase` command can carry. */
export function buildSchedule(position: CyclePosition, config: TimerConfig): ScheduledPhase[] {
  const schedule: ScheduledPhase[] = [];
  let next = getNextPosition(position, config);
  while (next !== null && schedule.length < MAX_SCHEDULED_PHASE_COUNT) {
    schedule.push(createScheduledPhase(next.phase, config));
    next = getNextPosition(next, config);
  }
  return schedule;
}

/** The 1-based round that `position` is in, and the number of rounds before the long break. */
export function getRound(
  { phase, completedWork }: CyclePosition,
  longEvery: number,
): { round: number; roundCount: number } {
  return {
    round: phase === 'work' ? completedWork + 1 : completedWork,
    roundCount: phase === 'longBreak' ? completedWork : Math.max(longEvery, completedWork + 1),
  };
}
