import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SendProgressCard } from '../../../components/designs/SendProgressCard';
import type { QuickStatus } from '../../../domain/designs/quickStatus';
import { useSendingContentId } from '../../../hooks/designs/useSendingContentId';
import { getOutputKind } from '../../../rendering/outputKind';

interface StatusProgressProps {
  deviceId: string;
  statuses: readonly QuickStatus[];
}

function isStillImage(status: QuickStatus): boolean {
  return status.type === 'builtIn' || getOutputKind(status.design) === 'image';
}

/** A still status is sent too quickly for a progress card; its tile shows a spinner instead. */
export function StatusProgress({ deviceId, statuses }: StatusProgressProps): ReactElement | null {
  const sendingId = useSendingContentId(deviceId);
  const isQuickSend = statuses.some(status => status.id === sendingId && isStillImage(status));
  // Under another screen, the card would repeat that screen's announcements.
  return useIsFocused() ? (
    <SendProgressCard deviceId={deviceId} showsProgress={!isQuickSend} />
  ) : null;
}
