import type { SavedReply } from '@baton/contracts';

import { sortByKey } from './sortKey';
import { buildSearchPattern, matchesPattern } from './textMatching';

// The slash starts the last word, so "24/7" and a URL are not commands.
const COMMAND_PATTERN = /(?:^|\s)\/([^\s/]*)$/;
const PLACEHOLDER_PATTERN = /(,? ?)\{(name|first_name)\}/g;

/** Returns what follows "/" at the end of the composer's text, or null without such a command. */
export function parseShortcutQuery(text: string): string | null {
  return COMMAND_PATTERN.exec(text)?.[1] ?? null;
}

/** Returns the replies whose shortcut matches, then those whose text does. */
export function filterSavedReplies(replies: SavedReply[], query: string): SavedReply[] {
  const sorted = sortByKey(replies, reply => reply.shortcut, 'ascending');
  if (query === '') {
    return sorted;
  }
  const pattern = buildSearchPattern(query);
  const byShortcut = sorted.filter(reply => matchesPattern(reply.shortcut, pattern));
  const byBody = sorted.filter(reply => matchesPattern(fillPlaceholders(reply.body, ''), pattern));
  return Array.from(new Set([...byShortcut, ...byBody]));
}

/** For a customer without a name, "Thanks, {name}!" becomes "Thanks!". */
export function fillPlaceholders(body: string, customerName: string): string {
  const firstName = /\p{L}[\p{L}\p{M}'’-]*/u.exec(customerName)?.[0];
  if (firstName === undefined) {
    return body.replace(PLACEHOLDER_PATTERN, '').replace(/^,? /, '');
  }
  return body.replace(
    PLACEHOLDER_PATTERN,
    (_, separator: string, placeholder: string) =>
      separator + (placeholder === 'name' ? customerName.trim() : firstName)
  );
}

/** `text` ends in a command. */
export function replaceCommand(text: string, replyText: string): string {
  return text.slice(0, text.lastIndexOf('/')) + replyText;
}
