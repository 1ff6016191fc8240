import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { useDialogs } from '../../../components/dialogs/useDialogs';
import { useToast } from '../../../components/toast/useToast';
import type { DesignDraft } from '../../../domain/designs/draft';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { createEditorSession, type EditorSession } from '../../../stores/editor/editorSession';
import { loadEditorSource, type EditorRequest } from '../../../stores/editor/loadEditorSource';
import { MAX_ZOOM } from '../canvas/canvasLayout';

type SessionState =
  | { status: 'loading' | 'failed' | 'missing' }
  | { status: 'ready'; session: EditorSession };

/** Opens a session for the requested design, and disposes of it when the screen closes. */
export function useEditorSession({ deviceId, designId, templateId, resumesDraft }: EditorRequest): {
  state: SessionState;
  retry: () => void;
} {
  const runtime = useAppRuntime();
  const navigation = useNavigation();
  const { t } = useTranslation('editor');
  const { choose } = useDialogs();
  const { showSuccess } = useToast();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  const askAboutDraft = useEffectEvent(({ name }: DesignDraft) =>
    choose({
      icon: FilePenLine,
      title: t('draft.title'),
      message: t('draft.message', { name }),
      choices: [
        { value: 'resume', label: t('draft.resume') },
        { value: 'save', label: t('draft.save'), variant: 'tinted' },
        { value: 'discard', label: t('draft.discard'), variant: 'destructive' },
      ],
    }),
  );
  const announceDraft = useEffectEvent(() => showSuccess(t('draft.restored')));
  const closeEditor = useEffectEvent(() => navigation.goBack());

  useEffect(() => {
    const lease = runtime.designs.createFileLease();
    const request = { deviceId, designId, templateId, resumesDraft };
    let session: EditorSession | undefined;
    let isClosed = false;

    setState({ status: 'loading' });
    void loadEditorSource(runtime, lease, request, askAboutDraft).then(result => {
      if (isClosed) {
        return;
      }
      if (result.status === 'loaded') {
        const pixelRatio = PixelRatio.get() * MAX_ZOOM;
        session = createEditorSession(runtime, {
          deviceId,
          source: result.source,
          lease,
          pixelRatio,
        });
        setState({ status: 'ready', session });
        if (result.isDraft) {
          announceDraft();
        }
      } else if (result.status === 'cancelled') {
        closeEditor();
      } else {
        setState(result);
      }
    });

    return () => {
      isClosed = true;
      session?.dispose();
      lease.release();
    };
  }, [runtime, deviceId, designId, templateId, resumesDraft, attemptCount]);

  return { state, retry: () => setAttemptCount(count => count + 1) };
}
