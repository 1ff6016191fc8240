import { uniq } from 'es-toolkit/array';

/** The distinct values of the first capture group of the global `pattern`. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return uniq([...text.matchAll(pattern)].flatMap(match => match[1] ?? []));
}
