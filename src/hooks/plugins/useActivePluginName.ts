import { useTranslation } from 'react-i18next';

import { useReportedPlugin } from './useReportedPlugin';

/** Null when the screen shows no plugin, or one that this version of the app does not know. */
export function useActivePluginName(deviceId: string): string | null {
  const { t } = useTranslation('plugins');
  const reported = useReportedPlugin(deviceId);
  return reported?.isVisible ? t(`${reported.plugin.id}.name`) : null;
}
