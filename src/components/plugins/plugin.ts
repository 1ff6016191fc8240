import type { ParseKeys, TFunction } from 'i18next';
import type { ReactElement } from 'react';

import type { ErrorCode } from '../../contracts/frames';
import type { PluginSettings, SettingRule, SettingValue } from '../../domain/plugins/settings';
import type { LocaleProvider } from '../../platform/localeProvider';

export const PLUGIN_GROUPS = ['time', 'liveData', 'personal'] as const;

export type PluginTextKey = ParseKeys<'plugins'>;

/** A plugin's strings are under its ID in the `plugins` namespace, so an ID without them fails. */
type PluginId<Key = PluginTextKey> = Key extends `${infer Id}.description` ? Id : never;

export interface TextControl {
  type: 'text';
  placeholderKey?: PluginTextKey;
  capitalization?: 'sentences' | 'words' | 'characters';
  isOptional?: boolean;
  isMultiline?: boolean;
  /** Offered as chips below the field. */
  suggestions?: readonly string[];
}

export type SettingControl<Value> =
  | TextControl
  | { type: 'choice'; options: readonly { value: Value; labelKey: PluginTextKey }[] }
  | { type: 'slider'; min: number; max: number }
  | { type: 'switch' | 'date' | 'dateTime' };

export interface DefaultContext {
  localeProvider: LocaleProvider;
  time: number;
}

export interface SettingField<Value extends SettingValue = SettingValue> {
  labelKey: PluginTextKey;
  hintKey?: PluginTextKey;
  control: SettingControl<Value>;
  rule: SettingRule<Value>;
  /** A refusal with this code is shown beside the field. */
  errorCode?: ErrorCode;
  getDefault(context: DefaultContext): Value;
}

export interface SummaryContext {
  t: TFunction<'plugins'>;
  time: number;
}

export interface PluginContentProps<Settings = PluginSettings> {
  /** In a preview, a text setting can be empty or invalid. */
  settings: Settings;
  /** What the desktop reported for exactly these settings. The component validates it. */
  pluginData?: unknown;
}

export interface Plugin<Settings extends PluginSettings = PluginSettings> {
  /** The `plugin` of `showPlugin`. */
  id: PluginId;
  group: (typeof PLUGIN_GROUPS)[number];
  /** By wire name, in form order. */
  fields: { [Name in keyof Settings]: SettingField<Settings[Name]> };
  /** The parts of the list subtitle for valid settings. Empty parts are left out. */
  getSummary(settings: Settings, context: SummaryContext): string[];
  /** True when sending `settings` takes the plugin off the screen. */
  isTurnedOff?(settings: Settings): boolean;
  /** A component that fills the 240x280 screen. */
  Content(props: PluginContentProps<Settings>): ReactElement;
}
