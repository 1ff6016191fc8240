import type { Design } from '../../domain/designs/design';
import { useStoredList } from '../../hooks/designs/useStoredList';
import { useAppRuntime } from '../../hooks/useAppRuntime';

/** The LED colour with which `design` is pinned to Home, or null when it is not pinned. */
export function usePinColor({ id, deviceId }: Design): string | null {
  return useStoredList(
    useAppRuntime().designs.lists.pinnedStatuses,
    deviceId,
    pins => pins?.find(({ designId }) => designId === id)?.color ?? null,
  );
}
