import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import {
  eventFrameSchema,
  MAX_FRAME_BYTES,
  replyFrameSchema,
  type EventFrame,
  type ReplyFrame,
} from '../../contracts/frames';
import { parseJson } from '../parseJson';

/** UTF-8 needs at most 3 bytes per UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

const incomingFrameSchema = z.union([replyFrameSchema, eventFrameSchema]);

function exceedsSizeLimit(text: string): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_FRAME_BYTES) {
    return false;
  }
  return text.length > MAX_FRAME_BYTES || utf8ToBytes(text).length > MAX_FRAME_BYTES;
}

/** Returns null for a frame that is binary, too large, not JSON or invalid. */
export function parseFrame(data: unknown): ReplyFrame | EventFrame | null {
  if (typeof data !== 'string' || exceedsSizeLimit(data)) {
    return null;
  }
  return incomingFrameSchema.safeParse(parseJson(data)).data ?? null;
}
