import { minBy } from 'es-toolkit/array';

import type { TimerState } from '../../contracts/deviceState';
import { pauseRun, resumeRun } from './runTransitions';
import { advanceRun, listPhases, type ActiveRun, type TimerRun } from './timerRun';

/** How far `run` is from what the display reported at `time`; Infinity when it cannot be the same. */
function measureDistanceMs(run: ActiveRun, report: TimerState, time: number): number {
  const hasReportedColor = ({ color }: ActiveRun): boolean =>
    color.toUpperCase() === report.color.toUpperCase();

  if (run.status === 'paused') {
    return report.phase === 'paused' && hasReportedColor(run)
      ? Math.abs(run.remainingSec - report.remainingSec) * 1000
      : Infinity;
  }
  // Every phase is compared, because the two sides cross a phase end a moment apart.
  const reportedEndTime = time + report.remainingSec * 1000;
  return Math.min(
    ...listPhases(run)
      .filter(candidate => candidate.phase === report.phase && hasReportedColor(candidate))
      .map(candidate => Math.abs(candidate.phaseEndsAt - reportedEndTime)),
  );
}

/** Follows a pause or a resume that was made in the desktop app. */
function followPauseState(run: ActiveRun, report: TimerState, time: number): ActiveRun {
  const current = advanceRun(run, time);
  const isReportedPaused = report.phase === 'paused';
  if (current === null || (current.status === 'paused') === isReportedPaused) {
    return run;
  }
  return (isReportedPaused ? pauseRun : resumeRun)(current, time, report.remainingSec);
}

/**
 * Finds which of `candidates` the display is running; the newest wins a tie. Returns undefined for
 * a run that this phone did not start. The phone's end times are kept, because a report can be
 * minutes old when it waited in the socket of a suspended app.
 */
export function findReportedRun(
  candidates: TimerRun[],
  report: TimerState,
  time: number,
): ActiveRun | undefined {
  const newestFirst = candidates
    .filter(run => run.status !== 'idle')
    .filter(run => run.runId === report.runId)
    .reverse();
  const closest = minBy(newestFirst, run => measureDistanceMs(run, report, time));
  return closest && followPauseState(closest, report, time);
}
