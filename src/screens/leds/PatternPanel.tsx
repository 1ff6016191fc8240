import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Pagination } from '../../components/Pagination';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CategoryChips } from './CategoryChips';
import { PatternList } from './PatternList';
import { EMPTY_FILTER, type PatternSearch } from './usePatternSearch';

interface PatternPanelProps {
  deviceId: string;
  search: PatternSearch;
  onPageChange: (pageIndex: number) => void;
}

export function PatternPanel({ deviceId, search, onPageChange }: PatternPanelProps): ReactElement {
  const { t } = useTranslation('leds');
  const { filter, matchCount, page, changeFilter } = search;
  useAnnouncement(t('resultCount', { count: matchCount }));

  return (
    <>
      <SearchField
        label={t('search')}
        value={filter.query}
        onChangeText={query => changeFilter({ query })}
      />
      <CategoryChips value={filter.category} onChange={category => changeFilter({ category })} />
      {matchCount === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('noResults.title')}
          message={t('noResults.message')}
          action={{ label: t('noResults.action'), onPress: () => changeFilter(EMPTY_FILTER) }}
        />
      ) : (
        <PatternList deviceId={deviceId} patterns={page.items} />
      )}
      <Pagination pageIndex={page.pageIndex} pageCount={page.pageCount} onChange={onPageChange} />
    </>
  );
}
