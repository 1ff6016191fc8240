export type ImagePickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export interface ImagePicker {
  /** `uri` names a temporary file whose extension and reported type are unreliable. */
  pickImage(): Promise<ImagePickResult>;
}
