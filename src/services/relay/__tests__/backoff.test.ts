import fc from 'fast-check';

import { getBackoffDelayMs } from '../backoff';

test('every delay is between 0.5 s and 15 s', () => {
  fc.assert(
    fc.property(
      fc.nat(5000),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (failureCount, fraction) => {
        const delayMs = getBackoffDelayMs(failureCount, fraction);
        return delayMs >= 500 && delayMs <= 15_000;
      },
    ),
  );
});

test('the upper bound doubles with each failure', () => {
  expect([1, 2, 3].map(failureCount => getBackoffDelayMs(failureCount, 1))).toEqual([
    1000, 2000, 4000,
  ]);
});
