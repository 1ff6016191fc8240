import { z } from 'zod';

import { hexColorSchema, type TimerPhase } from '../../contracts/deviceState';

export const SETTING_RANGES = {
  workMin: { min: 1, max: 120 },
  breakMin: { min: 1, max: 60 },
  longBreakMin: { min: 1, max: 120 },
  longEvery: { min: 2, max: 10 },
} as const;

export type NumericSetting = keyof typeof SETTING_RANGES;

export const DURATION_SETTINGS = {
  work: 'workMin',
  break: 'breakMin',
  longBreak: 'longBreakMin',
} as const satisfies Record<TimerPhase, NumericSetting>;

function createSettingSchema(setting: NumericSetting): z.ZodInt {
  return z.int().min(SETTING_RANGES[setting].min).max(SETTING_RANGES[setting].max);
}

export const timerConfigSchema = z.object({
  workMin: createSettingSchema('workMin'),
  breakMin: createSettingSchema('breakMin'),
  longBreakMin: createSettingSchema('longBreakMin'),
  longEvery: createSettingSchema('longEvery'),
  colors: z.object({ work: hexColorSchema, break: hexColorSchema, longBreak: hexColorSchema }),
  hasSound: z.boolean(),
  stopsAfterLongBreak: z.boolean(),
});

export type TimerConfig = z.infer<typeof timerConfigSchema>;

export const DEFAULT_TIMER_CONFIG: TimerConfig = {
  workMin: 25,
  breakMin: 5,
  longBreakMin: 15,
  longEvery: 4,
  colors: { work: '#DC2E42', break: '#22C55E', longBreak: '#2563EB' },
  hasSound: true,
  stopsAfterLongBreak: false,
};
