import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { findViolations } from '../support/accessibility/findViolations';
import { runTour } from '../support/accessibility/runTour';
import { setFontScale, setReduceMotion } from '../support/accessibility/systemSettings';
import { TOURS } from '../support/accessibility/tours';
import { getButton, pressButton } from '../support/actions';
import { setDisplayOffline } from '../support/display';
import { addText, openBlankDesign } from '../support/editor';
import { renderApp } from '../support/renderApp';

const TOUR_TIMEOUT_MS = 180_000;

function findMissingNames(role: string, names: (string | RegExp)[]): (string | RegExp)[] {
  return names.filter(name => screen.queryByRole(role, { name }) === null);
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

// UI automation and Voice Control find controls by these names, so they must not change.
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

describe('200% text', () => {
  test.each([
    { fontScale: 1, isScrolling: false },
    { fontScale: 2, isScrolling: true },
  ])('at $fontScale, the banner scrolls: $isScrolling', async ({ fontScale, isScrolling }) => {
    setFontScale(fontScale);
    const app = await renderApp();

    await setDisplayOffline(app);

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
