import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AnimatedHeight } from '../../components/AnimatedHeight';
import { Button } from '../../components/Button';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { Row } from '../../components/Row';
import { getAvailableVersion } from '../../domain/firmware';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanSend } from '../../hooks/useAvailability';
import { useDeviceState } from '../../hooks/useDeviceState';
import { selectFirmwareUpdate } from '../../stores/firmware/firmwareStore';
import { FirmwareStatus } from './FirmwareStatus';

export function FirmwareRow({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const { firmware } = useAppRuntime();
  const dialogs = useDialogs();
  const canSend = useCanSend(deviceId);
  const version = useDeviceState(deviceId, state => state.firmware);
  const availableVersion = useDeviceState(deviceId, getAvailableVersion);
  const update = useStore(firmware.store, state => selectFirmwareUpdate(state, deviceId));
  const isUpdateOffered =
    availableVersion !== null && update.status !== 'running' && update.status !== 'failed';
  const successMessage =
    update.status === 'succeeded' && availableVersion === null
      ? t('firmware.succeeded', { version: update.targetVersion })
      : null;
  useAnnouncement(successMessage);

  async function confirmUpdate(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      icon: Download,
      title: t('firmware.confirmTitle', { version: availableVersion }),
      message: t('firmware.confirmMessage'),
      confirmLabel: t('firmware.confirm'),
    });
    if (isConfirmed) {
      firmware.startUpdate(deviceId);
    }
  }

  function getSubtitle(): string {
    if (availableVersion !== null) {
      return t('firmware.available', { version: availableVersion });
    }
    return t(version === null ? 'unknown' : 'firmware.noUpdate');
  }

  return (
    <View>
      <View style={styles.summary}>
        <View style={styles.version}>
          <Row
            icon={availableVersion === null ? Cpu : Download}
            iconTone={availableVersion === null ? 'green' : 'blue'}
            title={version === null ? t('firmware.unknown') : t('firmware.version', { version })}
            subtitle={successMessage ?? getSubtitle()}
            subtitleTone={successMessage === null ? 'secondary' : 'green'}
          />
        </View>
        {isUpdateOffered && (
          <Button
            isCompact
            label={t('firmware.update')}
            isBusy={update.status === 'requesting'}
            isDisabled={!canSend}
            onPress={confirmUpdate}
            style={styles.button}
          />
        )}
      </View>
      <AnimatedHeight>
        <FirmwareStatus
          update={update}
          canRetry={canSend && availableVersion !== null}
          onRetry={() => firmware.startUpdate(deviceId)}
        />
      </AnimatedHeight>
    </View>
  );
}

// The button moves under the version when the two do not fit side by side.
const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  version: { flexGrow: 100, flexBasis: 184 },
  button: { flexGrow: 1, margin: 10 },
});
