import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToByteSize } from '../domain/byteSize';

export function useFormatBytes(): (sizeBytes: number) => string {
  const { t } = useTranslation('devices');
  return useCallback(
    sizeBytes => {
      const { value, unit } = convertToByteSize(sizeBytes);
      return t(`size.${unit}`, { value });
    },
    [t],
  );
}
