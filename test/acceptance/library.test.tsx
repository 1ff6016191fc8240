import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { pressButton, typeText } from '../support/actions';
import {
  createScene,
  DEVICE_ID,
  listLocalFiles,
  storeDesign,
  storeImageElement,
} from '../support/designs';
import { addText, getStoredDesigns, getStoredDraft, waitForEditor } from '../support/editor';
import { createPng } from '../support/images/createImages';
import { decodePng, getPixelColor } from '../support/images/decodeImages';
import { renderApp, type AppHarness } from '../support/renderApp';

const OTHER_ID = TEST_DEVICE_IDS.firmwareUpdate;
const BACKGROUND_COLOR = '#0000FF';
/** One more than a page holds. */
const NUMBERED_NAMES = Array.from({ length: 21 }, (_, index) => `Design ${index + 1}`);

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

function getListedNames(): string[] {
  const pattern = /^More actions for /;
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel.replace(pattern, ''));
}

/** The library lists `names` in the given order. */
async function openLibrary(names: string[], pairedDeviceIds?: string[]): Promise<AppHarness> {
  const app = await renderApp({
    pairedDeviceIds,
    async prepare({ dependencies }) {
      for (const name of [...names].reverse()) {
        dependencies.clock.advance(1);
        await storeDesign(dependencies, name, createScene(BACKGROUND_COLOR));
      }
    },
  });
  await pressButton(/^Editor/);
  return app;
}

async function chooseAction(designName: string, action: string): Promise<void> {
  await pressButton(`More actions for ${designName}`);
  await pressButton(action);
}

async function deleteDesign(designName: string): Promise<void> {
  await chooseAction(designName, 'Delete');
  await pressButton('Delete');
}

async function sendDesign(app: AppHarness): Promise<void> {
  await pressButton('Send to device');
  await screen.findByText(/is on the display$/);
  await app.settle();
}

async function saveAndLeaveEditor(): Promise<void> {
  await pressButton('Save');
  await pressButton('Back');
}

describe('loading', () => {
  test('shows progress until storage answers', async () => {
    await renderApp({
      prepare({ dependencies: { keyValueStore } }) {
        const { getMany } = keyValueStore;
        keyValueStore.getMany = keys =>
          keys.some(key => key.includes('/design/')) ? new Promise(() => {}) : getMany(keys);
        keyValueStore.entries.set(`${DEVICE_ID}/design/slow`, '{}');
      },
    });

    await pressButton(/^Editor/);

    expect(screen.getByText('Loading your designs…')).toBeOnTheScreen();
  });

  test('Retry lists the designs after a failed read', async () => {
    let failsReads = true;
    await renderApp({
      async prepare({ dependencies }) {
        await storeDesign(dependencies, 'Deep work', createScene(BACKGROUND_COLOR));
        const { getMany } = dependencies.keyValueStore;
        dependencies.keyValueStore.getMany = keys =>
          failsReads && keys.some(key => key.includes('/design/'))
            ? Promise.reject(new Error('The read is configured to fail.'))
            : getMany(keys);
      },
    });
    await pressButton(/^Editor/);
    await screen.findByText('Couldn’t load your designs');

    failsReads = false;
    await pressButton('Retry');

    expect(getListedNames()).toEqual(['Deep work']);
  });

  test('a card shows a rendered image of its design', async () => {
    const { fileStore } = (await openLibrary(['Deep work'])).dependencies;

    const { uri } = (await screen.findByTestId('design-thumbnail', { hidden: true })).props.source;

    const bytes = fileStore.files.get(uri.replace(`${fileStore.directoryUri}/`, ''))!;
    expect(getPixelColor(decodePng(bytes), 120, 140)).toBe(BACKGROUND_COLOR);
  });
});

describe('creating', () => {
  test('New design opens a blank design', async () => {
    await openLibrary([]);

    await pressButton('New design');
    await waitForEditor();

    expect(screen.queryByRole('button', { name: /^Text:/ })).toBeNull();
  });

  test('a template from the empty state becomes a listed design', async () => {
    await openLibrary([]);
    await pressButton('Meeting template');
    await waitForEditor();

    await saveAndLeaveEditor();

    expect(getListedNames()).toEqual(['In a meeting']);
  });

  test('the templates stay available once there are designs', async () => {
    await openLibrary(['Deep work']);

    await pressButton('Templates');
    await pressButton('Lunch template');
    await waitForEditor();

    expect(await findButton('Text: LUNCH')).toBeOnTheScreen();
  });

  test('a search does not hide a design that has just been saved', async () => {
    await openLibrary(['Deep work']);
    await typeText('Search designs', 'deep');
    await pressButton('New design');
    await waitForEditor();
    await addText('Hello');

    await saveAndLeaveEditor();

    expect(getListedNames()).toHaveLength(2);
  });

  test('the draft banner resumes changes that were unsaved when the app was killed', async () => {
    const app = await openLibrary([]);
    await pressButton('New design');
    await waitForEditor();
    await addText('Hello');
    await waitFor(() => expect(JSON.stringify(getStoredDraft(app))).toContain('Hello'));
    await app.relaunch();

    await pressButton(/^Editor/);
    await pressButton('Continue editing');
    await waitForEditor();

    expect(await findButton('Text: Hello')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('ignores case, accents and surrounding spaces', async () => {
    await openLibrary(['Café break', 'Deep work']);

    await typeText('Search designs', ' CAFE ');

    expect(getListedNames()).toEqual(['Café break']);
  });

  test('without a match, offers to show every design', async () => {
    await openLibrary(['Café break', 'Deep work']);
    await typeText('Search designs', 'lunch');

    await pressButton('Show all designs');

    expect(getListedNames()).toEqual(['Café break', 'Deep work']);
  });

  test('returns to the first page', async () => {
    await openLibrary(NUMBERED_NAMES);
    await pressButton('Next page');

    await typeText('Search designs', 'design');

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });
});

describe('pages', () => {
  test('the first page holds the 20 newest designs', async () => {
    await openLibrary(NUMBERED_NAMES);

    expect(getListedNames()).toEqual(NUMBERED_NAMES.slice(0, 20));
  });

  test('the next page opens at its top', async () => {
    await openLibrary(NUMBERED_NAMES);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton('Next page');

    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('deleting the last design of a page moves to the previous page', async () => {
    await openLibrary(NUMBERED_NAMES);
    await pressButton('Next page');

    await deleteDesign('Design 21');

    expect(getListedNames()).toEqual(NUMBERED_NAMES.slice(0, 20));
  });

  test('duplicating on a later page reveals the duplicate', async () => {
    await openLibrary(NUMBERED_NAMES);
    await pressButton('Next page');

    await chooseAction('Design 21', 'Duplicate');

    expect(getListedNames()[0]).toBe('Design 21 copy');
  });
});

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
        await storeDesign(dependencies, 'Photo', createScene(BACKGROUND_COLOR, [image]));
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
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Green' })));
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Deep work, pinned');

    await waitFor(() => expect(app.relay.getDisplay(DEVICE_ID).getLedColor()).toBe('#00FF00'));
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

    const { bytes } = app.relay.getDisplay(DEVICE_ID).getDisplayedFile()!;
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

    app.relay.getDisplay(DEVICE_ID).setOnline(false);
    await app.settle();

    expect(screen.getAllByRole('button', { disabled: true })).toEqual([
      getButton('Send to device'),
    ]);
  });

  test('is disabled during a firmware update', async () => {
    const app = await renderApp({
      pairedDeviceIds: [OTHER_ID],
      async prepare({ dependencies }) {
        await storeDesign(dependencies, 'Deep work', createScene(BACKGROUND_COLOR), OTHER_ID);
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
