import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { backgroundSchema, designElementSchema, type Scene } from '../../domain/designs/design';
import { RENDERER_VERSION } from '../../rendering/rendererVersion';

const HASH_LENGTH = 32;

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, HASH_LENGTH);
}

/** Equal for two scenes that render to the same bytes; a design's name and dates do not count. */
export function getSceneRevision({ background, elements }: Scene): string {
  // Parsing puts the keys in the schema's order, which a scene from the editor need not have.
  return hashText(
    JSON.stringify([
      RENDERER_VERSION,
      backgroundSchema.parse(background),
      elements.map(element => designElementSchema.parse(element)),
    ]),
  );
}
