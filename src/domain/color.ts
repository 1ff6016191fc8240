import { colord } from 'colord';

import type { Hsv } from '../contracts/deviceState';

const HEX_DIGITS_PATTERN = /^([0-9A-F]{3}|[0-9A-F]{6})$/;

/** Returns `#RRGGBB` in upper case. */
export function convertHsvToHex({ h, s, v }: Hsv): string {
  return colord({ h, s, v }).toHex().toUpperCase();
}

/** Returns integer components. Grey has no hue, so it takes `fallbackHue`. */
export function convertHexToHsv(hex: string, fallbackHue: number = 0): Hsv {
  const { h, s, v } = colord(hex).toHsv();
  return { h: s === 0 ? fallbackHue : h % 360, s, v };
}

/** Parses typed input such as `0f0` or ` #00ff00 ` to `#RRGGBB`; returns null for anything else. */
export function parseHexColor(input: string): string | null {
  const digits = input.normalize('NFKC').replace(/\s/g, '').replace(/^#/, '').toUpperCase();
  return HEX_DIGITS_PATTERN.test(digits) ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
