import type { EventPage } from '@baton/contracts';

import { type ApiClient, getJson } from './client';

/** With `after` null, the page holds only `latest_sequence`. */
export function fetchEvents(api: ApiClient, after: number | null): Promise<EventPage> {
  return getJson(api, '/events', { after });
}
