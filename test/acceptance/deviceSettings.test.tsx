import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import packageManifest from '../../package.json';
import { findButton, getButton, pressButton } from '../support/actions';
import { adjustValue } from '../support/adjustables';
import type { HarnessOptions } from '../support/harness';
import { renderApp, type AppHarness } from '../support/renderApp';

const {
  normal: NORMAL_ID,
  nearlyFull: NEARLY_FULL_ID,
  firmwareUpdate: OUTDATED_ID,
} = TEST_DEVICE_IDS;
const UPDATE_DURATION_MS = 13_000;
const UPDATE_FAILED_MESSAGE = 'Update failed, device keeps old firmware';

async function openDeviceScreen(
  deviceId: string,
  prepare?: HarnessOptions['prepare'],
): Promise<AppHarness> {
  const app = await renderApp({ pairedDeviceIds: [deviceId], prepare });
  await pressButton(/^Device/);
  return app;
}

async function deleteFile(app: AppHarness, name: string): Promise<void> {
  await pressButton(`Delete ${name}`);
  await pressButton('Delete');
  await app.settle();
}

async function startUpdate(app: AppHarness): Promise<void> {
  await pressButton('Update firmware');
  await pressButton('Update');
  await app.settle();
}

function getStoragePercent(): number {
  return screen.getByRole('progressbar', { name: 'Storage used' }).props['aria-valuenow'];
}

function getBrightnessSlider() {
  return screen.getByRole('adjustable', { name: 'Screen brightness' });
}

describe('details', () => {
  test('shows the firmware version, the serial and the ID', async () => {
    const app = await openDeviceScreen(NORMAL_ID);

    expect(screen.getByText('Firmware 1.10.0')).toBeOnTheScreen();
    expect(screen.getByText(app.relay.getDisplay(NORMAL_ID).getState().serial)).toBeOnTheScreen();
    expect(screen.getByText('7K2M-9QX4-B81T')).toBeOnTheScreen();
  });

  test('leaving the screen sends a screen brightness that is still debounced', async () => {
    const app = await openDeviceScreen(NORMAL_ID);

    adjustValue('Screen brightness', 1);
    fireEvent.press(getButton('Back'));
    await app.settle();

    expect(app.relay.getDisplay(NORMAL_ID).getState().screenBrightness).toBe(85);
  });

  test('Remove device returns to Welcome', async () => {
    await openDeviceScreen(NORMAL_ID);

    await pressButton('Remove device');
    await pressButton('Remove');

    expect(await findButton('Scan QR')).toBeOnTheScreen();
  });

  test('About shows the app version and the privacy statement', async () => {
    await openDeviceScreen(NORMAL_ID);

    await pressButton(/^About Glowsign/);

    expect(screen.getByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
    expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
  });

  test('a licence opens with its full text', async () => {
    await openDeviceScreen(NORMAL_ID);
    await pressButton(/^About Glowsign/);

    await pressButton('Open-source licences');
    await pressButton(/^Geist/);

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('acceptance check 11: deleting a file lowers the storage bar after the listFiles refresh', async () => {
    const app = await openDeviceScreen(NEARLY_FULL_ID);
    const percentBefore = getStoragePercent();

    await deleteFile(app, 'backup.bin');

    const types = app.getSentCommands().map(({ type }) => type);
    expect(types.slice(types.indexOf('deleteFile'))).toContain('listFiles');
    expect(getStoragePercent()).toBeLessThan(percentBefore);
    expect(screen.queryByText('backup.bin')).toBeNull();
  });

  test('marks the displayed file', async () => {
    await openDeviceScreen(NORMAL_ID);

    expect(screen.getAllByText(/on display$/)).toHaveLength(1);
  });

  test('warns that deleting the displayed file blanks the screen', async () => {
    await openDeviceScreen(NORMAL_ID);

    await pressButton('Delete sunset.png');

    expect(screen.getByText(/the screen will go blank/)).toBeOnTheScreen();
  });

  test('a refused deletion can be retried', async () => {
    const app = await openDeviceScreen(NORMAL_ID);
    app.relay.setFaults({ refuse: ['deleteFile'] });
    await deleteFile(app, 'on-air.gif');

    app.relay.clearFaults();
    await pressButton('Retry');
    await app.settle();

    expect(app.relay.getDisplay(NORMAL_ID).getFile('on-air.gif')).toBeUndefined();
  });

  test('a failed listing can be retried', async () => {
    const app = await openDeviceScreen(NORMAL_ID, ({ relay }) =>
      relay.setFaults({ refuse: ['listFiles'] }),
    );

    app.relay.clearFaults();
    await pressButton('Retry');
    await app.settle();

    expect(screen.getByText('on-air.gif')).toBeOnTheScreen();
  });

  test('more than 20 files are split into pages', async () => {
    await openDeviceScreen(OUTDATED_ID, ({ relay }) => {
      for (let index = 0; index < 20; index += 1) {
        relay
          .getDisplay(OUTDATED_ID)
          .addFile({ name: `${index}.bin`, kind: 'other', bytes: Buffer.alloc(1) });
      }
    });

    await pressButton('Next page');

    expect(screen.getAllByRole('button', { name: /^Delete / })).toHaveLength(1);
  });

  test('pull to refresh requests the state and the files', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);
    const commandCount = app.getSentCommands().length;

    await act(async () => {
      void screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    });
    await app.settle();

    const types = app
      .getSentCommands()
      .slice(commandCount)
      .map(({ type }) => type);
    expect(types).toEqual(['getInfo', 'listFiles']);
  });
});

describe('firmware', () => {
  test('no update is offered for the latest version', async () => {
    await openDeviceScreen(NORMAL_ID);

    expect(screen.queryByRole('button', { name: 'Update firmware' })).toBeNull();
  });

  test('shows the progress and locks the controls', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);

    await startUpdate(app);
    await app.advanceTime(3000);

    expect(screen.getByRole('progressbar', { name: 'Firmware update' })).toHaveAccessibilityValue({
      now: 30,
    });
    expect(getBrightnessSlider()).toBeDisabled();
  });

  test('locks the controls on the other screens of the device', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);
    await startUpdate(app);

    await pressButton('Back');
    await pressButton(/^LEDs/);

    expect(screen.getByRole('adjustable', { name: 'Brightness' })).toBeDisabled();
  });

  test('succeeds across the restart of the device', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);

    await startUpdate(app);
    await app.advanceTime(UPDATE_DURATION_MS);

    expect(screen.getByText('Updated to 1.10.0')).toBeOnTheScreen();
    expect(getBrightnessSlider()).toBeEnabled();
  });

  test('stays locked after an app restart', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);
    await startUpdate(app);

    await app.relaunch({ downtimeMs: 2000 });
    await pressButton(/^Device/);

    expect(getBrightnessSlider()).toBeDisabled();
  });

  test('100% followed by the old version is a failure', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);
    app.relay.getDisplay(OUTDATED_ID).setFirmwareOutcome('oldVersion');

    await startUpdate(app);
    await app.advanceTime(UPDATE_DURATION_MS);

    expect(screen.getByText(UPDATE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('a stalled update fails and unlocks after 120 s', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);
    app.relay.getDisplay(OUTDATED_ID).setFirmwareOutcome('stall');

    await startUpdate(app);
    await app.advanceTime(4000 + 120_000);

    expect(screen.getByText(UPDATE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getBrightnessSlider()).toBeEnabled();
  });

  test('Retry after a failed update installs the new version', async () => {
    const app = await openDeviceScreen(OUTDATED_ID);
    const display = app.relay.getDisplay(OUTDATED_ID);
    display.setFirmwareOutcome('failedEvent');
    await startUpdate(app);
    await app.advanceTime(UPDATE_DURATION_MS);

    display.setFirmwareOutcome('success');
    await pressButton('Retry');
    await app.advanceTime(UPDATE_DURATION_MS);

    expect(screen.getByText('Firmware 1.10.0')).toBeOnTheScreen();
  });
});
