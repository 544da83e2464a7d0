import { parseMarkup, stripMarkup } from './whatsAppMarkup';

it.each([
  ['*bold*', 'bold', ['bold']],
  ['_italic_', 'italic', ['italic']],
  ['~old price~', 'old price', ['strikethrough']],
  ['`*literal*`', '*literal*', ['code']],
  ['```two\n_lines_```', 'two\n_lines_', ['code']],
  ['*_both_*', 'both', ['bold', 'italic']],
  ['> quoted', '▎ quoted', ['quote']],
  ['* item', '• item', []],
])('parses %j', (source, text, styles) => {
  expect(parseMarkup(source)).toEqual([{ text, styles }]);
});

it('accepts markers next to emoji and punctuation', () => {
  expect(stripMarkup('✅*Paid*, (_thanks_)!')).toBe('✅Paid, (thanks)!');
});

it.each([
  '2*3*4',
  '2 * 3 * 4',
  'snake_case_name',
  'https://example.com/_a_/__b__?q=*c*',
  '_ana_@example.com',
  '*first\nsecond*',
  '**',
  'one ``` fence',
])('leaves %j as typed', text => {
  expect(stripMarkup(text)).toBe(text);
});

it('strips a marker whose partner was cut from a preview', () => {
  const preview = `Sale: *${'ferns '.repeat(40)}half price*`.slice(0, 160);

  expect(stripMarkup(preview)).toBe(preview.replace('*', ''));
});

it('keeps 4,096 characters of unpaired markers', () => {
  const text = '*a _b ~c `d '.repeat(342).slice(0, 4096);

  expect(parseMarkup(text)).toEqual([{ text, styles: [] }]);
});
