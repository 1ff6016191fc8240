import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { findButton, pressButton, typeText } from '../support/actions';
import { createColorScene, readLocalFile, storeDesign } from '../support/designs';
import { DEVICE_ID } from '../support/display';
import { addText, getStoredDraft, waitForEditor } from '../support/editor';
import { decodePng, getPixelColor } from '../support/images/decodeImages';
import {
  BACKGROUND_COLOR,
  getListedNames,
  openLibrary,
  chooseAction,
  deleteDesign,
  saveAndLeaveEditor,
} from '../support/library';
import { renderApp } from '../support/renderApp';

/** One more than a page holds. */
const NUMBERED_NAMES = Array.from({ length: 21 }, (_, index) => `Design ${index + 1}`);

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
        await storeDesign(dependencies, 'Deep work', createColorScene(BACKGROUND_COLOR));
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
    const app = await openLibrary(['Deep work']);

    const { uri } = (await screen.findByTestId('design-thumbnail', { hidden: true })).props.source;

    const bytes = readLocalFile(app, uri)!;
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
