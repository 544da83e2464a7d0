import { DateTime } from 'luxon';

export interface Clock {
  getNow: () => DateTime<true>;
}

export const systemClock: Clock = { getNow: () => DateTime.now() };
