import type {
  Error as ErrorBody,
  PaginatedVisitorMessageList,
  PatchedVisitorProfileRequest,
  SendVisitorMessageRequest,
  VisitorMessage,
  VisitorReceiptRequest,
  VisitorSession,
} from '@baton/contracts';

const RESPONSE_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export type ReceiptStatus = VisitorReceiptRequest['status'];

/** An error response. A network failure or a timeout rejects with the browser's own error. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly invalidFields: string[],
    readonly retryAfterMs: number
  ) {
    super(`The request failed with status ${status}.`);
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export async function createVisitor(widgetKey: string): Promise<string> {
  const response = await sendRequest('POST', 'visitors', { data: { widget_key: widgetKey } });
  return ((await response.json()) as VisitorSession).token;
}

/** `pageUrl` is a page's `next`, or null for the newest page. */
export async function listMessages(
  token: string,
  pageUrl: string | null
): Promise<PaginatedVisitorMessageList> {
  const query = pageUrl ? new URL(pageUrl).search : '';
  const response = await sendRequest('GET', `messages${query}`, { token });
  return (await response.json()) as PaginatedVisitorMessageList;
}

export async function postMessage(
  token: string,
  data: SendVisitorMessageRequest
): Promise<VisitorMessage> {
  const response = await sendRequest('POST', 'messages', { token, data });
  return (await response.json()) as VisitorMessage;
}

export async function postReceipt(
  token: string,
  messageId: string,
  status: ReceiptStatus
): Promise<void> {
  await sendRequest('POST', `messages/${messageId}/receipt`, { token, data: { status } });
}

export async function patchProfile(
  token: string,
  data: PatchedVisitorProfileRequest
): Promise<void> {
  await sendRequest('PATCH', 'profile', { token, data });
}

export async function downloadAttachment(token: string, attachmentId: string): Promise<Blob> {
  const options = { token, timeoutMs: DOWNLOAD_TIMEOUT_MS };
  return (await sendRequest('GET', `attachments/${attachmentId}`, options)).blob();
}

interface RequestOptions {
  token?: string;
  data?: object;
  timeoutMs?: number;
}

async function sendRequest(
  method: string,
  path: string,
  { token, data, timeoutMs = RESPONSE_TIMEOUT_MS }: RequestOptions
): Promise<Response> {
  const response = await fetch(`/webchat/${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(data && { 'Content-Type': 'application/json' }),
    },
    body: data && JSON.stringify(data),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.ok) {
    return response;
  }
  // A reverse proxy's error page is not JSON.
  const body = (await response.json().catch(() => ({}))) as Partial<ErrorBody>;
  const retryAfterMs = 1000 * Number(response.headers.get('Retry-After'));
  throw new ApiError(response.status, Object.keys(body.fields ?? {}), retryAfterMs);
}
