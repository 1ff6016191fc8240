import { booleanRule, labelRule } from '../../domain/plugins/settingRules';
import type { PluginTextKey, SettingField } from './plugin';

export type ClockSettings = { format24: boolean };

export const timeFormatField: SettingField<boolean> = {
  labelKey: 'timeFormat.label',
  control: {
    type: 'choice',
    options: [
      { value: false, labelKey: 'timeFormat.12' },
      { value: true, labelKey: 'timeFormat.24' },
    ],
  },
  rule: booleanRule,
  getDefault: ({ localeProvider }) => localeProvider.uses24HourClock(),
};

export function createLabelField(placeholderKey: PluginTextKey): SettingField<string> {
  return {
    labelKey: 'label',
    control: { type: 'text', placeholderKey, isOptional: true },
    rule: labelRule,
    getDefault: () => '',
  };
}
