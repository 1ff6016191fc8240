import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';

export type SettingValue = string | number | boolean;
export type PluginSettings = Record<string, SettingValue>;

/** A rule's schema reports one of these as its issue message. Any other message is `invalid`. */
const inputErrorSchema = z
  .enum([
    'invalid',
    'textTooLong',
    'cityRequired',
    'messageRequired',
    'currencyFormat',
    'symbolRequired',
    'symbolHasSpaces',
    'symbolFormat',
    'symbolTooLong',
    'targetInPast',
    'startInFuture',
  ])
  .catch('invalid');

export type InputError = z.infer<typeof inputErrorSchema>;

/** The one declaration of what a setting accepts, for the form and for reported settings. */
export interface SettingRule<Value extends SettingValue = SettingValue> {
  /** Normalises input into the value that is sent. */
  schema: z.ZodType<Value>;
  /** In user-perceived characters. The field stops accepting text at this length. */
  maxLength?: number;
  /** Applies only to the form: a countdown that has ended is still a valid thing to display. */
  findTimeError?(value: Value, time: number): InputError | null;
}

export type SettingRules = Record<string, { rule: SettingRule }>;

export interface ValidationResult {
  /** Valid values are normalised. The others stay as typed, so that a preview can show them. */
  settings: PluginSettings;
  errors: Record<string, InputError>;
}

export function validateSettings(
  fields: SettingRules,
  values: PluginSettings,
  time: number,
): ValidationResult {
  const result: ValidationResult = { settings: { ...values }, errors: {} };
  for (const [name, { rule }] of Object.entries(fields)) {
    const parsed = rule.schema.safeParse(values[name]);
    const error = parsed.success
      ? rule.findTimeError?.(parsed.data, time)
      : inputErrorSchema.parse(parsed.error.issues[0]?.message);
    if (parsed.success) {
      result.settings[name] = parsed.data;
    }
    if (error) {
      result.errors[name] = error;
    }
  }
  return result;
}

/** Returns the normalised settings without unknown names, or null if any setting is invalid. */
export function parseSettings(fields: SettingRules, input: unknown): PluginSettings | null {
  return z.object(mapValues(fields, field => field.rule.schema)).safeParse(input).data ?? null;
}
