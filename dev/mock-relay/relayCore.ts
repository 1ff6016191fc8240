import type { CommandPayload, CommandType } from '../../src/contracts/commands';
import type { CommandFrame, EventFrame, ReplyFrame } from '../../src/contracts/frames';
import type { Clock } from '../../src/platform/clock';
import { CommandError } from './commandError';
import { createConnectionRegistry, type Connection } from './connectionRegistry';
import { createDeliveryQueue } from './deliveryQueue';
import {
  createSimulatedDisplay,
  type DisplaySeed,
  type SimulatedDisplay,
} from './display/simulatedDisplay';
import { createDisplaySeeds } from './displaySeeds';
import { executeCommand, parseCommandPayload } from './executeCommand';
import { matchesCommandType, NO_FAULTS, REFUSAL_MESSAGE, type Faults } from './faults';
import { decodeCommand, encodeFrame } from './frameCodec';

export interface RelayCoreOptions {
  clock: Clock;
  /** With 0, a command is answered synchronously on receipt. */
  latencyMs?: number;
  /** Defaults to the displays of `TEST_DEVICE_IDS`. */
  displaySeeds?: DisplaySeed[];
}

export interface RelayConnection {
  receiveFrame(text: string): void;
  disconnect(): void;
}

/** The relay protocol without a transport. */
export interface RelayCore {
  /** Every well-formed command in order of receipt, whether or not it was executed. */
  readonly receivedCommands: CommandFrame[];
  getPayloads<Type extends CommandType>(type: Type, deviceId?: string): CommandPayload<Type>[];
  /** `onDrop` is called when the relay closes the connection. */
  connect(sendFrame: (text: string) => void, onDrop?: () => void): RelayConnection;
  getConnectionCount(): number;
  /** Throws `unknownDevice` unless a display has `deviceId`. */
  getDisplay(deviceId: string): SimulatedDisplay;
  getFaults(): Faults;
  setFaults(changes: Partial<Faults>): void;
  clearFaults(): void;
  /** Open connections stay open but carry no more frames. New connections work. */
  muteConnections(): void;
  /** Closes the open connections and discards undelivered commands. */
  dropConnections(): void;
  sendRawFrame(text: string): void;
  dispose(): void;
}

function createUnknownDeviceError(): CommandError {
  return new CommandError('unknownDevice', 'No device has this ID.');
}

export function createRelayCore({
  clock,
  latencyMs = 0,
  displaySeeds = createDisplaySeeds(),
}: RelayCoreOptions): RelayCore {
  const receivedCommands: CommandFrame[] = [];
  const { addConnection, getConnections } = createConnectionRegistry();
  const deliveryQueue = createDeliveryQueue(clock);
  const displaysById = new Map(
    displaySeeds.map(seed => [seed.deviceId, createSimulatedDisplay(seed, clock, publishEvent)]),
  );
  let faults: Faults = { ...NO_FAULTS, latencyMs };
  /** Not null while a command executes, because its reply precedes the events that it causes. */
  let deferredEvents: EventFrame[] | null = null;

  function getDisplay(deviceId: string): SimulatedDisplay {
    const display = displaysById.get(deviceId);
    if (display === undefined) {
      throw createUnknownDeviceError();
    }
    return display;
  }

  function publishEvent(event: EventFrame): void {
    if (deferredEvents !== null) {
      deferredEvents.push(event);
      return;
    }
    getConnections()
      .filter(connection => connection.subscribedDeviceIds.has(event.deviceId))
      .forEach(connection => connection.sendFrame(encodeFrame(event, faults.omitOptionalData)));
  }

  function answerCommand(connection: Connection, command: CommandFrame): ReplyFrame {
    const { commandId, deviceId, type } = command;
    try {
      if (faults.unknownId) {
        throw createUnknownDeviceError();
      }
      if (matchesCommandType(faults.refuse, type)) {
        throw new CommandError(null, REFUSAL_MESSAGE);
      }
      const data = executeCommand(getDisplay(deviceId), command);
      if (type === 'hello') {
        connection.subscribedDeviceIds.add(deviceId);
      }
      return { commandId, status: 'ok', data };
    } catch (error) {
      if (!(error instanceof CommandError)) {
        throw error;
      }
      const data = error.code === null ? undefined : { code: error.code };
      return { commandId, status: 'error', error: error.message, data };
    }
  }

  function deliverCommand(connection: Connection, command: CommandFrame): void {
    if (command.type === 'uploadFile' && faults.dropAfterUploadChunks !== null) {
      const chunkCount = faults.dropAfterUploadChunks;
      faults = { ...faults, dropAfterUploadChunks: chunkCount > 0 ? chunkCount - 1 : null };
      if (chunkCount === 0) {
        connection.drop();
        return;
      }
    }
    const events: EventFrame[] = [];
    deferredEvents = events;
    const reply = answerCommand(connection, command);
    deferredEvents = null;
    if (!matchesCommandType(faults.dropReply, command.type)) {
      connection.sendFrame(encodeFrame(reply, faults.omitOptionalData));
    }
    events.forEach(publishEvent);
  }

  function receiveFrame(connection: Connection, text: string): void {
    const command = decodeCommand(text);
    if (command === null || !connection.isResponsive()) {
      return;
    }
    receivedCommands.push(command);
    if (!matchesCommandType(faults.silent, command.type)) {
      deliveryQueue.enqueue(() => deliverCommand(connection, command), faults.latencyMs);
    }
  }

  function dropConnections(): void {
    deliveryQueue.clear();
    getConnections().forEach(connection => connection.drop());
  }

  return {
    receivedCommands,
    getPayloads: (type, deviceId) =>
      receivedCommands
        .filter(command => command.type === type)
        .filter(command => deviceId === undefined || command.deviceId === deviceId)
        .map(command => parseCommandPayload(type, command.payload)),
    connect(sendFrame, onDrop) {
      const connection = addConnection(sendFrame, onDrop);
      return {
        receiveFrame: text => receiveFrame(connection, text),
        disconnect: connection.remove,
      };
    },
    getConnectionCount: () => getConnections().length,
    getDisplay,
    getFaults: () => faults,
    setFaults(changes) {
      faults = { ...faults, ...changes };
    },
    clearFaults() {
      faults = { ...NO_FAULTS, latencyMs };
    },
    muteConnections: () => getConnections().forEach(connection => connection.mute()),
    dropConnections,
    sendRawFrame: text => getConnections().forEach(connection => connection.sendFrame(text)),
    dispose() {
      dropConnections();
      displaysById.forEach(display => display.dispose());
    },
  };
}
