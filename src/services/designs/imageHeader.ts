import { toByteArray } from 'base64-js';

import type { CachedImage } from '../../domain/designs/cachedImage';
import { MAX_GIF_SIDE_LENGTH } from '../../rendering/gif/limits';
import { detectImageFormat } from '../images/imageFormat';

/** 24 bytes: up to the end of the height in a PNG's first chunk. */
const HEADER_PATTERN = /^[A-Za-z0-9+/]{32}/;

/** Returns null unless `base64` starts a PNG or GIF that is small enough to decode safely. */
export function inspectImageHeader(base64: string): CachedImage['kind'] | null {
  const headerBase64 = HEADER_PATTERN.exec(base64)?.[0];
  const format = headerBase64 === undefined ? null : detectImageFormat(headerBase64);
  if (headerBase64 === undefined || (format !== 'png' && format !== 'gif')) {
    return null;
  }
  const header = new DataView(toByteArray(headerBase64).buffer);
  const sideLengths =
    format === 'gif'
      ? [header.getUint16(6, true), header.getUint16(8, true)]
      : [header.getUint32(16), header.getUint32(20)];
  if (sideLengths.some(length => length === 0 || length > MAX_GIF_SIDE_LENGTH)) {
    return null;
  }
  return format === 'gif' ? 'gif' : 'image';
}
