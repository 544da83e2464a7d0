import { spacing } from '@baton/design';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { buildSearchPattern } from '../rules/textMatching';
import { useChangeAnnouncement } from '../session/useChangeAnnouncement';
import { EmptyState } from '../ui/EmptyState';
import { LoadError } from '../ui/LoadError';
import { SectionLabel } from '../ui/SectionLabel';
import { SkeletonRows } from '../ui/SkeletonRows';
import { buildSearchItems, type SearchItem } from './searchItems';
import { SearchResultRow } from './SearchResultRow';
import type { Search } from './useSearch';

const KEYBOARD_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

export function SearchResults({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  const { resultSet } = search;
  const items = useMemo(() => buildSearchItems(resultSet?.results ?? []), [resultSet]);
  const total = items.filter(item => item.type === 'match').length;
  useChangeAnnouncement(
    resultSet ? { key: resultSet.query, text: t('search.announcement', { total }) } : undefined
  );

  if (!resultSet || search.hasFailed || items.length === 0) {
    // At the top, where the keyboard does not cover it.
    return (
      <ScrollView {...KEYBOARD_PROPS}>
        <SearchPlaceholder search={search} />
      </ScrollView>
    );
  }

  const pattern = buildSearchPattern(resultSet.query);

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    return item.type === 'match' ? (
      <SearchResultRow match={item.match} pattern={pattern} />
    ) : (
      <View style={styles.section}>
        <SectionLabel label={t(`search.sections.${item.section}`)} />
      </View>
    );
  }

  return (
    <FlashList
      {...KEYBOARD_PROPS}
      key={`${resultSet.query}/${String(resultSet.isFromCache)}`}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
    />
  );
}

function SearchPlaceholder({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  if (!search.hasQuery) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.hint.title')}
        message={t('search.hint.message')}
      />
    );
  }
  if (search.hasFailed) {
    return <LoadError kind="loadFailed" onRetry={search.retry} />;
  }
  if (search.isLoading || !search.resultSet) {
    return <SkeletonRows />;
  }
  const { query, isFromCache } = search.resultSet;
  return (
    <EmptyState
      icon="magnify-close"
      tone="neutral"
      title={t('search.empty.title')}
      message={t(isFromCache ? 'search.empty.offlineMessage' : 'search.empty.message', { query })}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
