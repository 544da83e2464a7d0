import type { Draft } from '@baton/contracts';
import { spacing } from '@baton/design';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ListPlaceholder } from '../session/PagedListView';
import { PageStatus } from '../session/PageStatus';
import { useOrganizationState } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { EmptyState } from '../ui/EmptyState';
import { DraftCard } from './DraftCard';
import { MessageBubble } from './MessageBubble';
import { defineMessageList, defineModeChangeList } from './threadLists';
import { buildTimelineItems, type HistoryItem, type TimelineItem } from './timelineItems';
import { DaySeparator, ModeChangeLine } from './TimelineLines';
import { UnsentBubble } from './UnsentBubble';
import { useTimelineScroll } from './useTimelineScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

interface TimelineProps {
  conversationId: string;
  draft: Draft | undefined;
}

export function Timeline({ conversationId, draft }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const messages = usePagedList(useMemo(() => defineMessageList(conversationId), [conversationId]));
  const modeChanges = usePagedList(
    useMemo(() => defineModeChangeList(conversationId), [conversationId])
  );
  const unsent = useOrganizationState(
    useShallow(state => state.outbox.filter(entry => entry.conversationId === conversationId))
  );
  const scrollProps = useTimelineScroll(unsent.length);

  const items = useMemo(() => {
    const history: HistoryItem[] = [
      ...messages.rows.map(row => ({ type: 'message', row }) as const),
      ...modeChanges.rows.map(row => ({ type: 'modeChange', row }) as const),
    ];
    // Anything older would be drawn without the messages around it.
    const oldestTime = messages.hasMore
      ? (messages.rows.at(-1)?.created_at.slice(0, -1) ?? '')
      : '';
    return buildTimelineItems(
      history.filter(({ row }) => row.created_at >= oldestTime),
      unsent,
      draft
    );
  }, [messages.rows, messages.hasMore, modeChanges.rows, unsent, draft]);

  function loadOlderHistory(): void {
    messages.loadMore();
    modeChanges.loadMore();
  }

  if (messages.rows.length === 0 && unsent.length === 0) {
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
    <FlashList
      {...scrollProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadOlderHistory}
      ListHeaderComponent={<PageStatus list={messages} />}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function renderItem({ item }: { item: TimelineItem }): ReactElement {
  switch (item.type) {
    case 'day':
      return <DaySeparator timestamp={item.timestamp} />;
    case 'message':
      return <MessageBubble message={item.row} />;
    case 'modeChange':
      return <ModeChangeLine modeChange={item.row} />;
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
  return item.type;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
});
