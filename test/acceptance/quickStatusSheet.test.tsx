import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { TEMPLATES } from '../../src/domain/designs/templates';
import { COMMAND_TIMEOUT_MS } from '../../src/services/relay/commandTracker';
import { getButton, pressButton, pressControl, runAccessibilityAction } from '../support/actions';
import { DEVICE_ID, getDisplay, setDisplayOffline } from '../support/display';
import {
  getDisplayedColor,
  waitUntilDisplayed,
  tapStatus,
  longPressStatus,
} from '../support/quickStatus';
import { renderApp, type AppHarness } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

const OTHER_ID = TEST_DEVICE_IDS.firmwareUpdate;
// The fake clock starts at 09:41 UTC.
beforeEach(() => setTimeZone('UTC'));

/** The displayed status repeats its "until" line on its tile, as decoration. */
const queryUntilLine = (text: string | RegExp) => screen.queryByText(text, { hidden: true });

describe('the sheet', () => {
  test('opens on the status whose accessibility action is used', async () => {
    await renderApp();
    await runAccessibilityAction('Lunch', 'longpress');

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
    const display = getDisplay(app);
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

    await setDisplayOffline(app);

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
