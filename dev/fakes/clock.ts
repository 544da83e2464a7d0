import type { Clock } from '@baton/mobile/src/native/clock';
import { DateTime, Duration, type DurationLike } from 'luxon';

export interface FakeClock extends Clock {
  /** A negative duration sets the clock backwards. */
  shiftTime: (duration: DurationLike) => void;
}

export function createFakeClock(): FakeClock {
  let offset = Duration.fromMillis(0);
  return {
    getNow: () => DateTime.now().plus(offset),
    shiftTime(duration) {
      offset = offset.plus(duration);
    },
  };
}
