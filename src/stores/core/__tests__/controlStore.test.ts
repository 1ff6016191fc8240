import { DEVICE_ID, getDisplay } from '../../../../test/support/display';
import { startRuntime, type RuntimeHarness } from '../../../../test/support/startRuntime';
import type { LedState } from '../../../contracts/deviceState';

const GREEN: LedState = { mode: 'solid', h: 120, s: 100, v: 100, patternId: null };

function getShownBrightness(app: RuntimeHarness): number | undefined {
  return app.runtime.controls.getDeviceState(DEVICE_ID)?.ledBrightness;
}

test('only the last of several quick changes is sent', async () => {
  const app = await startRuntime();

  [10, 20, 30].forEach(value =>
    app.runtime.controls.changeBrightness(DEVICE_ID, 'ledBrightness', value),
  );
  await app.waitForDebounce();

  expect(app.relay.getPayloads('setBrightness')).toEqual([{ target: 'led', value: 30 }]);
});

test('a colour supersedes a debounced pattern', async () => {
  const app = await startRuntime();

  app.runtime.controls.changeLedState(DEVICE_ID, { ...GREEN, mode: 'pattern', patternId: 'any' });
  app.runtime.controls.changeLedState(DEVICE_ID, GREEN);
  await app.waitForDebounce();

  expect(app.getSentCommands().map(({ type }) => type)).toEqual(['hello', 'setSolid']);
});

test('the timeout of a superseded command is not shown', async () => {
  const app = await startRuntime();
  const { controls } = app.runtime;
  app.relay.setFaults({ silent: true });
  controls.changeBrightness(DEVICE_ID, 'ledBrightness', 10);
  await app.waitForDebounce();

  app.relay.clearFaults();
  controls.changeBrightness(DEVICE_ID, 'ledBrightness', 20);
  await app.waitForDebounce();
  await app.advanceTime(10_000);

  expect(controls.store.getState().controls[DEVICE_ID]?.ledBrightness?.command.status).toBe(
    'acked',
  );
});

test('a state does not move a control while it is dragged', async () => {
  const app = await startRuntime();
  const brightnessBefore = getShownBrightness(app);

  app.runtime.controls.beginDrag(DEVICE_ID, 'ledBrightness');
  getDisplay(app).setBrightness('led', 5);
  await app.settle();

  expect(getShownBrightness(app)).toBe(brightnessBefore);
});

test('a failed change shows the confirmed value again', async () => {
  const app = await startRuntime();
  const brightnessBefore = getShownBrightness(app);
  app.relay.setFaults({ refuse: true });

  app.runtime.controls.changeBrightness(DEVICE_ID, 'ledBrightness', 10);
  await app.waitForDebounce();

  expect(getShownBrightness(app)).toBe(brightnessBefore);
});

test('going to the background sends a debounced change at once', async () => {
  const app = await startRuntime();

  app.runtime.controls.changeBrightness(DEVICE_ID, 'screenBrightness', 10);
  await app.setForeground(false);

  expect(getDisplay(app).getState().screenBrightness).toBe(10);
});

test('going offline cancels a debounced change', async () => {
  const app = await startRuntime();

  app.runtime.controls.changeBrightness(DEVICE_ID, 'ledBrightness', 10);
  app.dependencies.networkMonitor.setConnected(false);
  app.dependencies.networkMonitor.setConnected(true);
  await app.waitForDebounce();

  expect(app.getSentCommands('setBrightness')).toEqual([]);
});

test('the off state between showFile and the LED restore is never shown', async () => {
  const app = await startRuntime();
  const { controls, devices, sendCommand } = app.runtime;
  const shownValues = new Set<number | undefined>();
  const recordValue = () => shownValues.add(controls.getDeviceState(DEVICE_ID)?.ledState.v);
  devices.store.subscribe(recordValue);
  controls.store.subscribe(recordValue);

  void sendCommand(DEVICE_ID, 'showFile', { name: 'on-air.gif' });
  void controls.restoreLedState(DEVICE_ID, GREEN);
  await app.settle();

  expect([...shownValues]).toEqual([100]);
});
