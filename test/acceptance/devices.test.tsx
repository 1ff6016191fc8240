import { screen } from '@testing-library/react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import {
  findButton,
  getButton,
  pressButton,
  pressControl,
  runAccessibilityAction,
  typeText,
} from '../support/actions';
import { renderApp, type AppHarness } from '../support/renderApp';

const { normal: OFFICE_ID, nearlyFull: STUDY_ID } = TEST_DEVICE_IDS;
const TWO_DEVICES = { pairedDeviceIds: [OFFICE_ID, STUDY_ID] };

async function runCardAction(name: RegExp, actionName: 'rename' | 'remove'): Promise<void> {
  await pressButton('All devices');
  await runAccessibilityAction(name, actionName);
}

async function switchToStudy(): Promise<void> {
  await pressButton(/^Switch device/);
  await pressControl('radio', /^Home study/);
}

function getStoredKeys(app: AppHarness, deviceId: string): string[] {
  return [...app.dependencies.keyValueStore.entries]
    .filter(entry => entry.join().includes(deviceId))
    .map(([key]) => key);
}

describe('Device List', () => {
  test('shows the online state of each device', async () => {
    await renderApp({
      ...TWO_DEVICES,
      prepare: ({ relay }) => relay.getDisplay(STUDY_ID).setOnline(false),
    });

    await pressButton('All devices');

    expect(getButton(/^Office, Online/)).toBeOnTheScreen();
    expect(getButton(/^Home study, Offline/)).toBeOnTheScreen();
  });

  test('a new nickname survives a relaunch', async () => {
    const app = await renderApp();
    await runCardAction(/^Office/, 'rename');

    await typeText('Nickname', '  Büro 🖥️ ');
    await pressButton('Save');
    await app.relaunch();

    expect(getButton('Switch device, Büro 🖥️')).toBeOnTheScreen();
  });

  test('a rename that cannot be stored is reported and undone', async () => {
    const app = await renderApp();
    await runCardAction(/^Office/, 'rename');
    app.dependencies.keyValueStore.failsWrites = true;

    await typeText('Nickname', 'Lab');
    await pressButton('Save');

    expect(await screen.findByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(getButton(/^Office/)).toBeOnTheScreen();
  });

  test('acceptance check 12: removing the only device deletes its records and shows Welcome', async () => {
    const app = await renderApp();
    await runCardAction(/^Office/, 'remove');

    await pressButton('Remove');
    await app.settle();

    expect(await findButton('Scan QR')).toBeOnTheScreen();
    expect(getStoredKeys(app, OFFICE_ID)).toEqual([]);
  });

  test('cancelling the confirmation keeps the device', async () => {
    const app = await renderApp();
    await runCardAction(/^Office/, 'remove');

    await pressButton('Cancel');

    expect(getStoredKeys(app, OFFICE_ID)).toContain(`${OFFICE_ID}/device`);
  });

  test('removing one device keeps the other', async () => {
    const app = await renderApp(TWO_DEVICES);
    await runCardAction(/^Office/, 'remove');

    await pressButton('Remove');
    await app.relaunch();

    expect(getButton('Switch device, Home study')).toBeOnTheScreen();
  });
});

describe('several devices', () => {
  test('the app opens on the last used device', async () => {
    const app = await renderApp(TWO_DEVICES);
    await switchToStudy();

    await app.relaunch();

    expect(getButton('Switch device, Home study')).toBeOnTheScreen();
  });

  test('a state of one device does not appear on the other', async () => {
    const app = await renderApp(TWO_DEVICES);
    await switchToStudy();

    app.relay.getDisplay(STUDY_ID).setSolid({ h: 240, s: 100, v: 100 });
    app.relay.getDisplay(OFFICE_ID).setSolid({ h: 120, s: 100, v: 100 });
    await app.settle();

    expect(screen.getByText('#0000FF')).toBeOnTheScreen();
    expect(screen.queryByText('#00FF00')).toBeNull();
  });

  test('a header names the device that its screen controls', async () => {
    await renderApp(TWO_DEVICES);
    await switchToStudy();

    await pressButton(/^LEDs/);

    expect(screen.getByText('Home study')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('a corrupt device record is reported and the other device opens', async () => {
    await renderApp({
      ...TWO_DEVICES,
      prepare({ dependencies }) {
        dependencies.keyValueStore.entries.set(`${OFFICE_ID}/device`, '{"schemaVersion":1,"da');
      },
    });

    expect(await screen.findByText(/1 saved item couldn’t be opened/)).toBeOnTheScreen();
    expect(getButton('Switch device, Home study')).toBeOnTheScreen();
  });

  test('after a crash, Restart opens the same device', async () => {
    // React reports the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp({
      prepare({ dependencies }) {
        jest.spyOn(dependencies.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O'));
      },
    });

    await pressButton('Restart');
    await app.settle();
    consoleError.mockRestore();

    expect(await findButton('Switch device, Office')).toBeOnTheScreen();
  });
});
