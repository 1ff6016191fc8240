import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../imageResizer';

const QUALITY = 100;
/** The library applies the EXIF orientation itself, and this rotation after it. */
const ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

/**
 * Both platforms identify the source by its content, not its extension. Android decodes HEIC from
 * version 9 and rejects it before that.
 */
export const nativeImageResizer: ImageResizer = {
  async resizeImage(uri, { width, height, mode }) {
    const response = await NativeImageResizer.createResizedImage(
      uri,
      width,
      height,
      'PNG',
      QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode, onlyScaleDown: true },
    );
    return response.uri;
  },
};
