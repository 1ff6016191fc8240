import { useNavigation, usePreventRemove } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useDialogs } from '../../../components/dialogs/useDialogs';
import { useDeviceIds } from '../../../hooks/useDevices';
import type { EditorSession } from '../../../stores/editor/editorSession';
import { selectHasUnsavedChanges } from '../../../stores/editor/editorState';

/** Asks before any navigation removes the editor while it has unsaved changes. */
export function useLeaveGuard(session: EditorSession): void {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const { choose } = useDialogs();
  const hasUnsavedChanges = useStore(session.store, selectHasUnsavedChanges);
  // The device can be removed from a screen above the editor, which leaves nowhere to save.
  const isPaired = useDeviceIds().includes(session.deviceId);

  async function confirmLeaving(): Promise<boolean> {
    Keyboard.dismiss();
    const choice = await choose({
      icon: FilePenLine,
      title: t('leave.title'),
      message: t('leave.message', { name: session.store.getState().history.document.name }),
      choices: [
        { value: 'save', label: t('common:save') },
        { value: 'discard', label: t('leave.discard'), variant: 'destructive' },
      ],
      cancelLabel: t('leave.keepEditing'),
    });
    if (choice === 'discard') {
      await session.discardChanges();
      return true;
    }
    return choice === 'save' && (await session.saveDesign()) !== null;
  }

  usePreventRemove(hasUnsavedChanges && isPaired, async ({ data }) => {
    if (await confirmLeaving()) {
      navigation.dispatch(data.action);
    }
  });
}
