import { DateTime } from 'luxon';

import { i18n } from '../i18n/i18n';
import { formatRemainingTime, getReplyWindow } from './replyWindow';

const NOW = DateTime.utc(2027, 1, 10, 12);

it.each([
  [{ hours: 21 }, 'open'],
  [{ minutes: 48 }, 'closing'],
  [{ seconds: 0 }, 'closing'],
  [{ seconds: -1 }, 'closed'],
])('reports an expiry in %j as %s', (duration, status) => {
  expect(getReplyWindow(NOW.plus(duration).toISO(), NOW).status).toBe(status);
});

it('sets no limit on a channel without a window', () => {
  expect(getReplyWindow(null, NOW).status).toBe('unlimited');
});

it.each([
  [119, '1 h'],
  [59.9, '59 min'],
  [0.2, '1 min'],
])('formats %d minutes as %s', (minuteCount, text) => {
  expect(formatRemainingTime(minuteCount * 60_000, i18n.t)).toBe(text);
});
