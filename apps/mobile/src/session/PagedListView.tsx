import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { LoadError } from '../ui/LoadError';
import { SkeletonRows } from '../ui/SkeletonRows';
import { useColors } from '../ui/theme';
import { PageStatus } from './PageStatus';
import type { PagedList } from './usePagedList';

// FlashList would otherwise keep the first row in view, and insert a new one out of sight above it.
const SCROLL_ANCHORING = { disabled: true };

interface PlaceholderProps {
  list: PagedList<unknown>;
  emptyState: ReactNode;
}

interface PagedListViewProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: PagedList<Item>;
  emptyState: ReactNode;
}

/** Draws a paged list with its loading, error and empty states, and pull to refresh. */
export function PagedListView<Item extends { id: string }>({
  list,
  emptyState,
  ...props
}: PagedListViewProps<Item>): ReactNode {
  const listProps = usePagedListProps(list);
  if (list.rows.length === 0) {
    return (
      <ScrollView
        refreshControl={listProps.refreshControl}
        contentContainerStyle={styles.placeholder}
      >
        <ListPlaceholder list={list} emptyState={emptyState} />
      </ScrollView>
    );
  }
  return <FlashList {...listProps} {...props} />;
}

/** The FlashList props that page and refresh `list`. */
export function usePagedListProps<Item extends { id: string }>(
  list: PagedList<Item>
): Omit<FlashListProps<Item>, 'renderItem'> {
  const colors = useColors();
  // Cached rows may be only part of the list.
  const isAwaitingFirstPage = list.rows.length > 0 && !list.isLoaded && !list.error;
  return {
    data: list.rows,
    keyExtractor: getItemId,
    maintainVisibleContentPosition: SCROLL_ANCHORING,
    onEndReached: list.loadMore,
    ListFooterComponent: (
      <PageStatus list={list} isLoading={list.isLoadingMore || isAwaitingFirstPage} />
    ),
    refreshControl: (
      <RefreshControl
        refreshing={list.isRefreshing}
        onRefresh={list.refresh}
        tintColor={colors.textSubtle}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

/** What a list shows while it has no rows. */
export function ListPlaceholder({ list, emptyState }: PlaceholderProps): ReactNode {
  if (list.error) {
    return <LoadError kind={list.error} onRetry={list.retry} />;
  }
  return list.isLoaded && !list.hasMore ? emptyState : <SkeletonRows />;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});
