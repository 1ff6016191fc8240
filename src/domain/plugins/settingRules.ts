import { z } from 'zod';

import { collapseWhitespace, countCharacters } from '../text';
import { countDaysSince } from './calendarDate';
import type { InputError, SettingRule } from './settings';

export const MARQUEE_SPEED_RANGE = { min: 1, max: 10 };
export const TEMPERATURE_UNITS = ['C', 'F'] as const;

const MAX_CITY_LENGTH = 60;
const MAX_LABEL_LENGTH = 40;
const MAX_MESSAGE_LENGTH = 200;
const MAX_SYMBOL_LENGTH = 8;

/** Covers share classes (BRK.B, BRK-B), indices (^GSPC), futures (GC=F) and M&M.NS. */
const SYMBOL_PATTERN = /^\^?[A-Z0-9]+([.\-=/&][A-Z0-9]+)*$/;

/** Soft hyphen, zero-width space and direction marks, which text copied from a web page carries. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** For text that the desktop looks up. NFKC turns full-width characters into ASCII. */
function normalizeQuery(text: string): string {
  return collapseWhitespace(text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC'));
}

function normalizeCode(text: string): string {
  return normalizeQuery(text).replace(DASHES, '-').toUpperCase();
}

/** Gives an issue message its type, which zod declares as any string. */
function describeIssue(error: InputError): { error: InputError } {
  return { error };
}

function createTextRule(schema: z.ZodString, maxLength: number): SettingRule<string> {
  return {
    maxLength,
    schema: schema.refine(text => countCharacters(text) <= maxLength, describeIssue('textTooLong')),
  };
}

const freeTextSchema = z.string().overwrite(collapseWhitespace);

export const booleanRule: SettingRule<boolean> = { schema: z.boolean() };

export const labelRule = createTextRule(freeTextSchema, MAX_LABEL_LENGTH);

export const messageRule = createTextRule(
  freeTextSchema.min(1, describeIssue('messageRequired')),
  MAX_MESSAGE_LENGTH,
);

export const cityRule = createTextRule(
  z.string().overwrite(normalizeQuery).min(1, describeIssue('cityRequired')),
  MAX_CITY_LENGTH,
);

export const temperatureUnitRule: SettingRule<TemperatureUnit> = {
  schema: z.enum(TEMPERATURE_UNITS),
};

export const currencyRule: SettingRule<string> = {
  schema: z
    .string()
    .overwrite(normalizeCode)
    .regex(/^[A-Z]{3}$/, describeIssue('currencyFormat')),
};

/** Has no `maxLength`: cutting a symbol short could turn it into another company's. */
export const symbolRule: SettingRule<string> = {
  schema: z
    .string()
    .overwrite(text => normalizeCode(text).replace(/^\$ ?/, ''))
    .min(1, describeIssue('symbolRequired'))
    .refine(symbol => !symbol.includes(' '), describeIssue('symbolHasSpaces'))
    .regex(SYMBOL_PATTERN, describeIssue('symbolFormat'))
    .max(MAX_SYMBOL_LENGTH, describeIssue('symbolTooLong')),
};

export const marqueeSpeedRule: SettingRule<number> = {
  schema: z.int().min(MARQUEE_SPEED_RANGE.min).max(MARQUEE_SPEED_RANGE.max),
};

export const futureInstantRule: SettingRule<string> = {
  schema: z.iso.datetime({ offset: true }).transform(instant => new Date(instant).toISOString()),
  findTimeError: (instant, time) => (Date.parse(instant) <= time ? 'targetInPast' : null),
};

export const pastDateRule: SettingRule<string> = {
  schema: z.iso.date(),
  findTimeError: (date, time) => (countDaysSince(date, time) < 0 ? 'startInFuture' : null),
};
