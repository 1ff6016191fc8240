import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSendState } from '../../hooks/designs/useSendState';
import { SendFailureCard } from './SendFailureCard';
import { SendingCard } from './SendingCard';

/** The device's running or failed send, whichever screen started it. */
export function SendProgressCard({ deviceId }: { deviceId: string }): ReactElement | null {
  const send = useSendState(deviceId);
  // Under another screen, the card would repeat that screen's announcements.
  const isFocused = useIsFocused();

  if (send === null || !isFocused) {
    return null;
  }
  return send.status === 'failed' ? (
    <SendFailureCard deviceId={deviceId} name={send.name} failure={send.failure} />
  ) : (
    <SendingCard deviceId={deviceId} name={send.name} stage={send.stage} percent={send.percent} />
  );
}
