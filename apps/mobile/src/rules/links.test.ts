import fc from 'fast-check';

import { splitAtLinks } from './links';

function listUrls(text: string) {
  return splitAtLinks(text).flatMap(segment => segment.url ?? []);
}

it.each([
  ['See https://example.com/a_(b).', 'https://example.com/a_(b)'],
  ['(www.example.com)', 'http://www.example.com'],
  ['Write to ana@example.com!', 'mailto:ana@example.com'],
  ['Call +52 (55) 5550-0142 today', 'tel:+525555500142'],
])('finds the link in %j', (text, url) => {
  expect(listUrls(text)).toEqual([url]);
});

it.each(['javascript:alert(1)', 'file:///notes', 'ftp://example.com', 'Tracking 77 3104 2290'])(
  'finds no link in %j',
  text => {
    expect(listUrls(text)).toEqual([]);
  }
);

it('keeps every character', () => {
  const unit = fc.constantFrom('https://', 'a.com', '@', '+52', '5550', ' ', '\n', '🌿', '(', 'İ');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), text => {
      const texts = splitAtLinks(text).map(segment => segment.text);
      expect(texts.join('')).toBe(text);
    }),
    { seed: 1 }
  );
});
