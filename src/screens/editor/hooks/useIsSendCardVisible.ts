import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '../../../components/toast/useToast';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { selectHasUnsavedChanges } from '../../../stores/editor/editorState';

/**
 * The progress or failure of Apply shows while the user is not editing. Editing hides it: the panels
 * need its space, and its Retry would send the saved design, not the one on the canvas.
 */
export function useIsSendCardVisible(session: EditorSession): boolean {
  const { t } = useTranslation('apply');
  const { showError } = useToast();
  const designId = useStore(session.store, state => state.designId);
  const isEditing = useStore(
    session.store,
    state =>
      state.history.selectedElementId !== null ||
      state.panel !== 'default' ||
      selectHasUnsavedChanges(state),
  );
  const sendStatus = useStore(useAppRuntime().designs.sender.store, ({ sends }) => {
    const send = sends[session.deviceId];
    return send?.contentId === designId ? send.status : null;
  });

  const reportHiddenFailure = useEffectEvent(() => {
    if (isEditing) {
      showError(t('failure.title', { name: session.store.getState().history.document.name }));
    }
  });
  useEffect(() => {
    if (sendStatus === 'failed') {
      reportHiddenFailure();
    }
  }, [sendStatus]);

  return sendStatus !== null && !isEditing;
}
