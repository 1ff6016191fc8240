import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { MAX_NICKNAME_LENGTH } from '../../domain/device';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNickname } from '../../hooks/useDevices';
import { useDialogs } from '../dialogs/useDialogs';
import { useToast } from '../toast/useToast';

export interface DeviceActions {
  promptRename(): Promise<void>;
  confirmRemoval(): Promise<void>;
}

export function useDeviceActions(deviceId: string): DeviceActions {
  const { t } = useTranslation('devices');
  const { devices } = useAppRuntime();
  const dialogs = useDialogs();
  const toast = useToast();
  const nickname = useNickname(deviceId);

  return {
    async promptRename() {
      const newNickname = await dialogs.promptText({
        icon: Pencil,
        title: t('rename.title'),
        label: t('rename.label'),
        initialValue: nickname,
        maxLength: MAX_NICKNAME_LENGTH,
        validate: text => (text.trim() === '' ? t('rename.empty') : null),
      });
      if (newNickname !== null) {
        await devices.renameDevice(deviceId, newNickname);
      }
    },
    async confirmRemoval() {
      const isConfirmed = await dialogs.confirm({
        icon: Trash2,
        tone: 'red',
        title: t('remove.title', { nickname }),
        message: t('remove.message'),
        confirmLabel: t('remove.confirm'),
      });
      if (isConfirmed && (await devices.removeDevice(deviceId))) {
        toast.showSuccess(t('remove.done', { nickname }));
      }
    },
  };
}
