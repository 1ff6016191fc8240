import { colord } from 'colord';
import fc from 'fast-check';

import { getNearestTone, getReadableTextColor, PHASE_COLORS } from '../timerColors';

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
