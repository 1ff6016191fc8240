const MIN_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 15_000;

/** Exponential backoff with full jitter. `randomFraction` is in [0, 1). */
export function getBackoffDelayMs(failureCount: number, randomFraction: number): number {
  const upperBoundMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return MIN_BACKOFF_MS + randomFraction * (upperBoundMs - MIN_BACKOFF_MS);
}
