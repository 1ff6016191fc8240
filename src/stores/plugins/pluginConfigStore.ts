import { debounce } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PluginSettings } from '../../domain/plugins/settings';
import { defineRecordType } from '../../services/storage/recordType';
import type { AppCore } from '../core/appCore';

const WRITE_DEBOUNCE_MS = 300;

/** `settings` are stored as typed, valid or not, so that an unfinished edit is not lost. */
const pluginConfigSchema = z.object({
  deviceId: z.string(),
  plugin: z.string(),
  settings: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
});

type PluginConfig = z.infer<typeof pluginConfigSchema>;

export const pluginConfigRecordType = defineRecordType('pluginConfig', pluginConfigSchema);

export interface PluginConfigState {
  /** By device ID, then by plugin ID. */
  settings: Record<string, Record<string, PluginSettings>>;
}

export interface PluginConfigStore {
  store: StoreApi<PluginConfigState>;
  load(): Promise<void>;
  /** Updates the store at once, and storage after a debounce. */
  saveSettings(deviceId: string, plugin: string, settings: PluginSettings): void;
  /** Writes every unsaved change now, including those whose write failed. */
  flush(): Promise<void>;
}

export function createPluginConfigStore(core: AppCore): PluginConfigStore {
  const { dependencies, events, records } = core;
  const store = createStore<PluginConfigState>(() => ({ settings: {} }));
  let unsavedConfigs: PluginConfig[] = [];

  function setConfig({ deviceId, plugin, settings }: PluginConfig): void {
    store.setState(state => ({
      settings: {
        ...state.settings,
        [deviceId]: { ...state.settings[deviceId], [plugin]: settings },
      },
    }));
  }

  /** A newer change, or the removal of the device, makes a config obsolete. */
  function isCurrent({ deviceId, plugin, settings }: PluginConfig): boolean {
    return store.getState().settings[deviceId]?.[plugin] === settings;
  }

  async function writeConfig(config: PluginConfig): Promise<void> {
    const address = { deviceId: config.deviceId, recordId: config.plugin };
    if (!(await records.writeRecord(pluginConfigRecordType, address, config))) {
      unsavedConfigs.push(config);
    }
  }

  async function flush(): Promise<void> {
    const configs = unsavedConfigs.filter(isCurrent);
    unsavedConfigs = [];
    await Promise.all(configs.map(writeConfig));
  }

  const scheduleFlush = debounce(flush, WRITE_DEBOUNCE_MS);
  core.addCleanup(scheduleFlush.cancel);
  core.addCleanup(
    dependencies.appStateMonitor.subscribe(isForeground => {
      if (!isForeground) {
        void flush();
      }
    }),
  );
  events.on('deviceRemoved', ({ deviceId }) => {
    store.setState(state => ({ settings: omit(state.settings, [deviceId]) }));
  });

  return {
    store,
    flush,
    async load() {
      const configs = await records.readRecords(pluginConfigRecordType);
      configs.forEach(({ value }) => setConfig(value));
    },
    saveSettings(deviceId, plugin, settings) {
      const config = { deviceId, plugin, settings };
      setConfig(config);
      unsavedConfigs.push(config);
      scheduleFlush();
    },
  };
}
