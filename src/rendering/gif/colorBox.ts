import { type PackedColor, packColor } from './packedColor';

/** Distinct colours with their sample counts. Splitting a box reorders both arrays. */
export interface WeightedColors {
  colors: PackedColor[];
  weights: number[];
}

/** A range of `WeightedColors` that one palette entry represents. */
export interface ColorBox {
  start: number;
  end: number;
  meanColor: PackedColor;
  /** The weighted sum of squared distances from the mean. */
  error: number;
  /** The bit position of the channel that varies most, and that channel's mean. */
  splitShift: number;
  splitValue: number;
}

export function measureBox(
  { colors, weights }: WeightedColors,
  start: number,
  end: number,
): ColorBox {
  let totalWeight = 0;
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  let redSquareSum = 0;
  let greenSquareSum = 0;
  let blueSquareSum = 0;
  for (let index = start; index < end; index++) {
    const color = colors[index]!;
    const weight = weights[index]!;
    const red = color & 0xff;
    const green = (color >> 8) & 0xff;
    const blue = color >> 16;
    totalWeight += weight;
    redSum += red * weight;
    greenSum += green * weight;
    blueSum += blue * weight;
    redSquareSum += red * red * weight;
    greenSquareSum += green * green * weight;
    blueSquareSum += blue * blue * weight;
  }

  const red = redSum / totalWeight;
  const green = greenSum / totalWeight;
  const blue = blueSum / totalWeight;
  const redError = redSquareSum - redSum * red;
  const greenError = greenSquareSum - greenSum * green;
  const blueError = blueSquareSum - blueSum * blue;
  const maxError = Math.max(redError, greenError, blueError);
  return {
    start,
    end,
    meanColor: packColor(Math.round(red), Math.round(green), Math.round(blue)),
    error: redError + greenError + blueError,
    splitShift: maxError === redError ? 0 : maxError === greenError ? 8 : 16,
    splitValue: maxError === redError ? red : maxError === greenError ? green : blue,
  };
}

/** Partitions a box of at least two colours at the mean of its most varied channel. */
export function splitBox(samples: WeightedColors, box: ColorBox): [ColorBox, ColorBox] {
  const { colors, weights } = samples;
  const { start, end, splitShift, splitValue } = box;
  let middle = start;
  for (let index = start; index < end; index++) {
    const color = colors[index]!;
    if (((color >> splitShift) & 0xff) <= splitValue) {
      const weight = weights[index]!;
      colors[index] = colors[middle]!;
      weights[index] = weights[middle]!;
      colors[middle] = color;
      weights[middle] = weight;
      middle += 1;
    }
  }
  return [measureBox(samples, start, middle), measureBox(samples, middle, end)];
}
