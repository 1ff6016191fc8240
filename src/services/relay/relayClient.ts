import mitt, { type Emitter } from 'mitt';
import { v4 as createUuid } from 'uuid';

import type { CommandPayload, CommandType, ReplyData } from '../../contracts/commands';
import type { StateReport } from '../../contracts/deviceState';
import type { CommandFrame, EventFrame } from '../../contracts/frames';
import { type CommandResult, UNAVAILABLE_FAILURE } from '../../domain/commandResult';
import type { Clock } from '../../platform/clock';
import type { ForegroundClock } from '../foregroundClock';
import { createCommandTracker } from './commandTracker';
import { createConnection } from './connection';
import { parseFrame } from './parseFrame';

/**
 * Sends one command at once or not at all. The promise never rejects. `onResult` receives the same
 * result synchronously, for callers that must see it before the next frame is handled.
 */
export type SendCommand = <Type extends CommandType>(
  deviceId: string,
  type: Type,
  payload: CommandPayload<Type>,
  onResult?: (result: CommandResult<ReplyData<Type>>) => void,
) => Promise<CommandResult<ReplyData<Type>>>;

export type RelayEvents = {
  open: undefined;
  close: undefined;
  idle: undefined;
  /** A pushed event, or the state in a `hello` or `getInfo` reply. */
  deviceEvent: EventFrame;
};

export interface RelayClient {
  events: Emitter<RelayEvents>;
  isOpen(): boolean;
  reconnect(): void;
  sendCommand: SendCommand;
  dispose(): void;
}

export function createRelayClient(
  url: string,
  clock: Clock,
  foregroundClock: ForegroundClock,
): RelayClient {
  const events = mitt<RelayEvents>();
  const tracker = createCommandTracker(foregroundClock);
  let receivedFrameCount = 0;

  const connection = createConnection(url, foregroundClock, {
    onOpen: () => events.emit('open'),
    onIdle: () => events.emit('idle'),
    onClose() {
      events.emit('close');
      tracker.failPendingCommands();
    },
    onFrame(data) {
      receivedFrameCount += 1;
      const frame = parseFrame(data);
      if (frame === null) {
        return;
      }
      if ('commandId' in frame) {
        tracker.handleReply(frame);
      } else {
        events.emit('deviceEvent', frame);
      }
    },
  });

  function dispatchCommand(
    deviceId: string,
    type: CommandType,
    payload: object,
    onResult: (result: CommandResult) => void,
  ): void {
    if (!connection.isOpen()) {
      onResult(UNAVAILABLE_FAILURE);
      return;
    }
    const commandId = createUuid();
    const frameCountAtSend = receivedFrameCount;
    tracker.trackCommand(commandId, type, result => {
      if (result.status === 'acked' && (type === 'hello' || type === 'getInfo')) {
        events.emit('deviceEvent', { deviceId, event: 'state', data: result.data as StateReport });
      }
      onResult(result);
      // No frame at all since the send means that the socket is half-open.
      if (result.status === 'timedOut' && receivedFrameCount === frameCountAtSend) {
        connection.reconnect();
      }
    });
    const sentAt = new Date(clock.getTime()).toISOString();
    const frame: CommandFrame = { commandId, deviceId, type, payload, sentAt };
    connection.send(JSON.stringify(frame));
  }

  return {
    events,
    isOpen: connection.isOpen,
    reconnect: connection.reconnect,
    sendCommand: (deviceId, type, payload, onResult) =>
      new Promise(resolve => {
        dispatchCommand(deviceId, type, payload, untypedResult => {
          // The tracker has validated the data with the schema for `type`.
          const result = untypedResult as CommandResult<ReplyData<typeof type>>;
          onResult?.(result);
          resolve(result);
        });
      }),
    dispose() {
      events.all.clear();
      connection.dispose();
      tracker.failPendingCommands();
    },
  };
}
