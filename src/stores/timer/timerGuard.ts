import type { CommandResult } from '../../domain/commandResult';

export interface GuardPrompts {
  confirmStop(): Promise<boolean>;
  reportFailure(): void;
}

/** Resolves to true when no timer overrides the display, so that a change would be visible. */
export type TimerGuard = (deviceId: string, prompts: GuardPrompts) => Promise<boolean>;

interface GuardedTimers {
  isRunning(deviceId: string): boolean;
  stopTimer(deviceId: string): Promise<CommandResult | null>;
}

export function createTimerGuard({ isRunning, stopTimer }: GuardedTimers): TimerGuard {
  /** A drag calls the guard many times a second, so concurrent callers share one prompt. */
  const pendingPrompts = new Map<string, Promise<boolean>>();

  async function confirmAndStop(deviceId: string, prompts: GuardPrompts): Promise<boolean> {
    if (!(await prompts.confirmStop())) {
      return false;
    }
    // The result is null when the run ended while the prompt was open.
    const result = await stopTimer(deviceId);
    const hasStopped = result === null || result.status === 'acked';
    if (!hasStopped) {
      prompts.reportFailure();
    }
    return hasStopped;
  }

  return async (deviceId, prompts) => {
    if (isRunning(deviceId) && !pendingPrompts.has(deviceId)) {
      const answer = confirmAndStop(deviceId, prompts).finally(() =>
        pendingPrompts.delete(deviceId),
      );
      pendingPrompts.set(deviceId, answer);
    }
    return pendingPrompts.get(deviceId) ?? true;
  };
}
