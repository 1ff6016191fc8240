import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { createSolidSteps } from '../../src/domain/patterns/ledSteps';
import { findButton, getButton, pressButton, pressControl, typeText } from '../support/actions';
import { adjustValue } from '../support/adjustables';
import { setFreeStorage } from '../support/designs';
import { DEVICE_ID, FOREIGN_RUN, getDisplay } from '../support/display';
import { renderApp, type AppHarness } from '../support/renderApp';

describe('a notification that is tapped while a sheet is open', () => {
  async function tapNotificationAboveSheet(): Promise<AppHarness> {
    const app = await renderApp();
    await pressButton(/^Plugins/);
    await pressButton(/^Weather/);
    await act(async () => app.dependencies.notifier.pressNotification(DEVICE_ID));
    return app;
  }

  test('shows the timer instead of the sheet', async () => {
    await tapNotificationAboveSheet();

    expect(getButton('Start')).toBeOnTheScreen();
  });

  test('returns to the sheet on Back', async () => {
    await tapNotificationAboveSheet();

    await pressButton('Back');

    expect(await findButton('Show on device')).toBeOnTheScreen();
  });
});

test('a hue chosen after a design was shown over a pattern lights the LEDs', async () => {
  const app = await renderApp();
  const display = getDisplay(app);
  display.showFile('sunset.png');
  display.setPattern('desktopPattern', [...createSolidSteps('#FF0000')], true);
  await app.settle();
  await pressButton(/^LEDs/);
  fireEvent.press(screen.getByRole('tab', { name: 'Colour' }));

  adjustValue('Hue', 1);
  await app.waitForDebounce();

  expect(display.getState().ledState).toMatchObject({ mode: 'solid', v: 100 });
});

test('a status that arrives under a timer is not reported as on the display', async () => {
  const app = await renderApp();
  app.relay.setFaults({ latencyMs: 100 });
  await pressButton('Busy');
  await waitFor(() => expect(app.getSentCommands('uploadFile')).toHaveLength(1));

  getDisplay(app).startTimer(FOREIGN_RUN);
  await app.advanceTime(1_000);

  expect(await screen.findByText('“Busy” will show when the timer ends')).toBeOnTheScreen();
});

test('Retry in the results for all displays offers to replace the previous timed file', async () => {
  const app = await renderApp({ pairedDeviceIds: [DEVICE_ID, TEST_DEVICE_IDS.firmwareUpdate] });
  async function sendToAllDisplays(): Promise<void> {
    await pressButton('Set a time');
    await pressControl('switch', 'All online displays');
    await pressButton('Show on 2 displays');
  }
  const waitForBothDisplays = () =>
    waitFor(() => expect(screen.queryAllByText('On display').length).toBe(2));
  await sendToAllDisplays();
  await waitForBothDisplays();
  await pressButton('Done');
  await setFreeStorage(app, 2_000);
  await app.advanceTime(60_000);
  await sendToAllDisplays();

  await pressButton('Retry');
  await pressButton('Replace');

  await waitForBothDisplays();
});

test('Home lists the files of its device when it opens', async () => {
  const app = await renderApp();

  expect(app.getSentCommands('listFiles')).toMatchObject([{ deviceId: DEVICE_ID }]);
});

describe('a device that has never reported a state', () => {
  async function pairWhileOffline(): Promise<AppHarness> {
    const app = await renderApp({ pairedDeviceIds: [] });
    getDisplay(app).setOnline(false);
    await pressButton('Enter ID');
    await typeText('Device ID', DEVICE_ID);
    await pressButton('Add device');
    await app.settle();
    return app;
  }

  test.each(['LEDs', 'Focus Timer', 'Plugins', 'Device'])('opens %s offline', async tile => {
    await pairWhileOffline();

    await pressButton(new RegExp(`^${tile}(,|$)`));

    expect(screen.getByRole('heading', { name: tile })).toBeOnTheScreen();
    expect(screen.getByText('PC or device offline')).toBeOnTheScreen();
  });

  test('lists its files in place once it is online', async () => {
    const app = await pairWhileOffline();
    await pressButton(/^Device(,|$)/);

    getDisplay(app).setOnline(true);
    await app.settle();

    expect(getButton('Delete fonts.bin')).toBeEnabled();
  });
});
