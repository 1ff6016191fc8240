import { useAppRuntime } from '../useAppRuntime';
import { useStoredList } from './useStoredList';

/** Null until the designs have been loaded. */
export function useDesignCount(deviceId: string): number | null {
  const { lists } = useAppRuntime().designs;
  return useStoredList(lists.designs, deviceId, designs => designs?.length ?? null);
}
