import { screen } from '@testing-library/react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { pressButton } from '../support/actions';
import { type AppHarness, renderApp } from '../support/renderApp';

/** Shorter than the relay's heartbeat interval, so that no state causes a render. */
const IDLE_SECOND_COUNT = 10;
const IDLE_DURATION_MS = IDLE_SECOND_COUNT * 1000;

async function countIdleCommits(app: AppHarness): Promise<number> {
  await app.settle();
  const initialCount = app.getCommitCount();
  await app.advanceTime(IDLE_DURATION_MS);
  return app.getCommitCount() - initialCount;
}

function renderAnalogClock(): Promise<AppHarness> {
  return renderApp({
    prepare: ({ relay }) =>
      relay.getDisplay(TEST_DEVICE_IDS.normal).showPlugin('clockAnalog', { format24: true }),
  });
}

async function coverHomeDuringTimer(): Promise<AppHarness> {
  const app = await renderApp();
  await pressButton(/^Focus Timer/);
  await pressButton('Start');
  await app.settle();
  await pressButton('Back');
  await pressButton(/^LEDs/);
  return app;
}

test('a clock on the visible screen renders each second', async () => {
  const app = await renderAnalogClock();

  expect(await countIdleCommits(app)).toBeGreaterThanOrEqual(IDLE_SECOND_COUNT);
});

test('a clock on a covered screen does not render each second', async () => {
  const app = await renderAnalogClock();

  await pressButton(/^LEDs/);

  expect(await countIdleCommits(app)).toBeLessThan(IDLE_SECOND_COUNT);
});

test('a countdown on a covered screen does not render each second', async () => {
  const app = await coverHomeDuringTimer();

  expect(await countIdleCommits(app)).toBeLessThan(IDLE_SECOND_COUNT);
});

test('a countdown is current when its screen is uncovered', async () => {
  const app = await coverHomeDuringTimer();
  await app.advanceTime(IDLE_DURATION_MS);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Focus Timer.*24:50/ })).toBeOnTheScreen();
});
