import { attempt } from 'es-toolkit/util';

import {
  commandFrameSchema,
  MAX_FRAME_BYTES,
  type CommandFrame,
  type EventFrame,
  type ReplyFrame,
} from '../../src/contracts/frames';

const OPTIONAL_DATA_KEYS = ['pluginData', 'screenImage', 'code'];

/** Returns null for a frame that is too large, is not JSON or has no valid envelope. */
export function decodeCommand(text: string): CommandFrame | null {
  if (Buffer.byteLength(text) > MAX_FRAME_BYTES) {
    return null;
  }
  const [, json] = attempt((): unknown => JSON.parse(text));
  return commandFrameSchema.safeParse(json).data ?? null;
}

export function encodeFrame(frame: ReplyFrame | EventFrame, omitOptionalData: boolean): string {
  return JSON.stringify(frame, (key, value: unknown) =>
    omitOptionalData && OPTIONAL_DATA_KEYS.includes(key) ? undefined : value,
  );
}
