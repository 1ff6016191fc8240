import { screen, waitFor } from '@testing-library/react-native';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { findButton, getButton, pressButton, pressControl, typeText } from '../support/actions';
import {
  createColorScene,
  listLocalFiles,
  storeDesign,
  storeImageElement,
} from '../support/designs';
import { DEVICE_ID, getDisplay, setDisplayOffline } from '../support/display';
import { addText, getStoredDesigns, waitForEditor } from '../support/editor';
import { createPng } from '../support/images/createImages';
import { decodePng, getPixelColor } from '../support/images/decodeImages';
import {
  BACKGROUND_COLOR,
  getListedNames,
  openLibrary,
  chooseAction,
  deleteDesign,
  saveAndLeaveEditor,
} from '../support/library';
import { renderApp, type AppHarness } from '../support/renderApp';

const OTHER_ID = TEST_DEVICE_IDS.firmwareUpdate;
async function sendDesign(app: AppHarness): Promise<void> {
  await pressButton('Send to device');
  await screen.findByText(/is on the display$/);
  await app.settle();
}

describe('actions', () => {
  test('a new name is listed', async () => {
    await openLibrary(['Deep work']);
    await chooseAction('Deep work', 'Rename');

    await typeText('Name', '  Writing ');
    await pressButton('Save');

    expect(getListedNames()).toEqual(['Writing']);
  });

  test('a blank name is refused', async () => {
    await openLibrary(['Deep work']);
    await chooseAction('Deep work', 'Rename');

    await typeText('Name', '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name for this design.')).toBeOnTheScreen();
  });

  test('cancelling the confirmation keeps the design', async () => {
    await openLibrary(['Deep work']);
    await chooseAction('Deep work', 'Delete');

    await pressButton('Cancel');

    expect(getListedNames()).toEqual(['Deep work']);
  });

  test('a deletion that cannot be stored shows no success', async () => {
    const app = await openLibrary(['Deep work']);
    app.dependencies.keyValueStore.failsWrites = true;

    await deleteDesign('Deep work');

    expect(getListedNames()).toEqual(['Deep work']);
    expect(screen.queryByText(/^Deleted/)).toBeNull();
  });

  test('an image file is deleted with the last design that uses it', async () => {
    const app = await renderApp({
      async prepare({ dependencies }) {
        const png = createPng({ width: 8, height: 8, color: '#FF0000' });
        const image = await storeImageElement(dependencies, png);
        await storeDesign(dependencies, 'Photo', createColorScene(BACKGROUND_COLOR, [image]));
      },
    });
    await pressButton(/^Editor/);
    await chooseAction('Photo', 'Duplicate');

    await deleteDesign('Photo');
    await app.advanceTime(5_000);
    expect(listLocalFiles(app, 'source-')).toHaveLength(1);

    await deleteDesign('Photo copy');
    await waitFor(() => expect(listLocalFiles(app, 'source-')).toEqual([]));
  });

  test('Copy to stores the design for the other device too', async () => {
    const app = await openLibrary(['Deep work'], [DEVICE_ID, OTHER_ID]);
    await chooseAction('Deep work', 'Copy to');

    await pressButton(/^Home study/);

    expect(getStoredDesigns(app)).toMatchObject([
      { name: 'Deep work', deviceId: DEVICE_ID },
      { name: 'Deep work', deviceId: OTHER_ID },
    ]);
  });

  test('Copy to is absent with one device', async () => {
    await openLibrary(['Deep work']);

    await pressButton('More actions for Deep work');

    expect(screen.queryByRole('button', { name: 'Copy to' })).toBeNull();
  });
});

describe('pinning', () => {
  async function pinDesign(): Promise<AppHarness> {
    const app = await openLibrary(['Deep work']);
    await chooseAction('Deep work', 'Pin to Home');
    await pressButton('Pin to Home');
    return app;
  }

  test('a pinned design is marked', async () => {
    await pinDesign();

    expect(getButton('Deep work, Pinned')).toBeOnTheScreen();
  });

  test('a changed colour is the one that Home sends', async () => {
    const app = await pinDesign();
    await chooseAction('Deep work', 'Change LED colour');
    await pressControl('radio', 'Green');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Deep work, pinned');

    await waitFor(() => expect(getDisplay(app).getLedColor()).toBe('#00FF00'));
    await app.settle();
  });

  test('an unpinned design leaves Home', async () => {
    await pinDesign();

    await chooseAction('Deep work', 'Unpin from Home');
    await pressButton('Back');

    await findButton('Busy');
    expect(screen.queryByRole('button', { name: 'Deep work, pinned' })).toBeNull();
  });
});

describe('Send to device', () => {
  test('shows the design on the display', async () => {
    const app = await openLibrary(['Deep work']);

    await sendDesign(app);

    const { bytes } = getDisplay(app).getDisplayedFile()!;
    expect(getPixelColor(decodePng(bytes), 120, 140)).toBe(BACKGROUND_COLOR);
  });

  test('marks the design that is on the display', async () => {
    await sendDesign(await openLibrary(['Deep work']));

    expect(getButton('Deep work, On display')).toBeOnTheScreen();
  });

  test('marks the design as out of date once it has been edited', async () => {
    await sendDesign(await openLibrary(['Deep work']));
    await pressButton('Deep work, On display');
    await waitForEditor();
    await addText('Hello');

    await saveAndLeaveEditor();

    expect(getButton('Deep work, Out of date on the display')).toBeOnTheScreen();
  });

  test('shows the progress card while the display has not replied', async () => {
    const app = await openLibrary(['Deep work']);
    app.relay.setFaults({ silent: ['uploadFile'] });

    await pressButton('Send to device');

    await screen.findByText('Uploading…');
    expect(getButton('Send to device')).toBeBusy();
  });

  test('Retry sends a refused design', async () => {
    const app = await openLibrary(['Deep work']);
    app.relay.setFaults({ refuse: ['showFile'] });
    await pressButton('Send to device');
    await screen.findByText('Couldn’t send “Deep work”');

    app.relay.clearFaults();
    await pressButton('Retry');

    expect(await findButton('Deep work, On display')).toBeOnTheScreen();
    await app.settle();
  });

  test('is the only action that is disabled offline', async () => {
    const app = await openLibrary(['Deep work']);

    await setDisplayOffline(app);

    expect(screen.getAllByRole('button', { disabled: true })).toEqual([
      getButton('Send to device'),
    ]);
  });

  test('is disabled during a firmware update', async () => {
    const app = await renderApp({
      pairedDeviceIds: [OTHER_ID],
      async prepare({ dependencies }) {
        await storeDesign(dependencies, 'Deep work', createColorScene(BACKGROUND_COLOR), OTHER_ID);
      },
    });
    await pressButton(/^Device/);
    await pressButton('Update firmware');
    await pressButton('Update');
    await app.settle();

    await pressButton('Back');
    await pressButton(/^Editor/);

    expect(getButton('Send to device')).toBeDisabled();
  });
});
