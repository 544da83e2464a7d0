import type { Draft, Message } from '@baton/contracts';
import { spacing } from '@baton/design';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow, useShallow } from 'zustand/shallow';

import { defineNoteList } from '../notes/noteLists';
import { ListPlaceholder } from '../session/PagedListView';
import { PageStatus } from '../session/PageStatus';
import { useOrganizationState } from '../session/sessionContext';
import { type PagedList, usePagedList } from '../session/usePagedList';
import { EmptyState } from '../ui/EmptyState';
import { DraftCard } from './DraftCard';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MatchHighlight } from './MatchHighlight';
import { MessageBubble } from './MessageBubble';
import { NoteBubble } from './NoteBubble';
import { defineModeChangeList } from './threadLists';
import { buildTimelineItems, type HistoryItem, type TimelineItem } from './timelineItems';
import { DaySeparator, ModeChangeLine, UnreadDivider } from './TimelineLines';
import { UnsentBubble } from './UnsentBubble';
import { getOldestLoadedTime, useListCoverage } from './useListCoverage';
import { type TimelineAnchor, useTimelineScroll } from './useTimelineScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

interface TimelineProps {
  conversationId: string;
  messages: PagedList<Message>;
  draft: Draft | undefined;
  firstUnreadId?: string;
  anchor?: TimelineAnchor;
}

export function Timeline({
  conversationId,
  messages,
  draft,
  firstUnreadId,
  anchor,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const modeChanges = usePagedList(
    useMemo(() => defineModeChangeList(conversationId), [conversationId])
  );
  const unsent = useOrganizationState(
    useShallow(state => state.outbox.filter(entry => entry.conversationId === conversationId))
  );
  useListCoverage(modeChanges, messages);
  const notes = usePagedList(
    useMemo(() => defineNoteList('conversation_id', conversationId), [conversationId])
  );
  useListCoverage(notes, messages);

  // Anything outside these bounds would be drawn without the messages around it.
  const oldestTime = getOldestLoadedTime(messages);
  const lastItemKey = anchor?.newerMessages.hasMore ? messages.rows[0]?.id : undefined;
  const items = useMemo(() => {
    const history: HistoryItem[] = [
      ...messages.rows.map(row => ({ type: 'message', row }) as const),
      ...modeChanges.rows.map(row => ({ type: 'modeChange', row }) as const),
      ...notes.rows.map(row => ({ type: 'note', row }) as const),
    ];
    const allItems = buildTimelineItems(
      history.filter(({ row }) => row.created_at >= oldestTime),
      unsent,
      draft,
      firstUnreadId
    );
    // FlashList anchors its scroll offset to the first visible item. An older page can remove the
    // leading day separator, and without that anchor the list would jump to its top and stop loading.
    const startIndex = messages.hasMore ? 1 : 0;
    const endIndex = lastItemKey
      ? allItems.findIndex(item => item.key === lastItemKey) + 1
      : allItems.length;
    return allItems.slice(startIndex, endIndex);
  }, [
    messages.rows,
    messages.hasMore,
    oldestTime,
    lastItemKey,
    modeChanges.rows,
    notes.rows,
    unsent,
    draft,
    firstUnreadId,
  ]);
  const { scrollProps, isFarFromEnd, scrollToEnd } = useTimelineScroll(
    items,
    unsent.length,
    anchor
  );

  function renderAnchoredItem({ item }: { item: TimelineItem }): ReactElement {
    const element = renderItem({ item });
    return item.key === anchor?.messageId ? <MatchHighlight>{element}</MatchHighlight> : element;
  }

  if (messages.rows.length === 0 && (unsent.length === 0 || anchor)) {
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
        ListHeaderComponent={<PageStatus list={messages} />}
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
      return <MessageBubble message={item.row} />;
    case 'modeChange':
      return <ModeChangeLine modeChange={item.row} />;
    case 'note':
      return <NoteBubble note={item.row} />;
    case 'unsent':
      return <UnsentBubble entry={item.entry} />;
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
