import type { RelayConnection, RelayCore } from '../../../dev/mock-relay/relayCore';

export type ReplyFault = 'none' | 'drop' | 'duplicate' | { delayMs: number };

export interface FaultyNetwork {
  /** Applied to the next replies, one each. Delayed replies arrive out of order. */
  replyFaults: ReplyFault[];
  /** Called with each frame that the app sends. */
  onSend?: (text: string) => void;
  getOpenSocketCount(): number;
  /** Discards the frames in flight. */
  dispose(): void;
}

const ONE_WAY_LATENCY_MS = 20;

/** Replaces the global WebSocket with an in-memory link to `relay` that runs on Jest's timers. */
export function installFaultyNetwork(relay: RelayCore): FaultyNetwork {
  const openSockets = new Set<InMemorySocket>();
  const timers = new Set<ReturnType<typeof setTimeout>>();

  function deliverLater(deliver: () => void, extraDelayMs = 0): void {
    timers.add(setTimeout(deliver, ONE_WAY_LATENCY_MS + extraDelayMs));
  }

  function getExtraDelaysMs(text: string): number[] {
    const fault = (text.startsWith('{"commandId"') && network.replyFaults.shift()) || 'none';
    return typeof fault === 'object'
      ? [fault.delayMs]
      : { none: [0], drop: [], duplicate: [0, 50] }[fault];
  }

  class InMemorySocket {
    onopen: (() => void) | null = null;
    onmessage: ((event: { data: string }) => void) | null = null;
    onclose: (() => void) | null = null;
    private readonly connection: RelayConnection;

    constructor() {
      openSockets.add(this);
      this.connection = relay.connect(
        data =>
          getExtraDelaysMs(data).forEach(delayMs =>
            deliverLater(() => this.onmessage?.({ data }), delayMs),
          ),
        () => deliverLater(() => this.onclose?.()),
      );
      deliverLater(() => this.onopen?.());
    }

    send(text: string): void {
      network.onSend?.(text);
      deliverLater(() => this.connection.receiveFrame(text));
    }

    close(): void {
      openSockets.delete(this);
      deliverLater(() => this.connection.disconnect());
    }
  }

  const network: FaultyNetwork = {
    replyFaults: [],
    getOpenSocketCount: () => openSockets.size,
    dispose: () => timers.forEach(clearTimeout),
  };
  Object.assign(globalThis, { WebSocket: InMemorySocket });
  return network;
}
