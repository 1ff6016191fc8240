import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportedPlugin } from '../../hooks/plugins/useReportedPlugin';
import { IconContent } from './content/IconContent';

/** The device's plugin with the settings and data that it reports, in the 240x280 screen. */
export function PluginScreenContent({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('plugins');
  const reported = useReportedPlugin(deviceId);
  if (!reported?.settings) {
    return (
      <IconContent
        background="graphite"
        icon={Puzzle}
        title={t('content.unknown')}
        caption={t('content.noPreview')}
      />
    );
  }
  const { plugin, settings, pluginData } = reported;
  return <plugin.Content settings={settings} pluginData={pluginData} />;
}
