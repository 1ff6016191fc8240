import { startRun } from '../runTransitions';
import { DEFAULT_TIMER_CONFIG } from '../timerConfig';
import { formatCountdown, getRoundProgress, getTimerView } from '../timerView';

it.each([
  [0, '00:00'],
  [299, '04:59'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [7200, '2:00:00'],
])('formats %i seconds as %s', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});

it.each([
  [5, 0.2],
  [27, 1],
  [35, 1.2],
  [120, 4],
  [130, 0],
])('after %i minutes, the round progress is %d', (minutes, expected) => {
  const candidates = [startRun('run', DEFAULT_TIMER_CONFIG, 0)];

  const view = getTimerView({ candidates, foreignRun: null }, minutes * 60_000);

  expect(getRoundProgress(view)).toBeCloseTo(expected);
});

it('holds a foreign countdown at zero until the next report', () => {
  const foreignRun = {
    runId: 'other',
    phase: 'work',
    color: '#FF0000',
    remainingSec: 10,
    reportTime: 0,
  } as const;

  expect(getTimerView({ candidates: [], foreignRun }, 60_000)?.remainingSec).toBe(0);
});
