import type { ReactElement } from 'react';

import { useSendState } from '../../hooks/designs/useSendState';
import { SendFailureCard } from './SendFailureCard';
import { SendingCard } from './SendingCard';

interface SendProgressCardProps {
  deviceId: string;
  /** False to show failures only, where another control already shows the progress. */
  showsProgress?: boolean;
}

/** The device's running or failed send, whichever screen started it. */
export function SendProgressCard({
  deviceId,
  showsProgress = true,
}: SendProgressCardProps): ReactElement | null {
  const send = useSendState(deviceId);
  if (send?.status === 'failed') {
    return <SendFailureCard deviceId={deviceId} name={send.name} failure={send.failure} />;
  }
  return send && showsProgress ? (
    <SendingCard deviceId={deviceId} name={send.name} stage={send.stage} percent={send.percent} />
  ) : null;
}
