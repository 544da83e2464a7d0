import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

const ALLOWED_SCHEME = /^(https?:\/\/|mailto:|tel:)/i;
// A number without a country code cannot be told from an order or tracking number.
const INTERNATIONAL_PHONE = /(\+\d[\d ()-]{6,18}\d)/;

export function isAllowedUrl(url: string): boolean {
  return ALLOWED_SCHEME.test(url);
}

/** Splits `text` at web addresses, e-mail addresses and international phone numbers. */
export function splitAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let plainStart = 0;
  for (const { start, end, href } of find(text).filter(link => isAllowedUrl(link.href))) {
    segments.push(...splitAtPhones(text.slice(plainStart, start)));
    segments.push({ text: text.slice(start, end), url: href });
    plainStart = end;
  }
  segments.push(...splitAtPhones(text.slice(plainStart)));
  return segments.filter(segment => segment.text !== '');
}

function splitAtPhones(text: string): TextSegment[] {
  return text.split(INTERNATIONAL_PHONE).map((part, index) => {
    const phone = index % 2 === 1 ? parsePhoneNumberFromString(part) : undefined;
    return phone?.isPossible() ? { text: part, url: phone.getURI() } : { text: part };
  });
}
