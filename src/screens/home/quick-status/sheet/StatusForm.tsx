import PinOff from 'lucide-react-native/icons/pin-off';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ErrorMessage } from '../../../../components/ErrorMessage';
import type { Design } from '../../../../domain/designs/design';
import type { QuickStatus } from '../../../../domain/designs/quickStatus';
import { useDependencies } from '../../../../hooks/useDependencies';
import { AllDisplaysSwitch } from './AllDisplaysSwitch';
import { StatusPicker } from './StatusPicker';
import { UntilField } from './UntilField';
import { getDefaultChoice, getUntilTime } from './untilTime';
import { useOnlineDeviceIds } from './useOnlineDeviceIds';

interface StatusFormProps {
  deviceId: string;
  statuses: readonly QuickStatus[];
  initialStatus: QuickStatus;
  onSend: (status: QuickStatus, untilTime?: number) => void;
  onSendToAll: (deviceIds: readonly string[], status: QuickStatus, untilTime?: number) => void;
  onUnpin: (design: Design) => void;
}

export function StatusForm({
  deviceId,
  statuses,
  initialStatus,
  onSend,
  onSendToAll,
  onUnpin,
}: StatusFormProps): ReactElement {
  const { t } = useTranslation('quickStatus');
  const { clock } = useDependencies();
  const onlineIds = useOnlineDeviceIds();
  const [status, setStatus] = useState(initialStatus);
  const [untilChoice, setUntilChoice] = useState(() => getDefaultChoice(clock.getTime()));
  const [isForAllDisplays, setIsForAllDisplays] = useState(false);
  const canSend = isForAllDisplays ? onlineIds.length > 0 : onlineIds.includes(deviceId);

  function submitForm(): void {
    const untilTime = getUntilTime(untilChoice, clock.getTime());
    if (isForAllDisplays) {
      onSendToAll(onlineIds, status, untilTime);
    } else {
      onSend(status, untilTime);
    }
  }

  return (
    <>
      <StatusPicker statuses={statuses} value={status} onChange={setStatus} />
      <UntilField value={untilChoice} onChange={setUntilChoice} />
      <AllDisplaysSwitch
        onlineIds={onlineIds}
        value={isForAllDisplays}
        onChange={setIsForAllDisplays}
      />
      {!canSend && <ErrorMessage message={t('sheet.unavailable')} />}
      <Button
        icon={Send}
        label={
          isForAllDisplays && canSend
            ? t('sheet.submitToAll', { count: onlineIds.length })
            : t('sheet.submit')
        }
        isDisabled={!canSend}
        onPress={submitForm}
      />
      {status.type === 'pinned' && (
        <Button
          variant="link"
          icon={PinOff}
          label={t('unpin')}
          onPress={() => onUnpin(status.design)}
        />
      )}
    </>
  );
}
