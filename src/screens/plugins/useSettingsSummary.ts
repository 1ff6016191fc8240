import { useTranslation } from 'react-i18next';

import type { Plugin } from '../../components/plugins/plugin';
import { MINUTE_MS } from '../../domain/duration';
import { parseSettings, type PluginSettings } from '../../domain/plugins/settings';
import { ellipsizeText } from '../../domain/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const MAX_PART_LENGTH = 32;

/** One line such as "London · °C", or null while the settings are incomplete. */
export function useSettingsSummary(plugin: Plugin, settings: PluginSettings): string | null {
  const { t } = useTranslation('plugins');
  const time = useCurrentTime(MINUTE_MS);
  if (parseSettings(plugin.fields, settings) === null) {
    return null;
  }
  return plugin
    .getSummary(settings, { t, time })
    .filter(Boolean)
    .map(part => ellipsizeText(part, MAX_PART_LENGTH))
    .join(' · ');
}
