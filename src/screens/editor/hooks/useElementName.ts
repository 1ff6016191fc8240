import { useTranslation } from 'react-i18next';

import type { DesignElement } from '../../../domain/designs/design';
import { collapseWhitespace } from '../../../domain/text';

export function useElementName(element: DesignElement): string {
  const { t } = useTranslation('editor');
  if (element.kind !== 'text') {
    return t(`element.${element.kind}`);
  }
  const text = collapseWhitespace(element.text);
  return text === '' ? t('element.blankText') : t('element.text', { text });
}
