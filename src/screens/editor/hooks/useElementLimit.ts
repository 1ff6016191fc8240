import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/toast/useToast';
import { MAX_ELEMENT_COUNT } from '../../../domain/designs/design';
import { canAddElement } from '../../../domain/editor/editorReducer';
import type { EditorSession } from '../../../stores/editor/editorSession';

/** The returned function runs `addElement` below the element limit, and otherwise shows an error. */
export function useElementLimit(session: EditorSession): (addElement: () => void) => void {
  const { t } = useTranslation('editor');
  const { showError } = useToast();

  return addElement => {
    if (canAddElement(session.store.getState().history.document)) {
      addElement();
    } else {
      showError(t('elementLimit', { maxCount: MAX_ELEMENT_COUNT }));
    }
  };
}
