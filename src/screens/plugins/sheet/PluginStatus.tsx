import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommandStatus } from '../../../components/device/CommandStatus';
import { InlineStatus } from '../../../components/InlineStatus';
import type { Plugin } from '../../../components/plugins/plugin';
import { isOffline } from '../../../domain/availability';
import { isCommandFailure } from '../../../domain/commandResult';
import { useAvailability } from '../../../hooks/useAvailability';
import { useNickname } from '../../../hooks/useDevices';
import type { PluginForm } from '../usePluginForm';

interface PluginStatusProps {
  deviceId: string;
  plugin: Plugin;
  form: PluginForm;
  onRetry: () => void;
}

type SyncStatus = 'shown' | 'changed' | 'removed' | 'refused' | 'notShown' | 'notShownLiveData';

function getSyncStatus(plugin: Plugin, form: PluginForm): SyncStatus {
  if (form.refusedFieldName !== null) {
    return 'refused';
  }
  if (form.displayed !== null) {
    return form.isInSync ? 'shown' : 'changed';
  }
  if (form.isTurnedOff) {
    return 'removed';
  }
  return plugin.group === 'liveData' ? 'notShownLiveData' : 'notShown';
}

/** "Showing" follows the device's report, not the ack, so it ends when the screen changes. */
export function PluginStatus({ deviceId, plugin, form, onRetry }: PluginStatusProps): ReactElement {
  const { t } = useTranslation('plugins');
  const availability = useAvailability(deviceId);
  const nickname = useNickname(deviceId);
  const { command } = form;

  // Retrying a refused value cannot succeed; its error is beside the field.
  const canRetry = isCommandFailure(command) && form.refusedFieldName === null;
  if (canRetry || command.status === 'pending') {
    return <CommandStatus deviceId={deviceId} command={command} onRetry={onRetry} />;
  }
  // The sheet hides the screen's banner, so it repeats why the button is disabled.
  if (availability !== 'online') {
    const cause = isOffline(availability) ? 'offline' : availability;
    return <InlineStatus status="idle" message={t(`status.${cause}`)} />;
  }
  const status = getSyncStatus(plugin, form);
  const isSuccess = status === 'shown' || (status === 'removed' && command.status === 'acked');
  return (
    <InlineStatus
      status={isSuccess ? 'success' : 'idle'}
      message={t(`status.${status}`, { nickname })}
    />
  );
}
