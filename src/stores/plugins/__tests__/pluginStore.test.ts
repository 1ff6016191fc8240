import { TEST_DEVICE_IDS } from '../../../../dev/mock-relay/testDevices';
import fixture from '../../../../test/fixtures/storage/v1/pluginConfig.json';
import { DEVICE_ID } from '../../../../test/support/display';
import { type RuntimeHarness, startRuntime } from '../../../../test/support/startRuntime';

const STOCK_KEY = `${DEVICE_ID}/pluginConfig/stock`;

function readStoredSettings(app: RuntimeHarness): unknown {
  const text = app.dependencies.keyValueStore.entries.get(STOCK_KEY);
  return text && JSON.parse(text).data.settings;
}

describe('saved settings', () => {
  it('loads the version 1 fixture', async () => {
    const app = await startRuntime({
      prepare: ({ dependencies }) =>
        Object.entries(fixture).forEach(([key, value]) =>
          dependencies.keyValueStore.entries.set(key, JSON.stringify(value)),
        ),
    });
    expect(app.runtime.plugins.configs.store.getState().settings[DEVICE_ID]).toEqual(
      Object.fromEntries(Object.values(fixture).map(({ data }) => [data.plugin, data.settings])),
    );
  });

  it('writes a burst of edits once', async () => {
    const app = await startRuntime();
    const { writeCount } = app.dependencies.keyValueStore;
    for (const symbol of ['a', 'aa', 'aap']) {
      app.runtime.plugins.configs.saveSettings(DEVICE_ID, 'stock', { symbol });
    }
    await app.waitForDebounce();
    expect(app.dependencies.keyValueStore.writeCount).toBe(writeCount + 1);
    expect(readStoredSettings(app)).toEqual({ symbol: 'aap' });
  });

  it('writes an edit at once when the app leaves the foreground', async () => {
    const app = await startRuntime();
    app.runtime.plugins.configs.saveSettings(DEVICE_ID, 'stock', { symbol: 'aap' });
    await app.setForeground(false);
    expect(readStoredSettings(app)).toEqual({ symbol: 'aap' });
  });

  it('repeats a failed write at the next flush', async () => {
    const app = await startRuntime();
    const { configs } = app.runtime.plugins;
    app.dependencies.keyValueStore.failsWrites = true;
    configs.saveSettings(DEVICE_ID, 'stock', { symbol: 'AAPL' });
    await configs.flush();
    app.dependencies.keyValueStore.failsWrites = false;
    await configs.flush();
    expect(readStoredSettings(app)).toEqual({ symbol: 'AAPL' });
  });

  it('does not write an unsaved edit after its device is removed', async () => {
    const app = await startRuntime();
    app.runtime.plugins.configs.saveSettings(DEVICE_ID, 'stock', { symbol: 'AAPL' });
    await app.runtime.devices.removeDevice(DEVICE_ID);
    await app.runtime.plugins.configs.flush();
    expect(readStoredSettings(app)).toBeUndefined();
  });

  it('keeps the settings of each device apart', async () => {
    const app = await startRuntime({ pairedDeviceIds: [DEVICE_ID, TEST_DEVICE_IDS.nearlyFull] });
    const { configs } = app.runtime.plugins;
    configs.saveSettings(DEVICE_ID, 'stock', { symbol: 'AAPL' });
    configs.saveSettings(TEST_DEVICE_IDS.nearlyFull, 'stock', { symbol: 'MSFT' });
    await configs.flush();
    expect(readStoredSettings(app)).toEqual({ symbol: 'AAPL' });
  });
});

describe('showPlugin', () => {
  it('ignores the timeout of a superseded command', async () => {
    const app = await startRuntime();
    const { plugins } = app.runtime;
    app.relay.setFaults({ silent: ['showPlugin'] });
    void plugins.showPlugin(DEVICE_ID, 'stock', { symbol: 'AAPL' });
    await app.settle();
    app.relay.clearFaults();
    await plugins.showPlugin(DEVICE_ID, 'lunar', {});
    await app.advanceTime(10_000);
    expect(plugins.store.getState().requests[DEVICE_ID]).toMatchObject({
      plugin: 'lunar',
      command: { status: 'acked' },
    });
  });

  it('keeps no result for a device that was removed while it was pending', async () => {
    const app = await startRuntime();
    app.relay.setFaults({ silent: ['showPlugin'] });
    void app.runtime.plugins.showPlugin(DEVICE_ID, 'lunar', {});
    await app.runtime.devices.removeDevice(DEVICE_ID);
    await app.advanceTime(10_000);
    expect(app.runtime.plugins.store.getState().requests).toEqual({});
  });
});
