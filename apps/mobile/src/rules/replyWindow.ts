import type { Conversation } from '@baton/contracts';
import type { TFunction } from 'i18next';
import type { DateTime } from 'luxon';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const CLOSING_THRESHOLD_MS = 3 * HOUR_MS;

export type ReplyWindow =
  { status: 'unlimited' | 'closed' } | { status: 'open' | 'closing'; remainingMs: number };

/** Returns the period in which the channel accepts free-form replies. Its last instant is open. */
export function getReplyWindow(
  expiresAt: Conversation['reply_window_expires_at'],
  now: DateTime
): ReplyWindow {
  if (expiresAt === null) {
    return { status: 'unlimited' };
  }
  const remainingMs = Date.parse(expiresAt) - now.toMillis();
  if (remainingMs < 0) {
    return { status: 'closed' };
  }
  return { status: remainingMs < CLOSING_THRESHOLD_MS ? 'closing' : 'open', remainingMs };
}

/** Rounds down to whole hours, or to minutes in the last hour. */
export function formatRemainingTime(remainingMs: number, t: TFunction): string {
  return remainingMs >= HOUR_MS
    ? t('messages.window.hours', { count: Math.floor(remainingMs / HOUR_MS) })
    : t('messages.window.minutes', { count: Math.max(1, Math.floor(remainingMs / MINUTE_MS)) });
}
