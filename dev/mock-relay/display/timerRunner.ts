import type { ScheduledPhase } from '../../../src/contracts/commands';
import type { TimerState } from '../../../src/contracts/deviceState';
import type { CancelTimer, Clock } from '../../../src/platform/clock';

export interface TimerRun extends TimerState {
  scheduledPhases: ScheduledPhase[];
}

export interface TimerRunner {
  getState(): TimerState | null;
  /** Replaces the current run and counts `remainingSec` from now. */
  startRun(run: TimerRun): void;
  stopRun(): void;
}

/** Calls `onPhaseEnd` after each automatic phase change, including the end of the run. */
export function createTimerRunner(clock: Clock, onPhaseEnd: () => void): TimerRunner {
  let current: { run: TimerRun; phaseEndTime: number } | null = null;
  let cancelTimer: CancelTimer | undefined;

  function stopRun(): void {
    cancelTimer?.();
    current = null;
  }

  // Each phase starts when the previous one was due, so a late callback adds no drift.
  function startPhase(run: TimerRun, startTime: number): void {
    stopRun();
    const phaseEndTime = startTime + run.remainingSec * 1000;
    current = { run, phaseEndTime };
    if (run.phase !== 'paused') {
      const delayMs = Math.max(0, phaseEndTime - clock.getTime());
      cancelTimer = clock.startTimer(() => endPhase(run, phaseEndTime), delayMs);
    }
  }

  function endPhase({ runId, scheduledPhases }: TimerRun, phaseEndTime: number): void {
    const [nextPhase, ...laterPhases] = scheduledPhases;
    if (nextPhase === undefined) {
      stopRun();
    } else {
      const { phase, color, durationSec } = nextPhase;
      startPhase(
        { runId, phase, color, remainingSec: durationSec, scheduledPhases: laterPhases },
        phaseEndTime,
      );
    }
    onPhaseEnd();
  }

  return {
    getState() {
      if (current === null) {
        return null;
      }
      const { runId, phase, color, remainingSec } = current.run;
      const countdownSec = Math.max(0, Math.ceil((current.phaseEndTime - clock.getTime()) / 1000));
      return {
        runId,
        phase,
        color,
        remainingSec: phase === 'paused' ? remainingSec : countdownSec,
      };
    },
    startRun: run => startPhase(run, clock.getTime()),
    stopRun,
  };
}
