import { randomUUID } from 'node:crypto';

import type { Role, TestOrganization } from './organizations';
import { requestJson } from './requestJson';
import { getUrl } from './stack';

/** Signs in over HTTP, as a colleague on another phone would. */
export async function createMemberApi(organization: TestOrganization, role: Role) {
  const credentials = { email: organization.emails[role], password: organization.password };
  const { token } = await requestJson('POST', getUrl('server', '/auth/password'), credentials);
  const headers = { Authorization: `Bearer ${token}`, 'X-Organization-Id': organization.org_id };

  function sendRequest(method: string, path: string, body?: object) {
    return requestJson(method, getUrl('server', path), body, headers);
  }

  return {
    headers,
    sendRequest,
    post: (path: string, body = {}) => sendRequest('POST', path, body),
    sendReply: (conversationId: string, body: string, fields = {}) =>
      sendRequest('POST', '/messages', {
        conversation_id: conversationId,
        client_id: randomUUID(),
        body,
        ...fields,
      }),
    listRows: async (path: string) => (await sendRequest('GET', path)).results,
  };
}

export type MemberApi = Awaited<ReturnType<typeof createMemberApi>>;
