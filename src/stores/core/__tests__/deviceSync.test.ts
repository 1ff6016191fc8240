import { DEVICE_ID, getDisplay, setDisplayOffline } from '../../../../test/support/display';
import { startRuntime, type RuntimeHarness } from '../../../../test/support/startRuntime';

function getAvailability(app: RuntimeHarness): string {
  return app.runtime.availability.getAvailability(DEVICE_ID);
}

function sendListFiles(app: RuntimeHarness): jest.Mock {
  const onResult = jest.fn();
  void app.runtime.sendCommand(DEVICE_ID, 'listFiles', {}, onResult);
  return onResult;
}

describe('commands', () => {
  test('a command without a reply times out at 10 s', async () => {
    const app = await startRuntime();
    app.relay.setFaults({ silent: ['listFiles'] });
    const onResult = sendListFiles(app);

    await app.advanceTime(9999);
    expect(onResult).not.toHaveBeenCalled();
    await app.advanceTime(1);

    expect(onResult.mock.calls).toEqual([[{ status: 'timedOut' }]]);
  });

  test('time in the background does not count towards the timeout', async () => {
    const app = await startRuntime();
    app.relay.setFaults({ silent: ['listFiles'] });
    const onResult = sendListFiles(app);

    await app.setForeground(false);
    await app.advanceTime(60_000);
    await app.setForeground(true);
    await app.advanceTime(9999);

    expect(onResult).not.toHaveBeenCalled();
  });

  test('a pending command fails when the socket closes', async () => {
    const app = await startRuntime();
    app.relay.setFaults({ silent: ['listFiles'] });
    const onResult = sendListFiles(app);

    await app.relay.stop();
    await app.settle();

    expect(onResult.mock.calls).toEqual([[{ status: 'failed', reason: 'disconnected' }]]);
  });

  test('a command for an offline device is never sent', async () => {
    const app = await startRuntime();
    await setDisplayOffline(app);

    sendListFiles(app);
    getDisplay(app).setOnline(true);
    await app.settle();

    expect(app.getSentCommands('listFiles')).toEqual([]);
  });
});

describe('connection', () => {
  test('a socket that goes silent without closing is replaced', async () => {
    const app = await startRuntime();

    app.relay.muteConnections();
    await app.advanceTime(45_000 + 10_000);

    expect(app.getSentCommands('hello')).toHaveLength(2);
    expect(getAvailability(app)).toBe('online');
  });

  test('a timeout does not replace a socket that still delivers frames', async () => {
    const app = await startRuntime();
    app.relay.setFaults({ silent: ['listFiles'] });

    sendListFiles(app);
    getDisplay(app).setBrightness('led', 10);
    await app.advanceTime(10_000);

    expect(app.getSentCommands('hello')).toHaveLength(1);
  });

  test('returning to the foreground reconnects without the backoff delay', async () => {
    const app = await startRuntime();
    await app.setForeground(false);
    app.relay.dropConnections();
    await app.settle();

    await app.setForeground(true);

    expect(getAvailability(app)).toBe('online');
  });

  test('a returning network reconnects without the backoff delay', async () => {
    const app = await startRuntime();
    app.dependencies.networkMonitor.setConnected(false);
    app.relay.dropConnections();
    await app.settle();

    app.dependencies.networkMonitor.setConnected(true);
    await app.settle();

    expect(getAvailability(app)).toBe('online');
  });

  test('a rejected hello keeps the device and shows it offline', async () => {
    const app = await startRuntime({
      prepare: ({ relay }) => relay.setFaults({ unknownId: true }),
    });

    expect(getAvailability(app)).toBe('unknownDevice');
    expect(app.runtime.devices.getSnapshot(DEVICE_ID)).not.toBeNull();
  });

  test('a rejected hello is repeated after 30 s', async () => {
    const app = await startRuntime({
      prepare: ({ relay }) => relay.setFaults({ unknownId: true }),
    });

    app.relay.clearFaults();
    await app.advanceTime(30_000);

    expect(getAvailability(app)).toBe('online');
  });
});

test('unchanged states cause at most one storage write a minute', async () => {
  const app = await startRuntime();
  const { keyValueStore } = app.dependencies;
  const writeCountBefore = keyValueStore.writeCount;

  await app.advanceTime(10 * 60_000);

  expect(keyValueStore.writeCount - writeCountBefore).toBe(10);
});
