import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportedPlugin } from '../../hooks/plugins/useReportedPlugin';
import { IconFace } from './faces/IconFace';

/** The device's plugin with the settings and data that it reports, in the 240x280 screen. */
export function PluginScreenContent({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('plugins');
  const reported = useReportedPlugin(deviceId);
  if (!reported?.settings) {
    return (
      <IconFace
        background="graphite"
        icon={Puzzle}
        title={t('face.unknown')}
        caption={t('face.noPreview')}
      />
    );
  }
  const { plugin, settings, pluginData } = reported;
  return <plugin.Face settings={settings} pluginData={pluginData} />;
}
