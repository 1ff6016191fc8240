import slugify from 'slugify';

const MAX_FILE_NAME_LENGTH = 40;
const HASH_LENGTH = 8;
const FALLBACK_SLUG = 'design';

export interface FileContent {
  /** Lower-case hexadecimal. */
  contentHash: string;
  kind: 'image' | 'gif';
}

export function getFileExtension(kind: FileContent['kind']): 'png' | 'gif' {
  return kind === 'gif' ? 'gif' : 'png';
}

function formatSuffix({ contentHash, kind }: FileContent): string {
  return `-${contentHash.slice(0, HASH_LENGTH)}.${getFileExtension(kind)}`;
}

/** Returns `<slug>-<8 hex digits>.png|gif`: ASCII, and at most 40 characters. */
export function formatDeviceFileName(designName: string, content: FileContent): string {
  const suffix = formatSuffix(content);
  const slug = slugify(designName, { lower: true, strict: true })
    .slice(0, MAX_FILE_NAME_LENGTH - suffix.length)
    .replace(/-+$/, '');
  return `${slug || FALLBACK_SLUG}${suffix}`;
}

/** Ignores the slug, so a renamed or duplicated design still matches the file on the device. */
export function isNameOfContent(deviceFileName: string, content: FileContent): boolean {
  return deviceFileName.endsWith(formatSuffix(content));
}
