import { useTranslation } from 'react-i18next';

import { useDeviceState } from './useDeviceState';
import { useFormatBytes } from './useFormatBytes';

export interface StorageUsage {
  usedBytes: number;
  totalBytes: number;
  summary: string;
}

export function useStorageUsage(deviceId: string): StorageUsage | null {
  const { t } = useTranslation('devices');
  const formatBytes = useFormatBytes();
  const sizes = useDeviceState(deviceId, state => ({
    usedBytes: state.storageUsed,
    totalBytes: state.storageTotal,
  }));
  if (sizes === null) {
    return null;
  }
  const values = { used: formatBytes(sizes.usedBytes), total: formatBytes(sizes.totalBytes) };
  return { ...sizes, summary: t('storageSummary', values) };
}
