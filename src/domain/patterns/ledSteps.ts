import { LED_COUNT, type LedState, type PatternStep } from '../../contracts/deviceState';
import { convertHsvToHex } from '../color';
import { getLedColor } from '../ledState';
import { findPattern } from './catalog';

export const LED_OFF_COLOR = '#000000';

export function createSolidSteps(color: string): readonly PatternStep[] {
  return [
    { colors: new Array<string>(LED_COUNT).fill(color), durationMs: 1000, transition: 'step' },
  ];
}

/** A pattern that is not in the catalogue is represented by the last solid colour. */
export function getLedSteps(ledState: LedState): readonly PatternStep[] {
  const pattern = ledState.mode === 'pattern' ? findPattern(ledState.patternId) : undefined;
  return pattern?.steps ?? createSolidSteps(convertHsvToHex(getLedColor(ledState)));
}
