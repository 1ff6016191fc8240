import { setTimeZone } from '../../../../../../test/support/timeZone';
import { getUntilTime } from '../untilTime';

function getChosenTime(chosen: string, current: string): Date {
  const choice = { option: 'chosen', chosenTime: Date.parse(chosen) } as const;
  return new Date(getUntilTime(choice, Date.parse(current))!);
}

test.each([
  ['later today is today', '2027-01-11T14:00', '2027-01-11T09:41', '2027-01-11T14:00'],
  ['earlier today is tomorrow', '2027-01-11T08:00', '2027-01-11T09:41', '2027-01-12T08:00'],
  ['in this minute is tomorrow', '2027-01-11T09:41', '2027-01-11T09:41:30', '2027-01-12T09:41'],
  ['with another date ignores it', '2027-01-12T23:30', '2027-01-11T23:00', '2027-01-11T23:30'],
])('a chosen time %s', (_name, chosen, current, expected) => {
  expect(getChosenTime(chosen, current)).toEqual(new Date(expected));
});

test('a chosen time keeps its time of day across a daylight saving change', () => {
  setTimeZone('Europe/London');

  const untilTime = getChosenTime('2027-03-27T09:00Z', '2027-03-27T17:00Z');

  expect(untilTime).toEqual(new Date('2027-03-28T09:00+01:00'));
});
