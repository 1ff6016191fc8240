import { range } from 'es-toolkit/math';

import { LED_COUNT, type PatternStep } from '../../contracts/deviceState';

/**
 * A frame is a string with one of these symbols per LED, or a single symbol for all LEDs. Lower
 * case is the dim version of a colour.
 */
const COLORS_BY_SYMBOL: Readonly<Record<string, string>> = {
  '.': '#000000',
  R: '#FF1A2B',
  r: '#59090F',
  O: '#FF6A00',
  o: '#592500',
  A: '#FFAA00',
  a: '#593B00',
  Y: '#FFE600',
  G: '#00E64D',
  g: '#00501B',
  T: '#00E0B0',
  t: '#004E3E',
  C: '#00D5FF',
  c: '#004B59',
  B: '#1F5BFF',
  b: '#0B2059',
  V: '#A640FF',
  v: '#3A1659',
  P: '#FF3DA6',
  p: '#59153A',
  W: '#FFFFFF',
  w: '#595959',
};

function parseFrame(frame: string): string[] {
  const symbols = frame.length === 1 ? frame.repeat(LED_COUNT) : frame;
  return [...symbols].map(symbol => {
    const color = COLORS_BY_SYMBOL[symbol];
    if (color === undefined) {
      throw new Error(`Unknown colour symbol "${symbol}" in frame "${frame}".`);
    }
    return color;
  });
}

/** Shows each frame for `durationMs`. */
export function holdFrames(durationMs: number, frames: readonly string[]): PatternStep[] {
  return frames.map(frame => ({ colors: parseFrame(frame), durationMs, transition: 'step' }));
}

/** Blends each frame into the next step over `durationMs`. */
export function fadeFrames(durationMs: number, frames: readonly string[]): PatternStep[] {
  return frames.map(frame => ({ colors: parseFrame(frame), durationMs, transition: 'fade' }));
}

/** Returns the frames of `sequence` moving to the right. It may be longer than the strip. */
export function scrollFrames(sequence: string): string[] {
  return range(sequence.length, 0, -1).map(offset =>
    (sequence + sequence).slice(offset, offset + LED_COUNT),
  );
}

/** Appends the frames in reverse order, without repeating the first and the last. */
export function bounceFrames(frames: readonly string[]): string[] {
  return [...frames, ...frames.slice(1, -1).reverse()];
}

/** Returns the frames in which `symbol` replaces `background` one LED at a time from the left. */
export function wipeFrames(symbol: string, background: string): string[] {
  return range(1, LED_COUNT + 1).map(count => symbol.repeat(count).padEnd(LED_COUNT, background));
}
