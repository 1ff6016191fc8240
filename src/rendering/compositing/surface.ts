import { AlphaType, ColorType, Skia, type SkSurface } from '@shopify/react-native-skia';

/** Creates a transparent CPU surface. */
export function createSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a surface of ${width}x${height} pixels.`);
  }
  // CanvasKit does not zero the memory.
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface;
}

/** Returns the content of `surface` as a PNG in base64. */
export function encodePng(surface: SkSurface): string {
  const image = surface.makeImageSnapshot();
  try {
    return image.encodeToBase64();
  } finally {
    image.dispose();
  }
}

export function encodePngUri(surface: SkSurface): string {
  return `data:image/png;base64,${encodePng(surface)}`;
}

/** Returns a copy of the content of `surface`, one RGBA word per pixel. */
export function readPixels(surface: SkSurface): Int32Array {
  const width = surface.width();
  const height = surface.height();
  const bytes = surface.getCanvas().readPixels(0, 0, {
    width,
    height,
    // The surface's own channel order differs between platforms.
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!bytes) {
    throw new Error(`Cannot read the pixels of a surface of ${width}x${height} pixels.`);
  }
  return new Int32Array(bytes.buffer, bytes.byteOffset, width * height);
}
