import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import { compact, takeWhile, uniq } from 'es-toolkit/array';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from '../../contracts/deviceState';
import type { Scene } from '../../domain/designs/design';
import type { Animation } from '../gif/encodeAnimation';
import type { Task } from '../task';
import type { Layer } from './layers';
import type { Resources } from './resources';
import { createSurface, encodePng, readPixels } from './surface';

export interface Compositor extends Animation {
  /** Returns the first frame as a PNG in base64. */
  renderPng(): Task<string>;
}

function drawLayer(canvas: SkCanvas, layer: Layer): void {
  const halfWidth = (layer.width * layer.scale) / 2;
  const halfHeight = (layer.height * layer.scale) / 2;
  canvas.save();
  if (layer.rotation === 0) {
    // An upright layer that starts between two pixels would be blurred.
    canvas.translate(Math.round(layer.x - halfWidth), Math.round(layer.y - halfHeight));
  } else {
    canvas.rotate(layer.rotation, layer.x, layer.y);
    canvas.translate(layer.x - halfWidth, layer.y - halfHeight);
  }
  canvas.scale(layer.scale, layer.scale);
  layer.draw(canvas);
  canvas.restore();
}

export function createCompositor(
  { background, elements }: Scene,
  layers: Layer[],
  resources: Resources,
): Compositor {
  const surface = resources.add(createSurface(SCREEN_WIDTH, SCREEN_HEIGHT));
  const canvas = surface.getCanvas();
  const sources = uniq(compact(layers.map(layer => layer.source)));
  const backgroundColors = background.type === 'color' ? [background.color] : [];
  const textColors = elements.flatMap(element => (element.kind === 'text' ? [element.color] : []));

  // The layers below the first GIF are the same in every frame, so they are drawn once.
  const backdropLayers = takeWhile(layers, layer => !layer.source?.delaysMs);
  const frameLayers = layers.slice(backdropLayers.length);
  let backdrop: SkImage | null = null;

  function* drawLayers(layersToDraw: Layer[], timeMs: number): Task<void> {
    for (const layer of layersToDraw) {
      if (layer.source) {
        yield* layer.source.seek(timeMs);
      }
      drawLayer(canvas, layer);
      yield;
    }
  }

  function* drawFrame(timeMs: number): Task<void> {
    if (backdrop) {
      canvas.drawImage(backdrop, 0, 0);
    } else {
      canvas.clear(Skia.Color(backgroundColors[0] ?? '#000000'));
      yield* drawLayers(backdropLayers, timeMs);
      // Clearing is faster than copying a plain colour.
      backdrop = backdropLayers.length > 0 ? resources.add(surface.makeImageSnapshot()) : null;
    }
    yield* drawLayers(frameLayers, timeMs);
  }

  return {
    sourceDelaysMs: compact(sources.map(source => source.delaysMs)),
    flatColors: [...backgroundColors, ...textColors],
    *renderPixels(timeMs) {
      yield* drawFrame(timeMs);
      return readPixels(surface);
    },
    *renderPng() {
      yield* drawFrame(0);
      return encodePng(surface);
    },
  };
}
