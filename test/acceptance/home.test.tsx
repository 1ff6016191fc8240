import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getButton, pressButton } from '../support/actions';
import { readLocalFile } from '../support/designs';
import { createPluginOptions, DEVICE_ID, getDisplay } from '../support/display';
import { applyDesign, getStoredDesigns, renderEditorWithText } from '../support/editor';
import { createAnimatedGif } from '../support/images/createImages';
import { decodePng, getPixelColor } from '../support/images/decodeImages';
import { type AppHarness, renderApp } from '../support/renderApp';

const GIF = createAnimatedGif(['#FF0000', '#00FF00']);
/** The content of the file that Home's preview shows. */
function readPreviewImage(app: AppHarness): Buffer | undefined {
  const { uri } = screen.getAllByTestId('screen-image', { hidden: true }).at(-1)!.props.source;
  return readLocalFile(app, uri);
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

describe('a file', () => {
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
    const app = await renderEditorWithText();
    await applyDesign(app);
    const requestCount = app.getSentCommands('getInfo').length;

    await app.relaunch();

    await expectPreviewOfDisplay(app);
    expect(screen.getByText(`Design · ${getStoredDesigns(app)[0]!.name}`)).toBeOnTheScreen();
    expect(app.getSentCommands('getInfo')).toHaveLength(requestCount);
  });
});

describe('a plugin', () => {
  function getHomePreview(): ReturnType<typeof within> {
    return within(screen.getByLabelText('Display preview'));
  }

  it('previews the active plugin with its data', async () => {
    await renderApp(createPluginOptions('weather', { city: 'Oslo', units: 'C' }));
    expect(getHomePreview().getByText('−3°')).toBeOnTheScreen();
  });

  it('names the active plugin on its tile', async () => {
    await renderApp(createPluginOptions('lunar', {}));
    expect(getButton(/^Plugins.*Lunar phase/)).toBeOnTheScreen();
  });

  it('shows a countdown that has ended', async () => {
    await renderApp(
      createPluginOptions('countdown', { label: '', target: '2027-01-01T00:00:00Z' }),
    );
    expect(getHomePreview().getByText('Time’s up')).toBeOnTheScreen();
  });

  it('shows a placeholder for invalid settings', async () => {
    await renderApp(createPluginOptions('countdown', { label: 'Launch', target: 'soon' }));
    expect(getHomePreview().getByText('No preview')).toBeOnTheScreen();
  });

  it('shows a placeholder for an unknown plugin', async () => {
    const app = await renderApp();
    const screenContent = { type: 'plugin', plugin: 'calendar', settings: {} };
    const data = { ...getDisplay(app).getState(), screenContent };
    app.relay.sendRawFrame(JSON.stringify({ deviceId: DEVICE_ID, event: 'state', data }));
    await app.settle();
    expect(getHomePreview().getByText('No preview')).toBeOnTheScreen();
  });
});

describe('a state', () => {
  test('shows a colour that was chosen on the desktop', async () => {
    const app = await renderApp();

    getDisplay(app).setSolid({ h: 0, s: 100, v: 100 });
    await app.settle();

    expect(screen.getByText('#FF0000')).toBeOnTheScreen();
    expect(screen.getByText('Solid colour')).toBeOnTheScreen();
  });

  test('does not re-render for a state that changes nothing', async () => {
    const app = await renderApp();
    await app.advanceTime(20_000);
    const commitCount = app.getCommitCount();

    await app.advanceTime(3 * 60_000);

    expect(app.getCommitCount()).toBe(commitCount);
  });
});

describe('the timer', () => {
  it('shows the durations while idle', async () => {
    await renderApp();

    expect(screen.getByText('25 / 5 min')).toBeOnTheScreen();
  });

  it('shows the running phase and the time left', async () => {
    const app = await renderApp();
    await pressButton(/^Focus Timer/);
    await pressButton('Start');
    await app.settle();
    await pressButton('Back');

    await app.advanceTime(1000);

    expect(await screen.findByText('Focus · 24:59')).toBeOnTheScreen();
  });
});
