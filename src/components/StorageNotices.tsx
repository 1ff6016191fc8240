import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '../hooks/useAppRuntime';
import { useUnreadableRecordCount } from '../hooks/useUnreadableRecordCount';
import { useToast } from './toast/useToast';

/** Reports failed writes and unreadable records on whichever screen is open. */
export function StorageNotices(): null {
  const { t } = useTranslation('recovery');
  const { records } = useAppRuntime();
  const { showError } = useToast();
  const count = useUnreadableRecordCount();

  useEffect(() => {
    function reportFailedWrite(): void {
      showError(t('writeFailed'));
    }
    records.events.on('writeFailed', reportFailedWrite);
    return () => records.events.off('writeFailed', reportFailedWrite);
  }, [records, showError, t]);

  useEffect(() => {
    if (count > 0) {
      showError(t('unreadable.toast', { count }));
    }
  }, [count, showError, t]);

  return null;
}
