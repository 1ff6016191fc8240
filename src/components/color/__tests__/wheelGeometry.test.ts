import { colord } from 'colord';
import fc from 'fast-check';

import { formatHsv } from '../formatHsv';
import { createWheelGeometry, findRegion, getHuePoint, pickColor } from '../wheelGeometry';

const geometry = createWheelGeometry(276);
const hues = fc.integer({ min: 0, max: 359 });
const percents = fc.integer({ min: 0, max: 100 });
const RED = { h: 0, s: 100, v: 100 };

describe('wheel geometry', () => {
  it('picks the hue at which the thumb is drawn', () => {
    fc.assert(
      fc.property(hues, hue => {
        const point = getHuePoint(geometry.size, geometry.ringThickness, hue);

        expect(findRegion(geometry, point)).toBe('ring');
        expect(pickColor(geometry, 'ring', point, RED).h).toBe(hue);
      }),
    );
  });

  it('clamps a drag that leaves the square', () => {
    expect(pickColor(geometry, 'square', { x: 900, y: 900 }, RED)).toEqual({ h: 0, s: 100, v: 0 });
  });

  it('grabs the square at the overhang of its corner thumb', () => {
    const corner = geometry.squareOffset - 4;

    expect(findRegion(geometry, { x: corner, y: corner })).toBe('square');
  });

  it('leaves the corners outside the ring to the scroll view', () => {
    expect(findRegion(geometry, { x: 5, y: 5 })).toBeNull();
  });
});

describe('formatHsv', () => {
  it('agrees with colord to within rounding', () => {
    fc.assert(
      fc.property(fc.record({ h: hues, s: percents, v: percents }), ({ h, s, v }) => {
        const actual = colord(formatHsv({ h, s, v })).toRgb();
        const expected = colord({ h, s, v }).toRgb();

        for (const channel of ['r', 'g', 'b'] as const) {
          expect(Math.abs(actual[channel] - expected[channel])).toBeLessThanOrEqual(1);
        }
      }),
    );
  });
});
