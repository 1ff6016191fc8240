import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceActions } from '../../components/device/useDeviceActions';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { formatDeviceId } from '../../domain/deviceId';
import { useNickname } from '../../hooks/useDevices';
import { useDeviceState } from '../../hooks/useDeviceState';
import { FirmwareRow } from './FirmwareRow';

export function DeviceDetails({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation('deviceSettings');
  const { promptRename } = useDeviceActions(deviceId);
  const nickname = useNickname(deviceId);
  const serial = useDeviceState(deviceId, state => state.serial);

  return (
    <RowGroup>
      <FirmwareRow deviceId={deviceId} />
      <Row titleVariant="body" title={t('nickname')} value={nickname} onPress={promptRename} />
      <Row
        titleVariant="body"
        title={t('serial')}
        value={serial ?? t('unknown')}
        isValueMono={serial !== null}
      />
      <Row titleVariant="body" title={t('deviceId')} value={formatDeviceId(deviceId)} isValueMono />
    </RowGroup>
  );
}
