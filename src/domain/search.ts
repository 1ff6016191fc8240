import { once } from 'es-toolkit/function';

const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
const SEPARATORS_PATTERN = /[\s_\-\u2010-\u2015\u2212]+/;

function normalizeForSearch(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS_PATTERN, '').toLowerCase();
}

/**
 * Returns a function that keeps the items whose text contains every word of its query, ignoring
 * case and accents. The texts are normalised once, on the first query that has a word.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => readonly Item[] {
  const getEntries = once(() =>
    items.map(item => ({ item, text: normalizeForSearch(getText(item)) })),
  );
  return query => {
    const words = normalizeForSearch(query).split(SEPARATORS_PATTERN).filter(Boolean);
    if (words.length === 0) {
      return items;
    }
    return getEntries()
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ item }) => item);
  };
}

/** A single search, for a list that is too short to need a reusable index. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  return createSearchIndex(items, getText)(query);
}
