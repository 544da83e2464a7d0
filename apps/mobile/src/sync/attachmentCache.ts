import type { Message } from '@baton/contracts';

import { buildDownloadRequest } from '../api/attachments';
import type { ApiClient } from '../api/client';
import type { DeviceFiles } from '../native/files';
import type { OrganizationStore } from '../state/store';
import { selectTable } from '../state/tables';
import { buildAttachmentFileName, parseAttachmentFileName } from './attachmentFileName';

export const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_FILE_COUNT = 1000;

/** The files of messages, on disk. The least recently used file is evicted first. */
export interface AttachmentCache {
  /** Returns the URI without reading the disk, or null if the file has not been loaded. */
  getCachedUri: (message: Message) => string | null;
  /** Resolves to the local URI of the message's file, after downloading it if necessary. */
  loadFile: (message: Message) => Promise<string>;
  waitForWrites: () => Promise<unknown>;
}

interface AttachmentCacheOptions {
  api: ApiClient;
  files: DeviceFiles;
  /** Already holds the rows of the disk cache. */
  store: OrganizationStore;
  signal: AbortSignal;
}

export function createAttachmentCache({
  api,
  files: { downloads, unsentPhotos },
  store,
  signal,
}: AttachmentCacheOptions): AttachmentCache {
  // In order of last use.
  const sizeByName = new Map<string, number>();
  const pendingLoads = new Map<string, Promise<string>>();
  const indexLoaded = Promise.allSettled([loadIndex(store.getState().sequence === null)]);

  store.subscribe((state, previous) => {
    if (state.generation !== previous.generation) {
      // The skipped events may have included deletions.
      void deleteFiles(() => true);
    } else if (
      state.deletedIds !== previous.deletedIds ||
      state.tables.messages !== previous.tables.messages
    ) {
      void deleteFiles(isDeleted);
    }
  });

  async function loadIndex(hasMissedEvents: boolean): Promise<void> {
    for (const { name, sizeBytes } of await downloads.listFiles()) {
      sizeByName.set(name, sizeBytes);
    }
    await deleteFiles(name => hasMissedEvents || isDeleted(name));
  }

  function isDeleted(name: string): boolean {
    const state = store.getState();
    const { conversationId, messageId } = parseAttachmentFileName(name);
    return (
      state.deletedIds.has(conversationId) ||
      state.deletedIds.has(messageId) ||
      selectTable(state, 'messages').get(messageId)?.attachment === null
    );
  }

  function deleteFiles(predicate: (name: string) => boolean): Promise<unknown> {
    const names = [...sizeByName.keys()].filter(predicate);
    names.forEach(name => sizeByName.delete(name));
    return Promise.allSettled(names.map(downloads.deleteFile));
  }

  function getCachedUri(message: Message): string | null {
    const name = buildAttachmentFileName(message);
    return sizeByName.has(name) ? downloads.getUri(name) : null;
  }

  function loadFile(message: Message): Promise<string> {
    const name = buildAttachmentFileName(message);
    const load =
      pendingLoads.get(name) ?? ensureFile(message, name).finally(() => pendingLoads.delete(name));
    pendingLoads.set(name, load);
    return load;
  }

  async function ensureFile({ id, attachment, client_id }: Message, name: string): Promise<string> {
    await indexLoaded;
    if (!attachment || signal.aborted) {
      throw new Error(`Message ${id} has no attachment, or its session is closed.`);
    }
    if (!(await downloads.hasFile(name))) {
      const ownPhoto = store.getState().outbox.find(entry => entry.clientId === client_id)?.photo;
      await (ownPhoto
        ? downloads.copyFile(unsentPhotos.getUri(ownPhoto.fileName), name)
        : downloads.downloadFile({ ...buildDownloadRequest(api, attachment.id), signal }, name));
    }
    sizeByName.delete(name);
    sizeByName.set(name, attachment.size_bytes);
    const retainedNames = selectRetainedNames(sizeByName);
    await deleteFiles(item => !retainedNames.has(item) || isDeleted(item));
    return downloads.getUri(name);
  }

  return {
    getCachedUri,
    loadFile,
    waitForWrites: () => Promise.allSettled([indexLoaded, ...pendingLoads.values()]),
  };
}

/** Returns the most recently used names that fit the cache's bounds. */
function selectRetainedNames(sizeByName: Map<string, number>): Set<string> {
  const names = new Set<string>();
  let totalBytes = 0;
  for (const [name, sizeBytes] of [...sizeByName].slice(-MAX_FILE_COUNT).reverse()) {
    totalBytes += sizeBytes;
    if (totalBytes <= MAX_CACHE_BYTES) {
      names.add(name);
    }
  }
  return names;
}
