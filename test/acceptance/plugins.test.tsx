import { act, screen, within } from '@testing-library/react-native';
import { getButton, pressButton, pressControl, typeText } from '../support/actions';
import { createPluginOptions, DEVICE_ID, FOREIGN_RUN, getDisplay } from '../support/display';
import type { HarnessOptions } from '../support/harness';
import { type AppHarness, renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

// The clock starts at 2027-01-11T09:41Z, which is also London's time.
beforeEach(() => setTimeZone('Europe/London'));

async function openPlugin(name: string): Promise<void> {
  await pressButton(new RegExp(`^${name},`));
}

async function renderPlugin(name: string, options?: HarnessOptions): Promise<AppHarness> {
  const app = await renderApp(options);
  await pressButton(/^Plugins/);
  await openPlugin(name);
  return app;
}

async function showOnDevice(app: AppHarness): Promise<void> {
  await pressButton('Show on device');
  await app.settle();
}

async function pickValue(app: AppHarness, field: RegExp, instant: string): Promise<void> {
  await pressButton(field);
  await act(async () => app.dependencies.dateTimePicker.pickValue(new Date(instant)));
}

function getPreview(): ReturnType<typeof within> {
  return within(screen.getByLabelText(/^Preview:/));
}

describe('Show on device', () => {
  const runningTimer: HarnessOptions = {
    prepare: ({ relay }) => relay.getDisplay(DEVICE_ID).startTimer(FOREIGN_RUN),
  };

  it.each([
    ['Digital clock', 'clockDigital', { format24: true }],
    ['Analog clock', 'clockAnalog', { format24: true }],
    ['Lunar phase', 'lunar', {}],
    ['Bitcoin price', 'bitcoin', { currency: 'GBP' }],
    ['Microsoft Teams', 'teams', { enabled: true }],
    ['Countdown', 'countdown', { label: '', target: '2027-01-18T12:00:00.000Z' }],
    ['Days since', 'daysSince', { label: '', start: '2027-01-11' }],
  ])('sends %s with its defaults', async (name, plugin, settings) => {
    const app = await renderPlugin(name);
    await showOnDevice(app);
    expect(app.relay.getPayloads('showPlugin')).toEqual([{ plugin, settings }]);
  });

  it.each([
    ['Weather', 'City', ' New  York ', 'weather', { city: 'New York', units: 'C' }],
    ['Stock price', 'Symbol', ' $brk.b', 'stock', { symbol: 'BRK.B' }],
    ['Bitcoin price', 'Currency', 'ｅｕｒ ', 'bitcoin', { currency: 'EUR' }],
    ['Scrolling text', 'Message', 'On\na call ', 'marquee', { text: 'On a call', speed: 5 }],
  ])('sends %s with a normalised %s', async (name, label, text, plugin, settings) => {
    const app = await renderPlugin(name);
    await typeText(label, text);
    await showOnDevice(app);
    expect(app.relay.getPayloads('showPlugin')).toEqual([{ plugin, settings }]);
  });

  it('confirms in the sheet', async () => {
    await showOnDevice(await renderPlugin('Lunar phase'));
    expect(screen.getByText('Showing on Office')).toBeOnTheScreen();
  });

  it('marks only the displayed plugin in the list', async () => {
    await showOnDevice(await renderPlugin('Digital clock'));
    await pressButton('Close');
    expect(getButton(/On display$/)).toHaveAccessibleName('Digital clock, 24-hour, On display');
  });

  it('takes its defaults from the phone', async () => {
    await renderPlugin('Weather', {
      prepare: ({ dependencies }) => {
        dependencies.localeProvider.getTemperatureUnit = () => 'F';
      },
    });
    expect(screen.getByRole('tab', { name: '°F' })).toBeSelected();
  });

  it('shows the plugin once the user has stopped a running timer', async () => {
    const app = await renderPlugin('Lunar phase', runningTimer);
    await showOnDevice(app);
    await pressButton(/^Stop/);
    await app.settle();
    expect(getDisplay(app).getState().activeMode).toBe('plugin');
  });

  it('sends nothing when the user keeps a running timer', async () => {
    const app = await renderPlugin('Lunar phase', runningTimer);
    await showOnDevice(app);
    await pressButton('Keep timer');
    await app.settle();
    expect(app.relay.getPayloads('showPlugin')).toEqual([]);
  });

  it('blanks the screen when the displayed Teams status is turned off', async () => {
    const app = await renderPlugin(
      'Microsoft Teams',
      createPluginOptions('teams', { enabled: true }),
    );
    await pressControl('switch', 'Show my Teams status');
    await pressButton('Remove from device');
    await app.settle();
    expect(getDisplay(app).getState().screenContent).toEqual({ type: 'blank' });
    expect(screen.getByText('Not showing on Office')).toBeOnTheScreen();
  });
});

describe('previews', () => {
  it('ticks the digital clock in the chosen format', async () => {
    const app = await renderPlugin('Digital clock');
    await pressControl('tab', '12-hour');
    await app.advanceTime(60_000);
    expect(getPreview().getByText('9:42')).toBeOnTheScreen();
  });

  it('counts down to the chosen date and time', async () => {
    const app = await renderPlugin('Countdown');
    await pickValue(app, /^Ends date/, '2027-01-23T12:00:00Z');
    await pickValue(app, /^Ends time/, '2027-01-23T14:00:00Z');
    await app.advanceTime(1000);
    expect(getPreview().getByText('12d')).toBeOnTheScreen();
    expect(getPreview().getByText('04:18:59')).toBeOnTheScreen();
  });

  it.each([
    ['America/Los_Angeles', '2027-01-01T23:30:00-08:00'],
    ['Pacific/Auckland', '2027-01-01T00:30:00+13:00'],
  ])('counts days since the date that was picked in %s', async (timeZone, instant) => {
    setTimeZone(timeZone);
    const app = await renderPlugin('Days since');
    await pickValue(app, /^Start date/, instant);
    expect(getPreview().getByText('10')).toBeOnTheScreen();
  });

  it.each([
    ['Weather', 'weather', { city: 'London', units: 'F' }, '57°'],
    ['Stock price', 'stock', { symbol: 'AAPL' }, '228.40'],
    ['Bitcoin price', 'bitcoin', { currency: 'ZZZ' }, '97,250'],
    ['Microsoft Teams', 'teams', { enabled: true }, 'Busy'],
  ])('shows the data that the desktop reports for %s', async (name, plugin, settings, text) => {
    await renderPlugin(name, createPluginOptions(plugin, settings));
    expect(getPreview().getByText(text)).toBeOnTheScreen();
  });

  it('hides the data of the displayed symbol while another is typed', async () => {
    await renderPlugin('Stock price', createPluginOptions('stock', { symbol: 'AAPL' }));
    await typeText('Symbol', 'msft');
    expect(getPreview().getByText('No data yet')).toBeOnTheScreen();
    expect(screen.getByText('These changes aren’t on Office yet')).toBeOnTheScreen();
  });

  it('shows a placeholder when the desktop reports no data', async () => {
    const app = await renderPlugin('Bitcoin price');
    app.relay.setFaults({ omitOptionalData: true });
    await showOnDevice(app);
    expect(getPreview().getByText('No data yet')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it('asks for a missing city only when the user tries to show it', async () => {
    const app = await renderPlugin('Weather');
    expect(screen.queryByText('Enter a city, such as London.')).toBeNull();
    await showOnDevice(app);
    expect(screen.getByText('Enter a city, such as London.')).toBeOnTheScreen();
    expect(app.relay.getPayloads('showPlugin')).toEqual([]);
  });

  it.each([
    ['Weather', 'City', 'Atlantis', 'That city wasn’t found. Check the spelling.'],
    ['Stock price', 'Symbol', 'zzzz', 'That symbol wasn’t found. Check the spelling.'],
  ])('%s shows an unknown %s beside the field', async (name, label, text, message) => {
    const app = await renderPlugin(name);
    await typeText(label, text);
    await showOnDevice(app);
    expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
  });

  it('clears the error of an unknown symbol when the symbol changes', async () => {
    const app = await renderPlugin('Stock price');
    await typeText('Symbol', 'ZZZZ');
    await showOnDevice(app);
    await typeText('Symbol', 'AAPL');
    expect(screen.queryByText(/wasn’t found/)).toBeNull();
  });

  it.each([
    ['Countdown', /^Ends date/, '2027-01-10T12:00:00Z', /already passed/],
    ['Days since', /^Start date/, '2027-01-12T12:00:00Z', /in the future/],
  ])('%s explains an impossible date and sends nothing', async (name, field, instant, message) => {
    const app = await renderPlugin(name);
    await pickValue(app, field, instant);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await showOnDevice(app);
    expect(app.relay.getPayloads('showPlugin')).toEqual([]);
  });

  it('cuts a long message between characters', async () => {
    await renderPlugin('Scrolling text');
    await typeText('Message', '👩‍💻'.repeat(201));
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('👩‍💻'.repeat(200));
  });
});

describe('failures', () => {
  it('retries a timed-out command from the sheet', async () => {
    const app = await renderPlugin('Lunar phase');
    app.relay.setFaults({ silent: ['showPlugin'] });
    await showOnDevice(app);
    await app.advanceTime(10_000);
    app.relay.clearFaults();
    await pressButton('Retry');
    await app.settle();
    expect(screen.getByText('Showing on Office')).toBeOnTheScreen();
  });

  it('retries from the list when the command fails after the sheet has closed', async () => {
    const app = await renderPlugin('Lunar phase');
    app.relay.setFaults({ silent: ['showPlugin'] });
    await showOnDevice(app);
    await pressButton('Close');
    await app.advanceTime(10_000);
    app.relay.clearFaults();
    await pressButton('Retry');
    await app.settle();
    expect(getButton(/^Lunar phase.*On display$/)).toBeOnTheScreen();
  });

  it('shows the message of a refusal that has no code', async () => {
    const app = await renderPlugin('Stock price');
    app.relay.setFaults({ omitOptionalData: true });
    await typeText('Symbol', 'ZZZZ');
    await showOnDevice(app);
    expect(screen.getByText('No stock was found with the symbol ZZZZ.')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  const offline: HarnessOptions = {
    prepare: ({ relay }) => relay.getDisplay(DEVICE_ID).setOnline(false),
  };

  it('disables Show on device and says why', async () => {
    await renderPlugin('Digital clock', offline);
    expect(getButton('Show on device')).toBeDisabled();
    expect(screen.getByText(/^PC or device offline/)).toBeOnTheScreen();
  });

  it('keeps unfinished settings after the sheet closes and the app restarts', async () => {
    const app = await renderPlugin('Stock price', offline);
    await typeText('Symbol', 'brk.');
    await pressButton('Close');
    await app.relaunch();
    await pressButton(/^Plugins/);
    await openPlugin('Stock price');
    expect(screen.getByLabelText('Symbol')).toHaveDisplayValue('brk.');
  });
});
