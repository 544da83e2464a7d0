import { formatSnippet } from './snippet';

it('keeps a text whose match is near its start', () => {
  expect(formatSnippet('Do you sell\nolive trees?', 'OLIV')).toBe('Do you sell olive trees?');
});

it('truncates whole words before a later match', () => {
  expect(formatSnippet('Hola, necesitamos dos olivos grandes', 'OLIV')).toBe('…dos olivos grandes');
});

it('never truncates inside an emoji', () => {
  expect(formatSnippet(`${'🌿'.repeat(20)}!olive`, 'OLIV')).toBe(`…${'🌿'.repeat(13)}!olive`);
});

it('keeps a short prefix before the match', () => {
  expect(formatSnippet('How tall are the olive trees?', 'OLIV')).toBe(
    'How tall are the olive trees?'
  );
});
