import type { Hsv, LedState } from '../contracts/deviceState';

export function createSolidLedState({ h, s, v }: Hsv): LedState {
  return { mode: 'solid', h, s, v, patternId: null };
}

/** The protocol has no "off" mode: a solid colour with value 0 is off. */
export function areLedsOff({ mode, v }: LedState): boolean {
  return mode === 'solid' && v === 0;
}
