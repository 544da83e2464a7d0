import { DateTime } from 'luxon';

import { i18n } from '../i18n/i18n';
import { formatDay } from './timeFormat';

const now = DateTime.fromISO('2027-01-10T00:30', { zone: 'America/Mexico_City' });

it.each([
  ['2027-01-10T06:10:00Z', 'Today'],
  ['2027-01-10T05:50:00Z', 'Yesterday'],
  ['2027-01-08T18:00:00Z', 'Friday'],
  ['2027-01-03T18:00:00Z', 'Jan 3'],
  ['2026-12-12T18:00:00Z', 'Dec 12, 2026'],
])('formats %s as "%s"', (timestamp, expected) => {
  expect(formatDay(timestamp, now, i18n.t)).toBe(expected);
});
