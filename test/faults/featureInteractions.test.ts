import { TEST_DEVICE_IDS } from '../../dev/mock-relay/testDevices';
import type { LedState } from '../../src/contracts/deviceState';
import { getStatusLedState } from '../../src/domain/designs/quickStatus';
import type { SendRequest, SendResult } from '../../src/domain/designs/sendState';
import { COMMAND_TIMEOUT_MS } from '../../src/services/relay/commandTracker';
import { pairDevice } from '../../src/stores/pairing/pairDevice';
import {
  createColorScene,
  createLargeScene,
  saveDesign,
  sendContent,
  startSend,
  startWithListing,
} from '../support/designs';
import { DEVICE_ID, getDisplay } from '../support/display';
import { startRuntime, type RuntimeHarness } from '../support/startRuntime';

const OTHER_DEVICE_ID = TEST_DEVICE_IDS.firmwareUpdate;
const LATENCY_MS = 100;
const RED = getStatusLedState({ color: '#FF0000' });
const GREEN: LedState = { mode: 'solid', h: 120, s: 100, v: 100, patternId: null };

/** Starts to send a design of seven chunks, and returns while the first chunks await a reply. */
function startUpload(
  app: RuntimeHarness,
  deviceId: string,
  fields: Partial<SendRequest> = {},
): Promise<{ result: Promise<SendResult> }> {
  return startSend(app, 'uploading', { contentId: 'large', ...fields }, deviceId);
}

async function startWithSlowRelay(): Promise<RuntimeHarness> {
  const app = await startWithListing([DEVICE_ID, OTHER_DEVICE_ID]);
  await saveDesign(app, await createLargeScene(app.dependencies), { designId: 'large' });
  app.relay.setFaults({ latencyMs: LATENCY_MS });
  return app;
}

test('an upload may take longer than 10 s while each chunk is acknowledged in time', async () => {
  const app = await startWithSlowRelay();
  app.relay.setFaults({ latencyMs: COMMAND_TIMEOUT_MS - 1 });
  const { result } = await startUpload(app, DEVICE_ID);

  await app.advanceTime(4 * COMMAND_TIMEOUT_MS);

  expect(await result).toMatchObject({ status: 'shown' });
});

describe('uploads that share the socket', () => {
  test('two devices have four unacknowledged chunks between them', async () => {
    const app = await startWithSlowRelay();

    await startUpload(app, DEVICE_ID);
    await startUpload(app, OTHER_DEVICE_ID);

    expect(app.getSentCommands('uploadFile')).toHaveLength(4);
  });

  test('both devices show the design', async () => {
    const app = await startWithSlowRelay();
    const uploads = [await startUpload(app, DEVICE_ID), await startUpload(app, OTHER_DEVICE_ID)];

    await app.advanceTime(10 * LATENCY_MS);

    expect(await Promise.all(uploads.map(({ result }) => result))).toMatchObject([
      { status: 'shown' },
      { status: 'shown' },
    ]);
  });

  test('a new send waits for the chunks of the one that it supersedes', async () => {
    const app = await startWithSlowRelay();

    await startUpload(app, DEVICE_ID);
    await startUpload(app, DEVICE_ID);

    expect(app.getSentCommands('uploadFile')).toHaveLength(4);
  });
});

describe('the LEDs around a quick status', () => {
  test('a colour chosen during the upload wins over the colour of the status', async () => {
    const app = await startWithSlowRelay();
    await startUpload(app, DEVICE_ID, { ledState: RED });

    app.runtime.controls.changeLedState(DEVICE_ID, GREEN);
    await app.advanceTime(10 * LATENCY_MS);

    expect(getDisplay(app).getLedColor()).toBe('#00FF00');
  });

  test('a status that was never sent does not light the LEDs behind a later design', async () => {
    const app = await startWithListing();
    const display = getDisplay(app);
    await sendContent(app, 'busy');
    display.setSolid({ h: 0, s: 0, v: 0 });
    display.setOnline(false);
    await app.settle();
    await sendContent(app, 'busy', { ledState: RED });
    display.setOnline(true);
    await saveDesign(app, createColorScene('#0000FF'), { designId: 'design' });
    await app.settle();

    await sendContent(app, 'design');

    expect(display.getLedColor()).toBe('#000000');
  });
});

describe('a relay that sends no error codes', () => {
  test('a file that was deleted on the desktop is uploaded again', async () => {
    const app = await startRuntime();
    const display = getDisplay(app);
    await sendContent(app, 'busy');
    display.deleteFile(display.getDisplayedFile()!.name);
    app.relay.setFaults({ omitOptionalData: true });

    expect(await sendContent(app, 'busy')).toMatchObject({ status: 'shown' });
  });

  test('a refusal to show a file that exists uploads nothing', async () => {
    const app = await startRuntime();
    await sendContent(app, 'busy');
    app.relay.setFaults({ refuse: ['showFile'] });

    await sendContent(app, 'busy');

    expect(app.getSentCommands('uploadFile')).toHaveLength(1);
  });
});

test('confirming an update that the desktop has started meanwhile keeps the lock', async () => {
  const app = await startRuntime({ pairedDeviceIds: [OTHER_DEVICE_ID] });
  const display = app.relay.getDisplay(OTHER_DEVICE_ID);
  display.startFirmwareUpdate(display.getState().latestFirmware!);
  await app.settle();

  app.runtime.firmware.startUpdate(OTHER_DEVICE_ID);
  await app.settle();

  expect(app.runtime.availability.getAvailability(OTHER_DEVICE_ID)).toBe('updating');
});

test('a socket that died in the background is replaced without the offline banner', async () => {
  const app = await startRuntime();
  const { availability } = app.runtime;
  const availabilities = new Set<string>();
  await app.setForeground(false);
  app.relay.muteConnections();
  availability.store.subscribe(() => availabilities.add(availability.getAvailability(DEVICE_ID)));

  await app.setForeground(true);
  await app.advanceTime(COMMAND_TIMEOUT_MS);

  expect([...availabilities]).toEqual(['reconnecting', 'online']);
});

describe('a device that was paired while its PC was off', () => {
  async function startWithOfflinePairing(): Promise<RuntimeHarness> {
    const app = await startRuntime({ pairedDeviceIds: [] });
    getDisplay(app).setOnline(false);
    await pairDevice(app.runtime, DEVICE_ID, 'Office', new AbortController().signal);
    return app;
  }

  test('keeps its LED colour behind the first design once it is online', async () => {
    const app = await startWithOfflinePairing();
    const display = getDisplay(app);
    const expectedColor = display.getLedColor();
    await saveDesign(app, createColorScene('#0000FF'), { designId: 'design' });
    display.setOnline(true);
    await app.settle();

    expect(await sendContent(app, 'design')).toMatchObject({ status: 'shown' });
    expect(display.getLedColor()).toBe(expectedColor);
  });

  test('is still paired, and offline, after a relaunch', async () => {
    const app = await startWithOfflinePairing();

    await app.relaunch();

    expect(app.runtime.availability.getAvailability(DEVICE_ID)).toBe('deviceOffline');
  });
});

test('a device that is removed and paired again starts with nothing stored', async () => {
  const app = await startWithListing();
  await saveDesign(app, createColorScene('#0000FF'), { designId: 'design' });
  await sendContent(app, 'design');
  await app.runtime.designs.quickStatuses.pinDesign(DEVICE_ID, 'design', '#0000FF');
  await app.runtime.plugins.showPlugin(DEVICE_ID, 'lunar', {});
  await app.runtime.timer.updateConfig(DEVICE_ID, { workMin: 1 });
  await app.runtime.timer.sendControl(DEVICE_ID, 'start');

  await app.runtime.devices.removeDevice(DEVICE_ID);
  await pairDevice(app.runtime, DEVICE_ID, 'Office', new AbortController().signal);
  await app.advanceTime(2 * 60_000);

  const keys = [...app.dependencies.keyValueStore.entries.keys()];
  expect(keys.filter(key => key.startsWith(DEVICE_ID))).toEqual([`${DEVICE_ID}/device`]);
});

test('renaming a design renames its draft, which would otherwise undo the rename', async () => {
  const app = await startRuntime();
  const { drafts, library } = app.runtime.designs;
  const { id, name } = await saveDesign(app, createColorScene('#0000FF'));
  await drafts.writeDraft(DEVICE_ID, { designId: id, name, scene: createColorScene('#FF0000') });

  await library.renameDesign(id, 'Focus');

  expect(await drafts.readDraft(DEVICE_ID)).toMatchObject({ name: 'Focus' });
});
