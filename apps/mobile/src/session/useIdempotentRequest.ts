import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { ApiClient } from '../api/client';

type CreateRequest<Fields, Result> = (api: ApiClient, fields: Fields) => Promise<Result>;

/**
 * Adds a `client_id` to a request that creates a row. Repeating a failed request reuses its id,
 * because the server may have stored the row. Changed fields get a new id, so no edit is dropped.
 */
export function useIdempotentRequest<Fields extends { client_id?: string }, Result>(
  request: CreateRequest<Fields, Result>
): CreateRequest<Fields, Result> {
  const pendingAttempt = useRef<{ fieldsJson: string; clientId: string } | null>(null);
  return async (api, fields) => {
    const fieldsJson = JSON.stringify(fields);
    if (pendingAttempt.current?.fieldsJson !== fieldsJson) {
      pendingAttempt.current = { fieldsJson, clientId: generateUuid() };
    }
    const result = await request(api, { ...fields, client_id: pendingAttempt.current.clientId });
    pendingAttempt.current = null;
    return result;
  };
}
