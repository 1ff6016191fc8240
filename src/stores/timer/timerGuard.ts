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
  /** A drag asks many times a second, and every caller shares the first question. */
  const openQuestions = new Map<string, Promise<boolean>>();

  async function askAndStop(deviceId: string, prompts: GuardPrompts): Promise<boolean> {
    if (!(await prompts.confirmStop())) {
      return false;
    }
    // The result is null when the run ended while the question was open.
    const result = await stopTimer(deviceId);
    const hasStopped = result === null || result.status === 'acked';
    if (!hasStopped) {
      prompts.reportFailure();
    }
    return hasStopped;
  }

  return async (deviceId, prompts) => {
    if (isRunning(deviceId) && !openQuestions.has(deviceId)) {
      const answer = askAndStop(deviceId, prompts).finally(() => openQuestions.delete(deviceId));
      openQuestions.set(deviceId, answer);
    }
    return openQuestions.get(deviceId) ?? true;
  };
}
