import { z } from 'zod';

export const LED_COUNT = 7;
export const SCREEN_WIDTH = 240;
export const SCREEN_HEIGHT = 280;

export const percentSchema = z.number().min(0).max(100);
export const byteCountSchema = z.int().nonnegative();
export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
export const timerPhaseSchema = z.enum(['work', 'break', 'longBreak']);

export const hsvSchema = z.object({
  h: z.number().min(0).max(359),
  s: percentSchema,
  v: percentSchema,
});

const ledStateSchema = hsvSchema.extend({
  mode: z.enum(['solid', 'pattern']),
  patternId: z.string().nullable(),
});

export const patternStepSchema = z.object({
  colors: z.array(hexColorSchema).length(LED_COUNT),
  durationMs: z.number().positive(),
  transition: z.enum(['step', 'fade']),
});

/** Each plugin validates its own `settings` and `pluginData`, so a bad value cannot drop a state. */
export const jsonObjectSchema = z.record(z.string(), z.unknown());

const screenContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('blank') }),
  z.object({ type: z.literal('file'), name: z.string() }),
  z.object({
    type: z.literal('plugin'),
    plugin: z.string(),
    settings: jsonObjectSchema,
    pluginData: jsonObjectSchema.nullish(),
  }),
]);

const timerStateSchema = z.object({
  runId: z.string(),
  phase: z.enum([...timerPhaseSchema.options, 'paused']),
  remainingSec: z.number().nonnegative(),
  color: hexColorSchema,
});

export const deviceStateSchema = z.object({
  online: z.boolean(),
  serial: z.string(),
  firmware: z.string(),
  latestFirmware: z.string().nullable(),
  firmwareProgress: percentSchema.nullable(),
  storageUsed: byteCountSchema,
  storageTotal: byteCountSchema,
  screenBrightness: percentSchema,
  ledBrightness: percentSchema,
  activeMode: z.enum(['design', 'pattern', 'solid', 'timer', 'plugin']),
  ledState: ledStateSchema,
  screenContent: screenContentSchema,
  timerState: timerStateSchema.nullable(),
});

/** A state as the relay sends it: complete while online, with every field optional while offline. */
export const stateReportSchema = z.discriminatedUnion('online', [
  deviceStateSchema.extend({ online: z.literal(true) }),
  deviceStateSchema.partial().extend({ online: z.literal(false) }),
]);

export type Hsv = z.infer<typeof hsvSchema>;
export type LedState = z.infer<typeof ledStateSchema>;
export type PatternStep = z.infer<typeof patternStepSchema>;
export type ScreenContent = z.infer<typeof screenContentSchema>;
export type TimerPhase = z.infer<typeof timerPhaseSchema>;
export type TimerState = z.infer<typeof timerStateSchema>;
export type DeviceState = z.infer<typeof deviceStateSchema>;

export type StateReport = z.infer<typeof stateReportSchema>;
