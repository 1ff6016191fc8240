import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { findPattern } from '../domain/patterns/catalog';

export function usePatternName(): (patternId: string | null) => string {
  const { t } = useTranslation('patterns');
  return useCallback(
    patternId => {
      const pattern = findPattern(patternId);
      return pattern ? t(`names.${pattern.id}`) : t('unknown');
    },
    [t],
  );
}
