import { withResources } from '../compositing/resources';
import { createSurface, encodePngUri } from '../compositing/surface';
import type { Fonts } from './fonts';
import { layOutText, type TextAppearance } from './textLayout';

export interface TextRaster {
  /** A PNG data URI. */
  uri: string;
  /** The size in canvas pixels at scale 1. */
  width: number;
  height: number;
}

/** Bounds the memory and the encoding time of greatly enlarged text. */
const MAX_SIDE_LENGTH = 2048;

export function rasterizeText(
  text: TextAppearance,
  fonts: Fonts,
  pixelRatio: number,
): Promise<TextRaster> {
  return withResources(resources => {
    const { width, height, draw } = layOutText(text, fonts, resources);
    const scale = Math.min(pixelRatio, MAX_SIDE_LENGTH / Math.max(width, height));
    const pixelWidth = Math.max(Math.round(width * scale), 1);
    const pixelHeight = Math.max(Math.round(height * scale), 1);

    const surface = resources.add(createSurface(pixelWidth, pixelHeight));
    const canvas = surface.getCanvas();
    canvas.scale(pixelWidth / width, pixelHeight / height);
    draw(canvas);
    return { uri: encodePngUri(surface), width, height };
  });
}
