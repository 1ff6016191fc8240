import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Task } from '../task';
import { type ColorBox, measureBox, splitBox, type WeightedColors } from './colorBox';
import type { ColorHistogram } from './colorHistogram';
import type { PackedColor } from './packedColor';

export interface Palette {
  colors: PackedColor[];
  /** The entries of `colors` that were sampled or requested rather than averaged. */
  exactColors: PackedColor[];
  /** The mean squared RGB distance between a sample and its entry. */
  meanError: number;
}

/** A colour with at least this share of the samples is a flat area, which is kept exact. */
const FLAT_COLOR_SHARE = 0.02;

/** Keeps `boxes` in ascending order of error. */
function insertBox(boxes: ColorBox[], box: ColorBox): void {
  let index = boxes.length;
  while (index > 0 && boxes[index - 1]!.error > box.error) {
    index -= 1;
  }
  boxes.splice(index, 0, box);
}

/** Chooses at most `maxColorCount` colours by splitting the box of colours with the most error. */
export function* buildPalette(
  histogram: ColorHistogram,
  flatColors: PackedColor[],
  maxColorCount: number,
): Task<Palette> {
  const allColors = uniq([...flatColors, ...histogram.keys()]);
  if (allColors.length <= maxColorCount) {
    return { colors: allColors, exactColors: allColors, meanError: 0 };
  }
  yield;

  let sampleCount = 0;
  histogram.forEach(count => (sampleCount += count));
  const exactColors = uniq(flatColors);
  const samples: WeightedColors = { colors: [], weights: [] };
  histogram.forEach((count, color) => {
    if (exactColors.includes(color)) {
      return;
    }
    if (count >= sampleCount * FLAT_COLOR_SHARE && exactColors.length < maxColorCount / 2) {
      exactColors.push(color);
    } else {
      samples.colors.push(color);
      samples.weights.push(count);
    }
  });
  yield;

  const boxes = [measureBox(samples, 0, samples.colors.length)];
  while (exactColors.length + boxes.length < maxColorCount) {
    yield;
    splitBox(samples, boxes.pop()!).forEach(box => insertBox(boxes, box));
  }
  return {
    colors: [...exactColors, ...boxes.map(box => box.meanColor)],
    exactColors,
    meanError: sumBy(boxes, box => box.error) / sampleCount,
  };
}
