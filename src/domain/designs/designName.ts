import { collapseWhitespace, countCharacters, truncateText } from '../text';
import { MAX_DESIGN_NAME_LENGTH } from './design';

/** Collapses whitespace and truncates. The result is empty when `name` is blank. */
export function normalizeDesignName(name: string): string {
  return truncateText(collapseWhitespace(name), MAX_DESIGN_NAME_LENGTH).trim();
}

/** Appends the first suffix that gives an unused name. `name` is shortened, never the suffix. */
export function createCopyName(
  name: string,
  usedNames: readonly string[],
  formatSuffix: (copyNumber: number) => string,
): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = ` ${formatSuffix(copyNumber)}`;
    const copyName =
      truncateText(name, MAX_DESIGN_NAME_LENGTH - countCharacters(suffix)).trim() + suffix;
    if (!usedNames.includes(copyName)) {
      return copyName;
    }
  }
}
