import type { SavedReply } from '@baton/contracts';

import {
  fillPlaceholders,
  filterSavedReplies,
  parseShortcutQuery,
  replaceCommand,
} from './savedReplies';

const REPLIES = [
  { shortcut: 'hours', body: 'Hi {name}, we open at nine.' },
  { shortcut: 'envío', body: 'It arrives within 48 hours.' },
] as SavedReply[];

it.each([
  ['/', ''],
  ['/hou', 'hou'],
  ['Sure!\n/hou', 'hou'],
  ['/hours ', null],
  ['open 24/7', null],
  ['https://example.com/', null],
])('parses the shortcut query of %j as %j', (text, expected) => {
  expect(parseShortcutQuery(text)).toBe(expected);
});

it.each([
  ['', ['envío', 'hours']],
  ['ENVIO', ['envío']],
  ['hou', ['hours', 'envío']],
  ['name', []],
])('offers for the query %j the replies %j', (query, expected) => {
  expect(filterSavedReplies(REPLIES, query).map(reply => reply.shortcut)).toEqual(expected);
});

it.each([
  ['Dear {name}, hi {first_name}', 'Lucía Fernández', 'Dear Lucía Fernández, hi Lucía'],
  ['Hi {first_name}!', '🌻 Nara', 'Hi Nara!'],
  ['Thanks, {first_name}!', '', 'Thanks!'],
  ['Hi {name}, welcome', '👩🏽‍🍳', 'Hi, welcome'],
  ['{name}, it shipped', '', 'it shipped'],
  ['Hi {name}', 'A$& {first_name}', 'Hi A$& {first_name}'],
  ['Order {number}', 'Ana', 'Order {number}'],
])('fills %j for the customer %j', (body, name, expected) => {
  expect(fillPlaceholders(body, name)).toBe(expected);
});

it('keeps the text before the command', () => {
  expect(replaceCommand('Open 24/7. /tha', 'Thanks!')).toBe('Open 24/7. Thanks!');
});
