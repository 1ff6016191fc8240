import { setTimeZone } from '../../../../test/support/timeZone';
import { getHandAngles } from '../clockHands';

it('points the hands at the local time', () => {
  setTimeZone('America/Los_Angeles');
  expect(getHandAngles(Date.parse('2027-01-11T15:30:00-08:00'))).toEqual({
    hour: 105,
    minute: 180,
    second: 0,
  });
});

it('moves the minute hand with the seconds', () => {
  expect(getHandAngles(new Date(2027, 0, 11, 12, 0, 30).getTime())).toMatchObject({
    minute: 3,
    second: 180,
  });
});
