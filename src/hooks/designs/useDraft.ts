import type { DesignDraft } from '../../domain/designs/draft';
import { useAppRuntime } from '../useAppRuntime';
import { useStoredList } from './useStoredList';

export function useDraft(deviceId: string): DesignDraft | null {
  const { lists } = useAppRuntime().designs;
  return useStoredList(lists.drafts, deviceId, drafts => drafts?.[0] ?? null);
}
