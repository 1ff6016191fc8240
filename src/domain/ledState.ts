import type { Hsv, LedState } from '../contracts/deviceState';

export function createSolidLedState({ h, s, v }: Hsv): LedState {
  return { mode: 'solid', h, s, v, patternId: null };
}

/** The protocol has no "off" mode: a solid colour with value 0 is off. */
export function areLedsOff({ mode, v }: LedState): boolean {
  return mode === 'solid' && v === 0;
}

/** `showFile` sets the value to 0, and restoring a pattern leaves it there although the LEDs are lit. */
export function getLedColor({ mode, h, s, v }: LedState): Hsv {
  return { h, s, v: mode === 'pattern' && v === 0 ? 100 : v };
}
