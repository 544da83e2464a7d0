import type { Message, SendMessageRequest } from '@baton/contracts';
import { createStore, type StoreApi } from 'zustand';

import { postAttachment } from '../api/attachments';
import { type ApiClient, TIMEOUT_MS } from '../api/client';
import { ApiError, getErrorCode } from '../api/errors';
import { postMessage } from '../api/messages';
import type { FileDirectory } from '../native/files';
import type { UnsentPhoto } from '../state/store';

export type UploadState =
  { status: 'uploading'; fraction: number } | { status: 'uploaded' | 'failed' };

/**
 * Attachment ids are kept only in memory. After a restart a photo is uploaded again, and the
 * message's `client_id` still prevents a duplicate.
 */
export interface PhotoUploads {
  /** By file name. */
  store: StoreApi<Record<string, UploadState | undefined>>;
  /** Resolves to the attachment id. Calls for one photo share an upload unless it has failed. */
  uploadPhoto: (photo: UnsentPhoto) => Promise<string>;
  sendPhotoMessage: (photo: UnsentPhoto, request: SendMessageRequest) => Promise<Message>;
  cancelUpload: (fileName: string) => void;
}

interface PhotoUploadsOptions {
  api: ApiClient;
  directory: FileDirectory;
  signal: AbortSignal;
  /** Called when an upload has made no progress for the API's timeout. */
  onTimeout: (error: ApiError) => void;
}

interface Upload {
  attachmentId: Promise<string>;
  controller: AbortController;
}

export function createPhotoUploads({
  api,
  directory,
  signal,
  onTimeout,
}: PhotoUploadsOptions): PhotoUploads {
  const store: PhotoUploads['store'] = createStore(() => ({}));
  const uploads = new Map<string, Upload>();
  signal.addEventListener('abort', () => [...uploads.keys()].forEach(cancelUpload));

  async function uploadPhoto({ fileName }: UnsentPhoto): Promise<string> {
    if (signal.aborted) {
      throw new ApiError(null);
    }
    let upload = uploads.get(fileName);
    if (!upload) {
      const controller = new AbortController();
      upload = { controller, attachmentId: uploadFile(fileName, controller) };
      uploads.set(fileName, upload);
    }
    return upload.attachmentId;
  }

  async function uploadFile(fileName: string, controller: AbortController): Promise<string> {
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function handleProgress(fraction: number): void {
      // axios throttles progress events, so the last one can follow the response.
      if (isSettled) {
        return;
      }
      store.setState({ [fileName]: { status: 'uploading', fraction } });
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        controller.abort();
        onTimeout(new ApiError(null));
      }, TIMEOUT_MS);
    }

    try {
      handleProgress(0);
      // React Native reports a missing file as a network error, which would block the outbox.
      if (!(await directory.hasFile(fileName))) {
        throw new ApiError(404, { code: 'photo_missing' });
      }
      const file = directory.buildUploadPart(fileName, 'image/jpeg');
      const options = { signal: controller.signal, onProgress: handleProgress };
      const attachment = await postAttachment(api, file, options);
      store.setState({ [fileName]: { status: 'uploaded' } });
      return attachment.id;
    } catch (error) {
      uploads.delete(fileName);
      store.setState({ [fileName]: { status: 'failed' } });
      throw error;
    } finally {
      isSettled = true;
      clearTimeout(stallTimer);
    }
  }

  async function sendPhotoMessage(
    photo: UnsentPhoto,
    request: SendMessageRequest
  ): Promise<Message> {
    const isEarlierUpload = uploads.has(photo.fileName);
    try {
      return await postMessage(api, { ...request, attachment_id: await uploadPhoto(photo) });
    } catch (error) {
      if (!isEarlierUpload || getErrorCode(error) !== 'attachment_not_found') {
        throw error;
      }
      // The server deletes an upload that stays unsent for a day.
      uploads.delete(photo.fileName);
      return sendPhotoMessage(photo, request);
    }
  }

  function cancelUpload(fileName: string): void {
    uploads.get(fileName)?.controller.abort();
    uploads.delete(fileName);
  }

  return { store, uploadPhoto, sendPhotoMessage, cancelUpload };
}
