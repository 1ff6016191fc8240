import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSolidSteps } from '../../src/domain/patterns/ledSteps';
import { pressButton } from '../support/actions';
import { adjustValue } from '../support/adjustables';
import { DEVICE_ID } from '../support/designs';
import { renderApp, type AppHarness } from '../support/renderApp';

describe('a notification that is tapped while a sheet is open', () => {
  async function tapNotificationAboveSheet(): Promise<AppHarness> {
    const app = await renderApp();
    await pressButton(/^Plugins/);
    await pressButton(/^Weather/);
    await act(async () => app.dependencies.notifier.pressNotification(DEVICE_ID));
    return app;
  }

  test('shows the timer instead of the sheet', async () => {
    await tapNotificationAboveSheet();

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('returns to the sheet on Back', async () => {
    await tapNotificationAboveSheet();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Show on device' })).toBeOnTheScreen();
  });
});

test('a hue chosen after a design was shown over a pattern lights the LEDs', async () => {
  const app = await renderApp();
  const display = app.relay.getDisplay(DEVICE_ID);
  display.showFile('sunset.png');
  display.setPattern('desktopPattern', [...createSolidSteps('#FF0000')], true);
  await app.settle();
  await pressButton(/^LEDs/);
  fireEvent.press(screen.getByRole('tab', { name: 'Colour' }));

  adjustValue('Hue', 1);
  await app.waitForDebounce();

  expect(display.getState().ledState).toMatchObject({ mode: 'solid', v: 100 });
});
