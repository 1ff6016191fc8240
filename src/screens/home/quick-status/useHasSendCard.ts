import { useStore } from 'zustand';

import type { QuickStatus } from '../../../domain/designs/quickStatus';
import { useQuickStatuses } from '../../../hooks/designs/useQuickStatuses';
import { useAppRuntime } from '../../../hooks/useAppRuntime';
import { getOutputKind } from '../../../rendering/outputKind';

function isStillImage(status: QuickStatus): boolean {
  return status.type === 'builtIn' || getOutputKind(status.design) === 'image';
}

/** A still status is sent too quickly for a progress card; its tile shows a spinner instead. */
export function useHasSendCard(deviceId: string): boolean {
  const statuses = useQuickStatuses(deviceId);
  return useStore(useAppRuntime().designs.sender.store, ({ sends }) => {
    const send = sends[deviceId];
    return send?.status === 'sending'
      ? !statuses.some(status => status.id === send.contentId && isStillImage(status))
      : send !== undefined;
  });
}
