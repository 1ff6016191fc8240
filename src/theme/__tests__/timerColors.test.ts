import { colord } from 'colord';
import fc from 'fast-check';

import { darkColors, lightColors } from '../colors';
import {
  getNearestTone,
  getReadableTextColor,
  getVisibleColor,
  PHASE_COLORS,
} from '../timerColors';

it('gives text a contrast of 4.5 on any phase colour', () => {
  fc.assert(
    fc.property(fc.record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) }), rgb => {
      const background = colord(rgb).toHex();

      expect(colord(getReadableTextColor(background)).contrast(background)).toBeGreaterThan(4.49);
    }),
  );
});

it('matches each preset colour with the tone of its hue', () => {
  const tones = PHASE_COLORS.map(({ hex }) => getNearestTone(hex));

  expect(tones).toEqual(['red', 'amber', 'amber', 'green', 'blue', 'purple']);
});

it('gives a grey the neutral tone', () => {
  expect(getNearestTone('#FFFFFF')).toBe('neutral');
});

it.each([
  ['#FFFFFF', lightColors],
  ['#000000', darkColors],
])('replaces %s where it matches the page', (color, colors) => {
  expect(getVisibleColor(color, colors)).toBe(colors.textSecondary);
});

it.each([lightColors, darkColors])('keeps every preset colour on page $page', colors => {
  const presets = PHASE_COLORS.map(({ hex }) => hex);

  expect(presets.map(hex => getVisibleColor(hex, colors))).toEqual(presets);
});
