import { useStore } from 'zustand';

import { useAppRuntime } from '../useAppRuntime';

/** The design ID or `TemplateId` that is being sent to the device. */
export function useSendingContentId(deviceId: string): string | null {
  return useStore(useAppRuntime().designs.sender.store, ({ sends }) => {
    const send = sends[deviceId];
    return send?.status === 'sending' ? send.contentId : null;
  });
}
