import type { Attachment } from '@baton/contracts';

import type { ApiClient } from './client';

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** The request has no timeout, since a slow upload may take minutes. Abort it with `signal`. */
export async function postAttachment(
  api: ApiClient,
  file: Blob,
  { signal, onProgress }: UploadOptions
): Promise<Attachment> {
  const form = new FormData();
  form.append('file', file);
  const response = await api.postForm<Attachment>('/attachments', form, {
    signal,
    timeout: 0,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return response.data;
}

/** Returns the address and credentials for a download that bypasses the JavaScript heap. */
export function buildDownloadRequest(
  api: ApiClient,
  attachmentId: string
): { url: string; headers: Record<string, string> } {
  const { headers } = api.defaults;
  return {
    url: api.getUri({ url: `/attachments/${attachmentId}` }),
    headers: {
      Authorization: headers.Authorization as string,
      'X-Organization-Id': headers['X-Organization-Id'] as string,
    },
  };
}
