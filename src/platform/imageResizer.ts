export interface ResizeOptions {
  width: number;
  height: number;
  /** `contain` fits inside the size. `cover` fills it and does not crop. Neither enlarges. */
  mode: 'contain' | 'cover';
}

export interface ImageResizer {
  /**
   * Returns the URI of a temporary PNG that is upright, keeps transparency and has no metadata.
   * Rejects when the source cannot be decoded.
   */
  resizeImage(uri: string, options: ResizeOptions): Promise<string>;
}
