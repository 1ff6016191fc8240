import type { Clock } from '../platform/clock';
import { RenderCancelledError } from './errors';

/** Synchronous work that can be paused or cancelled at each `yield`. */
export type Task<Result> = Generator<void, Result, void>;

/** A block lasts this long plus one step, and the longest step is the LZW pass over one frame. */
const TIME_SLICE_MS = 12;

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new RenderCancelledError();
  }
}

/** Runs `task` in time slices, with a timer between them so that touches and renders are handled. */
export async function runTask<Result>(
  task: Task<Result>,
  clock: Clock,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartTime = clock.getTime();
  while (true) {
    // Throwing inside the generator runs its `finally` blocks.
    const step = signal?.aborted ? task.throw(new RenderCancelledError()) : task.next();
    if (step.done) {
      return step.value;
    }
    if (clock.getTime() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => clock.startTimer(resolve, 0));
      sliceStartTime = clock.getTime();
    }
  }
}
