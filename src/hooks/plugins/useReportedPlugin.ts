import { useMemo } from 'react';

import type { Plugin } from '../../components/plugins/plugin';
import { findPlugin } from '../../components/plugins/registry';
import { parseSettings, type PluginSettings } from '../../domain/plugins/settings';
import { useDeviceState } from '../useDeviceState';

export interface ReportedPlugin {
  plugin: Plugin;
  /** Null when the reported settings are invalid. */
  settings: PluginSettings | null;
  pluginData: unknown;
  /** False while a focus timer covers the screen. */
  isVisible: boolean;
}

/** Null when the device's screen content is not a plugin that this version of the app knows. */
export function useReportedPlugin(deviceId: string): ReportedPlugin | null {
  const screen = useDeviceState(deviceId, state => ({
    content: state.screenContent,
    isVisible: state.timerState === null,
  }));

  return useMemo(() => {
    if (screen?.content.type !== 'plugin') {
      return null;
    }
    const { content, isVisible } = screen;
    const plugin = findPlugin(content.plugin);
    if (plugin === undefined) {
      return null;
    }
    const settings = parseSettings(plugin.fields, content.settings);
    return { plugin, settings, pluginData: content.pluginData, isVisible };
  }, [screen]);
}
