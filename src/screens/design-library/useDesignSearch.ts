import { useDeferredValue, useMemo, useState } from 'react';

import type { Design } from '../../domain/designs/design';
import { getPage, type Page } from '../../domain/pagination';
import { createSearchIndex } from '../../domain/search';

export interface DesignSearch {
  query: string;
  /** The query that `page` belongs to. It lags behind `query` while the user types. */
  appliedQuery: string;
  matchCount: number;
  page: Page<Design>;
  /** The latest `updatedAt` so far. It changes when a design is saved, never on a deletion. */
  lastSavedAt: string;
  /** Returns to the first page. */
  changeQuery(query: string): void;
  changePage(pageIndex: number): void;
}

/** `designs` must be sorted newest first. */
export function useDesignSearch(designs: readonly Design[]): DesignSearch {
  const [query, setQuery] = useState('');
  const [pageIndex, setPageIndex] = useState(0);
  const [lastSavedAt, setLastSavedAt] = useState('');

  const findDesigns = useMemo(() => createSearchIndex(designs, ({ name }) => name), [designs]);
  // A keystroke renders the field at once; the grid follows in an interruptible render.
  const appliedQuery = useDeferredValue(query);
  const matches = useMemo(() => findDesigns(appliedQuery), [appliedQuery, findDesigns]);
  const page = useMemo(() => getPage(matches, pageIndex), [matches, pageIndex]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    setPageIndex(0);
  }

  // A design that has just been saved comes first. Neither the page nor the query may hide it.
  const [newest] = designs;
  if (newest !== undefined && newest.updatedAt > lastSavedAt) {
    setLastSavedAt(newest.updatedAt);
    changeQuery(matches.includes(newest) ? query : '');
  }

  return {
    query,
    appliedQuery,
    matchCount: matches.length,
    page,
    lastSavedAt,
    changeQuery,
    changePage: setPageIndex,
  };
}
