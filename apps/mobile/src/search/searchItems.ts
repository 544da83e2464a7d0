import type { Conversation, SearchResult } from '@baton/contracts';

import { buildSortKey, sortByKey } from '../rules/sortKey';

const MAX_ROW_COUNT = 50;
// When more conversations match than fit, this many rows are reserved for customer matches.
const RESERVED_CUSTOMER_COUNT = 20;

export interface SearchMatch {
  conversation: Conversation;
  /** Absent when the customer's name or phone matched. */
  message?: { id: string; createdAt: string; snippet: string };
}

type Section = 'customers' | 'messages';

export type SearchItem = { key: string } & (
  { type: 'section'; section: Section } | { type: 'match'; match: SearchMatch }
);

/** Returns the Customers section, then the Messages section. A conversation can be in both. */
export function buildSearchItems(results: SearchResult[]): SearchItem[] {
  const customerMatches: SearchMatch[] = [];
  const messageMatches: SearchMatch[] = [];
  for (const result of results) {
    const { conversation, message_id: id, message_created_at: createdAt, snippet } = result;
    if (result.is_customer_match) {
      customerMatches.push({ conversation });
    }
    if (id && createdAt && snippet) {
      messageMatches.push({ conversation, message: { id, createdAt, snippet } });
    }
  }
  const customerCount = Math.min(
    customerMatches.length,
    Math.max(RESERVED_CUSTOMER_COUNT, MAX_ROW_COUNT - messageMatches.length)
  );
  return [
    ...buildSection('customers', customerMatches, customerCount),
    ...buildSection('messages', messageMatches, MAX_ROW_COUNT - customerCount),
  ];
}

export function getMatchTime({ conversation, message }: SearchMatch): string {
  return message?.createdAt ?? conversation.last_message_at;
}

function buildSection(section: Section, matches: SearchMatch[], maxCount: number): SearchItem[] {
  const rows = sortByKey(
    matches,
    match => buildSortKey(getMatchTime(match), match.conversation.id),
    'descending'
  )
    .slice(0, maxCount)
    .map<SearchItem>(match => ({
      type: 'match',
      key: `${section}/${match.conversation.id}`,
      match,
    }));
  return rows.length === 0 ? [] : [{ type: 'section', key: section, section }, ...rows];
}
