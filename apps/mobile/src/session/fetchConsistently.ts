import type { ApiClient } from '../api/client';
import type { OrganizationSession } from './organizationSession';

/** Runs `request` so that events cover every change that its response does not include. */
export async function fetchConsistently<Result>(
  session: OrganizationSession,
  request: (api: ApiClient) => Promise<Result>
): Promise<Result> {
  await session.events.ensureSequence();
  const { generation } = session.store.getState();
  const result = await request(session.api);
  return generation === session.store.getState().generation
    ? result
    : fetchConsistently(session, request);
}
