import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DeviceFileThumbnail } from '../../components/designs/DeviceFileThumbnail';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useToast } from '../../components/toast/useToast';
import type { StorageFile } from '../../contracts/commands';
import {
  IDLE_COMMAND,
  isCommandFailure,
  PENDING_COMMAND,
  type CommandState,
} from '../../domain/commandResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useDescribeFailure } from '../../hooks/useDescribeFailure';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useFormatBytes } from '../../hooks/useFormatBytes';

interface FileRowProps {
  deviceId: string;
  file: StorageFile;
}

export function FileRow({ deviceId, file: { name, sizeBytes } }: FileRowProps): ReactElement {
  const { t } = useTranslation(['deviceSettings', 'common']);
  const { deviceFiles } = useAppRuntime();
  const dialogs = useDialogs();
  const toast = useToast();
  const describeFailure = useDescribeFailure();
  const canSend = useCanSend(deviceId);
  const size = useFormatBytes()(sizeBytes);
  const isDisplayed = useDeviceState(
    deviceId,
    ({ screenContent }) => screenContent.type === 'file' && screenContent.name === name,
  );
  const [command, setCommand] = useState<CommandState>(IDLE_COMMAND);
  const failureMessage = isCommandFailure(command) ? describeFailure(command) : null;
  useAnnouncement(failureMessage);

  async function deleteFile(): Promise<void> {
    setCommand(PENDING_COMMAND);
    const result = await deviceFiles.deleteFile(deviceId, name);
    setCommand(result);
    if (result.status === 'acked') {
      toast.showSuccess(t('storage.deleted', { name }));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      icon: Trash2,
      tone: 'red',
      title: t('storage.deleteTitle', { name }),
      message: t(isDisplayed ? 'storage.deleteDisplayedMessage' : 'storage.deleteMessage', {
        size,
      }),
      confirmLabel: t('storage.deleteConfirm'),
    });
    if (isConfirmed) {
      await deleteFile();
    }
  }

  const action = failureMessage ? (
    <Button
      isCompact
      variant="destructive"
      label={t('common:retry')}
      isDisabled={!canSend}
      onPress={deleteFile}
    />
  ) : (
    <IconButton
      icon={Trash2}
      variant="plain"
      label={t('storage.delete', { name })}
      isBusy={command.status === 'pending'}
      isDisabled={!canSend}
      onPress={confirmDeletion}
    />
  );

  return (
    <Row
      leading={<DeviceFileThumbnail deviceId={deviceId} fileName={name} />}
      title={name}
      subtitle={failureMessage ?? (isDisplayed ? t('storage.onDisplay', { size }) : size)}
      subtitleTone={failureMessage ? 'red' : 'secondary'}
      action={action}
    />
  );
}
