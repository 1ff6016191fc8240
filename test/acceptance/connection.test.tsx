import { act, screen } from '@testing-library/react-native';
import { MAX_BACKOFF_MS } from '../../src/services/relay/backoff';
import { getButton, pressButton, typeText } from '../support/actions';
import { adjustValue, getAdjustable } from '../support/adjustables';
import { DEVICE_ID, getDisplay, setDisplayOffline } from '../support/display';
import { openLeds } from '../support/leds';
import { type AppHarness, renderApp } from '../support/renderApp';

const OFFLINE_BANNER = 'PC or device offline';

describe('availability', () => {
  test('a launch shows no banner while the first reply is pending', async () => {
    await renderApp({ prepare: ({ relay }) => relay.setFaults({ latencyMs: 2000 }) });

    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  test('a stopped relay shows Reconnecting until 60 s have passed', async () => {
    const app = await renderApp();

    await app.relay.stop();
    await app.advanceTime(59_000);

    expect(screen.getAllByText('Reconnecting…')).not.toHaveLength(0);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('acceptance check 10: 60 s after the relay stops, the banner shows and the slider is disabled', async () => {
    const app = await renderApp();
    await pressButton(/^Device/);

    await app.relay.stop();
    await app.advanceTime(60_000);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: 'Screen brightness' })).toBeDisabled();
  });

  test('the banner disappears when the relay restarts', async () => {
    const app = await renderApp();
    await app.relay.stop();
    await app.advanceTime(60_000);

    await app.relay.restart();
    await app.advanceTime(MAX_BACKOFF_MS);

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('an offline event names the desktop app as the cause', async () => {
    const app = await renderApp();

    await setDisplayOffline(app);

    expect(screen.getByText('Check that the desktop app is running.')).toBeOnTheScreen();
  });

  test('a lost network names the phone as the cause', async () => {
    const app = await renderApp();

    await act(async () => app.dependencies.networkMonitor.setConnected(false));

    expect(screen.getByText('This phone has no internet connection.')).toBeOnTheScreen();
  });

  test('Home tells how long ago an offline device was seen', async () => {
    const app = await renderApp();

    getDisplay(app).setOnline(false);
    await app.advanceTime(4 * 60_000);

    expect(screen.getByText('Last seen 4 minutes ago')).toBeOnTheScreen();
  });

  test('the banner opens the connection guide', async () => {
    await renderApp({ prepare: ({ relay }) => relay.getDisplay(DEVICE_ID).setOnline(false) });

    await pressButton('Help');

    expect(screen.getByRole('heading', { name: 'Connection help' })).toBeOnTheScreen();
  });
});

const ADJUSTABLE_NAMES = ['Hue', 'Saturation', 'Value', 'Brightness'];

async function stopRelay(app: AppHarness): Promise<void> {
  await act(() => app.relay.stop());
  await app.settle();
}

async function restartRelay(app: AppHarness): Promise<void> {
  await act(() => app.relay.restart());
  await app.advanceTime(MAX_BACKOFF_MS);
}

describe('the LEDs screen', () => {
  it('acceptance check 10: shows the offline banner and disabled sliders after 60 s', async () => {
    const app = await openLeds();

    await stopRelay(app);
    await app.advanceTime(60_000);

    expect(screen.getByText('PC or device offline')).toBeOnTheScreen();
    ADJUSTABLE_NAMES.forEach(name => expect(getAdjustable(name)).toBeDisabled());
  });

  it('recovers the controls in place when the relay restarts', async () => {
    const app = await openLeds();
    await stopRelay(app);
    expect(getAdjustable('Brightness')).toBeDisabled();

    await restartRelay(app);
    adjustValue('Brightness', 1);
    await app.waitForDebounce();

    expect(app.display.getState().ledBrightness).toBe(75);
  });

  it('does not replay an unanswered change after a reconnect', async () => {
    const app = await openLeds();
    app.relay.setFaults({ silent: ['setSolid'] });
    await typeText('Hex colour', '0f0');
    await app.waitForDebounce();
    await stopRelay(app);

    app.relay.clearFaults();
    await restartRelay(app);
    await app.waitForDebounce();

    expect(app.getSentCommands('setSolid')).toHaveLength(1);
    expect(getButton('Retry')).toBeEnabled();
  });
});
