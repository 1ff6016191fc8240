import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommandFailure } from '../domain/commandResult';

/** A known error code has its own text. Without one, the relay's message is shown. */
export function useDescribeFailure(): (failure: CommandFailure) => string {
  const { t } = useTranslation('commands');
  return useCallback(
    failure => {
      if (failure.status === 'timedOut') {
        return t('failure.timedOut');
      }
      if (failure.reason !== 'refused') {
        return t(`failure.${failure.reason}`);
      }
      return failure.code === null
        ? failure.message ?? t('failure.refused')
        : t(`errorCode.${failure.code}`);
    },
    [t],
  );
}
