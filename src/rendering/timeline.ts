import { sum } from 'es-toolkit/math';

import { DELAY_UNIT_MS, MIN_DELAY_MS } from './gif/limits';

export interface TimelineFrame {
  timeMs: number;
  delayMs: number;
}

export interface Timeline {
  frames: TimelineFrame[];
  isFrameRateReduced: boolean;
}

/** Finds the frame of a looping source that is visible at `timeMs`, and when that frame ends. */
export function locateFrame(
  delaysMs: number[],
  timeMs: number,
): { index: number; endTimeMs: number } {
  let index = 0;
  let endTimeMs = timeMs - (timeMs % sum(delaysMs)) + delaysMs[0]!;
  while (endTimeMs <= timeMs) {
    index += 1;
    endTimeMs += delaysMs[index]!;
  }
  return { index, endTimeMs };
}

/** Starts a frame whenever a source changes, but no sooner than `minDelayMs` after the last one. */
function* generateFrames(
  sources: number[][],
  durationMs: number,
  minDelayMs: number,
): Generator<TimelineFrame> {
  let timeMs = 0;
  while (timeMs < durationMs) {
    const changeTimesMs = sources.map(delaysMs => locateFrame(delaysMs, timeMs).endTimeMs);
    const nextTimeMs = Math.max(Math.min(...changeTimesMs), timeMs + minDelayMs);
    const endTimeMs = durationMs - nextTimeMs < MIN_DELAY_MS ? durationMs : nextTimeMs;
    yield { timeMs, delayMs: endTimeMs - timeMs };
    timeMs = endTimeMs;
  }
}

/**
 * Merges the frame delays of one or more sources into one loop as long as the longest source.
 * Shorter sources repeat inside it.
 */
export function createTimeline(sourceDelaysMs: number[][], maxFrameCount: number): Timeline {
  // A source with one frame is a still image, whose delay must not lengthen the loop.
  const animatedSources = sourceDelaysMs.filter(delaysMs => delaysMs.length > 1);
  const sources = animatedSources.length > 0 ? animatedSources : sourceDelaysMs.slice(0, 1);
  const durationMs = Math.max(...sources.map(delaysMs => sum(delaysMs)));

  const frames: TimelineFrame[] = [];
  for (const frame of generateFrames(sources, durationMs, MIN_DELAY_MS)) {
    if (frames.length === maxFrameCount) {
      const delayMs = Math.ceil(durationMs / maxFrameCount / DELAY_UNIT_MS) * DELAY_UNIT_MS;
      return {
        frames: [...generateFrames(sources, durationMs, delayMs)],
        isFrameRateReduced: true,
      };
    }
    frames.push(frame);
  }
  return { frames, isFrameRateReduced: false };
}
