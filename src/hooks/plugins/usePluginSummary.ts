import { useTranslation } from 'react-i18next';

import { useActivePluginName } from './useActivePluginName';

/** The subtitle of Home's Plugins tile. */
export function usePluginSummary(deviceId: string): string {
  const { t } = useTranslation('plugins');
  return useActivePluginName(deviceId) ?? t('homeSummary');
}
