import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

const UNITS = ['days', 'hours', 'minutes'] as const;

/** Returns the time since `timestamp` in its largest whole unit. */
export function formatWaitingTime(timestamp: string, now: DateTime, t: TFunction): string {
  const duration = now.diff(DateTime.fromISO(timestamp));
  const unit = UNITS.find(name => duration.as(name) >= 1);
  return unit
    ? t(`review.waiting.${unit}`, { count: Math.floor(duration.as(unit)) })
    : t('review.waiting.now');
}
