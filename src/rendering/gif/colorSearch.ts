import type { PackedColor } from './packedColor';

/** Errors are squared RGB distances. */
export interface ColorMatch {
  index: number;
  error: number;
  /** The second nearest entry if its error is within the tolerance of `error`, or else `index`. */
  alternativeIndex: number;
}

export interface ColorSearch {
  add(color: PackedColor, index: number): void;
  findMatch(color: PackedColor, tolerance: number): ColorMatch;
}

interface Entry {
  red: number;
  green: number;
  blue: number;
  brightness: number;
  index: number;
}

function createEntry(color: PackedColor, index: number): Entry {
  const red = color & 0xff;
  const green = (color >> 8) & 0xff;
  const blue = color >> 16;
  return { red, green, blue, brightness: red + green + blue, index };
}

function findPosition(entries: Entry[], brightness: number): number {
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

/** Searches outwards from the same brightness, and stops where no entry can be close enough. */
function findMatch(entries: Entry[], color: PackedColor, tolerance: number): ColorMatch {
  const { red, green, blue, brightness } = createEntry(color, 0);
  const start = findPosition(entries, brightness);
  let index = 0;
  let error = Infinity;
  let secondIndex = 0;
  let secondError = Infinity;
  let maxError = Infinity;

  for (let step = -1; step <= 1; step += 2) {
    for (let position = step < 0 ? start - 1 : start; position >= 0; position += step) {
      const entry = entries[position];
      // The error is at least a third of the squared difference in brightness.
      const gap = entry ? entry.brightness - brightness : Infinity;
      if (!entry || gap * gap >= 3 * maxError) {
        break;
      }
      const redGap = entry.red - red;
      const greenGap = entry.green - green;
      const blueGap = entry.blue - blue;
      const entryError = redGap * redGap + greenGap * greenGap + blueGap * blueGap;
      if (entryError >= maxError) {
        continue;
      }
      if (entryError < error) {
        secondIndex = index;
        secondError = error;
        index = entry.index;
        error = entryError;
      } else {
        secondIndex = entry.index;
        secondError = entryError;
      }
      maxError = secondError < error + tolerance ? secondError : error + tolerance;
    }
  }
  return { index, error, alternativeIndex: secondError < error + tolerance ? secondIndex : index };
}

export function createColorSearch(): ColorSearch {
  const entries: Entry[] = [];
  return {
    add(color, index) {
      const entry = createEntry(color, index);
      entries.splice(findPosition(entries, entry.brightness), 0, entry);
    },
    findMatch: (color, tolerance) => findMatch(entries, color, tolerance),
  };
}
