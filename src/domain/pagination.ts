const PAGE_SIZE = 20;

export interface Page<Item> {
  items: readonly Item[];
  pageIndex: number;
  pageCount: number;
}

/** Clamps `requestedIndex`, so removing the last item of the last page yields the previous page. */
export function getPage<Item>(items: readonly Item[], requestedIndex: number): Page<Item> {
  const pageCount = Math.max(1, Math.ceil(items.length / PAGE_SIZE));
  const pageIndex = Math.min(Math.max(requestedIndex, 0), pageCount - 1);
  const startIndex = pageIndex * PAGE_SIZE;
  return { items: items.slice(startIndex, startIndex + PAGE_SIZE), pageIndex, pageCount };
}
