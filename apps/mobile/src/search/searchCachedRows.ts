import type { Conversation, Message, SearchResult } from '@baton/contracts';

import { type Contact, matchesContact } from '../rules/contactMatching';
import { getCreationKey, sortByKey } from '../rules/sortKey';
import { buildSearchPattern, matchesPattern } from '../rules/textMatching';
import { type RowState, selectTable } from '../state/tables';

const BRAZILIAN_MOBILE = /^(\+55\d{2})9([6-9]\d{7})$/;
const MEXICAN_NUMBER = /^\+52(\d{10})$/;

/** Applies the server's rules to the rows in the store. The results are unordered and unlimited. */
export function searchCachedRows(state: RowState, query: string): SearchResult[] {
  const pattern = buildSearchPattern(query);
  const newestMatches = findNewestMatches(state, pattern);
  const customers = selectTable(state, 'customers');

  return Array.from(selectTable(state, 'conversations').values(), conversation => {
    const contact = customers.get(conversation.customer_id) ?? buildContact(conversation);
    const message = newestMatches.get(conversation.id);
    return {
      conversation,
      is_customer_match: matchesContact({ ...contact, email: null }, pattern),
      message_id: message?.id ?? null,
      message_created_at: message?.created_at ?? null,
      snippet: message?.body ?? null,
    };
  }).filter(result => result.is_customer_match || result.message_id !== null);
}

/** Returns the newest matching message by conversation id. */
function findNewestMatches(state: RowState, pattern: string): Map<string, Message> {
  const messages = Array.from(selectTable(state, 'messages').values());
  const matches = messages.filter(message => matchesPattern(message.body, pattern));
  const oldestFirst = sortByKey(matches, getCreationKey, 'ascending');
  return new Map(oldestFirst.map(message => [message.conversation_id, message]));
}

/** A conversation has no `wa_id`, so this derives WhatsApp's spelling from the phone. */
function buildContact({ customer_name: name, customer_phone: phone }: Conversation): Contact {
  const waId = phone?.replace(BRAZILIAN_MOBILE, '$1$2').replace(MEXICAN_NUMBER, '+521$1');
  return { name, phone, wa_id: waId };
}
