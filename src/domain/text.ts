import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, so an emoji sequence or an accented letter counts once. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Keeps the first `maxLength` user-perceived characters. */
export function truncateText(text: string, maxLength: number): string {
  let result = '';
  let length = 0;
  for (const character of splitGraphemes(text)) {
    if (length === maxLength) {
      break;
    }
    result += character;
    length += 1;
  }
  return result;
}

/** Replaces each run of white space, including line breaks, with one space, and trims. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Truncates to `maxLength` characters, and appends an ellipsis when that removed any. */
export function ellipsizeText(text: string, maxLength: number): string {
  const truncatedText = truncateText(text, maxLength);
  return truncatedText === text ? text : `${truncatedText.trimEnd()}…`;
}
