import fc from 'fast-check';

import {
  DEFAULT_TIMER_CONFIG,
  SETTING_RANGES,
  type TimerConfig,
} from '../../src/domain/timer/timerConfig';

export const timerConfigArbitrary: fc.Arbitrary<TimerConfig> = fc
  .record({
    workMin: fc.integer(SETTING_RANGES.workMin),
    breakMin: fc.integer(SETTING_RANGES.breakMin),
    longBreakMin: fc.integer(SETTING_RANGES.longBreakMin),
    longEvery: fc.integer(SETTING_RANGES.longEvery),
    stopsAfterLongBreak: fc.boolean(),
  })
  .map(settings => ({ ...DEFAULT_TIMER_CONFIG, ...settings }));
