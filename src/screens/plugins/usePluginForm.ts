import { isEqual } from 'es-toolkit/predicate';
import { useStore } from 'zustand';

import type { Plugin } from '../../components/plugins/plugin';
import { type CommandState, getErrorCode, IDLE_COMMAND } from '../../domain/commandResult';
import { MINUTE_MS } from '../../domain/duration';
import {
  type PluginSettings,
  type SettingValue,
  validateSettings,
  type ValidationResult,
} from '../../domain/plugins/settings';
import { type ReportedPlugin, useReportedPlugin } from '../../hooks/plugins/useReportedPlugin';
import { useTimerGuard } from '../../hooks/timer/useTimerGuard';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getFormValues } from './formValues';

export interface PluginForm extends ValidationResult {
  /** As typed. */
  values: PluginSettings;
  /** The device's report while this plugin is on its screen, possibly with other settings. */
  displayed: ReportedPlugin | null;
  /** True when the screen shows this plugin with exactly `settings`. */
  isInSync: boolean;
  isTurnedOff: boolean;
  /** The latest `showPlugin`, as long as the form still holds the settings that it sent. */
  command: CommandState;
  /** The field whose value the desktop refused, such as an unknown city. */
  refusedFieldName: string | null;
  changeValue(name: string, value: SettingValue): void;
  /** Resolves to false, and sends nothing, when a value is invalid. */
  submit(): Promise<boolean>;
}

export function usePluginForm(deviceId: string, plugin: Plugin): PluginForm {
  const { dependencies, designs, plugins } = useAppRuntime();
  const { clock, localeProvider } = dependencies;
  const confirmTimerStop = useTimerGuard(deviceId);
  const time = useCurrentTime(MINUTE_MS);
  const savedValues = useStore(
    plugins.configs.store,
    state => state.settings[deviceId]?.[plugin.id],
  );
  const request = useStore(plugins.store, state => state.requests[deviceId]);
  const reported = useReportedPlugin(deviceId);

  const displayed = reported?.plugin === plugin && reported.isVisible ? reported : null;
  const knownValues = savedValues ?? displayed?.settings ?? {};
  const values = getFormValues(plugin, knownValues, { localeProvider, time });
  const { settings, errors } = validateSettings(plugin.fields, values, time);
  const isTurnedOff = plugin.isTurnedOff?.(settings) ?? false;
  const isRequested = request?.plugin === plugin.id && isEqual(request.settings, settings);
  const command = isRequested ? request.command : IDLE_COMMAND;
  const [refusedFieldName = null] =
    Object.entries(plugin.fields).find(([, field]) => field.errorCode === getErrorCode(command)) ??
    [];

  async function submit(): Promise<boolean> {
    const currentErrors = validateSettings(plugin.fields, values, clock.getTime()).errors;
    if (Object.keys(currentErrors).length > 0) {
      return false;
    }
    // Taking a plugin off the screen competes with neither a timer nor a design.
    if (!isTurnedOff) {
      if (!(await confirmTimerStop())) {
        return true;
      }
      // A design that is still uploading would replace the plugin when it finishes.
      designs.sender.cancelSend(deviceId);
    }
    void plugins.showPlugin(deviceId, plugin.id, settings);
    return true;
  }

  return {
    values,
    settings,
    errors,
    displayed,
    isInSync: isEqual(displayed?.settings, settings),
    isTurnedOff,
    command,
    refusedFieldName,
    changeValue: (name, value) =>
      plugins.configs.saveSettings(deviceId, plugin.id, { ...values, [name]: value }),
    submit,
  };
}
