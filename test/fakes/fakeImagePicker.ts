import type { ImagePicker, ImagePickResult } from '../../src/platform/imagePicker';
import type { FakeFileStore } from './fakeFileStore';

export interface FakeImagePicker extends ImagePicker {
  queueResult(result: ImagePickResult): void;
  queueImage(bytes: Uint8Array, fileName?: string): void;
}

/** With nothing queued, the user cancels the picker. */
export function createFakeImagePicker(fileStore: FakeFileStore): FakeImagePicker {
  const results: ImagePickResult[] = [];
  return {
    pickImage: async () => results.shift() ?? { status: 'cancelled' },
    queueResult(result) {
      results.push(result);
    },
    queueImage(bytes, fileName) {
      results.push({ status: 'picked', uri: fileStore.addTemporaryFile(bytes, fileName) });
    },
  };
}
