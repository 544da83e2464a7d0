import type { StorageEntries } from '../protocol';
import { ApiError, hasStatus, postMessage } from './api';
import { storeEntry } from './page';
import { RetryingTask } from './RetryingTask';
import type { ChatStore, OutboxEntry } from './store';
import type { VisitorSession } from './VisitorSession';

// One storage key per entry, so that two tabs never overwrite each other's queue.
const KEY_PREFIX = 'outbox:';
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Stores each message under a client id, and sends the oldest first until the server answers. */
export class Outbox {
  private readonly sendTask = new RetryingTask(() => this.sendEntries());

  constructor(
    private readonly store: ChatStore,
    private readonly session: VisitorSession
  ) {}

  restoreEntries(storage: StorageEntries): void {
    const restored = Object.keys(storage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => storage[key] as OutboxEntry)
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    this.store.updateState({ outbox: [...restored, ...this.store.state.outbox] });
    this.flushEntries();
  }

  enqueueMessage(body: string): void {
    // crypto.randomUUID is unavailable when the embedding site uses plain HTTP.
    const clientId = crypto.getRandomValues(new Uint32Array(4)).join('-');
    const entry = { clientId, body, createdAt: new Date().toISOString(), isRefused: false };
    storeEntry(KEY_PREFIX + clientId, entry);
    this.store.updateState({ outbox: [...this.store.state.outbox, entry] });
    this.flushEntries();
  }

  retryEntry(clientId: string): void {
    this.setRefused(clientId, false);
    this.flushEntries();
  }

  removeEntry(clientId: string): void {
    storeEntry(KEY_PREFIX + clientId, null);
    const outbox = this.store.state.outbox.filter(entry => entry.clientId !== clientId);
    this.store.updateState({ outbox });
  }

  flushEntries(): void {
    this.sendTask.requestRun();
  }

  private async sendEntries(): Promise<void> {
    const entry = this.store.state.outbox.find(({ isRefused }) => !isRefused);
    if (!entry) {
      return;
    }
    try {
      await this.sendEntry(entry);
    } catch (error) {
      if (!isRefusal(error)) {
        const isThrottled = hasStatus(error, 429);
        this.store.updateState({ isThrottled, isOffline: !isThrottled && !hasStatus(error, 401) });
        throw error;
      }
      this.setRefused(entry.clientId, true);
    }
    this.store.updateState({ isThrottled: false, isOffline: false });
    this.flushEntries();
  }

  private async sendEntry({ clientId, body }: OutboxEntry): Promise<void> {
    const data = { client_id: clientId, body };
    this.store.mergeMessages([await this.session.callApi(token => postMessage(token, data))]);
    this.removeEntry(clientId);
  }

  private setRefused(clientId: string, isRefused: boolean): void {
    const outbox = this.store.state.outbox.map(entry =>
      entry.clientId === clientId ? { ...entry, isRefused } : entry
    );
    this.store.updateState({ outbox });
  }
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
