import { spacing } from '@baton/design';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { ListPlaceholder } from '../session/PagedListView';
import { PageStatus } from '../session/PageStatus';
import { EmptyState } from '../ui/EmptyState';
import { DraftCard } from './DraftCard';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MatchHighlight } from './MatchHighlight';
import { MessageBubble } from './MessageBubble';
import { NoteBubble } from './NoteBubble';
import type { TimelineItem } from './timelineItems';
import { DaySeparator, ModeChangeLine, UnreadDivider } from './TimelineLines';
import { UnsentBubble } from './UnsentBubble';
import { type TimelineSource, useTimelineItems } from './useTimelineItems';
import { useTimelineScroll } from './useTimelineScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

export function Timeline(source: TimelineSource): ReactNode {
  const { t } = useTranslation();
  const { messages, anchor } = source;
  const items = useTimelineItems(source);
  const unsentCount = items.filter(item => item.type === 'unsent').length;
  const { scrollProps, isScrolledToStart, isFarFromEnd, scrollToEnd } = useTimelineScroll(
    items,
    unsentCount,
    anchor
  );

  // FlashList calls onStartReached once per arrival at the start, and loadMore does nothing until
  // the first page has loaded.
  const loadMoreIfAtStart = useEffectEvent(() => {
    if (isScrolledToStart) {
      messages.loadMore();
    }
  });
  useEffect(() => {
    if (messages.isLoaded) {
      loadMoreIfAtStart();
    }
  }, [messages.isLoaded]);
  // The oldest cached message would otherwise look like the start of the conversation.
  const isAwaitingFirstPage = isScrolledToStart && !messages.isLoaded && !messages.error;

  function renderAnchoredItem({ item }: { item: TimelineItem }): ReactElement {
    const element = renderItem({ item });
    return item.key === anchor?.messageId ? <MatchHighlight>{element}</MatchHighlight> : element;
  }

  if (messages.rows.length === 0 && (unsentCount === 0 || anchor)) {
    const emptyState = (
      <EmptyState
        icon="forum-outline"
        title={t('thread.empty.title')}
        message={t('thread.empty.message')}
      />
    );
    return <ListPlaceholder list={messages} emptyState={emptyState} />;
  }
  return (
    <>
      <FlashList
        {...scrollProps}
        data={items}
        renderItem={anchor ? renderAnchoredItem : renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={messages.loadMore}
        onEndReached={anchor?.newerMessages.loadMore}
        ListHeaderComponent={
          <PageStatus list={messages} isLoading={messages.isLoadingMore || isAwaitingFirstPage} />
        }
        ListFooterComponent={anchor && <PageStatus list={anchor.newerMessages} />}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarFromEnd && !anchor && <JumpToLatestButton onPress={scrollToEnd} />}
    </>
  );
}

// Items are rebuilt whenever the history changes, but the rows inside them keep their identity.
const MemoizedTimelineRow = memo(TimelineRow, (previous, next) =>
  shallow(previous.item, next.item)
);

function renderItem({ item }: { item: TimelineItem }): ReactElement {
  return <MemoizedTimelineRow item={item} />;
}

function TimelineRow({ item }: { item: TimelineItem }): ReactElement {
  switch (item.type) {
    case 'day':
      return <DaySeparator timestamp={item.timestamp} />;
    case 'unread':
      return <UnreadDivider />;
    case 'message':
      return <MessageBubble message={item.row} hidesAuthor={item.isContinuation} />;
    case 'modeChange':
      return <ModeChangeLine modeChange={item.row} />;
    case 'note':
      return <NoteBubble note={item.row} />;
    case 'unsent':
      return <UnsentBubble entry={item.entry} hidesAuthor={item.isContinuation} />;
    case 'draft':
      return <DraftCard draft={item.draft} />;
  }
}

function getItemKey(item: TimelineItem): string {
  return item.key;
}

function getItemType(item: TimelineItem): string {
  return item.type === 'message' ? item.row.kind : item.type;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
});
