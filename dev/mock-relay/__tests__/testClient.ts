import type { CommandType } from '../../../src/contracts/commands';
import {
  eventFrameSchema,
  replyFrameSchema,
  type EventFrame,
  type ReplyFrame,
} from '../../../src/contracts/frames';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createRelayCore, type RelayCore } from '../relayCore';
import { TEST_DEVICE_IDS } from '../testDevices';

export const GREEN = { h: 120, s: 100, v: 100 };

export function encodeCommand(deviceId: string, type: string, payload: object = {}): string {
  const sentAt = '2027-01-11T09:41:00.000Z';
  return JSON.stringify({ commandId: type, deviceId, type, payload, sentAt });
}

export function createErrorMatcher(code: string) {
  return { status: 'error', data: { code } };
}

/** An in-memory client that validates every frame it receives against the contract. */
export function connectClient(relay: RelayCore, deviceId: string = TEST_DEVICE_IDS.normal) {
  const frames: (ReplyFrame | EventFrame)[] = [];
  const onDrop = jest.fn();
  const connection = relay.connect(
    text => frames.push(replyFrameSchema.or(eventFrameSchema).parse(JSON.parse(text))),
    onDrop,
  );
  return {
    ...connection,
    frames,
    onDrop,
    /** The event names and the command types of the replies, in order of receipt. */
    getFrameNames: () => frames.map(frame => ('event' in frame ? frame.event : frame.commandId)),
    /** Returns the reply, if it arrives synchronously. */
    sendCommand(type: CommandType, payload?: object): ReplyFrame | undefined {
      const frameCount = frames.length;
      connection.receiveFrame(encodeCommand(deviceId, type, payload));
      return frames.slice(frameCount).find(frame => 'commandId' in frame);
    },
  };
}

/** A relay and a client that has subscribed to `deviceId` and received nothing since. */
export function setUpRelay(deviceId: string = TEST_DEVICE_IDS.normal) {
  const clock = createFakeClock();
  const relay = createRelayCore({ clock });
  const client = connectClient(relay, deviceId);
  client.sendCommand('hello');
  client.frames.length = 0;
  return { clock, relay, client, display: relay.getDisplay(deviceId) };
}
