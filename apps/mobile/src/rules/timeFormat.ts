import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

const DAYS_PER_WEEK = 7;

export function formatTime(timestamp: string): string {
  return DateTime.fromISO(timestamp).toLocaleString(DateTime.TIME_SIMPLE);
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else a date. */
export function formatDay(timestamp: string, now: DateTime, t: TFunction): string {
  const time = DateTime.fromISO(timestamp, { zone: now.zone });
  const ageInDays = now.startOf('day').diff(time.startOf('day'), 'days').days;
  if (ageInDays === 0) {
    return t('common.today');
  }
  if (ageInDays === 1) {
    return t('common.yesterday');
  }
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) {
    return time.toLocaleString({ weekday: 'long' });
  }
  const year = time.hasSame(now, 'year') ? undefined : 'numeric';
  return time.toLocaleString({ day: 'numeric', month: 'short', year });
}

/** Returns the time of day for today, and the day otherwise. */
export function formatTimeOrDay(timestamp: string, now: DateTime, t: TFunction): string {
  const isToday = DateTime.fromISO(timestamp, { zone: now.zone }).hasSame(now, 'day');
  return isToday ? formatTime(timestamp) : formatDay(timestamp, now, t);
}
