export type ImageUsage = 'element' | 'background';

export interface ImportedImage {
  status: 'imported';
  kind: 'image' | 'gif';
  /** A name in the `FileStore`. */
  fileName: string;
  /** The size of the stored file in pixels. A GIF can be larger than the canvas. */
  width: number;
  height: number;
}

export type ImportRejection = { status: 'rejected' } & (
  | { reason: 'fileTooLarge'; sizeBytes: number; maxSizeBytes: number }
  | { reason: 'tooManyFrames'; frameCount: number; maxFrameCount: number }
  | { reason: 'dimensionsTooLarge'; width: number; height: number; maxSideLength: number }
  | { reason: 'damaged' | 'unsupportedFormat' | 'readFailed' | 'writeFailed' }
);

export type ImportResult = ImportedImage | ImportRejection;

/** Content that has passed every check and can be stored. */
export interface PreparedImage extends Pick<ImportedImage, 'kind' | 'width' | 'height'> {
  status: 'prepared';
  base64: string;
}
