import { language } from '../i18n/language';

const DAY_MS = 86_400_000;

// The browser's regional variant decides between 12 and 24 hours.
const locale = navigator.languages.find(tag => tag.startsWith(language)) ?? language;
const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: 'short' });
const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'long' });
const relativeFormat = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });

export function formatNumber(value: number): string {
  return value.toLocaleString(locale);
}

export function formatTime(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}

export function formatDay(timestamp: string): string {
  const dayOffset = Math.round((getDayStart(timestamp) - getDayStart(Date.now())) / DAY_MS);
  return dayOffset === 0 || dayOffset === -1
    ? relativeFormat.format(dayOffset, 'day')
    : dateFormat.format(new Date(timestamp));
}

export function getDayStart(time: string | number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}
