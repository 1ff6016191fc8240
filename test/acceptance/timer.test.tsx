import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import { DEFAULT_TIMER_CONFIG } from '../../src/domain/timer/timerConfig';
import { getButton, pressButton, pressControl, typeText } from '../support/actions';
import { DEVICE_ID, FOREIGN_RUN, getDisplay, setDisplayOffline } from '../support/display';
import type { HarnessOptions } from '../support/harness';
import { renderApp, type AppHarness } from '../support/renderApp';

async function openTimer(options?: HarnessOptions): Promise<AppHarness> {
  const app = await renderApp(options);
  await pressButton(/^Focus Timer/);
  return app;
}

async function pressAndSettle(app: AppHarness, name: string): Promise<void> {
  await pressButton(name);
  await app.settle();
}

async function startTimer(options?: HarnessOptions): Promise<AppHarness> {
  const app = await openTimer(options);
  await pressAndSettle(app, 'Start');
  return app;
}

async function typeWorkMinutes(text: string): Promise<void> {
  await pressButton(/^Work,/);
  await typeText('Minutes', text);
}

function listEnabledControls(): string[] {
  return ['Start', 'Pause', 'Resume', 'Skip', 'Stop'].filter(name =>
    screen.queryByRole('button', { name, disabled: false }),
  );
}

it('acceptance check 9: after a 1-minute work phase, it notifies and shows the break colour', async () => {
  const app = await openTimer();
  await typeWorkMinutes('1');
  await pressButton('Save');
  await pressAndSettle(app, 'Start');

  await app.advanceTime(60_000);

  expect(app.dependencies.notifier.getDelivered()).toMatchObject([
    { title: 'Focus round complete' },
  ]);
  expect(screen.getByText('Break · 1 of 4')).toBeOnTheScreen();
  expect(getDisplay(app).getLedColor()).toBe(DEFAULT_TIMER_CONFIG.colors.break);
});

describe('a run', () => {
  it('offers only Start while idle', async () => {
    await openTimer();

    expect(listEnabledControls()).toEqual(['Start']);
  });

  it('counts down and names the next phase', async () => {
    const app = await startTimer();

    await app.advanceTime(2000);

    expect(screen.getByLabelText('24 minutes 58 seconds left')).toHaveTextContent('24:58');
    expect(screen.getByText(/^Break at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('catches up on return to the foreground', async () => {
    const app = await startTimer();
    await app.setForeground(false);
    await app.advanceTime(45_000);

    await app.setForeground(true);

    expect(screen.getByLabelText('24 minutes 15 seconds left')).toBeOnTheScreen();
  });

  it('offers Resume while paused', async () => {
    const app = await startTimer();

    await pressAndSettle(app, 'Pause');

    expect(listEnabledControls()).toEqual(['Resume', 'Skip', 'Stop']);
  });

  it('counts a skipped round as complete', async () => {
    const app = await startTimer();

    await pressAndSettle(app, 'Skip');

    expect(screen.getByLabelText('1 of 4 rounds complete')).toBeOnTheScreen();
  });

  it('announces a new phase', async () => {
    const app = await startTimer();

    await pressAndSettle(app, 'Skip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Break · 1 of 4');
  });

  it('can only be stopped when another phone started it', async () => {
    await openTimer({
      prepare: ({ relay }) => relay.getDisplay(DEVICE_ID).startTimer(FOREIGN_RUN),
    });

    expect(screen.getByText('Started somewhere else')).toBeOnTheScreen();
    expect(listEnabledControls()).toEqual(['Stop']);
  });
});

describe('a command', () => {
  it('shows as pending until the reply', async () => {
    await startTimer({ prepare: ({ relay }) => relay.setFaults({ silent: ['timerPhase'] }) });

    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('offers a Retry that starts the timer after a failure', async () => {
    const app = await startTimer({
      prepare: ({ relay }) => relay.setFaults({ refuse: ['timerPhase'] }),
    });
    app.relay.clearFaults();

    await pressAndSettle(app, 'Retry');

    expect(getDisplay(app).getState().activeMode).toBe('timer');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('an unavailable display', () => {
  it('disables the controls and the settings of a run while offline', async () => {
    const app = await startTimer();

    await setDisplayOffline(app);

    expect(listEnabledControls()).toEqual([]);
    expect(getButton(/^Work,/)).toBeDisabled();
  });

  it('mutes the alerts while offline', async () => {
    const app = await startTimer();
    await setDisplayOffline(app);

    await pressAndSettle(app, 'Mute alerts');

    expect(app.dependencies.notifier.getScheduled()).toEqual([]);
  });

  it('restores muted alerts', async () => {
    const app = await startTimer();
    await setDisplayOffline(app);
    await pressAndSettle(app, 'Mute alerts');

    await pressAndSettle(app, 'Unmute alerts');

    expect(app.dependencies.notifier.getScheduled()).toHaveLength(24);
  });

  it('disables the controls during a firmware update', async () => {
    const deviceId = TEST_DEVICE_IDS.firmwareUpdate;
    const app = await openTimer({ pairedDeviceIds: [deviceId] });

    app.relay.getDisplay(deviceId).startFirmwareUpdate('1.10.0');
    await app.settle();

    expect(listEnabledControls()).toEqual([]);
  });
});

describe('notifications', () => {
  it('runs and offers Settings when they are denied', async () => {
    const app = await startTimer({
      prepare({ dependencies }) {
        dependencies.notifier.promptAnswer = 'denied';
      },
    });

    await pressButton('Settings');

    expect(listEnabledControls()).toContain('Pause');
    expect(app.dependencies.notifier.openedSettings).toEqual(['notifications']);
  });

  it('offers the alarm settings when exact alarms are denied', async () => {
    const app = await startTimer({
      prepare({ dependencies }) {
        dependencies.notifier.permissions.canScheduleExactAlarms = false;
      },
    });

    await pressButton('Settings');

    expect(app.dependencies.notifier.openedSettings).toEqual(['exactAlarms']);
  });

  it('opens the timer of the device whose notification is tapped', async () => {
    const app = await renderApp({ pairedDeviceIds: [DEVICE_ID, TEST_DEVICE_IDS.nearlyFull] });

    await act(async () => app.dependencies.notifier.pressNotification(TEST_DEVICE_IDS.nearlyFull));
    await pressAndSettle(app, 'Start');

    expect(app.getSentCommands('timerPhase')).toMatchObject([
      { deviceId: TEST_DEVICE_IDS.nearlyFull },
    ]);
  });
});

describe('settings', () => {
  it('saves a stepped value across a relaunch', async () => {
    const app = await openTimer();
    await pressButton(/^Long break every/);
    await pressButton('Increase Rounds');
    await pressButton('Save');

    await app.relaunch();
    await pressButton(/^Focus Timer/);

    expect(getButton('Long break every, 5 rounds')).toBeOnTheScreen();
  });

  it('fills in a preset duration', async () => {
    await openTimer();
    await pressButton(/^Work,/);

    fireEvent.press(screen.getByRole('radio', { name: '50 min' }));

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('50');
  });

  it('explains a typed value that is out of range', async () => {
    await openTimer();
    await typeWorkMinutes('121');

    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 1 to 120.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed value', async () => {
    await openTimer();
    await typeWorkMinutes('50');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends a custom colour to the running display', async () => {
    const app = await startTimer();
    await pressButton(/^Work,/);
    await pressButton('Custom colour');
    await typeText('Hex colour', '#12AB9C');
    await pressButton('Done');

    await pressAndSettle(app, 'Save');

    expect(getDisplay(app).getLedColor()).toBe('#12AB9C');
  });

  it('ends the schedule with the long break when that switch is on', async () => {
    const app = await openTimer();
    await pressControl('switch', 'Stop after the long break');

    await pressAndSettle(app, 'Start');

    expect(app.dependencies.notifier.getScheduled()).toHaveLength(8);
  });
});

describe('choosing a colour during a run', () => {
  async function chooseGreen(): Promise<AppHarness> {
    const app = await startTimer();
    await pressButton('Back');
    await pressButton(/^LEDs/);
    await typeText('Hex colour', '#00FF00');
    return app;
  }

  it('stops the timer and shows the colour after a confirmation', async () => {
    const app = await chooseGreen();

    await pressAndSettle(app, 'Stop timer');
    await app.waitForDebounce();

    expect(getDisplay(app).getLedColor()).toBe('#00FF00');
  });

  it('sends nothing when the timer is kept', async () => {
    const app = await chooseGreen();
    const commandCount = app.getSentCommands().length;

    await pressAndSettle(app, 'Keep timer');
    await app.waitForDebounce();

    expect(app.getSentCommands()).toHaveLength(commandCount);
  });
});
