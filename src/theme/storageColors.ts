import type { FileKind } from '../contracts/commands';

/** The segments of the storage bar. They have enough contrast on both colour schemes. */
export const fileKindColors: Record<FileKind, string> = {
  gif: '#8273CB',
  image: '#2B87E0',
  other: '#8E99A8',
};
