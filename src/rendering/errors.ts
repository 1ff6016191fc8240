export class RenderCancelledError extends Error {
  constructor() {
    super('Rendering was cancelled by its signal.');
    this.name = 'RenderCancelledError';
  }
}

/** A file that the scene references is missing or cannot be decoded. */
export class SourceImageError extends Error {
  readonly fileName: string;

  constructor(fileName: string) {
    super(`Source image "${fileName}" is missing or cannot be decoded.`);
    this.name = 'SourceImageError';
    this.fileName = fileName;
  }
}
