import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PENDING_COMMAND, type CommandState } from '../../domain/commandResult';
import type { PluginSettings } from '../../domain/plugins/settings';
import type { AppCore } from '../core/appCore';
import { createPluginConfigStore, type PluginConfigStore } from './pluginConfigStore';

export interface PluginRequest {
  plugin: string;
  settings: PluginSettings;
  command: CommandState;
}

export interface PluginStoreState {
  /** The latest `showPlugin` of each device. It outlives the sheet, so a late failure is shown. */
  requests: Record<string, PluginRequest>;
}

export interface PluginStore {
  store: StoreApi<PluginStoreState>;
  configs: PluginConfigStore;
  load(): Promise<void>;
  /** Saves `settings` and sends them. A later call supersedes the result of an earlier one. */
  showPlugin(deviceId: string, plugin: string, settings: PluginSettings): Promise<void>;
}

export function createPluginStore(core: AppCore): PluginStore {
  const store = createStore<PluginStoreState>(() => ({ requests: {} }));
  const configs = createPluginConfigStore(core);

  function setRequest(deviceId: string, request: PluginRequest): void {
    store.setState(state => ({ requests: { ...state.requests, [deviceId]: request } }));
  }

  core.events.on('deviceRemoved', ({ deviceId }) => {
    store.setState(state => ({ requests: omit(state.requests, [deviceId]) }));
  });

  return {
    store,
    configs,
    load: configs.load,
    async showPlugin(deviceId, plugin, settings) {
      const request = { plugin, settings, command: PENDING_COMMAND };
      configs.saveSettings(deviceId, plugin, settings);
      setRequest(deviceId, request);
      await Promise.all([
        configs.flush(),
        core.sendCommand(deviceId, 'showPlugin', { plugin, settings }, command => {
          if (store.getState().requests[deviceId] === request) {
            setRequest(deviceId, { ...request, command });
          }
        }),
      ]);
    },
  };
}
