import { z } from 'zod';

import { scheduledPhaseSchema, type CommandPayload } from '../../contracts/commands';
import { countCompletedWork } from './schedule';

/** `phase`, `durationSec` and `color` describe the current phase. */
const activeRunSchema = scheduledPhaseSchema.extend({
  runId: z.string(),
  completedWork: z.int().nonnegative(),
  scheduledPhases: z.array(scheduledPhaseSchema),
});

/** What one `timerPhase` command tells the display to do. */
export const timerRunSchema = z.discriminatedUnion('status', [
  // An instant in epoch milliseconds, so a time zone or daylight-saving change cannot move it.
  activeRunSchema.extend({ status: z.literal('running'), phaseEndsAt: z.number() }),
  activeRunSchema.extend({ status: z.literal('paused'), remainingSec: z.number().nonnegative() }),
  z.object({ status: z.literal('idle'), runId: z.string() }),
]);

export type TimerRun = z.infer<typeof timerRunSchema>;
export type RunningRun = Extract<TimerRun, { status: 'running' }>;
export type ActiveRun = Exclude<TimerRun, { status: 'idle' }>;

function startNextPhase(run: RunningRun): RunningRun | null {
  const [next, ...scheduledPhases] = run.scheduledPhases;
  if (next === undefined) {
    return null;
  }
  const phaseEndsAt = run.phaseEndsAt + next.durationSec * 1000;
  return { ...run, ...next, completedWork: countCompletedWork(run), phaseEndsAt, scheduledPhases };
}

/** The run as it will be in each of its phases, starting with the current one. */
export function listPhases(run: RunningRun): RunningRun[] {
  const next = startNextPhase(run);
  return next === null ? [run] : [run, ...listPhases(next)];
}

/** The run as it is at `time`, or null when it is idle or has outlived its schedule. */
export function advanceRun(run: TimerRun | undefined, time: number): ActiveRun | null {
  if (run === undefined || run.status === 'idle') {
    return null;
  }
  if (run.status === 'paused' || time < run.phaseEndsAt) {
    return run;
  }
  return advanceRun(startNextPhase(run) ?? undefined, time);
}

/** Rounds up, so that the display never ends a phase before the phone does. */
export function getRemainingSec(run: ActiveRun, time: number): number {
  return run.status === 'paused' ? run.remainingSec : Math.ceil((run.phaseEndsAt - time) / 1000);
}

/** `run` must already be advanced to `time`. */
export function createTimerPayload(run: TimerRun, time: number): CommandPayload<'timerPhase'> {
  if (run.status === 'idle') {
    return { runId: run.runId, phase: 'idle' };
  }
  return {
    runId: run.runId,
    phase: run.status === 'paused' ? 'paused' : run.phase,
    phaseEndsAt: run.status === 'paused' ? null : new Date(run.phaseEndsAt).toISOString(),
    remainingSec: getRemainingSec(run, time),
    color: run.color,
    scheduledPhases: run.scheduledPhases,
  };
}
