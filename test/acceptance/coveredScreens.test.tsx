import { screen } from '@testing-library/react-native';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { getButton, pressButton } from '../support/actions';
import { startSliderDrag } from '../support/adjustables';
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

describe('timers', () => {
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

    expect(getButton(/^Focus Timer.*24:50/)).toBeOnTheScreen();
  });
});

describe('a slider drag', () => {
  function getLedsTileLabel(): string {
    return screen.getByText(/^Solid · \d+%$/, { includeHiddenElements: true }).props.children;
  }

  beforeEach(async () => {
    await renderApp();
    await pressButton(/^LEDs/);
  });

  test('Home does not re-render while a slider above it is dragged', async () => {
    await startSliderDrag('Brightness').moveTo(20);

    expect(getLedsTileLabel()).toBe('Solid · 70%');
  });

  test('Home shows the new value as soon as the drag ends', async () => {
    const drag = startSliderDrag('Brightness');
    await drag.moveTo(20);
    await drag.release();

    expect(getLedsTileLabel()).toBe('Solid · 20%');
  });
});
