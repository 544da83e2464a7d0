import { normalizeText } from './textMatching';

// Shorter words are particles and initials, which most texts contain.
const WORD_PATTERN = /[\p{L}\p{M}]{3,}/gu;

/** Returns the first word of `name` that is also a word of `text`, ignoring case and accents. */
export function findNameMention(text: string, name: string): string | undefined {
  const textWords = new Set(text.match(WORD_PATTERN)?.map(normalizeText));
  return name.match(WORD_PATTERN)?.find(word => textWords.has(normalizeText(word)));
}
