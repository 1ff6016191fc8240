import {
  createColorScene,
  createLargeScene,
  listDeviceFiles,
  listLocalFiles,
  saveDesign,
  sendContent,
  setFreeStorage,
  startSend,
  startWithListing,
} from '../../../../test/support/designs';
import { DEVICE_ID, getDisplay, setDisplayOffline } from '../../../../test/support/display';
import type { RuntimeHarness } from '../../../../test/support/startRuntime';
import type { SendResult } from '../../../domain/designs/sendState';
import { MAX_BACKOFF_MS } from '../../../services/relay/backoff';
import { COMMAND_TIMEOUT_MS } from '../../../services/relay/commandTracker';

const getDisplayedName = (app: RuntimeHarness) => getDisplay(app).getDisplayedFile()?.name;
const getSendState = (app: RuntimeHarness) =>
  app.runtime.designs.sender.store.getState().sends[DEVICE_ID];

async function startWithDesign(): Promise<RuntimeHarness> {
  const app = await startWithListing();
  await saveDesign(app, await createLargeScene(app.dependencies), { designId: 'design' });
  return app;
}

async function retrySend(app: RuntimeHarness, replacesPrevious?: boolean): Promise<SendResult> {
  const result = await app.runtime.designs.sender.retrySend(DEVICE_ID, { replacesPrevious });
  await app.settle();
  return result;
}

describe('device storage', () => {
  /** Learns the size from a refusal, which uploads nothing. */
  async function measureOutput(app: RuntimeHarness): Promise<number> {
    await setFreeStorage(app, 0);
    const result = await sendContent(app, 'design');
    return result.status === 'failed' && 'sizeBytes' in result.failure
      ? result.failure.sizeBytes
      : NaN;
  }

  test('one byte short is refused before uploading, with both sizes', async () => {
    const app = await startWithDesign();
    const sizeBytes = await measureOutput(app);
    await setFreeStorage(app, sizeBytes - 1);

    expect(await sendContent(app, 'design')).toEqual({
      status: 'failed',
      failure: { type: 'storageFull', sizeBytes, freeBytes: sizeBytes - 1 },
    });
    expect(app.getSentCommands('uploadFile')).toEqual([]);
  });

  test('an exact fit is accepted', async () => {
    const app = await startWithDesign();
    await setFreeStorage(app, await measureOutput(app));

    expect(await retrySend(app)).toMatchObject({ status: 'shown' });
  });

  describe('with room only for one revision', () => {
    async function startWithSecondRevision(): Promise<RuntimeHarness> {
      const app = await startWithDesign();
      await sendContent(app, 'design');
      await saveDesign(app, await createLargeScene(app.dependencies, 2), { designId: 'design' });
      await setFreeStorage(app, 5_000);
      return app;
    }

    test('nothing is deleted without consent', async () => {
      const app = await startWithSecondRevision();

      expect(await sendContent(app, 'design')).toMatchObject({
        failure: { type: 'replacementRequired' },
      });
      expect(app.getSentCommands('deleteFile')).toEqual([]);
    });

    test('consent replaces the previous revision', async () => {
      const app = await startWithSecondRevision();
      const previousName = getDisplayedName(app);
      await sendContent(app, 'design');

      expect(await retrySend(app, true)).toMatchObject({ status: 'shown' });
      expect(listDeviceFiles(app, 'deep-work')).toEqual([getDisplayedName(app)]);
      expect(getDisplayedName(app)).not.toBe(previousName);
    });
  });
});

describe('a disconnect during the upload', () => {
  test('fails without showing anything', async () => {
    const app = await startWithDesign();
    app.relay.setFaults({ dropAfterUploadChunks: 2 });

    expect(await sendContent(app, 'design')).toMatchObject({
      failure: { type: 'command', failure: { reason: 'disconnected' } },
    });
    expect(getDisplayedName(app)).toBe('sunset.png');
    expect(app.runtime.designs.library.findDesign('design')?.lastAppliedAt).toBeNull();
  });

  test('is retried under a new uploadId without rendering again', async () => {
    const app = await startWithDesign();
    app.relay.setFaults({ dropAfterUploadChunks: 2 });
    await sendContent(app, 'design');
    await app.advanceTime(MAX_BACKOFF_MS);
    const renderScene = jest.spyOn(app.runtime.designs.renderer, 'renderScene');

    expect(await retrySend(app)).toMatchObject({ status: 'shown' });
    expect(new Set(app.relay.getPayloads('uploadFile').map(chunk => chunk.uploadId)).size).toBe(2);
    expect(renderScene).not.toHaveBeenCalled();
  });
});

describe('showFile', () => {
  test('being refused fails the send and keeps the previous revision', async () => {
    const app = await startWithDesign();
    await sendContent(app, 'design');
    const previousName = getDisplayedName(app);
    await saveDesign(app, createColorScene('#FF0000'), { designId: 'design' });
    app.relay.setFaults({ refuse: ['showFile'] });

    expect(await sendContent(app, 'design')).toMatchObject({ failure: { type: 'command' } });
    expect(getDisplayedName(app)).toBe(previousName);
  });

  test('without a reply times out instead of succeeding', async () => {
    const app = await startWithDesign();
    app.relay.setFaults({ silent: ['showFile'] });
    const { result } = await startSend(app, 'showing', { contentId: 'design' });

    await app.advanceTime(COMMAND_TIMEOUT_MS);

    expect(await result).toMatchObject({ failure: { failure: { status: 'timedOut' } } });
  });

  test('is followed by the LED state before its reply arrives', async () => {
    const app = await startWithDesign();
    app.relay.setFaults({ dropReply: ['showFile'] });

    await startSend(app, 'showing', { contentId: 'design' });

    expect(app.relay.getPayloads('setSolid')).toEqual([
      { h: 210, s: 90, v: 100, preserveActiveMode: true },
    ]);
  });
});

describe('a refused LED restore', () => {
  test('is reported', async () => {
    const app = await startWithDesign();
    app.relay.setFaults({ refuse: ['setSolid'] });

    expect(await sendContent(app, 'design')).toMatchObject({ failure: { type: 'ledRestore' } });
  });

  test('is retried with the original colour, not with off', async () => {
    const app = await startWithDesign();
    const expectedColor = getDisplay(app).getLedColor();
    app.relay.setFaults({ refuse: ['setSolid'] });
    await sendContent(app, 'design');
    app.relay.clearFaults();

    await retrySend(app);

    expect(getDisplay(app).getLedColor()).toBe(expectedColor);
  });
});

describe('files on the phone', () => {
  test('a failed disk write sends nothing and leaves no partial file', async () => {
    const app = await startWithDesign();
    const fileNames = listLocalFiles(app);
    app.dependencies.fileStore.failsWrites = true;

    expect(await sendContent(app, 'design')).toMatchObject({ failure: { type: 'phoneStorage' } });
    expect(app.getSentCommands('uploadFile')).toEqual([]);
    expect(listLocalFiles(app)).toEqual(fileNames);
  });

  test('a missing source image is named as the cause', async () => {
    const app = await startWithDesign();
    app.dependencies.fileStore.files.clear();

    expect(await sendContent(app, 'design')).toMatchObject({ failure: { type: 'sourceImage' } });
  });

  test('no record holds the documents directory, which changes with an app update', async () => {
    const app = await startWithDesign();
    await sendContent(app, 'design');

    const storedText = [...app.dependencies.keyValueStore.entries.values()].join();
    expect(storedText).not.toContain(app.dependencies.fileStore.directoryUri);
  });
});

describe('a send in flight', () => {
  async function startSlowUpload() {
    const app = await startWithDesign();
    app.relay.setFaults({ latencyMs: 100 });
    return { app, ...(await startSend(app, 'uploading', { contentId: 'design' })) };
  }

  test('resolves at once on Cancel, and sends no further chunk', async () => {
    const { app, result } = await startSlowUpload();

    app.runtime.designs.sender.cancelSend(DEVICE_ID);

    expect(await result).toEqual({ status: 'cancelled' });
    await app.advanceTime(1_000);
    expect(app.getSentCommands('uploadFile')).toHaveLength(4);
    expect([getDisplayedName(app), getSendState(app)]).toEqual(['sunset.png', undefined]);
  });

  test('is superseded by a newer one', async () => {
    const { app, result } = await startSlowUpload();
    app.relay.clearFaults();

    const newer = app.runtime.designs.sender.sendContent(DEVICE_ID, { contentId: 'busy' });
    await app.advanceTime(1_000);

    expect([await result, await newer]).toMatchObject([
      { status: 'cancelled' },
      { status: 'shown' },
    ]);
    expect(app.relay.getPayloads('showFile')).toEqual([{ name: expect.stringMatching(/^busy-/) }]);
  });

  test('leaves nothing on the phone when its device is removed', async () => {
    const { app } = await startSlowUpload();

    await app.runtime.devices.removeDevice(DEVICE_ID);
    await app.advanceTime(1_000);

    expect(listLocalFiles(app)).toEqual([]);
    expect([...app.dependencies.keyValueStore.entries.keys()].join()).not.toContain(DEVICE_ID);
  });
});

test('an offline device receives nothing', async () => {
  const app = await startWithDesign();
  await setDisplayOffline(app);

  expect(await sendContent(app, 'design')).toMatchObject({
    failure: { failure: { reason: 'unavailable' } },
  });
  expect(app.getSentCommands('uploadFile')).toEqual([]);
});
