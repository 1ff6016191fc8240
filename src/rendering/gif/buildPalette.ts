import { uniq } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';

import type { Task } from '../task';
import { type ColorBox, measureBox, splitBox, type WeightedColors } from './colorBox';
import type { ColorHistogram } from './colorHistogram';
import type { PackedColor } from './packedColor';

export interface Palette {
  /** Colours that are reproduced unchanged. */
  exactColors: PackedColor[];
  /** The means that stand for all other colours. */
  averagedColors: PackedColor[];
  /** The mean squared RGB distance between the other colours and their means. */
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
  const unsampledColors = uniq(flatColors).filter(color => !histogram.has(color));
  if (unsampledColors.length + histogram.size <= maxColorCount) {
    const exactColors = [...unsampledColors, ...histogram.keys()];
    return { exactColors, averagedColors: [], meanError: 0 };
  }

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
    exactColors,
    averagedColors: boxes.map(box => box.meanColor),
    meanError: sumBy(boxes, box => box.error) / sum(samples.weights),
  };
}
