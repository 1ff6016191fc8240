import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { QuickStatus } from '../../../domain/designs/quickStatus';
import { useDisplayedContent } from '../../../hooks/designs/useDisplayedContent';
import { useSendDesign } from '../../../hooks/designs/useSendDesign';
import { useSendingContentId } from '../../../hooks/designs/useSendingContentId';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { useCanSend } from '../../../hooks/useAvailability';
import { StatusTile } from './StatusTile';
import { TileRow } from './TileRow';
import { useTileWidth } from './useTileWidth';

interface StatusTilesProps {
  deviceId: string;
  statuses: readonly QuickStatus[];
  onOpenOptions: (status: QuickStatus) => void;
}

export function StatusTiles({ deviceId, statuses, onOpenOptions }: StatusTilesProps): ReactElement {
  const { t } = useTranslation('quickStatus');
  const { dependencies, designs } = useAppRuntime();
  const { sendQuickStatus } = useSendDesign(deviceId);
  const tileWidth = useTileWidth(statuses.length);
  const canSend = useCanSend(deviceId);
  const displayed = useDisplayedContent(deviceId);
  const sendingId = useSendingContentId(deviceId);
  const failedId = useStore(designs.sender.store, ({ sends }) => {
    const send = sends[deviceId];
    return send?.status === 'failed' ? send.contentId : null;
  });

  function showStatus(status: QuickStatus): void {
    dependencies.haptics.triggerSelection();
    void sendQuickStatus(status);
  }

  function openOptions(status: QuickStatus): void {
    // A screen reader can offer the custom action of a disabled control.
    if (canSend) {
      dependencies.haptics.triggerSelection();
      onOpenOptions(status);
    }
  }

  return (
    <TileRow>
      {statuses.map(status => {
        const isDisplayed = status.id === displayed?.contentId;
        return (
          <StatusTile
            key={status.id}
            status={status}
            width={tileWidth}
            isMarked={isDisplayed}
            aria-selected={isDisplayed}
            untilText={isDisplayed ? displayed.untilText : null}
            isBusy={status.id === sendingId}
            hasFailed={status.id === failedId}
            isDisabled={!canSend}
            onPress={() => showStatus(status)}
            onLongPress={() => openOptions(status)}
            accessibilityActions={[{ name: 'longpress', label: t('openOptions') }]}
            onAccessibilityAction={() => openOptions(status)}
          />
        );
      })}
    </TileRow>
  );
}
