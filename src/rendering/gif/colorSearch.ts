import { type PackedColor, unpackColor } from './packedColor';

export interface ColorSearch {
  add(color: PackedColor, index: number): void;
  /** `error` is the squared RGB distance. */
  findNearest(color: PackedColor): { index: number; error: number };
}

interface Entry {
  red: number;
  green: number;
  blue: number;
  brightness: number;
  index: number;
}

/** Keeps the palette sorted by brightness, so that a search visits only entries of similar brightness. */
export function createColorSearch(): ColorSearch {
  const entries: Entry[] = [];

  function findPosition(brightness: number): number {
    let low = 0;
    let high = entries.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (entries[middle]!.brightness < brightness) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  return {
    add(color, index) {
      const [red, green, blue] = unpackColor(color);
      const brightness = red + green + blue;
      entries.splice(findPosition(brightness), 0, { red, green, blue, brightness, index });
    },
    findNearest(color) {
      const red = color & 0xff;
      const green = (color >> 8) & 0xff;
      const blue = color >> 16;
      const brightness = red + green + blue;
      const start = findPosition(brightness);
      let index = 0;
      let error = Infinity;
      for (let step = -1; step <= 1; step += 2) {
        let position = step < 0 ? start - 1 : start;
        for (let entry = entries[position]; entry; entry = entries[(position += step)]) {
          // The squared distance is at least a third of the squared difference in brightness.
          const gap = entry.brightness - brightness;
          if (gap * gap >= 3 * error) {
            break;
          }
          const redGap = entry.red - red;
          const greenGap = entry.green - green;
          const blueGap = entry.blue - blue;
          const entryError = redGap * redGap + greenGap * greenGap + blueGap * blueGap;
          if (entryError < error) {
            error = entryError;
            index = entry.index;
          }
        }
      }
      return { index, error };
    },
  };
}
