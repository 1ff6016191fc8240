const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
const SEPARATORS_PATTERN = /[\s_\-\u2010-\u2015\u2212]+/;

function normalizeForSearch(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS_PATTERN, '').toLowerCase();
}

/** Keeps the items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeForSearch(query).split(SEPARATORS_PATTERN).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeForSearch(getText(item));
    return words.every(word => text.includes(word));
  });
}
