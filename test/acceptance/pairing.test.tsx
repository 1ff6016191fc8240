import { act, screen } from '@testing-library/react-native';

import { REFUSAL_MESSAGE } from '../../dev/mock-relay/faults';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { lightColors } from '../../src/theme/colors';
import { getButton, pressButton, typeText } from '../support/actions';
import { DEVICE_ID, getDisplay } from '../support/display';
import { renderApp, type AppHarness } from '../support/renderApp';

const NOT_FOUND_MESSAGE = 'Device not found — is cloud sync enabled on your PC?';

function renderFreshInstall(): Promise<AppHarness> {
  return renderApp({ pairedDeviceIds: [] });
}

async function submitDeviceId(app: AppHarness, input: string, nickname = ''): Promise<void> {
  await pressButton('Enter ID');
  await typeText('Device ID', input);
  await typeText('Nickname', nickname);
  await pressButton('Add device');
  await app.settle();
}

async function scanCodes(app: AppHarness, texts: string[]): Promise<void> {
  await act(async () => texts.forEach(app.dependencies.qrScanner.scanCode));
  await app.settle();
}

describe('Welcome', () => {
  test('acceptance check 1: a fresh install shows the three setup steps', async () => {
    await renderFreshInstall();

    expect(screen.getByText('Plug in your display')).toBeOnTheScreen();
    expect(screen.getByText('Turn on cloud sync')).toBeOnTheScreen();
    expect(screen.getByText('Add it here')).toBeOnTheScreen();
    expect(screen.queryByText('Devices')).toBeNull();
  });

  test('opens the connection guide', async () => {
    await renderFreshInstall();

    await pressButton('Help');

    expect(screen.getByRole('heading', { name: 'Connection help' })).toBeOnTheScreen();
  });
});

describe('typing an ID', () => {
  test('acceptance check 2: the ID of an online device opens Home with a green dot', async () => {
    const app = await renderFreshInstall();

    await submitDeviceId(app, DEVICE_ID, 'Office');

    expect(screen.getByText('Online')).toBeOnTheScreen();
    expect(screen.getByText('Office')).toBeOnTheScreen();
    expect(screen.getByTestId('presence-dot', { includeHiddenElements: false })).toHaveStyle({
      backgroundColor: lightColors.online,
    });
  });

  test('acceptance check 3: an unknown ID shows the not-found message and stores nothing', async () => {
    const app = await renderFreshInstall();

    await submitDeviceId(app, 'ZZZZ-ZZZZ-ZZZZ');

    expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
    expect(app.dependencies.keyValueStore.entries.size).toBe(0);
  });

  test('the not-found message links to the connection guide', async () => {
    const app = await renderFreshInstall();
    await submitDeviceId(app, 'ZZZZ-ZZZZ-ZZZZ');

    await pressButton('Connection help');

    expect(screen.getByText('The ID isn’t recognised')).toBeOnTheScreen();
  });

  test('the field formats lower case, spaces and dashes', async () => {
    await renderFreshInstall();
    await pressButton('Enter ID');

    await typeText('Device ID', ' 7k2m–9qx4 b81t');

    expect(screen.getByLabelText('Device ID')).toHaveDisplayValue('7K2M-9QX4-B81T');
  });

  test('a short ID names its length and sends nothing', async () => {
    const app = await renderFreshInstall();

    await submitDeviceId(app, '7K2M-9Q');

    expect(screen.getByText('An ID has 12 letters and numbers. This one has 6.')).toBeOnTheScreen();
    expect(app.getSentCommands()).toEqual([]);
  });

  test('a refusal shows the message from the relay', async () => {
    const app = await renderFreshInstall();
    app.relay.setFaults({ refuse: true });

    await submitDeviceId(app, DEVICE_ID);

    expect(screen.getByText(`The connection was refused: ${REFUSAL_MESSAGE}`)).toBeOnTheScreen();
  });

  test('a silent relay is reported after 10 s', async () => {
    const app = await renderFreshInstall();
    app.relay.setFaults({ silent: true });
    await submitDeviceId(app, DEVICE_ID);

    await app.advanceTime(10_000);

    expect(screen.getByText(/There was no reply/)).toBeOnTheScreen();
  });

  test('Retry after a timeout pairs the display', async () => {
    const app = await renderFreshInstall();
    app.relay.setFaults({ silent: true });
    await submitDeviceId(app, DEVICE_ID);
    await app.advanceTime(10_000);
    app.relay.clearFaults();

    await pressButton('Retry');
    await app.settle();

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('no network is reported at once', async () => {
    const app = await renderFreshInstall();
    app.dependencies.networkMonitor.setConnected(false);

    await submitDeviceId(app, DEVICE_ID);

    expect(screen.getByText(/no internet connection/)).toBeOnTheScreen();
  });

  test('a failed write is reported and keeps the typed ID', async () => {
    const app = await renderFreshInstall();
    app.dependencies.keyValueStore.failsWrites = true;

    await submitDeviceId(app, DEVICE_ID);

    expect(screen.getByText(/The display couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Device ID')).toHaveDisplayValue('7K2M-9QX4-B81T');
  });

  test('a device whose PC is off is paired and shown offline', async () => {
    const app = await renderFreshInstall();
    getDisplay(app).setOnline(false);

    await submitDeviceId(app, DEVICE_ID);

    expect(screen.getByText('PC or device offline')).toBeOnTheScreen();
  });

  test('a paired device is still there after a relaunch', async () => {
    const app = await renderFreshInstall();
    await submitDeviceId(app, DEVICE_ID);

    await app.relaunch();

    expect(screen.getByText('My display')).toBeOnTheScreen();
  });

  test('a reply that arrives after Back pairs nothing', async () => {
    const app = await renderFreshInstall();
    app.relay.setFaults({ latencyMs: 2000 });
    await submitDeviceId(app, DEVICE_ID);

    await pressButton('Back');
    await app.advanceTime(5000);

    expect(app.dependencies.keyValueStore.entries.size).toBe(0);
  });
});

describe('scanning', () => {
  test('twenty scanner callbacks send one hello', async () => {
    const app = await renderFreshInstall();
    await pressButton('Scan QR');

    await scanCodes(app, Array(20).fill(DEVICE_ID));

    expect(app.getSentCommands('hello')).toHaveLength(1);
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('a QR code that is not an ID is explained while the camera stays on', async () => {
    const app = await renderFreshInstall();
    await pressButton('Scan QR');

    await scanCodes(app, ['https://example.com/menu']);

    expect(screen.getByText(/That QR code isn’t a device ID/)).toBeOnTheScreen();
    expect(app.dependencies.qrScanner.isActive()).toBe(true);
  });

  test('the camera stops while the app is in the background', async () => {
    const app = await renderFreshInstall();
    await pressButton('Scan QR');

    await app.setForeground(false);

    expect(app.dependencies.qrScanner.isActive()).toBe(false);
  });

  test('another code can be scanned after an unknown one', async () => {
    const app = await renderFreshInstall();
    await pressButton('Scan QR');
    await scanCodes(app, ['ZZZZZZZZZZZZ']);

    await pressButton('Scan again');
    await scanCodes(app, [DEVICE_ID]);

    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('an already paired ID opens that device under its own name', async () => {
    const app = await renderApp({ pairedDeviceIds: [DEVICE_ID, TEST_DEVICE_IDS.nearlyFull] });
    await pressButton('All devices');
    await pressButton('Add device');

    await scanCodes(app, [TEST_DEVICE_IDS.nearlyFull]);

    expect(getButton('Switch device, Home study')).toBeOnTheScreen();
  });

  test('acceptance check 4: a denied camera shows the ID field and a link to Settings', async () => {
    const app = await renderFreshInstall();
    app.dependencies.qrScanner.access = 'denied';

    await pressButton('Scan QR');
    await pressButton('Open Settings');

    expect(screen.getByLabelText('Device ID')).toBeOnTheScreen();
    expect(app.dependencies.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('a failure to open Settings says how to get there', async () => {
    const app = await renderFreshInstall();
    app.dependencies.qrScanner.access = 'denied';
    jest.mocked(app.dependencies.systemSettings.openAppSettings).mockRejectedValue(new Error());
    await pressButton('Scan QR');

    await pressButton('Open Settings');

    expect(screen.getByText(/^Couldn’t open Settings/)).toBeOnTheScreen();
  });

  test('returning from Settings with the camera allowed starts the scanner', async () => {
    const app = await renderFreshInstall();
    app.dependencies.qrScanner.access = 'denied';
    await pressButton('Scan QR');

    await app.setForeground(false);
    app.dependencies.qrScanner.access = 'granted';
    await app.setForeground(true);

    expect(app.dependencies.qrScanner.isActive()).toBe(true);
  });

  test('a phone without a camera gets the ID field and no link to Settings', async () => {
    const app = await renderFreshInstall();
    app.dependencies.qrScanner.access = 'noCamera';

    await pressButton('Scan QR');

    expect(screen.getByLabelText('Device ID')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });

  test('a camera that fails to start falls back to the ID field', async () => {
    const app = await renderFreshInstall();
    await pressButton('Scan QR');

    await act(async () => app.dependencies.qrScanner.failCamera());

    expect(screen.getByText('The camera couldn’t start')).toBeOnTheScreen();
  });
});
