import { findMatchRange } from './textMatching';

const MAX_LEADING_CHARACTER_COUNT = 20;
const CONTEXT_CHARACTER_COUNT = 14;

/** Returns `text` on one line, cut so that the match is visible on a narrow screen. */
export function formatSnippet(text: string, pattern: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const start = findMatchRange(line, pattern)?.start ?? 0;
  const leadingCharacters = Array.from(line.slice(0, start));
  if (leadingCharacters.length <= MAX_LEADING_CHARACTER_COUNT) {
    return line;
  }
  const context = leadingCharacters.slice(-CONTEXT_CHARACTER_COUNT).join('');
  return `…${context.replace(/^\S* /, '')}${line.slice(start)}`;
}
