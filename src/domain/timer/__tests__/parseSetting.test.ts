import fc from 'fast-check';

import { parseSetting } from '../parseSetting';

it.each(['25', ' 25 ', '025', '２５', '٢٥', '۲۵', '२५'])('reads %j as 25', input => {
  expect(parseSetting('workMin', input)).toBe(25);
});

it.each(['', 'ten', '2.5', '2,5', '-5', '1e1', '0x10', '2 5'])('rejects %j', input => {
  expect(parseSetting('workMin', input)).toBeNull();
});

it.each([
  ['workMin', 1, 120],
  ['breakMin', 1, 60],
  ['longBreakMin', 1, 120],
  ['longEvery', 2, 10],
] as const)('accepts %s from %i to %i', (setting, min, max) => {
  const values = [min - 1, min, max, max + 1].map(value => parseSetting(setting, String(value)));

  expect(values).toEqual([null, min, max, null]);
});

it('returns a whole number in range or null for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.double().map(String)), input => {
      const value = parseSetting('breakMin', input);

      return value === null || (Number.isInteger(value) && value >= 1 && value <= 60);
    }),
  );
});
