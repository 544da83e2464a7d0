import type { Draft, Message, ModeChange, Note } from '@baton/contracts';

import { getCreationKey, sortByKey } from '../rules/sortKey';
import type { OutboxEntry } from '../state/store';

export type HistoryItem =
  | { type: 'message'; row: Message }
  | { type: 'modeChange'; row: ModeChange }
  | { type: 'note'; row: Note };

export type TimelineItem = { key: string } & (
  | HistoryItem
  | { type: 'day'; timestamp: string }
  | { type: 'unread' }
  | { type: 'unsent'; entry: OutboxEntry }
  | { type: 'draft'; draft: Draft }
);

/** Returns the history oldest first with day separators, then unsent messages, then the draft. */
export function buildTimelineItems(
  history: HistoryItem[],
  unsent: OutboxEntry[],
  draft: Draft | undefined,
  firstUnreadId?: string
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let nextMidnightMs = 0;

  function appendItem(item: TimelineItem, timestamp: string): void {
    if (Date.parse(timestamp) >= nextMidnightMs) {
      items.push({ type: 'day', key: `day/${item.key}`, timestamp });
      nextMidnightMs = new Date(timestamp).setHours(24, 0, 0, 0);
    }
    if (item.key === firstUnreadId) {
      items.push({ type: 'unread', key: 'unread' });
    }
    items.push(item);
  }

  for (const item of sortByKey(history, ({ row }) => getCreationKey(row), 'ascending')) {
    appendItem({ ...item, key: item.row.id }, item.row.created_at);
  }
  for (const entry of unsent) {
    // A message's event can arrive before the response that removes it from the outbox.
    if (!history.some(item => item.type === 'message' && item.row.client_id === entry.clientId)) {
      appendItem({ type: 'unsent', key: entry.clientId, entry }, entry.createdAt);
    }
  }
  return draft ? [...items, { type: 'draft', key: draft.id, draft }] : items;
}
