import { type ImagePickerResponse, launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker, ImagePickResult } from '../imagePicker';

function convertToPickResult({
  didCancel,
  errorCode,
  assets,
}: ImagePickerResponse): ImagePickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uri = assets?.[0]?.uri;
  return uri ? { status: 'picked', uri } : { status: 'failed' };
}

export const nativeImagePicker: ImagePicker = {
  async pickImage() {
    try {
      // These options return the original bytes. With `quality`, `maxWidth` or `maxHeight`, Android
      // re-encodes a GIF as JPEG; with `includeExtra`, iOS asks for access to the whole library.
      const response = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: 1,
        assetRepresentationMode: 'current',
      });
      return convertToPickResult(response);
    } catch {
      return { status: 'failed' };
    }
  },
};
