import { screen } from '@testing-library/react-native';
import { TEMPLATES } from '../../src/domain/designs/templates';
import { getButton, pressButton, pressControl } from '../support/actions';
import { createColorScene, storeDesign } from '../support/designs';
import { getDisplay, setDisplayOffline } from '../support/display';
import {
  getDisplayedColor,
  waitUntilDisplayed,
  tapStatus,
  longPressStatus,
} from '../support/quickStatus';
import { renderApp, type AppHarness } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

const BUILT_IN_NAMES = ['Busy', 'Free', 'Meeting', 'Back soon', 'Lunch'];

// The fake clock starts at 09:41 UTC.
beforeEach(() => setTimeZone('UTC'));

describe('one tap', () => {
  test('sets the screen and the LEDs', async () => {
    const app = await renderApp();

    await tapStatus(app, 'Meeting');

    expect(getDisplayedColor(app)).toBe(TEMPLATES.meeting.backgroundColor);
    expect(getDisplay(app).getLedColor()).toBe(TEMPLATES.meeting.ledColor);
  });

  test('marks only the status that is on the display', async () => {
    const app = await renderApp();
    await tapStatus(app, 'Busy');

    await tapStatus(app, 'Free');

    expect(screen.getAllByRole('button', { selected: true })).toEqual([getButton('Free')]);
  });

  test('the mark is removed when the desktop app shows something else', async () => {
    const app = await renderApp();
    await tapStatus(app, 'Busy');

    getDisplay(app).showFile('sunset.png');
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

    await setDisplayOffline(app);

    [...BUILT_IN_NAMES, 'Set a time'].forEach(name => expect(getButton(name)).toBeDisabled());
  });
});

describe('a pinned design', () => {
  const BACKGROUND_COLOR = '#0000FF';

  async function launchWithPin(): Promise<AppHarness> {
    const app = await renderApp({
      async prepare({ dependencies }) {
        await storeDesign(dependencies, 'Deep work', createColorScene(BACKGROUND_COLOR));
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
    expect(getDisplay(app).getLedColor()).toBe('#FF0000');
  });

  test('can be unpinned from the sheet', async () => {
    await launchWithPin();
    await longPressStatus('Deep work, pinned');

    await pressButton('Unpin from Home');

    expect(screen.getByText('Unpinned “Deep work” from Home')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Deep work, pinned' })).toBeNull();
  });
});
