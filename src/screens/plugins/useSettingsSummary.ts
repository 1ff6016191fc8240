import { useTranslation } from 'react-i18next';

import type { Plugin } from '../../components/plugins/plugin';
import { parseSettings, type PluginSettings } from '../../domain/plugins/settings';
import { truncateText } from '../../domain/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const MAX_PART_LENGTH = 32;

function shortenText(text: string): string {
  const shortText = truncateText(text, MAX_PART_LENGTH);
  return shortText === text ? text : `${shortText.trimEnd()}…`;
}

/** One line such as "London · °C", or null while the settings are incomplete. */
export function useSettingsSummary(plugin: Plugin, settings: PluginSettings): string | null {
  const { t } = useTranslation('plugins');
  const time = useCurrentTime(60_000);
  if (parseSettings(plugin.fields, settings) === null) {
    return null;
  }
  return plugin.getSummary(settings, { t, time }).filter(Boolean).map(shortenText).join(' · ');
}
