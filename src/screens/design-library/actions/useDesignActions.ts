import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/dialogs/useDialogs';
import { useToast } from '../../../components/toast/useToast';
import { MAX_DESIGN_NAME_LENGTH, type Design } from '../../../domain/designs/design';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { usePinColor } from '../usePinColor';

export interface DesignActions {
  openEditor(): void;
  promptRename(): Promise<void>;
  duplicateDesign(): Promise<void>;
  confirmDeletion(): Promise<void>;
}

/** `StorageNotices` reports a failed write, so these only withhold their success message. */
export function useDesignActions(design: Design): DesignActions {
  const { id, deviceId, name } = design;
  const { t } = useTranslation('designs');
  const { designs } = useAppRuntime();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const isPinned = usePinColor(design) !== null;

  return {
    openEditor: () => navigation.navigate('Editor', { deviceId, designId: id }),
    async promptRename() {
      const newName = await dialogs.promptText({
        icon: Pencil,
        title: t('rename.title'),
        label: t('rename.label'),
        initialValue: name,
        maxLength: MAX_DESIGN_NAME_LENGTH,
        validate: text => (text.trim() === '' ? t('rename.empty') : null),
      });
      if (newName !== null) {
        await designs.library.renameDesign(id, newName);
      }
    },
    async duplicateDesign() {
      const duplicate = await designs.library.duplicateDesign(id);
      if (duplicate !== null) {
        toast.showSuccess(t('duplicated', { name: duplicate.name }));
      }
    },
    async confirmDeletion() {
      const isConfirmed = await dialogs.confirm({
        icon: Trash2,
        tone: 'red',
        title: t('delete.title', { name }),
        message: t(isPinned ? 'delete.pinnedMessage' : 'delete.message'),
        confirmLabel: t('actions.delete'),
      });
      if (isConfirmed && (await designs.deleteDesign(id))) {
        toast.showSuccess(t('delete.done', { name }));
      }
    },
  };
}
