import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { getAnnouncements } from '../support/accessibility/systemSettings';
import { findButton, getButton, pressButton, typeText } from '../support/actions';
import { adjustValue } from '../support/adjustables';
import { getDisplay, setDisplayOffline } from '../support/display';
import { addText, getStoredDesigns, openBlankDesign } from '../support/editor';
import { renderApp } from '../support/renderApp';

/** Bypasses Testing Library, which drops events on disabled controls; a screen reader does not. */
async function runAction(control: ReactTestInstance, actionName: string): Promise<void> {
  await act(async () => control.props.onAccessibilityAction({ nativeEvent: { actionName } }));
}

beforeEach(() => jest.clearAllMocks());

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

    await setDisplayOffline(app);

    expect(getAnnouncements()).toEqual(['PC or device offline']);
  });

  test('coming back online is announced', async () => {
    const app = await renderApp();
    await setDisplayOffline(app);

    getDisplay(app).setOnline(true);
    await app.settle();

    expect(getAnnouncements().pop()).toBe('Back online');
  });

  test('a normal launch announces nothing', async () => {
    await renderApp();

    expect(getAnnouncements()).toEqual([]);
  });

  test('a quick status is announced once it is on the display', async () => {
    await renderApp();

    await pressButton('Busy');

    await waitFor(() => expect(getAnnouncements()).toContain('“Busy” is on the display'));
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
      prepare: context => getDisplay(context).setSolid({ h: 0, s: 100, v: 100 }),
    });
    await pressButton(/^LEDs/);

    await act(async () => adjustValue('Hue', -1));
    await app.waitForDebounce();

    expect(getDisplay(app).getState().ledState.h).toBe(350);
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

    expect(await findButton(/^Office/)).toHaveProp('accessibilityActions', [
      { name: 'rename', label: 'Rename' },
      { name: 'remove', label: 'Remove' },
    ]);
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
    await setDisplayOffline(app);
    const now = screen.getByRole('adjustable', { name }).props['aria-valuenow'];

    await runAction(screen.getByRole('adjustable', { name }), 'decrement');

    expect(screen.getByRole('adjustable', { name, disabled: true })).toHaveAccessibilityValue({
      now,
    });
  });

  test('a quick status', async () => {
    const app = await renderApp();
    await setDisplayOffline(app);

    await runAction(getButton('Lunch'), 'longpress');

    expect(screen.queryByText('Set a status')).toBeNull();
  });
});
