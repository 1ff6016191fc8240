import type { CancelTimer, Clock } from '../../src/platform/clock';

const DELIVERY_TIMEOUT_MS = 10_000;

export interface DeliveryQueue {
  /** Calls `deliver` after `latencyMs` and after every earlier entry; synchronously when it can. */
  enqueue(deliver: () => void, latencyMs: number): void;
  clear(): void;
}

export function createDeliveryQueue(clock: Clock): DeliveryQueue {
  const entries: { deliver(): void; dueTime: number }[] = [];
  let cancelTimer: CancelTimer | undefined;
  let isDelivering = false;

  function deliverDueEntries(): void {
    cancelTimer?.();
    isDelivering = true;
    try {
      while (entries[0] !== undefined && entries[0].dueTime <= clock.getTime()) {
        entries.shift()?.deliver();
      }
    } finally {
      isDelivering = false;
    }
    if (entries[0] !== undefined) {
      cancelTimer = clock.startTimer(deliverDueEntries, entries[0].dueTime - clock.getTime());
    }
  }

  return {
    enqueue(deliver, latencyMs) {
      if (latencyMs > DELIVERY_TIMEOUT_MS) {
        return;
      }
      entries.push({ deliver, dueTime: clock.getTime() + latencyMs });
      // An in-memory client can send a command from within its handler for a reply.
      if (!isDelivering) {
        deliverDueEntries();
      }
    },
    clear() {
      cancelTimer?.();
      entries.length = 0;
    },
  };
}
