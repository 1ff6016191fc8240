import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SendFailure } from '../../domain/designs/sendState';
import { useDescribeFailure } from '../useDescribeFailure';
import { useFormatBytes } from '../useFormatBytes';

export function useDescribeSendFailure(): (failure: SendFailure) => string {
  const { t } = useTranslation('apply');
  const describeFailure = useDescribeFailure();
  const formatBytes = useFormatBytes();

  return useCallback(
    failure => {
      switch (failure.type) {
        case 'command':
          return describeFailure(failure.failure);
        case 'ledRestore':
          return t('failure.ledRestore', { cause: describeFailure(failure.failure) });
        case 'storageFull':
        case 'replacementRequired':
          // The difference is named too, because both sizes can round to the same text.
          return t(`failure.${failure.type}`, {
            size: formatBytes(failure.sizeBytes),
            free: formatBytes(failure.freeBytes),
            missing: formatBytes(failure.sizeBytes - failure.freeBytes),
          });
        default:
          return t(`failure.${failure.type}`);
      }
    },
    [describeFailure, formatBytes, t],
  );
}
