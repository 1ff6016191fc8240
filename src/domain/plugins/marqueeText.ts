import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MIN_SEGMENT_LENGTH = 12;
export const MAX_SEGMENT_LENGTH = 24;

/** Matches when a Hebrew or Arabic-script letter precedes every Latin, Greek and Cyrillic one. */
const RIGHT_TO_LEFT_START = /^[^A-Za-z\u00C0-\u052F]*[\u05D0-\u08FF]/;

/**
 * One native text view of 200 large characters would be wider than the GPU's largest texture and
 * draw nothing, so a marquee is a row of short segments. They end after a space where possible.
 */
export function splitIntoSegments(text: string): string[] {
  const segments: string[] = [];
  let characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    characters.push(character);
    const isWordEnd = character === ' ' && characters.length >= MIN_SEGMENT_LENGTH;
    if (isWordEnd || characters.length === MAX_SEGMENT_LENGTH) {
      segments.push(characters.join(''));
      characters = [];
    }
  }
  return characters.length > 0 ? [...segments, characters.join('')] : segments;
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}

export function getPixelsPerSecond(speed: number): number {
  return 20 + speed * 20;
}
