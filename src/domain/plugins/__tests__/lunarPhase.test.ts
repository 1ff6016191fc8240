import { setTimeZone } from '../../../../test/support/timeZone';
import { HOUR_MS } from '../../duration';
import { getElongation, getLunarPhase } from '../lunarPhase';

/**
 * From the US Naval Observatory's "Phases of the Moon", in UTC, as republished in
 * https://github.com/cosinekitty/astronomy/blob/d7e9133/generate/moonphase/moonphases.txt
 */
const NEW_MOONS = [
  '2000-01-06T18:14Z',
  '2010-07-11T19:40Z',
  '2020-06-21T06:41Z',
  '2020-12-14T16:16Z',
  '2030-03-04T06:34Z',
  '2030-09-27T09:54Z',
  '2040-05-11T03:28Z',
  '2050-11-14T13:41Z',
];
const FULL_MOONS = [
  '1990-12-31T18:35Z',
  '2000-01-21T04:40Z',
  '2010-12-21T08:13Z',
  '2020-04-08T02:35Z',
  '2020-10-31T14:49Z',
  '2030-06-15T18:41Z',
  '2040-11-18T19:06Z',
  '2050-05-06T22:26Z',
];

describe('getElongation', () => {
  it.each(NEW_MOONS)('passes 0° within an hour of the new moon at %s', instant => {
    expect(getElongation(Date.parse(instant) - HOUR_MS)).toBeGreaterThan(358);
    expect(getElongation(Date.parse(instant) + HOUR_MS)).toBeLessThan(2);
  });

  it.each(FULL_MOONS)('passes 180° within an hour of the full moon at %s', instant => {
    expect(getElongation(Date.parse(instant) - HOUR_MS)).toBeLessThan(180);
    expect(getElongation(Date.parse(instant) + HOUR_MS)).toBeGreaterThan(180);
  });
});

describe('getLunarPhase', () => {
  // The same source has the quarters at 2030-03-12T08:47Z and 2030-03-26T09:51Z.
  it.each([
    ['2030-03-04', 'newMoon'],
    ['2030-03-05', 'waxingCrescent'],
    ['2030-03-12', 'firstQuarter'],
    ['2030-03-18', 'waxingGibbous'],
    ['2030-03-19', 'fullMoon'],
    ['2030-03-20', 'waningGibbous'],
    ['2030-03-26', 'lastQuarter'],
    ['2030-04-01', 'waningCrescent'],
  ])('names %s %s', (date, expectedName) => {
    setTimeZone('UTC');
    expect(getLunarPhase(Date.parse(`${date}T12:00Z`)).name).toBe(expectedName);
  });

  it.each([
    ['America/Los_Angeles', '2020-04-07T09:00-07:00'],
    ['Pacific/Auckland', '2020-11-01T23:00+13:00'],
  ])('names the full moon on its local date in %s', (timeZone, instant) => {
    setTimeZone(timeZone);
    expect(getLunarPhase(Date.parse(instant)).name).toBe('fullMoon');
  });

  it.each([
    ['2030-03-04T06:34Z', 0],
    ['2030-03-12T08:47Z', 0.5],
    ['2030-03-19T17:56Z', 1],
  ])('at %s lights %d of the disc', (instant, expectedIllumination) => {
    expect(getLunarPhase(Date.parse(instant)).illumination).toBeCloseTo(expectedIllumination, 2);
  });

  it.each([
    ['2030-03-12T08:47Z', true],
    ['2030-03-26T09:51Z', false],
  ])('at %s reports isWaxing %s', (instant, isWaxing) => {
    expect(getLunarPhase(Date.parse(instant)).isWaxing).toBe(isWaxing);
  });
});
