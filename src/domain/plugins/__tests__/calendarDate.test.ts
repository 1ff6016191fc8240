import fc from 'fast-check';

import { setTimeZone } from '../../../../test/support/timeZone';
import { countDaysSince, formatDate, formatCalendarDate, getLocalNoon } from '../calendarDate';

describe('countDaysSince', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-11T23:59:00-08:00', 1],
    ['America/Los_Angeles', '2027-01-12T00:00:00-08:00', 2],
    ['Pacific/Auckland', '2027-01-11T23:59:00+13:00', 1],
    ['Pacific/Auckland', '2027-01-12T00:00:00+13:00', 2],
  ])('advances at local midnight in %s (%s)', (timeZone, instant, expectedCount) => {
    setTimeZone(timeZone);
    expect(countDaysSince('2027-01-10', Date.parse(instant))).toBe(expectedCount);
  });

  it('counts the 23-hour day on which daylight saving starts', () => {
    setTimeZone('America/Los_Angeles');
    expect(countDaysSince('2027-03-14', Date.parse('2027-03-15T00:00:00-07:00'))).toBe(1);
  });

  it('does not count the 25-hour day on which daylight saving ends until it is over', () => {
    setTimeZone('America/Los_Angeles');
    expect(countDaysSince('2027-11-07', Date.parse('2027-11-07T23:30:00-08:00'))).toBe(0);
  });

  it('counts a leap day', () => {
    expect(countDaysSince('2028-02-28', getLocalNoon('2028-03-01'))).toBe(2);
  });

  it('is negative for a future date', () => {
    expect(countDaysSince('2027-01-12', getLocalNoon('2027-01-11'))).toBe(-1);
  });
});

describe('getLocalNoon', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
    'keeps every date in %s',
    timeZone => {
      setTimeZone(timeZone);
      const dates = fc
        .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
        .map(date => date.toISOString().slice(0, 10));
      fc.assert(fc.property(dates, date => formatCalendarDate(getLocalNoon(date)) === date));
    },
  );
});

describe('formatDate', () => {
  it('shows the date in the time zone of the phone', () => {
    setTimeZone('Pacific/Auckland');
    expect(formatDate(Date.parse('2027-01-22T14:00:00Z'))).toBe('23 Jan 2027');
  });
});
