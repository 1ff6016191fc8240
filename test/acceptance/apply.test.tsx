import { screen, waitFor } from '@testing-library/react-native';
import { findButton, pressButton, runAccessibilityAction } from '../support/actions';
import {
  createNoisePng,
  listDeviceFiles,
  listLocalFiles,
  setFreeStorage,
} from '../support/designs';
import { FOREIGN_RUN, getDisplay, getDisplayedBytes } from '../support/display';
import {
  addImage,
  addText,
  applyDesign,
  getStoredDesigns,
  renderEditorWithText,
  APPLIED_MESSAGE,
} from '../support/editor';
import { createAnimatedGif } from '../support/images/createImages';
import type { AppHarness } from '../support/renderApp';

const GIF = createAnimatedGif(['#FF0000', '#00FF00']);
async function addFirstImage(app: AppHarness, bytes: Buffer): Promise<void> {
  await addImage(app, bytes);
  await waitFor(() => expect(listLocalFiles(app, 'source-')).toHaveLength(1));
  await app.settle();
}

describe('progress', () => {
  async function startSlowUpload(): Promise<AppHarness> {
    const app = await renderEditorWithText();
    await addFirstImage(app, createNoisePng());
    await pressButton('Fill screen');
    app.relay.setFaults({ latencyMs: 100 });
    await pressButton('Apply');
    await screen.findByText('Uploading…');
    return app;
  }

  test('follows the acknowledged chunks', async () => {
    const app = await startSlowUpload();
    const getPercent = () =>
      screen.getByRole('progressbar', { name: 'Sending progress' }).props['aria-valuenow'];
    const initialPercent = getPercent();

    await app.advanceTime(100);

    expect(getPercent()).toBeGreaterThan(initialPercent);
    expect(getPercent()).toBeLessThan(100);
  });

  test('Cancel leaves the display as it was', async () => {
    const app = await startSlowUpload();

    await pressButton('Cancel');
    await app.advanceTime(1_000);

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(getDisplay(app).getDisplayedFile()?.name).toBe('sunset.png');
  });

  test('success waits for the reply to showFile', async () => {
    const app = await renderEditorWithText();
    app.relay.setFaults({ dropReply: ['showFile'] });

    await pressButton('Apply');
    await screen.findByText('Almost there…');
    await app.advanceTime(10_000);

    expect(screen.getByText('No reply from the display')).toBeOnTheScreen();
    expect(screen.queryByText(APPLIED_MESSAGE)).toBeNull();
  });

  test('success mentions a reduced frame rate', async () => {
    const app = await renderEditorWithText();
    const colors = Array.from({ length: 70 }, (_, index) => (index % 2 ? '#FF0000' : '#00FF00'));
    await addFirstImage(app, createAnimatedGif(colors, { delayMs: 70, width: 80 }));
    await addImage(app, createAnimatedGif(colors, { delayMs: 50 }));
    await waitFor(() => expect(listLocalFiles(app, 'source-')).toHaveLength(2));

    await pressButton('Apply');

    expect(await screen.findByText(/with fewer frames/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('a refusal names the sizes and opens Device storage', async () => {
    const app = await renderEditorWithText();
    await setFreeStorage(app, 512);

    await pressButton('Apply');

    await screen.findByRole('heading', { name: 'Not enough storage' });
    expect(screen.getByText(/It needs \d+ KB, and the display has 512 B free/)).toBeOnTheScreen();
    await pressButton('Open Device storage');
    expect(await screen.findByText('fonts.bin')).toBeOnTheScreen();
  });

  describe('with room for one revision only', () => {
    async function applySecondRevision(): Promise<AppHarness> {
      const app = await renderEditorWithText();
      await applyDesign(app);
      await addText('Hi');
      await setFreeStorage(app, Math.floor(getDisplayedBytes(app).length / 2));
      await pressButton('Apply');
      await screen.findByRole('heading', { name: 'Replace the previous version?' });
      return app;
    }

    test('Replace swaps the file on the display', async () => {
      const app = await applySecondRevision();
      const previousName = getDisplay(app).getDisplayedFile()!.name;

      await pressButton('Replace');
      await app.settle();

      expect(listDeviceFiles(app, previousName)).toEqual([]);
      expect(getDisplay(app).getDisplayedFile()).toBeDefined();
    });

    test('Cancel deletes nothing', async () => {
      const app = await applySecondRevision();

      await pressButton('Cancel');
      await app.settle();

      expect(app.getSentCommands('deleteFile')).toEqual([]);
    });
  });
});

test('a failed LED restore is shown, and Retry restores the colour', async () => {
  const app = await renderEditorWithText();
  const expectedColor = getDisplay(app).getLedColor();
  app.relay.setFaults({ refuse: ['setSolid'] });
  await pressButton('Apply');
  await screen.findByText('The LEDs didn’t come back on');
  app.relay.clearFaults();

  await pressButton('Retry');
  await screen.findByText(APPLIED_MESSAGE);

  expect(getDisplay(app).getLedColor()).toBe(expectedColor);
});

test('Apply during a focus timer sends nothing when the timer is kept', async () => {
  const app = await renderEditorWithText();
  getDisplay(app).startTimer(FOREIGN_RUN);
  await app.settle();

  await pressButton('Apply');
  await pressButton('Keep timer');
  await app.settle();

  expect(app.getSentCommands('uploadFile')).toEqual([]);
});

test('acceptance check 12: removing the device deletes its designs and every image file', async () => {
  const app = await renderEditorWithText();
  await addFirstImage(app, GIF);
  await applyDesign(app);
  await app.relaunch();
  await pressButton('All devices');
  await runAccessibilityAction(/^Office/, 'remove');

  await pressButton('Remove');

  await findButton('Scan QR');
  await waitFor(() => expect(listLocalFiles(app)).toEqual([]));
  expect(getStoredDesigns(app)).toEqual([]);
});
