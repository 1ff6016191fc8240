import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { REFUSAL_MESSAGE } from '../../dev/mock-relay/faults';
import { getHuePoint, type Point } from '../../src/components/color/wheelGeometry';
import { findPattern } from '../../src/domain/patterns/catalog';
import { MAX_BACKOFF_MS } from '../../src/services/relay/backoff';
import { COMMAND_TIMEOUT_MS } from '../../src/services/relay/commandTracker';
import { getButton, pressButton, typeText } from '../support/actions';
import {
  adjustValue,
  getAdjustable,
  startSliderDrag,
  startWheelDrag,
} from '../support/adjustables';
import { FOREIGN_RUN } from '../support/display';
import { type LedsHarness, openLeds } from '../support/leds';

const GREEN = { h: 120, s: 100, v: 100 };
async function openPatterns(query = ''): Promise<LedsHarness> {
  const app = await openLeds();
  fireEvent.press(screen.getByRole('tab', { name: 'Patterns' }));
  await typeText('Search patterns', query);
  return app;
}

function getPatternRows() {
  return screen.queryAllByLabelText(/, (Police|Running|Pulse|Blink|Rainbow|Other)$/);
}

function getRingPoint(hue: number): Point {
  return getHuePoint(276, 30, hue);
}

async function startForeignRun(app: LedsHarness): Promise<void> {
  app.display.startTimer(FOREIGN_RUN);
  await app.settle();
}

describe('colour', () => {
  it('acceptance check 5: hue 120, saturation 100, value 100 is acked and shown on Home', async () => {
    const app = await openLeds();

    adjustValue('Hue', -9);
    adjustValue('Saturation', 1);
    await app.waitForDebounce();

    expect(app.relay.getPayloads('setSolid').pop()).toEqual(GREEN);
    expect(screen.getByText('Showing on Office')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByText('#00FF00')).toBeOnTheScreen();
  });

  it('sends a colour typed as three hex digits', async () => {
    const app = await openLeds();

    await typeText('Hex colour', '0f0');
    await app.waitForDebounce();

    expect(app.display.getLedColor()).toBe('#00FF00');
  });

  it('sends the colour at which a drag ends', async () => {
    const app = await openLeds();

    const drag = await startWheelDrag(getRingPoint(200));
    await drag.moveTo(getRingPoint(160));
    await drag.moveTo(getRingPoint(120));
    await drag.release();
    await app.waitForDebounce();

    expect(app.display.getState().ledState.h).toBe(120);
  });

  it('does not commit to React for the frames between two reports of a drag', async () => {
    const app = await openLeds();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'requestAnimationFrame', 'setImmediate'] });
    const drag = await startWheelDrag(getRingPoint(0));
    const commitCount = app.getCommitCount();

    for (const hue of range(60)) {
      await drag.moveTo(getRingPoint(hue));
    }
    jest.useRealTimers();

    expect(app.getCommitCount()).toBe(commitCount);
  });

  it('keeps the hue through Off and On', async () => {
    const app = await openLeds();

    await pressButton('Off');
    await app.waitForDebounce();
    expect(app.display.getLedColor()).toBe('#000000');
    await pressButton('On');
    await app.waitForDebounce();

    expect(app.display.getState().ledState).toMatchObject({ h: 210, s: 90, v: 100 });
  });

  it('shows a colour set on the desktop', async () => {
    const app = await openLeds();

    app.display.setSolid(GREEN);
    await app.settle();

    expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue('#00FF00');
  });

  it('follows the desktop again after a drag was interrupted by a tab change', async () => {
    const app = await openLeds();
    await startWheelDrag(getRingPoint(0));
    fireEvent.press(screen.getByRole('tab', { name: 'Patterns' }));
    await app.waitForDebounce();

    app.display.setSolid(GREEN);
    await app.settle();
    fireEvent.press(screen.getByRole('tab', { name: 'Colour' }));

    expect(getAdjustable('Hue')).toHaveAccessibilityValue({ now: 120 });
  });

  it('sends a refused colour again on Retry', async () => {
    const app = await openLeds();
    app.relay.setFaults({ refuse: true });
    await typeText('Hex colour', '0f0');
    await app.waitForDebounce();
    expect(screen.getByText(REFUSAL_MESSAGE)).toBeOnTheScreen();

    app.relay.clearFaults();
    await pressButton('Retry');
    await app.settle();

    expect(app.display.getLedColor()).toBe('#00FF00');
  });
});

describe('patterns', () => {
  it('acceptance check 6: a police pattern becomes the active mode, confirmed by the device', async () => {
    const app = await openPatterns('police');

    await pressButton(/^Police classic/);
    await app.waitForDebounce();

    expect(app.display.getState().activeMode).toBe('pattern');
    expect(app.display.getPatternSteps()).toEqual(findPattern('police-classic')?.steps);
    expect(getButton(/^Police classic/)).toBeSelected();
  });

  it('lists 20 patterns per page', async () => {
    await openPatterns();

    expect(getPatternRows()).toHaveLength(20);
  });

  it('returns to the first page when the filter changes', async () => {
    await openPatterns();
    await pressButton('Next page');

    await typeText('Search patterns', 'e');

    expect(screen.getByText(/^Page 1 of/)).toBeOnTheScreen();
  });

  it('searches regardless of case and accents', async () => {
    await openPatterns('HÉARTBEAT');

    expect(getPatternRows()).toEqual([screen.getByLabelText('Heartbeat, Pulse')]);
  });

  it('combines the category with the search', async () => {
    await openPatterns('comet');

    fireEvent.press(screen.getByRole('radio', { name: 'Rainbow' }));

    expect(getPatternRows()).toEqual([screen.getByLabelText('Rainbow comet, Rainbow')]);
  });

  it('offers all patterns when nothing matches', async () => {
    await openPatterns('zzz');

    await pressButton('Show all patterns');

    expect(getPatternRows()).toHaveLength(20);
  });

  it('offers Retry in the row of a pattern that got no reply', async () => {
    const app = await openPatterns('comet');
    app.relay.setFaults({ silent: ['setPattern'] });
    await pressButton(/^Comet/);
    await app.waitForDebounce();
    await app.advanceTime(COMMAND_TIMEOUT_MS);
    expect(screen.getByLabelText('Comet, No reply')).not.toBeSelected();

    app.relay.clearFaults();
    await app.advanceTime(MAX_BACKOFF_MS);
    await pressButton('Retry');
    await app.waitForDebounce();

    expect(app.display.getState().ledState.patternId).toBe('comet');
  });
});

describe('brightness', () => {
  it('sends only the last of several quick changes', async () => {
    const app = await openLeds();

    adjustValue('Brightness', 3);
    await app.waitForDebounce();

    expect(app.relay.getPayloads('setBrightness')).toEqual([{ target: 'led', value: 85 }]);
  });

  it('is not moved by a stale state while its command is pending', async () => {
    const app = await openLeds();
    app.relay.setFaults({ silent: ['setBrightness'] });
    const drag = startSliderDrag('Brightness');
    await drag.moveTo(20);
    await drag.release();
    await app.waitForDebounce();

    app.display.setBrightness('screen', 10);
    await app.settle();

    expect(getAdjustable('Brightness')).toHaveAccessibilityValue({ now: 20 });
  });

  it('follows a change on the desktop', async () => {
    const app = await openLeds();

    app.display.setBrightness('led', 15);
    await app.settle();

    expect(getAdjustable('Brightness')).toHaveAccessibilityValue({ now: 15 });
  });
});

describe('during a focus timer', () => {
  it('sends no colour when the user keeps the timer', async () => {
    const app = await openLeds();
    await startForeignRun(app);

    await typeText('Hex colour', '0f0');
    await pressButton('Keep timer');
    await app.waitForDebounce();

    expect(app.getSentCommands('setSolid')).toEqual([]);
  });

  it('asks once the drag has ended, then sends its colour', async () => {
    const app = await openLeds();
    await startForeignRun(app);

    const drag = await startWheelDrag(getRingPoint(200));
    await drag.moveTo(getRingPoint(120));
    expect(screen.queryByRole('button', { name: 'Stop timer' })).toBeNull();
    await drag.release();
    await pressButton('Stop timer');
    await app.settle();
    await app.waitForDebounce();

    expect(app.display.getState()).toMatchObject({ timerState: null, ledState: { h: 120 } });
  });
});
