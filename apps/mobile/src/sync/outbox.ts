import { v4 as generateUuid } from 'uuid';

import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { postMessage } from '../api/messages';
import type { Device } from '../native/device';
import { mergeRows, type OrganizationStore, type OutboxEntry } from '../state/store';
import type { AttachmentCache } from './attachmentCache';
import { readOutbox, writeOutbox } from './outboxStorage';
import type { PhotoUploads } from './photoUploads';
import { createRetryingTask } from './retryingTask';
import { createSerialQueue } from './serialQueue';

const TRANSIENT_STATUSES: (number | null)[] = [401, 408, 429];

type NewMessage = Omit<OutboxEntry, 'clientId' | 'createdAt' | 'failureCode'>;

export interface Outbox {
  /** Resolves once the message is on disk. */
  enqueueMessage: (message: NewMessage) => Promise<void>;
  retryEntry: (clientId: string) => Promise<void>;
  discardEntry: (clientId: string) => Promise<void>;
  /** Sends queued entries oldest first, until none is left or the server is unreachable. */
  flush: () => Promise<void>;
  waitForWrites: () => Promise<void>;
}

interface OutboxOptions {
  api: ApiClient;
  device: Device;
  store: OrganizationStore;
  attachments: AttachmentCache;
  photoUploads: PhotoUploads;
  storageKey: string;
  signal: AbortSignal;
}

export async function openOutbox({
  api,
  device,
  store,
  attachments,
  photoUploads,
  storageKey,
  signal,
}: OutboxOptions): Promise<Outbox> {
  const runWrite = createSerialQueue();
  const flush = createRetryingTask(sendQueuedEntries, signal);
  store.setState({ outbox: await readOutbox(device.storage.outbox, storageKey) });

  /** Writes to disk first, so that the screen never shows a state that a restart would lose. */
  function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    return runWrite(async () => {
      if (signal.aborted) {
        throw new Error('The outbox is closed.');
      }
      const outbox = update(store.getState().outbox);
      await writeOutbox(device.storage.outbox, storageKey, outbox);
      store.setState({ outbox });
    });
  }

  function setFailureCode(clientId: string, failureCode: string | null): Promise<void> {
    return updateEntries(entries =>
      entries.map(entry => (entry.clientId === clientId ? { ...entry, failureCode } : entry))
    );
  }

  function discardEntry(clientId: string): Promise<void> {
    return updateEntries(entries => entries.filter(entry => entry.clientId !== clientId));
  }

  async function enqueueMessage(message: NewMessage): Promise<void> {
    const createdAt = device.clock.getNow().toUTC().toISO();
    const entry = { ...message, clientId: generateUuid(), createdAt, failureCode: null };
    await updateEntries(entries => [...entries, entry]);
    void flush();
  }

  async function retryEntry(clientId: string): Promise<void> {
    await setFailureCode(clientId, null);
    void flush();
  }

  async function sendQueuedEntries(): Promise<void> {
    const { outbox, hasNetwork } = store.getState();
    const entry = outbox.find(({ failureCode }) => failureCode === null);
    if (entry && hasNetwork) {
      await sendEntry(entry);
      await sendQueuedEntries();
    }
  }

  async function sendEntry({ clientId, conversationId, body, photo }: OutboxEntry): Promise<void> {
    try {
      const request = { conversation_id: conversationId, client_id: clientId, body };
      const message = await (photo
        ? photoUploads.sendPhotoMessage(photo, request)
        : postMessage(api, request));
      if (photo) {
        // Copies the photo to the cache while its entry still exists, which saves a download.
        await Promise.allSettled([attachments.loadFile(message)]);
      }
      mergeRows(store, 'messages', [message]);
      await discardEntry(clientId);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await setFailureCode(clientId, error.code);
    }
  }

  return {
    enqueueMessage,
    retryEntry,
    discardEntry,
    flush,
    waitForWrites: () => runWrite(() => Promise.resolve()),
  };
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !error.isUnreachable && !TRANSIENT_STATUSES.includes(error.status)
  );
}
