import { useCallback, useEffect, useRef, useState } from 'react';

import type { ControlAction } from '../control/controlActions';
import type { RelaySnapshot } from '../control/relaySnapshot';

const POLL_INTERVAL_MS = 250;

export interface RelayControl {
  snapshot: RelaySnapshot | null;
  errorMessage: string | null;
  sendAction(action: ControlAction): void;
}

async function fetchSnapshot(path: string, init?: RequestInit): Promise<RelaySnapshot> {
  const response = await fetch(path, init);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

export function useRelayControl(): RelayControl {
  const [snapshot, setSnapshot] = useState<RelaySnapshot | null>(null);
  const [isReachable, setIsReachable] = useState(true);
  const [actionError, setActionError] = useState<string | null>(null);
  // Requests run one at a time, so an older snapshot never replaces a newer one.
  const requestChain = useRef(Promise.resolve());

  useEffect(() => {
    async function pollSnapshot(): Promise<void> {
      try {
        setSnapshot(await fetchSnapshot('/api/snapshot'));
        setIsReachable(true);
      } catch {
        setIsReachable(false);
      }
    }
    const intervalId = setInterval(() => {
      requestChain.current = requestChain.current.then(pollSnapshot);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const sendAction = useCallback((action: ControlAction) => {
    setActionError(null);
    requestChain.current = requestChain.current
      .then(() => fetchSnapshot('/api/actions', { method: 'POST', body: JSON.stringify(action) }))
      .then(setSnapshot, (error: Error) => setActionError(error.message));
  }, []);

  const errorMessage = isReachable
    ? actionError
    : 'The mock relay does not answer. Start it with npm run dev.';
  return { snapshot, errorMessage, sendAction };
}
