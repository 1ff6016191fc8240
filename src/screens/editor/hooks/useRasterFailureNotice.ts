import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '../../../components/toast/useToast';
import type { EditorSession } from '../../../stores/editor/editorSession';

export function useRasterFailureNotice(session: EditorSession): void {
  const { t } = useTranslation('editor');
  const { showError } = useToast();
  const hasFailed = useStore(session.rasterStore, state => state.hasFailed);

  useEffect(() => {
    if (hasFailed) {
      showError(t('text.renderFailed'));
    }
  }, [hasFailed, showError, t]);
}
