import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { RowGroup } from '../../../../components/RowGroup';
import { Sheet } from '../../../../components/Sheet';
import type { Design } from '../../../../domain/designs/design';
import type { QuickStatus } from '../../../../domain/designs/quickStatus';
import { useSendDesign } from '../../../../hooks/designs/useSendDesign';
import { useUnpinDesign } from '../../../../hooks/designs/useUnpinDesign';
import { DeviceResultRow } from './DeviceResultRow';
import { StatusForm } from './StatusForm';
import { useBroadcast } from './useBroadcast';

interface StatusSheetProps {
  deviceId: string;
  statuses: readonly QuickStatus[];
  initialStatus: QuickStatus;
  onClose: () => void;
}

/** Closes on a send to one device. After a send to all, it lists the result of each. */
export function StatusSheet({ onClose, ...formProps }: StatusSheetProps): ReactElement {
  const { t } = useTranslation(['quickStatus', 'common']);
  const { sendQuickStatus } = useSendDesign(formProps.deviceId);
  const { broadcast, startBroadcast, retryDevice } = useBroadcast(formProps.deviceId);
  const unpinDesign = useUnpinDesign();

  function handleSend(status: QuickStatus, untilTime?: number): void {
    onClose();
    void sendQuickStatus(status, untilTime);
  }

  function handleUnpin(design: Design): void {
    onClose();
    void unpinDesign(design);
  }

  return (
    <Sheet
      isOpen
      title={broadcast ? t('results.title', { name: broadcast.status.label }) : t('sheet.title')}
      isContentDraggable={false}
      onClose={onClose}
    >
      {broadcast ? (
        <>
          <RowGroup variant="outlined">
            {broadcast.results.map(({ deviceId, result }) => (
              <DeviceResultRow
                key={deviceId}
                deviceId={deviceId}
                result={result}
                onRetry={() => retryDevice(deviceId)}
              />
            ))}
          </RowGroup>
          <Button label={t('common:done')} onPress={onClose} />
        </>
      ) : (
        <StatusForm
          {...formProps}
          onSend={handleSend}
          onSendToAll={startBroadcast}
          onUnpin={handleUnpin}
        />
      )}
    </Sheet>
  );
}
