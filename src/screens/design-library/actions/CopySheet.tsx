import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSummary } from '../../../components/device/DeviceSummary';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/toast/useToast';
import { Touchable } from '../../../components/Touchable';
import type { Design } from '../../../domain/designs/design';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { useDeviceIds, useNickname } from '../../../hooks/useDevices';
import { useDeviceLabel } from '../../../hooks/useDeviceLabel';

interface CopySheetProps {
  design: Design;
  onClose: () => void;
}

/** Copies into another device's library on this phone, so that device may be offline. */
export function CopySheet({ design, onClose }: CopySheetProps): ReactElement {
  const { t } = useTranslation('designs');
  const targetIds = useDeviceIds().filter(deviceId => deviceId !== design.deviceId);

  return (
    <Sheet isOpen title={t('copy.title', { name: design.name })} onClose={onClose}>
      <RowGroup variant="outlined">
        {targetIds.map(targetId => (
          <CopyTarget key={targetId} targetId={targetId} design={design} onClose={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function CopyTarget({
  targetId,
  design,
  onClose,
}: CopySheetProps & { targetId: string }): ReactElement {
  const { t } = useTranslation('designs');
  const { library } = useAppRuntime().designs;
  const toast = useToast();
  const names = { name: design.name, nickname: useNickname(targetId) };

  async function copyDesign(): Promise<void> {
    onClose();
    if ((await library.copyDesign(design.id, targetId)) === null) {
      toast.showError(t('copy.failed', names));
    } else {
      toast.showSuccess(t('copy.done', names));
    }
  }

  return (
    <Touchable label={useDeviceLabel(targetId)} feedback="fade" onPress={copyDesign}>
      <DeviceSummary deviceId={targetId} previewWidth={40} />
    </Touchable>
  );
}
