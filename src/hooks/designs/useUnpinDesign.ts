import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/toast/useToast';
import type { Design } from '../../domain/designs/design';
import { useAppRuntime } from '../useAppRuntime';

/** Returns a function that removes a design's quick status from Home and confirms it in a toast. */
export function useUnpinDesign(): (design: Design) => Promise<void> {
  const { t } = useTranslation('quickStatus');
  const { quickStatuses } = useAppRuntime().designs;
  const { showSuccess } = useToast();

  return async ({ id, deviceId, name }) => {
    if (await quickStatuses.unpinDesign(deviceId, id)) {
      showSuccess(t('unpinned', { name }));
    }
  };
}
