import { pick } from 'es-toolkit/object';

import {
  buildSchedule,
  createScheduledPhase,
  FIRST_POSITION,
  getNextPosition,
  type CyclePosition,
} from './schedule';
import type { TimerConfig } from './timerConfig';
import { getRemainingSec, type ActiveRun, type RunningRun, type TimerRun } from './timerRun';

const PHASE_FIELDS = [
  'runId',
  'phase',
  'durationSec',
  'color',
  'completedWork',
  'scheduledPhases',
] as const;

function startPhase(
  runId: string,
  position: CyclePosition,
  config: TimerConfig,
  time: number,
): RunningRun {
  const currentPhase = createScheduledPhase(position.phase, config);
  return {
    ...currentPhase,
    status: 'running',
    runId,
    completedWork: position.completedWork,
    phaseEndsAt: time + currentPhase.durationSec * 1000,
    scheduledPhases: buildSchedule(position, config),
  };
}

export function startRun(runId: string, config: TimerConfig, time: number): RunningRun {
  return startPhase(runId, FIRST_POSITION, config, time);
}

export function stopRun({ runId }: { runId: string }): TimerRun {
  return { status: 'idle', runId };
}

export function pauseRun(
  run: ActiveRun,
  time: number,
  remainingSec: number = getRemainingSec(run, time),
): ActiveRun {
  return { ...pick(run, PHASE_FIELDS), status: 'paused', remainingSec };
}

export function resumeRun(
  run: ActiveRun,
  time: number,
  remainingSec: number = getRemainingSec(run, time),
): ActiveRun {
  return { ...pick(run, PHASE_FIELDS), status: 'running', phaseEndsAt: time + remainingSec * 1000 };
}

/** Starts the next phase, also from a pause. Skipping the last phase ends the run. */
export function skipPhase(run: ActiveRun, config: TimerConfig, time: number): TimerRun {
  const position = getNextPosition(run, config);
  return position === null ? stopRun(run) : startPhase(run.runId, position, config, time);
}

/** Rebuilds the schedule from `config`. The current phase takes its colour but keeps its length. */
export function renewRun(run: ActiveRun, config: TimerConfig): ActiveRun {
  return { ...run, color: config.colors[run.phase], scheduledPhases: buildSchedule(run, config) };
}
