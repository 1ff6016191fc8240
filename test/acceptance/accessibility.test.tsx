import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { findViolations } from '../support/accessibility/findViolations';
import { runTour } from '../support/accessibility/runTour';
import {
  getAnnouncements,
  setFontScale,
  setReduceMotion,
} from '../support/accessibility/systemSettings';
import { TOURS } from '../support/accessibility/tours';
import { pressButton, typeText } from '../support/actions';
import { adjustValue } from '../support/adjustables';
import { addText, getStoredDesigns, openBlankDesign } from '../support/editor';
import { renderApp, type AppHarness } from '../support/renderApp';

const DEVICE_ID = TEST_DEVICE_IDS.normal;
const TOUR_TIMEOUT_MS = 180_000;

function getButton(name: string | RegExp): ReactTestInstance {
  return screen.getByRole('button', { name });
}

function findMissingNames(role: string, names: (string | RegExp)[]): (string | RegExp)[] {
  return names.filter(name => screen.queryByRole(role, { name }) === null);
}

/** Bypasses Testing Library, which drops events on disabled controls; a screen reader does not. */
async function runAction(control: ReactTestInstance, actionName: string): Promise<void> {
  await act(async () => control.props.onAccessibilityAction({ nativeEvent: { actionName } }));
}

async function setOnline(app: AppHarness, isOnline: boolean): Promise<void> {
  app.relay.getDisplay(DEVICE_ID).setOnline(isOnline);
  await app.settle();
}

beforeEach(async () => {
  jest.clearAllMocks();
  setFontScale(1);
  await setReduceMotion(false);
});

describe('screens, sheets and dialogs', () => {
  test.each(TOURS)(
    'every view of $name has labelled, reachable controls and scalable text',
    async tour => {
      const violations: string[] = [];

      await runTour(tour, viewName =>
        violations.push(...findViolations().map(violation => `${viewName}: ${violation}`)),
      );

      expect(violations).toEqual([]);
    },
    TOUR_TIMEOUT_MS,
  );

  test('Add Device without camera access has no violation', async () => {
    const app = await renderApp({ pairedDeviceIds: [] });
    app.dependencies.qrScanner.access = 'denied';

    await pressButton('Scan QR');

    await screen.findByText('Camera access is off');
    expect(findViolations()).toEqual([]);
  });

  test('the recovery screen has no violation', async () => {
    // React reports the error that the boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderApp({
      prepare({ dependencies }) {
        jest.spyOn(dependencies.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O'));
      },
    });

    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    expect(findViolations()).toEqual([]);
  });
});

// External checks find controls by these names, so they must not change.
describe('stable names', () => {
  test('Welcome', async () => {
    await renderApp({ pairedDeviceIds: [] });

    expect(findMissingNames('button', ['Scan QR', 'Enter ID'])).toEqual([]);
  });

  test('Add Device', async () => {
    await renderApp({ pairedDeviceIds: [] });

    await pressButton('Enter ID');

    expect(findMissingNames('button', ['Add device', 'Back'])).toEqual([]);
    expect(screen.getByLabelText('Device ID')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toBeOnTheScreen();
  });

  test('Home', async () => {
    await renderApp();

    const tiles = [/^Editor/, /^LEDs/, /^Focus Timer/, /^Plugins/, /^Device/];
    const statuses = ['Busy', 'Free', 'Meeting', 'Back soon', 'Lunch'];
    expect(findMissingNames('button', [...tiles, ...statuses])).toEqual([]);
    expect(screen.getByText('Online')).toBeOnTheScreen();
  });

  test('LEDs', async () => {
    await renderApp();

    await pressButton(/^LEDs/);

    expect(findMissingNames('adjustable', ['Hue', 'Saturation', 'Value', 'Brightness'])).toEqual(
      [],
    );
    expect(findMissingNames('tab', ['Colour', 'Patterns'])).toEqual([]);
    expect(screen.getByLabelText('Hex colour')).toBeOnTheScreen();
  });

  test('Editor', async () => {
    await renderApp();

    await openBlankDesign();

    expect(findMissingNames('button', ['Add text', 'Add image', 'Save', 'Apply'])).toEqual([]);
  });

  test('Design Library', async () => {
    await renderApp();
    await openBlankDesign();
    await addText('On a call');
    await pressButton('Save');

    await pressButton('Back');

    await waitFor(() =>
      expect(findMissingNames('button', ['New design', 'Send to device'])).toEqual([]),
    );
  });

  test('Focus Timer', async () => {
    const app = await renderApp();
    await pressButton(/^Focus Timer/);

    await pressButton('Start');
    await app.settle();
    await pressButton('Pause');
    await app.settle();

    expect(findMissingNames('button', ['Resume', 'Skip', 'Stop'])).toEqual([]);
  });
});

describe('roles', () => {
  test('tabs are inside the container role that the platform maps', async () => {
    await renderApp();

    await pressButton(/^LEDs/);

    const accessibilityRole = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
    expect(screen.UNSAFE_queryByProps({ accessibilityRole })).not.toBeNull();
  });
});

describe('announcements', () => {
  test('going offline is announced once, though Home is mounted under the screen', async () => {
    const app = await renderApp();
    await pressButton(/^Plugins/);
    jest.clearAllMocks();

    await setOnline(app, false);

    expect(getAnnouncements()).toEqual(['PC or device offline']);
  });

  test('coming back online is announced', async () => {
    const app = await renderApp();
    await setOnline(app, false);

    await setOnline(app, true);

    expect(getAnnouncements().pop()).toBe('Back online');
  });

  test('a normal launch announces nothing', async () => {
    await renderApp();

    expect(getAnnouncements()).toEqual([]);
  });

  test('a quick status is announced once it is on the display', async () => {
    await renderApp();

    await pressButton('Busy');

    await waitFor(() => expect(getAnnouncements()).toContain('“Busy” is on the display'), {
      timeout: 20_000,
    });
  });

  test('a sheet announces its title', async () => {
    await renderApp();

    await pressButton(/^Switch device/);

    expect(getAnnouncements()).toEqual(['Your devices']);
  });

  test('a pairing error is announced', async () => {
    const app = await renderApp({ pairedDeviceIds: [] });
    await pressButton('Enter ID');
    await typeText('Device ID', 'AAAABBBBCCCC');

    await pressButton('Add device');
    await app.settle();

    expect(getAnnouncements().pop()).toMatch(/^Device not found/);
  });

  test('the end of a firmware update is announced', async () => {
    const app = await renderApp({ pairedDeviceIds: [TEST_DEVICE_IDS.firmwareUpdate] });
    await pressButton(/^Device/);
    await pressButton('Update firmware');

    await pressButton('Update');
    await app.advanceTime(15_000);

    expect(getAnnouncements().pop()).toBe('Updated to 1.10.0');
  });
});

describe('without gestures', () => {
  test('the hue wraps from 0 to 350 degrees', async () => {
    const app = await renderApp({
      prepare: ({ relay }) => relay.getDisplay(DEVICE_ID).setSolid({ h: 0, s: 100, v: 100 }),
    });
    await pressButton(/^LEDs/);

    await act(async () => adjustValue('Hue', -1));
    await app.waitForDebounce();

    expect(app.relay.getDisplay(DEVICE_ID).getState().ledState.h).toBe(350);
  });

  test.each([
    ['moveRight', { x: 124 }],
    ['enlarge', { scale: 1.1 }],
    ['rotateRight', { rotation: 15 }],
  ])('the canvas action %s changes the element', async (actionName, expectedFields) => {
    const app = await renderApp();
    await openBlankDesign();
    await addText('Hello');

    await runAction(getButton('Text: Hello'), actionName);
    await pressButton('Save');

    await waitFor(() => expect(getStoredDesigns(app)[0]?.elements).toMatchObject([expectedFields]));
  });

  test('a VoiceOver double tap selects a canvas element that another covers', async () => {
    await renderApp();
    await openBlankDesign();
    await addText('Below');
    await addText('Above');

    await act(async () => fireEvent(getButton('Text: Below'), 'accessibilityTap'));

    expect(getButton('Text: Below')).toBeSelected();
  });

  test('a device card offers its swipe actions by name', async () => {
    await renderApp();

    await pressButton('All devices');

    expect(await screen.findByRole('button', { name: /^Office/ })).toHaveProp(
      'accessibilityActions',
      [
        { name: 'rename', label: 'Rename' },
        { name: 'remove', label: 'Remove' },
      ],
    );
  });

  test('the long press of a quick status is an action', async () => {
    await renderApp();

    await runAction(getButton('Lunch'), 'longpress');

    expect(screen.getByRole('radio', { name: 'Lunch' })).toBeChecked();
  });

  test('the VoiceOver escape gesture closes a sheet', async () => {
    await renderApp();
    await pressButton(/^Switch device/);

    fireEvent(screen.getByText('Your devices'), 'accessibilityEscape');

    expect(screen.queryByText('Your devices')).toBeNull();
  });
});

describe('a disabled control ignores its accessibility action', () => {
  test.each(['Hue', 'Saturation', 'Value', 'Brightness'])('%s', async name => {
    const app = await renderApp();
    await pressButton(/^LEDs/);
    await setOnline(app, false);
    const now = screen.getByRole('adjustable', { name }).props['aria-valuenow'];

    await runAction(screen.getByRole('adjustable', { name }), 'decrement');

    expect(screen.getByRole('adjustable', { name, disabled: true })).toHaveAccessibilityValue({
      now,
    });
  });

  test('a quick status', async () => {
    const app = await renderApp();
    await setOnline(app, false);

    await runAction(getButton('Lunch'), 'longpress');

    expect(screen.queryByText('Set a status')).toBeNull();
  });
});

describe('200% text', () => {
  test.each([
    { fontScale: 1, isScrolling: false },
    { fontScale: 2, isScrolling: true },
  ])('at $fontScale, the banner scrolls: $isScrolling', async ({ fontScale, isScrolling }) => {
    setFontScale(fontScale);
    const app = await renderApp();

    await setOnline(app, false);

    const bannerTitle = screen.getByText('PC or device offline');
    const isInScrollView = screen
      .UNSAFE_getAllByType(ScrollView)
      .some(scrollView => scrollView.findAll(node => node === bannerTitle).length > 0);
    expect(isInScrollView).toBe(isScrolling);
  });

  test('each Home tile takes a whole row', async () => {
    setFontScale(2);

    await renderApp();

    expect(getButton(/^LEDs/)).toHaveStyle({ flexBasis: '100%' });
  });

  test('the quick statuses get wider tiles', async () => {
    const getTileWidth = () => Number(StyleSheet.flatten(getButton('Busy').props.style).width);
    await renderApp();
    const regularWidth = getTileWidth();

    act(() => setFontScale(2));

    expect(getTileWidth()).toBeGreaterThan(regularWidth);
  });
});

describe('Reduce Motion, turned on while the app runs', () => {
  test('the marquee shows its whole message, still', async () => {
    await renderApp();
    await pressButton(/^Plugins/);
    expect(screen.queryAllByTestId('scrolling-text', { hidden: true })).not.toEqual([]);

    await setReduceMotion(true);

    expect(screen.queryAllByTestId('scrolling-text', { hidden: true })).toHaveLength(0);
  });

  test('screens open without a transition', async () => {
    await renderApp();

    await setReduceMotion(true);
    await pressButton(/^Plugins/);

    // The stack exposes no other trace of a transition than the options of its cards.
    const [stack] = screen.UNSAFE_root.findAll(node => node.props.descriptors !== undefined);
    const descriptors: { options: { animation?: string } }[] = Object.values(
      stack!.props.descriptors,
    );
    expect(descriptors.pop()?.options.animation).toBe('none');
  });
});
