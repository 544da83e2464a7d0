// Repeats the server's SQL functions normalize_search_text and build_search_pattern, for offline
// search and highlighting. Both sides are tested against one file of cases.

import { findFirstIndex } from './binarySearch';

const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u200e\u200f\u202a-\u202e]|\ufe0f/g;
const PHONE_PUNCTUATION = /(\d)[\s().-]{1,3}(?=\d)|[+(]{1,2}(?=\d)/g;
const REPLACED_CHARACTERS = 'ØŁĐ‘’“”‐';
const REPLACEMENT_CHARACTERS = 'OLD\'\'""-';
const REPLACED_PATTERN = new RegExp(`[${REPLACED_CHARACTERS}]`, 'g');
const NGRAM_PATTERN = /.{3}|[\u2e80-\u{10ffff}]./u;

export interface TextRange {
  start: number;
  end: number;
}

/** Removes case, accents and phone punctuation. Every word of the result follows one space. */
export function normalizeText(text: string): string {
  return ` ${text}`
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .toUpperCase()
    .replace(REPLACED_PATTERN, character =>
      REPLACEMENT_CHARACTERS.charAt(REPLACED_CHARACTERS.indexOf(character))
    )
    .replace(PHONE_PUNCTUATION, '$1')
    .replace(/\s+/g, ' ')
    .trimEnd();
}

/** Returns the substring of normalized text that `query` matches. A short one starts a word. */
export function buildSearchPattern(query: string): string {
  const pattern = normalizeText(query)
    .trimStart()
    .replace(/(\d)[ ().-]+$|^0+(?=\d{8,}$)/, '$1');
  return NGRAM_PATTERN.test(pattern) ? pattern : ` ${pattern}`;
}

export function matchesPattern(text: string, pattern: string): boolean {
  return pattern !== ' ' && normalizeText(text).includes(pattern);
}

/** Returns the first match. Normalization changes lengths, so each end is found by bisection. */
export function findMatchRange(text: string, pattern: string): TextRange | null {
  if (!matchesPattern(text, pattern)) {
    return null;
  }
  const end = findFirstIndex(text.length, index => matchesPattern(text.slice(0, index), pattern));
  const start = findFirstIndex(end, index => !matchesPattern(text.slice(index + 1, end), pattern));
  const trailingMarkLength = /^\p{M}*/u.exec(text.slice(end))?.[0].length ?? 0;
  return { start, end: end + trailingMarkLength };
}
