import Replace from 'lucide-react-native/icons/replace';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/dialogs/useDialogs';
import type { SendFailure } from '../../domain/designs/sendState';
import { useDescribeSendFailure } from './useDescribeSendFailure';

/** Returns a function that asks whether to delete the previous revision so that the new one fits. */
export function useConfirmReplacement(): (failure: SendFailure) => Promise<boolean> {
  const { t } = useTranslation('apply');
  const { confirm } = useDialogs();
  const describeFailure = useDescribeSendFailure();

  return useCallback(
    failure =>
      confirm({
        title: t('replaceDialog.title'),
        message: describeFailure(failure),
        confirmLabel: t('replaceDialog.confirm'),
        icon: Replace,
        tone: 'amber',
      }),
    [confirm, describeFailure, t],
  );
}
