import type { Draft, Message, ModeChange, Note } from '@baton/contracts';

import { getCreationKey, insertByKey } from '../rules/sortKey';
import type { OutboxEntry } from '../state/store';

type HistoryItem = { key: string } & (
  | { type: 'message'; row: Message }
  | { type: 'modeChange'; row: ModeChange }
  | { type: 'note'; row: Note }
);

export type TimelineItem = {
  key: string;
  /** Whether the item before it is a message of the same member. */
  isContinuation?: boolean;
} & (
  | HistoryItem
  | { type: 'day'; timestamp: string }
  | { type: 'unread' }
  | { type: 'unsent'; entry: OutboxEntry }
  | { type: 'draft'; draft: Draft }
);

interface TimelineContents {
  /** Newest first. */
  messages: Message[];
  modeChanges: ModeChange[];
  notes: Note[];
  unsentEntries: OutboxEntry[];
  /** The author of `unsentEntries`. */
  memberId: string;
  draft?: Draft;
  firstUnreadId?: string;
}

/** Returns the history oldest first with day separators, then unsent messages, then the draft. */
export function buildTimelineItems(contents: TimelineContents): TimelineItem[] {
  const { messages, unsentEntries, memberId, draft, firstUnreadId } = contents;
  const items: TimelineItem[] = [];
  let nextMidnight = '';

  function getAuthorId(item: TimelineItem | undefined): string | null {
    if (item?.type === 'message') {
      return item.row.author_id;
    }
    return item?.type === 'unsent' ? memberId : null;
  }

  function appendItem(item: TimelineItem, timestamp: string): void {
    if (timestamp >= nextMidnight) {
      items.push({ type: 'day', key: `day/${item.key}`, timestamp });
      nextMidnight = getNextMidnight(timestamp);
    }
    if (item.key === firstUnreadId) {
      items.push({ type: 'unread', key: 'unread' });
    }
    const authorId = getAuthorId(item);
    const isContinuation = authorId !== null && authorId === getAuthorId(items.at(-1));
    items.push(isContinuation ? { ...item, isContinuation } : item);
  }

  for (const item of mergeHistory(contents)) {
    appendItem(item, item.row.created_at);
  }
  for (const entry of unsentEntries) {
    // A message's event can arrive before the response that removes it from the outbox.
    if (!messages.some(message => message.client_id === entry.clientId)) {
      appendItem({ type: 'unsent', key: entry.clientId, entry }, entry.createdAt);
    }
  }
  if (draft) {
    items.push({ type: 'draft', key: draft.id, draft });
  }
  return items;
}

function mergeHistory({ messages, modeChanges, notes }: TimelineContents): HistoryItem[] {
  return insertByKey<HistoryItem>(
    messages.map(row => ({ type: 'message', key: row.id, row }) as const).reverse(),
    [
      ...modeChanges.map(row => ({ type: 'modeChange', key: row.id, row }) as const),
      ...notes.map(row => ({ type: 'note', key: row.id, row }) as const),
    ],
    ({ row }) => getCreationKey(row),
    'ascending'
  );
}

/** Returns the device's next midnight in UTC, as a string that compares with UTC timestamps. */
function getNextMidnight(utcTimestamp: string): string {
  const midnightMs = new Date(utcTimestamp).setHours(24, 0, 0, 0);
  return new Date(midnightMs).toISOString().replace('.000Z', '');
}
