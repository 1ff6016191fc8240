import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Availability, isOffline } from '../../domain/availability';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** A banner that disappears is silent, so this tells a screen reader that an outage has ended. */
export function useRecoveryAnnouncement(availability: Availability): void {
  const { t } = useTranslation('commands');
  const [hasHadOutage, setHasHadOutage] = useState(false);
  const isOutage = isOffline(availability) || availability === 'reconnecting';
  // The end of a firmware update has its own announcement.
  const nextHasHadOutage = isOutage || (hasHadOutage && availability !== 'updating');
  if (nextHasHadOutage !== hasHadOutage) {
    setHasHadOutage(nextHasHadOutage);
  }
  useAnnouncement(hasHadOutage && availability === 'online' ? t('backOnline') : null);
}
