import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPage, type Page } from '../../domain/pagination';
import { type PatternId, PATTERNS } from '../../domain/patterns/catalog';
import type { Pattern, PatternCategory } from '../../domain/patterns/pattern';
import { filterByQuery } from '../../domain/search';

interface PatternFilter {
  query: string;
  category: PatternCategory | null;
}

export interface PatternSearch {
  filter: PatternFilter;
  matchCount: number;
  page: Page<Pattern<PatternId>>;
  /** Returns to the first page. */
  changeFilter(changes: Partial<PatternFilter>): void;
  changePage(pageIndex: number): void;
}

export const EMPTY_FILTER: PatternFilter = { query: '', category: null };

/** The query matches a pattern's name and the name of its category. */
export function usePatternSearch(): PatternSearch {
  const { t } = useTranslation('patterns');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [pageIndex, setPageIndex] = useState(0);

  const matches = filterByQuery(
    PATTERNS.filter(({ category }) => filter.category === null || category === filter.category),
    filter.query,
    ({ id, category }) => `${t(`names.${id}`)} ${t(`categories.${category}`)}`,
  );

  return {
    filter,
    matchCount: matches.length,
    page: getPage(matches, pageIndex),
    changeFilter(changes) {
      setFilter({ ...filter, ...changes });
      setPageIndex(0);
    },
    changePage: setPageIndex,
  };
}
