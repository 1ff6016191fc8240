import { mapValues } from 'es-toolkit/object';

import type { DefaultContext, Plugin, SettingField } from '../../components/plugins/plugin';
import type { PluginSettings, SettingValue } from '../../domain/plugins/settings';

/** A text field holds any text. The other controls cannot show a value that breaks their rule. */
function canShowValue({ control, rule }: SettingField, value: SettingValue): boolean {
  return control.type === 'text' ? typeof value === 'string' : rule.schema.safeParse(value).success;
}

/** One value for each field of `plugin`: the one in `knownValues`, or the field's default. */
export function getFormValues(
  plugin: Plugin,
  knownValues: PluginSettings,
  context: DefaultContext,
): PluginSettings {
  return mapValues(plugin.fields, (field, name) => {
    const value = knownValues[name];
    return value !== undefined && canShowValue(field, value) ? value : field.getDefault(context);
  });
}
