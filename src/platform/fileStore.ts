/**
 * One flat directory that is private to the app. Files are addressed by name because the iOS
 * container path changes with each app update. Content is base64, which native code converts far
 * faster than Hermes.
 */
export interface FileStore {
  /** The URI for an `<Image>`. It is valid for this launch only and must not be stored. */
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** The size in bytes, or null when the file does not exist. */
  getSize(fileName: string): Promise<number | null>;
  /** The SHA-256 digest of the content in lower-case hexadecimal. */
  getHash(fileName: string): Promise<string>;
  readFile(fileName: string): Promise<string>;
  /** Creates or replaces the file. Not atomic: write under a temporary name, then `renameFile`. */
  writeFile(fileName: string, base64: string): Promise<void>;
  appendFile(fileName: string, base64: string): Promise<void>;
  /** Replaces `targetName` when it exists. */
  renameFile(sourceName: string, targetName: string): Promise<void>;
  /** Resolves when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;

  /** The size in bytes of a temporary file from `ImagePicker` or `ImageResizer`. */
  getTemporaryFileSize(uri: string): Promise<number>;
  /** Reads at most `maxBytes` from the start of a temporary file. */
  readTemporaryFile(uri: string, maxBytes: number): Promise<string>;
  /** Resolves when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
