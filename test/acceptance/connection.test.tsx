import { act, screen } from '@testing-library/react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { MAX_BACKOFF_MS } from '../../src/services/relay/backoff';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

const DEVICE_ID = TEST_DEVICE_IDS.normal;
const OFFLINE_BANNER = 'PC or device offline';

describe('availability', () => {
  test('a launch shows no banner while the first reply is on its way', async () => {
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

  test('check 10: 60 s after the relay stops, the banner shows and the slider is disabled', async () => {
    const app = await renderApp();
    await pressButton(/^Device/);

    await app.relay.stop();
    await app.advanceTime(60_000);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: 'Screen brightness' })).toBeDisabled();
  });

  test('the banner goes when the relay is back', async () => {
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

    app.relay.getDisplay(DEVICE_ID).setOnline(false);
    await app.settle();

    expect(screen.getByText('Check that the desktop app is running.')).toBeOnTheScreen();
  });

  test('a lost network names the phone as the cause', async () => {
    const app = await renderApp();

    await act(async () => app.dependencies.networkMonitor.setConnected(false));

    expect(screen.getByText('This phone has no internet connection.')).toBeOnTheScreen();
  });

  test('Home tells how long ago an offline device was seen', async () => {
    const app = await renderApp();

    app.relay.getDisplay(DEVICE_ID).setOnline(false);
    await app.advanceTime(4 * 60_000);

    expect(screen.getByText('Last seen 4 minutes ago')).toBeOnTheScreen();
  });

  test('the banner opens the connection guide', async () => {
    await renderApp({ prepare: ({ relay }) => relay.getDisplay(DEVICE_ID).setOnline(false) });

    await pressButton('Help');

    expect(screen.getByRole('heading', { name: 'Connection help' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('shows a colour that was chosen on the desktop', async () => {
    const app = await renderApp();

    app.relay.getDisplay(DEVICE_ID).setSolid({ h: 0, s: 100, v: 100 });
    await app.settle();

    expect(screen.getByText('#FF0000')).toBeOnTheScreen();
    expect(screen.getByText('Solid colour')).toBeOnTheScreen();
  });

  test('does not re-render for a state that changes nothing', async () => {
    const app = await renderApp();
    await app.advanceTime(20_000);
    const commitCount = app.getCommitCount();

    await app.advanceTime(3 * 60_000);

    expect(app.getCommitCount()).toBe(commitCount);
  });
});
