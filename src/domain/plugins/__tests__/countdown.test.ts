import { setTimeZone } from '../../../../test/support/timeZone';
import { getDefaultTarget, getRemainingTime } from '../countdown';

const NOW = Date.parse('2027-01-11T09:41:51Z');

describe('getRemainingTime', () => {
  it.each([
    ['2028-01-23T14:00:00Z', { unit: 'days', value: 377, clockText: '04:18:09' }],
    ['2027-01-12T09:41:51Z', { unit: 'days', value: 1, clockText: '00:00:00' }],
    ['2027-01-12T09:41:50Z', { unit: 'hours', value: 23, clockText: '23:59:59' }],
    ['2027-01-11T10:00:00Z', { unit: 'minutes', value: 18, clockText: '00:18:09' }],
    ['2027-01-11T09:41:51.001Z', { unit: 'seconds', value: 1, clockText: '00:00:01' }],
  ])('counts down to %s', (target, expected) => {
    expect(getRemainingTime(target, NOW)).toEqual(expected);
  });

  it.each(['2027-01-11T09:41:51Z', '2026-01-01T00:00:00Z'])('is null for %s', target => {
    expect(getRemainingTime(target, NOW)).toBeNull();
  });

  it('counts elapsed time across the start of daylight saving', () => {
    setTimeZone('America/Los_Angeles');
    const noonBefore = new Date(2027, 2, 13, 12).getTime();
    const noonAfter = new Date(2027, 2, 14, 12).toISOString();
    expect(getRemainingTime(noonAfter, noonBefore)?.clockText).toBe('23:00:00');
  });
});

describe('getDefaultTarget', () => {
  it('is local noon a week ahead', () => {
    setTimeZone('Pacific/Auckland');
    expect(getDefaultTarget(NOW)).toBe('2027-01-17T23:00:00.000Z');
  });
});
