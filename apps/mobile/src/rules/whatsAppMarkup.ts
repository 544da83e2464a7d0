import { countCharacters, MAX_PREVIEW_LENGTH } from './limits';

type SpanStyle = 'bold' | 'italic' | 'strikethrough' | 'code' | 'quote';

export interface Span {
  text: string;
  styles: SpanStyle[];
}

const CODE_FENCE = '```';
const QUOTE_PREFIX = '> ';
const BULLET_PREFIX = /^[-*] /;
const STYLE_BY_MARKER = new Map<string, SpanStyle>([
  ['*', 'bold'],
  ['_', 'italic'],
  ['~', 'strikethrough'],
  ['`', 'code'],
]);
// Next to one of these, a marker is part of a word, a formula or a URL.
const INVALID_BEFORE_OPENING = /[\p{L}\p{N}/=&?#%@+*_~`-]/u;
const INVALID_AFTER_CLOSING = /[\p{L}\p{N}/=&@]/u;
const NON_WHITESPACE = /\S/;
const UNCLOSED_MARKERS = /(^|\s)[*_~`]+(?=\S)/g;

/** Parses WhatsApp's formatting in linear time. A marker without a partner stays text. */
export function parseMarkup(text: string): Span[] {
  const parts = text.split(CODE_FENCE);
  const hasUnpairedFence = parts.length % 2 === 0;
  if (hasUnpairedFence) {
    parts.push(parts.splice(-2).join(CODE_FENCE));
  }
  const spans = parts.flatMap((part, index): Span[] =>
    index % 2 === 1 ? [{ text: part, styles: ['code'] }] : part.split(/^/m).flatMap(parseLine)
  );
  return spans.filter(span => span.text !== '');
}

/** In a preview that the server truncated, a marker's partner may be past the end. */
export function stripMarkup(text: string): string {
  const plainText = parseMarkup(text)
    .map(span => span.text)
    .join('');
  const isTruncated = countCharacters(text) === MAX_PREVIEW_LENGTH;
  return isTruncated ? plainText.replace(UNCLOSED_MARKERS, '$1') : plainText;
}

function parseLine(line: string): Span[] {
  return line.startsWith(QUOTE_PREFIX)
    ? parseInline(line.replace(QUOTE_PREFIX, '▎ '), ['quote'])
    : parseInline(line.replace(BULLET_PREFIX, '• '), []);
}

function parseInline(text: string, styles: SpanStyle[]): Span[] {
  const spans: Span[] = [];
  // A marker with no partner has none later in the line either, so it is searched for only once.
  const skippedStyles = new Set(styles);
  let plainStart = 0;

  for (let index = 0; index < text.length; index++) {
    const style = STYLE_BY_MARKER.get(text.charAt(index));
    if (!style || skippedStyles.has(style) || !isOpeningMarker(text, index)) {
      continue;
    }
    const closingIndex = findClosingMarker(text, index);
    if (closingIndex === -1) {
      skippedStyles.add(style);
      continue;
    }
    const inner = { text: text.slice(index + 1, closingIndex), styles: [...styles, style] };
    spans.push(
      { text: text.slice(plainStart, index), styles },
      ...(style === 'code' ? [inner] : parseInline(inner.text, inner.styles))
    );
    index = closingIndex;
    plainStart = closingIndex + 1;
  }
  return [...spans, { text: text.slice(plainStart), styles }];
}

function isOpeningMarker(text: string, index: number): boolean {
  const nextCharacter = text.charAt(index + 1);
  return (
    !INVALID_BEFORE_OPENING.test(text.charAt(index - 1)) &&
    NON_WHITESPACE.test(nextCharacter) &&
    nextCharacter !== text.charAt(index)
  );
}

function isClosingMarker(text: string, index: number): boolean {
  return (
    NON_WHITESPACE.test(text.charAt(index - 1)) &&
    !INVALID_AFTER_CLOSING.test(text.charAt(index + 1))
  );
}

function findClosingMarker(text: string, openingIndex: number): number {
  const marker = text.charAt(openingIndex);
  let index = text.indexOf(marker, openingIndex + 1);
  while (index !== -1 && !isClosingMarker(text, index)) {
    index = text.indexOf(marker, index + 1);
  }
  return index;
}
