import type { DateTime } from 'luxon';
import { useEffect, useState } from 'react';

import { useDevice } from './device';

const POLL_INTERVAL_MS = 10_000;

/** Returns the current time, and renders again when the minute or the day changes. */
export function useNow(unit: 'minute' | 'day'): DateTime {
  const { clock, lifecycle } = useDevice();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    function updateNow(): void {
      if (!clock.getNow().hasSame(now, unit)) {
        setNow(clock.getNow());
      }
    }
    const timer = setInterval(updateNow, POLL_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, now, unit]);

  return now;
}
