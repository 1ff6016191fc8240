import type { i18n as I18n } from 'i18next';

import type { AppDependencies } from '../platform/appDependencies';
import { createAppCore, type AppCore } from './core/appCore';
import { createDesignFeature, type DesignFeature } from './designs/designFeature';
import { createFirmwareStore, type FirmwareStore } from './firmware/firmwareStore';
import { createPluginStore, type PluginStore } from './plugins/pluginStore';
import { createTimerStore, type TimerStore } from './timer/timerStore';

/** Every service and store of one app instance. */
export interface AppRuntime extends AppCore {
  designs: DesignFeature;
  firmware: FirmwareStore;
  plugins: PluginStore;
  timer: TimerStore;
  /** Loads what the first screen needs. Rejects when storage cannot be read. */
  load(): Promise<void>;
}

export function createAppRuntime(dependencies: AppDependencies, i18n: I18n): AppRuntime {
  const core = createAppCore(dependencies, i18n);
  const features = {
    designs: createDesignFeature(core),
    firmware: createFirmwareStore(core),
    plugins: createPluginStore(core),
    timer: createTimerStore(core),
  };

  return {
    ...core,
    ...features,
    async load() {
      await core.devices.load();
      await Promise.all(Object.values(features).map(feature => feature.load()));
    },
  };
}
