import { getInitials } from './initials';

it.each([
  ['Lucía de la Fuente', 'LF'],
  ['🌻 Nara', 'N'],
  ['e\u0301va', 'E\u0301'],
  ['𠮷田', '𠮷'],
  ['👩🏽‍🍳', ''],
  ['', ''],
])('returns whole characters for "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
