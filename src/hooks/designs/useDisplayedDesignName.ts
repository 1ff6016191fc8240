import { useDisplayedContent } from './useDisplayedContent';

export function useDisplayedDesignName(deviceId: string): string | null {
  return useDisplayedContent(deviceId)?.name ?? null;
}
