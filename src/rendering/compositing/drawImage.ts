import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkSize,
} from '@shopify/react-native-skia';

/** Stretches `image` over `size` from the origin. Leaves `canvas` scaled. */
export function drawImage(canvas: SkCanvas, image: SkImage, size: SkSize, paint: SkPaint): void {
  canvas.scale(size.width / image.width(), size.height / image.height());
  // The `drawImageRect` variants ignore mipmaps, so a reduced image would alias.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
}
