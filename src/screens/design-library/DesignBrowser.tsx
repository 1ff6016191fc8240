import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Pagination } from '../../components/Pagination';
import { SearchField } from '../../components/SearchField';
import type { Design } from '../../domain/designs/design';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';
import { DesignGrid } from './grid/DesignGrid';
import { TemplatesButton } from './templates/TemplatesButton';
import { useDesignSearch } from './useDesignSearch';

interface DesignBrowserProps {
  deviceId: string;
  /** Newest first. */
  designs: readonly Design[];
  scrollRef: RefObject<ScrollView | null>;
}

/** The search field and one page of its results. */
export function DesignBrowser({ deviceId, designs, scrollRef }: DesignBrowserProps): ReactElement {
  const { t } = useTranslation('designs');
  const { query, appliedQuery, matchCount, page, lastSavedAt, changeQuery, changePage } =
    useDesignSearch(designs);
  useAnnouncement(appliedQuery === '' ? null : t('resultCount', { count: matchCount }));

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [lastSavedAt, page.pageIndex, scrollRef]);

  return (
    <>
      <View style={styles.tools}>
        <View style={styles.search}>
          <SearchField label={t('search')} value={query} onChangeText={changeQuery} />
        </View>
        <TemplatesButton deviceId={deviceId} />
      </View>
      {matchCount === 0 ? (
        // The wrapper keeps the message at the top, clear of the keyboard.
        <View>
          <EmptyState
            icon={SearchX}
            title={t('noResults.title')}
            message={t('noResults.message', { query: appliedQuery.trim() })}
            action={{ label: t('noResults.action'), onPress: () => changeQuery('') }}
          />
        </View>
      ) : (
        <DesignGrid deviceId={deviceId} designs={page.items} />
      )}
      <Pagination pageIndex={page.pageIndex} pageCount={page.pageCount} onChange={changePage} />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
