import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { findButton, getButton, pressButton } from '../support/actions';
import { readLocalFile } from '../support/designs';
import { getDisplay, getDisplayedBytes, setDisplayOffline } from '../support/display';
import {
  addImage,
  addText,
  dragOnCanvas,
  getStoredDesigns,
  getStoredDraft,
  pressNewDesign,
  renderEditor,
  renderEditorWithText,
  saveElements,
  waitForEditor,
} from '../support/editor';
import { createAnimatedGif } from '../support/images/createImages';
import { decodeGif, findColorBounds } from '../support/images/decodeImages';
import type { AppHarness } from '../support/renderApp';

const CENTER = { x: 120, y: 140 };
const RED = '#FF0000';
const GREEN = '#00FF00';
const SMALL_GIF = createAnimatedGif([RED, GREEN], { width: 64, height: 64 });
const WRITE_FAILURE_MESSAGE = /Couldn’t save to this phone/;

function expectEditorClosed(): Promise<void> {
  return waitFor(() => expect(screen.queryByRole('button', { name: 'Add text' })).toBeNull());
}

describe('acceptance check 7: text and a GIF, dragged and applied', () => {
  async function applyTextAndGif(app: AppHarness): Promise<void> {
    await addText('Hi');
    await dragOnCanvas(CENTER, { x: 120, y: 50 });
    await addImage(app, SMALL_GIF);
    await findButton('GIF');
    await dragOnCanvas(CENTER, { x: 60, y: 200 });
    await pressButton('Apply');
    await screen.findByText('“Untitled design” is on the display');
    await app.settle();
  }

  it('shows both on the display where they were dropped', async () => {
    const app = await renderEditor();
    await applyTextAndGif(app);

    const { frames } = decodeGif(getDisplayedBytes(app));
    expect(findColorBounds(frames[0]!, RED)).toMatchObject({ left: 28, top: 168 });
    expect(findColorBounds(frames[1]!, GREEN)).toMatchObject({ left: 28, top: 168 });
    expect(findColorBounds(frames[0]!, '#FFFFFF')?.bottom).toBeLessThan(70);
  });

  it('shows the design in the preview on Home', async () => {
    const app = await renderEditor();
    await applyTextAndGif(app);
    await pressButton('Back');
    await expectEditorClosed();
    await pressButton('Back');

    const { uri } = (await screen.findByTestId('screen-image')).props.source;

    expect(readLocalFile(app, uri)).toEqual(getDisplay(app).getDisplayedFile()?.bytes);
  });

  it('leaves the LED colour as it was', async () => {
    const app = await renderEditor();
    const ledColor = getDisplay(app).getLedColor();
    await applyTextAndGif(app);

    expect(getDisplay(app).getLedColor()).toBe(ledColor);
  });
});

describe('Apply', () => {
  it('shows its progress until the display replies', async () => {
    const app = await renderEditorWithText();
    app.relay.setFaults({ silent: ['uploadFile'] });
    await pressButton('Apply');

    expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  });

  it('succeeds on Retry after a refusal', async () => {
    const app = await renderEditorWithText();
    app.relay.setFaults({ refuse: ['showFile'] });
    await pressButton('Apply');
    await screen.findByText('Couldn’t send “Untitled design”');
    app.relay.clearFaults();
    await pressButton('Retry');

    expect(await screen.findByText('“Untitled design” is on the display')).toBeOnTheScreen();
  });

  it('reports a failure that happens while the user is editing again', async () => {
    const app = await renderEditorWithText();
    app.relay.setFaults({ silent: ['uploadFile'] });
    await pressButton('Apply');
    await screen.findByText('Uploading…');
    await addText('More');
    await app.advanceTime(10_000);

    expect(screen.getByText('Couldn’t send “Untitled design”')).toBeOnTheScreen();
  });

  it('sends nothing when the design cannot be saved', async () => {
    const app = await renderEditorWithText();
    app.dependencies.keyValueStore.failsWrites = true;
    await pressButton('Apply');
    await app.settle();

    expect(app.getSentCommands('uploadFile')).toEqual([]);
  });
});

describe('offline', () => {
  async function renderOfflineEditor(): Promise<AppHarness> {
    const app = await renderEditor();
    await setDisplayOffline(app);
    return app;
  }

  it('disables Apply and says why', async () => {
    await renderOfflineEditor();

    expect(getButton('Apply')).toBeDisabled();
    expect(screen.getByText('PC or device offline')).toBeOnTheScreen();
  });

  it('still edits and saves', async () => {
    const app = await renderOfflineEditor();
    await addText('Away');

    expect(await saveElements(app)).toMatchObject([{ text: 'Away' }]);
  });
});

describe('leaving', () => {
  it('does not ask when nothing has changed', async () => {
    await renderEditor();
    await pressButton('Back');

    await expectEditorClosed();
  });

  it('stays on Keep editing', async () => {
    await renderEditorWithText();
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getButton('Text: Hello')).toBeOnTheScreen();
  });

  it('stores the design on Save', async () => {
    const app = await renderEditorWithText();
    await pressButton('Back');
    await pressButton('Save');

    await expectEditorClosed();
    expect(getStoredDesigns(app)).toMatchObject([{ elements: [{ text: 'Hello' }] }]);
  });

  it('keeps neither a design nor a draft on Discard', async () => {
    const app = await renderEditorWithText();
    await pressButton('Back');
    await pressButton('Discard');

    await expectEditorClosed();
    expect([getStoredDesigns(app), getStoredDraft(app)]).toEqual([[], undefined]);
  });

  it('stays open, and says so, when the save fails', async () => {
    const app = await renderEditorWithText();
    app.dependencies.keyValueStore.failsWrites = true;
    await pressButton('Back');
    await pressButton('Save');

    expect(await screen.findByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Text: Hello')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('asks on the Android back button', async () => {
      await renderEditorWithText();
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
    });
  }
});

describe('after the app was killed with unsaved changes', () => {
  async function killWhileEditing(): Promise<AppHarness> {
    const app = await renderEditorWithText('Half done');
    await app.setForeground(false);
    // No write succeeds while the app is torn down, as none would run in a killed process.
    app.dependencies.keyValueStore.failsWrites = true;
    await app.relaunch();
    app.dependencies.keyValueStore.failsWrites = false;
    await app.setForeground(true);
    return app;
  }

  it('resumes the draft from the library', async () => {
    await killWhileEditing();
    await pressButton(/^Editor/);
    await pressButton('Continue editing');
    await waitForEditor();

    expect(getButton('Text: Half done')).toBeOnTheScreen();
  });

  it('offers the draft before starting another design', async () => {
    await killWhileEditing();
    await pressNewDesign();
    await pressButton('Continue editing');
    await waitForEditor();

    expect(getButton('Text: Half done')).toBeOnTheScreen();
  });

  it('keeps the draft when the question is cancelled', async () => {
    const app = await killWhileEditing();
    await pressNewDesign();
    await pressButton('Cancel');

    expect(getStoredDraft(app)?.scene.elements).toMatchObject([{ text: 'Half done' }]);
  });
});
