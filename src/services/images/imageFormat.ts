export type ImageFormat = 'gif' | 'png' | 'jpeg' | 'webp' | 'heif' | 'bmp';

/** Every signature lies within this many bytes from the start of the file. */
export const SIGNATURE_LENGTH = 12;

/** HEIC and AVIF share their container with MP4 video, so the brand decides. */
const HEIF_BRANDS = [
  'heic',
  'heix',
  'heim',
  'heis',
  'hevc',
  'hevx',
  'mif1',
  'msf1',
  'avif',
  'avis',
];

/** Identifies a file by its first bytes, because picked files have unreliable names and types. */
export function detectImageFormat(headerBase64: string): ImageFormat | null {
  const header = atob(headerBase64);
  if (header.startsWith('GIF87a') || header.startsWith('GIF89a')) {
    return 'gif';
  }
  if (header.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'png';
  }
  if (header.startsWith('\xff\xd8\xff')) {
    return 'jpeg';
  }
  if (header.startsWith('RIFF') && header.startsWith('WEBP', 8)) {
    return 'webp';
  }
  if (HEIF_BRANDS.some(brand => header.startsWith(`ftyp${brand}`, 4))) {
    return 'heif';
  }
  return header.startsWith('BM') ? 'bmp' : null;
}
