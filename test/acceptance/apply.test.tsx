import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../support/actions';
import {
  createNoisePng,
  DEVICE_ID,
  listDeviceFiles,
  listLocalFiles,
  setFreeStorage,
} from '../support/designs';
import { addImage, addText, getStoredDesigns, openBlankDesign } from '../support/editor';
import { createAnimatedGif } from '../support/images/createImages';
import { decodePng, getPixelColor } from '../support/images/decodeImages';
import { renderApp, type AppHarness } from '../support/renderApp';

const GIF = createAnimatedGif(['#FF0000', '#00FF00']);
const SUCCESS_MESSAGE = /is on the display$/;

const getDisplay = (app: AppHarness) => app.relay.getDisplay(DEVICE_ID);

/** The content of the file that Home's preview shows. */
function readPreviewImage({ dependencies: { fileStore } }: AppHarness): Buffer | undefined {
  const { uri } = screen.getAllByTestId('screen-image', { hidden: true }).at(-1)!.props.source;
  return fileStore.files.get(uri.replace(`${fileStore.directoryUri}/`, ''));
}

async function expectPreviewOfDisplay(app: AppHarness): Promise<void> {
  const { bytes } = getDisplay(app).getDisplayedFile()!;
  await waitFor(() => expect(readPreviewImage(app)?.equals(bytes)).toBe(true));
}

async function showFromDesktop(app: AppHarness, bytes: Buffer): Promise<void> {
  getDisplay(app).addFile({ name: 'desktop.gif', kind: 'gif', bytes });
  getDisplay(app).showFile('desktop.gif');
  await app.settle();
}

async function startEditing(): Promise<AppHarness> {
  const app = await renderApp();
  await openBlankDesign();
  await addText('Hello');
  return app;
}

async function addFirstImage(app: AppHarness, bytes: Buffer): Promise<void> {
  await addImage(app, bytes);
  await waitFor(() => expect(listLocalFiles(app, 'source-')).toHaveLength(1));
  await app.settle();
}

async function applyDesign(app: AppHarness): Promise<void> {
  await pressButton('Apply');
  await screen.findByText(SUCCESS_MESSAGE);
  await app.settle();
}

describe('Home preview', () => {
  test('plays a GIF that the desktop app chose', async () => {
    const app = await renderApp();

    await showFromDesktop(app, GIF);

    await expectPreviewOfDisplay(app);
  });

  test('follows a file that the desktop app replaces under the same name', async () => {
    const app = await renderApp();
    await showFromDesktop(app, GIF);
    await expectPreviewOfDisplay(app);

    await showFromDesktop(app, createAnimatedGif(['#0000FF', '#FFFFFF', '#000000']));

    await expectPreviewOfDisplay(app);
  });

  test('shows the first frame only under Reduce Motion', async () => {
    const setting = jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
    const app = await renderApp();
    setting.mockResolvedValue(false);

    await showFromDesktop(app, GIF);

    await waitFor(() =>
      expect(getPixelColor(decodePng(readPreviewImage(app)!), 120, 140)).toBe('#FF0000'),
    );
  });

  test('names the file when the relay supplies no image', async () => {
    await renderApp({ prepare: ({ relay }) => relay.setFaults({ omitOptionalData: true }) });

    expect(screen.getAllByText('sunset.png', { hidden: true })).not.toEqual([]);
  });

  test('shows the last image offline, after an app update has moved the documents directory', async () => {
    const app = await renderApp();
    await expectPreviewOfDisplay(app);
    await act(app.relay.stop);
    app.dependencies.fileStore.directoryUri = 'file:///updated/documents';

    await app.relaunch();

    await expectPreviewOfDisplay(app);
  });

  test('shows and names an applied design after a relaunch, without downloading it', async () => {
    const app = await startEditing();
    await applyDesign(app);
    const requestCount = app.getSentCommands('getInfo').length;

    await app.relaunch();

    await expectPreviewOfDisplay(app);
    expect(screen.getByText(`Design · ${getStoredDesigns(app)[0]!.name}`)).toBeOnTheScreen();
    expect(app.getSentCommands('getInfo')).toHaveLength(requestCount);
  });
});

describe('progress', () => {
  async function startSlowUpload(): Promise<AppHarness> {
    const app = await startEditing();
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
    const app = await startEditing();
    app.relay.setFaults({ dropReply: ['showFile'] });

    await pressButton('Apply');
    await screen.findByText('Almost there…');
    await app.advanceTime(10_000);

    expect(screen.getByText('No reply from the display')).toBeOnTheScreen();
    expect(screen.queryByText(SUCCESS_MESSAGE)).toBeNull();
  });

  test('success mentions a reduced frame rate', async () => {
    const app = await startEditing();
    const colors = Array.from({ length: 70 }, (_, index) => (index % 2 ? '#FF0000' : '#00FF00'));
    await addFirstImage(app, createAnimatedGif(colors, { delayMs: 70, width: 80 }));
    await addImage(app, createAnimatedGif(colors, { delayMs: 50 }));
    await waitFor(() => expect(listLocalFiles(app, 'source-')).toHaveLength(2));

    await pressButton('Apply');

    expect(await screen.findByText(/with fewer frames/, {}, { timeout: 30_000 })).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('a refusal names the sizes and opens Device storage', async () => {
    const app = await startEditing();
    await setFreeStorage(app, 512);

    await pressButton('Apply');

    await screen.findByRole('heading', { name: 'Not enough storage' });
    expect(screen.getByText(/It needs \d+ KB, and the display has 512 B free/)).toBeOnTheScreen();
    await pressButton('Open Device storage');
    expect(await screen.findByText('fonts.bin')).toBeOnTheScreen();
  });

  describe('with room for one revision only', () => {
    async function applySecondRevision(): Promise<AppHarness> {
      const app = await startEditing();
      await applyDesign(app);
      await addText('Hi');
      await setFreeStorage(app, Math.floor(getDisplay(app).getDisplayedFile()!.bytes.length / 2));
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
  const app = await startEditing();
  const expectedColor = getDisplay(app).getLedColor();
  app.relay.setFaults({ refuse: ['setSolid'] });
  await pressButton('Apply');
  await screen.findByText('The LEDs didn’t come back on');
  app.relay.clearFaults();

  await pressButton('Retry');
  await screen.findByText(SUCCESS_MESSAGE);

  expect(getDisplay(app).getLedColor()).toBe(expectedColor);
});

test('Apply during a focus timer sends nothing when the timer is kept', async () => {
  const app = await startEditing();
  getDisplay(app).startTimer({
    runId: 'other-phone',
    phase: 'work',
    remainingSec: 600,
    color: '#FF0000',
    scheduledPhases: [],
  });
  await app.settle();

  await pressButton('Apply');
  await pressButton('Keep timer');
  await app.settle();

  expect(app.getSentCommands('uploadFile')).toEqual([]);
});

test('acceptance check 12: removing the device deletes its designs and every image file', async () => {
  const app = await startEditing();
  await addFirstImage(app, GIF);
  await applyDesign(app);
  await app.relaunch();
  await pressButton('All devices');
  const card = await screen.findByRole('button', { name: /^Office/ });
  await act(async () =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
  );

  await pressButton('Remove');

  await screen.findByRole('button', { name: 'Scan QR' });
  await waitFor(() => expect(listLocalFiles(app)).toEqual([]));
  expect(getStoredDesigns(app)).toEqual([]);
});
