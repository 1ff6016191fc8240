import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { TEMPLATES } from '../../src/domain/designs/templates';
import { pressButton } from '../support/actions';
import { createScene, DEVICE_ID, storeDesign } from '../support/designs';
import { decodePng, getPixelColor } from '../support/images/decodeImages';
import { renderApp, type AppHarness } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

const OTHER_ID = TEST_DEVICE_IDS.firmwareUpdate;
const BUILT_IN_NAMES = ['Busy', 'Free', 'Meeting', 'Back soon', 'Lunch'];
const COMMAND_TIMEOUT_MS = 10_000;

const getButton = (name: string) => screen.getByRole('button', { name });

// The fake clock starts at 09:41 UTC.
beforeEach(() => setTimeZone('UTC'));

function getDisplayedColor({ relay }: AppHarness, deviceId: string = DEVICE_ID): string | null {
  return getPixelColor(decodePng(relay.getDisplay(deviceId).getDisplayedFile()!.bytes), 2, 2);
}

async function waitUntilDisplayed(app: AppHarness, name: string): Promise<void> {
  await screen.findByRole('button', { name, selected: true, busy: false });
  await app.settle();
}

async function tapStatus(app: AppHarness, name: string): Promise<void> {
  await pressButton(name);
  await waitUntilDisplayed(app, name);
}

async function longPressStatus(name: string): Promise<void> {
  await act(async () => fireEvent(getButton(name), 'longPress'));
}

async function pressControl(role: 'radio' | 'switch', name: string): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** The displayed status repeats its "until" line on its tile, as decoration. */
const queryUntilLine = (text: string | RegExp) => screen.queryByText(text, { hidden: true });

describe('one tap', () => {
  test('sets the screen and the LEDs', async () => {
    const app = await renderApp();

    await tapStatus(app, 'Meeting');

    expect(getDisplayedColor(app)).toBe(TEMPLATES.meeting.backgroundColor);
    expect(app.relay.getDisplay(DEVICE_ID).getLedColor()).toBe(TEMPLATES.meeting.ledColor);
  });

  test('marks only the status that is on the display', async () => {
    const app = await renderApp();
    await tapStatus(app, 'Busy');

    await tapStatus(app, 'Free');

    expect(screen.getAllByRole('button', { selected: true })).toEqual([getButton('Free')]);
  });

  test('the mark goes when the desktop app shows something else', async () => {
    const app = await renderApp();
    await tapStatus(app, 'Busy');

    app.relay.getDisplay(DEVICE_ID).showFile('sunset.png');
    await app.settle();

    expect(getButton('Busy')).not.toBeSelected();
  });

  test('the tile is busy, and not marked, before any reply', async () => {
    const app = await renderApp();
    app.relay.setFaults({ silent: true });

    await pressButton('Lunch');

    expect(getButton('Lunch')).toBeBusy();
    expect(getButton('Lunch')).not.toBeSelected();
  });

  test('Retry sends a refused status', async () => {
    const app = await renderApp();
    app.relay.setFaults({ refuse: ['showFile'] });
    await pressButton('Busy');
    await screen.findByText('Couldn’t send “Busy”');

    app.relay.clearFaults();
    await pressButton('Retry');

    await waitUntilDisplayed(app, 'Busy');
    expect(getDisplayedColor(app)).toBe(TEMPLATES.busy.backgroundColor);
  });

  test('every control is disabled offline', async () => {
    const app = await renderApp();

    app.relay.getDisplay(DEVICE_ID).setOnline(false);
    await app.settle();

    [...BUILT_IN_NAMES, 'Set a time'].forEach(name => expect(getButton(name)).toBeDisabled());
  });
});

describe('the sheet', () => {
  test('opens on the status whose accessibility action is used', async () => {
    await renderApp();
    const event = { nativeEvent: { actionName: 'longpress' } };

    await act(async () => fireEvent(getButton('Lunch'), 'accessibilityAction', event));

    expect(screen.getByRole('radio', { name: 'Lunch' })).toBeChecked();
  });

  test('opens from Set a time on the status that is on the display', async () => {
    await tapStatus(await renderApp(), 'Meeting');

    await pressButton('Set a time');

    expect(screen.getByRole('radio', { name: 'Meeting' })).toBeChecked();
  });

  test.each([
    ['15 min', 'until 09:56'],
    ['30 min', 'until 10:11'],
    ['60 min', 'until 10:41'],
  ])('%s adds "%s"', async (option, expectedLine) => {
    const app = await renderApp();
    await longPressStatus('Meeting');

    await pressControl('radio', option);
    await pressButton('Show on device');

    await waitUntilDisplayed(app, 'Meeting');
    expect(queryUntilLine(expectedLine)).not.toBeNull();
  });

  test('sends the status that was selected in it', async () => {
    const app = await renderApp();
    await pressButton('Set a time');

    await pressControl('radio', 'Lunch');
    await pressButton('Show on device');

    await waitUntilDisplayed(app, 'Lunch');
    expect(getDisplayedColor(app)).toBe(TEMPLATES.lunch.backgroundColor);
  });

  test('No time adds no line', async () => {
    const app = await renderApp();
    await longPressStatus('Meeting');

    await pressControl('radio', 'No time');
    await pressButton('Show on device');

    await waitUntilDisplayed(app, 'Meeting');
    expect(queryUntilLine(/^until /)).toBeNull();
  });

  test('says that a chosen time earlier than now is tomorrow', async () => {
    const app = await renderApp();
    await longPressStatus('Back soon');
    await pressControl('radio', 'Choose time');

    await pressButton(/^Time,/);
    act(() => app.dependencies.dateTimePicker.pickValue(new Date('2027-01-11T08:30Z')));

    expect(screen.getByText(/“until 08:30”, which is tomorrow/)).toBeOnTheScreen();
  });

  test('a timed file replaces the previous timed file', async () => {
    const app = await renderApp();
    const display = app.relay.getDisplay(DEVICE_ID);
    const initialFileCount = display.getFiles().length;

    for (const name of ['Meeting', 'Lunch']) {
      await longPressStatus(name);
      await pressButton('Show on device');
      await waitUntilDisplayed(app, name);
    }

    await waitFor(() => expect(display.getFiles()).toHaveLength(initialFileCount + 1));
  });

  test('cannot send once the device has gone offline', async () => {
    const app = await renderApp();
    await longPressStatus('Busy');

    app.relay.getDisplay(DEVICE_ID).setOnline(false);
    await app.settle();

    expect(getButton('Show on device')).toBeDisabled();
  });
});

describe('All online displays', () => {
  async function selectAllDisplays(): Promise<AppHarness> {
    const app = await renderApp({ pairedDeviceIds: [DEVICE_ID, OTHER_ID] });
    await longPressStatus('Busy');
    await pressControl('switch', 'All online displays');
    return app;
  }

  async function waitForSuccessCount(app: AppHarness, count: number): Promise<void> {
    await waitFor(() => expect(screen.queryAllByText('On display').length).toBe(count));
    await app.settle();
  }

  test('is absent with one device', async () => {
    await renderApp();

    await longPressStatus('Busy');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('shows the status on each of them', async () => {
    const app = await selectAllDisplays();

    await pressButton('Show on 2 displays');

    await waitForSuccessCount(app, 2);
    expect(getDisplayedColor(app, DEVICE_ID)).toBe(TEMPLATES.busy.backgroundColor);
    expect(getDisplayedColor(app, OTHER_ID)).toBe(TEMPLATES.busy.backgroundColor);
  });

  test('sends nothing to an offline device', async () => {
    const app = await selectAllDisplays();
    app.relay.getDisplay(OTHER_ID).setOnline(false);
    await app.settle();

    await pressButton('Show on 1 display');

    await waitForSuccessCount(app, 1);
    expect(app.relay.getPayloads('uploadFile', OTHER_ID)).toEqual([]);
  });

  test('Retry sends again to the failed device only', async () => {
    const app = await selectAllDisplays();
    const otherDisplay = app.relay.getDisplay(OTHER_ID);
    const { storageUsed, storageTotal } = otherDisplay.getState();
    otherDisplay.setStorageTotal(storageUsed);
    await app.settle();
    await pressButton('Show on 2 displays');
    await waitForSuccessCount(app, 1);
    await screen.findByText(/^It needs/);
    otherDisplay.setStorageTotal(storageTotal);
    await app.settle();

    await pressButton('Retry');

    await waitForSuccessCount(app, 2);
    expect(app.relay.getPayloads('showFile', DEVICE_ID)).toHaveLength(1);
  });

  test('a failure after the results were closed is still reported', async () => {
    const app = await selectAllDisplays();
    app.relay.setFaults({ silent: ['showFile'] });
    await pressButton('Show on 2 displays');
    await waitFor(() => expect(app.getSentCommands('showFile')).toHaveLength(2));
    await pressButton('Done');

    await app.advanceTime(COMMAND_TIMEOUT_MS);

    expect(await screen.findByText(/^Couldn’t set the status on /)).toBeOnTheScreen();
  });
});

describe('a pinned design', () => {
  const BACKGROUND_COLOR = '#0000FF';

  async function launchWithPin(): Promise<AppHarness> {
    const app = await renderApp({
      async prepare({ dependencies }) {
        await storeDesign(dependencies, 'Deep work', createScene(BACKGROUND_COLOR));
      },
    });
    await pressButton(/^Editor/);
    await pressButton('More actions for Deep work');
    await pressButton('Pin to Home');
    await pressControl('radio', 'Red');
    await pressButton('Pin to Home');
    await app.relaunch();
    return app;
  }

  test('follows the built-in statuses', async () => {
    await launchWithPin();

    const tiles = screen.getAllByRole('button').filter(({ props }) => props.accessibilityActions);

    const names = tiles.map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual([...BUILT_IN_NAMES, 'Deep work, pinned']);
  });

  test('sets its screen and its LED colour', async () => {
    const app = await launchWithPin();

    await tapStatus(app, 'Deep work, pinned');

    expect(getDisplayedColor(app)).toBe(BACKGROUND_COLOR);
    expect(app.relay.getDisplay(DEVICE_ID).getLedColor()).toBe('#FF0000');
  });

  test('can be unpinned from the sheet', async () => {
    await launchWithPin();
    await longPressStatus('Deep work, pinned');

    await pressButton('Unpin from Home');

    expect(screen.getByText('Unpinned “Deep work” from Home')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Deep work, pinned' })).toBeNull();
  });
});
