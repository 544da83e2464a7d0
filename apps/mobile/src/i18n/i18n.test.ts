import { DateTime } from 'luxon';

import { formatAmount } from '../rules/amountFormat';
import { formatDay, formatTime } from '../rules/timeFormat';
import { i18n, setLocale } from './i18n';

const NOW = DateTime.local(2027, 1, 20, 15, 30);

it.each([
  ['es-AR', 'Tareas'],
  ['es-419', 'Tareas'],
  ['pt-BR', 'Tarefas'],
  ['pt-PT', 'Tarefas'],
])('translates text for the locale %s', (locale, expected) => {
  setLocale(locale);

  expect(i18n.t('tasks.title')).toBe(expected);
});

it.each([
  ['es-MX', 'MXN', '$12,500.50'],
  ['pt-BR', 'BRL', 'R$\u00a012.500,50'],
])('formats an amount for the locale %s', (locale, currency, expected) => {
  setLocale(locale);

  expect(formatAmount(1_250_050, currency)).toBe(expected);
});

it.each([
  ['es-MX', '1.5 MB'],
  ['es-AR', '1,5 MB'],
])('formats an interpolated number for the region of %s', (locale, expected) => {
  setLocale(locale);

  expect(i18n.t('messages.size.megabytes', { size: 1.5 })).toBe(expected);
});

it('formats a date for the locale', () => {
  setLocale('pt-BR');

  expect(formatDay(NOW.minus({ days: 10 }).toISO(), NOW, i18n.t)).toBe('10 de jan.');
});

it('formats a time for the locale', () => {
  setLocale('pt-BR');

  expect(formatTime(NOW.toISO())).toBe('15:30');
});
