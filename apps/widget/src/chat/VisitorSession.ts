import type { VisitorMessage } from '@baton/contracts';
import { io, type Socket } from 'socket.io-client';

import { createVisitor, hasStatus, listMessages } from './api';
import { storeEntry } from './page';
import { RetryingTask } from './RetryingTask';
import { type ChatStore, EMPTY_VISITOR_STATE } from './store';

/** Holds the visitor's token, and keeps the store's messages equal to the server's. */
export class VisitorSession {
  private token: string | null = null;
  private tokenRequest: Promise<string> | null = null;
  private socket: Socket | null = null;
  /** The newest message that has no gap before it. A socket event can arrive after a gap. */
  private syncedMessageId: string | null = null;
  private readonly catchUpTask = new RetryingTask(() => this.fetchMissedHistory());

  constructor(private readonly store: ChatStore) {}

  restoreToken(token: string): void {
    if (token !== this.token) {
      this.store.updateState({ ...EMPTY_VISITOR_STATE, historyStatus: 'loading' });
      this.setToken(token);
    }
  }

  /** Creates the visitor on first use, so that only opening the chat creates no customer. */
  async callApi<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
    const token = this.token ?? (await (this.tokenRequest ??= this.requestToken()));
    try {
      return await request(token);
    } catch (error) {
      if (hasStatus(error, 401) && token === this.token) {
        this.discardVisitor();
      }
      throw error;
    }
  }

  refreshHistory(): void {
    this.catchUpTask.requestRun();
  }

  async loadEarlierMessages(): Promise<void> {
    const page = await this.callApi(token => listMessages(token, this.store.state.earlierPageUrl));
    this.store.mergeMessages(page.results);
    this.store.updateState({ earlierPageUrl: page.next });
  }

  private async requestToken(): Promise<string> {
    try {
      const token = await createVisitor(this.store.state.widget.key);
      storeEntry('token', token);
      this.setToken(token);
      return token;
    } finally {
      this.tokenRequest = null;
    }
  }

  /** The server no longer knows the token: its customer was erased. */
  private discardVisitor(): void {
    storeEntry('token', null);
    storeEntry('profile', null);
    this.setToken(null);
    this.store.updateState({ ...EMPTY_VISITOR_STATE, isOffline: false });
  }

  private setToken(token: string | null): void {
    this.socket?.off().disconnect();
    this.socket = token ? this.connectSocket(token) : null;
    this.token = token;
    this.syncedMessageId = null;
    this.refreshHistory();
  }

  private connectSocket(token: string): Socket {
    const socket = io('/webchat', { auth: { token }, transports: ['websocket'], forceNew: true });
    socket.onAny((_name, { row }: { row: VisitorMessage }) => this.store.mergeMessages([row]));
    // The HTTP response tells a lost connection from an invalid token. Where WebSocket is blocked,
    // each failed attempt also serves as a poll.
    for (const eventName of ['connect', 'connect_error', 'disconnect'] as const) {
      socket.on(eventName, () => this.refreshHistory());
    }
    return socket;
  }

  private async fetchMissedHistory(): Promise<void> {
    if (!this.token) {
      return;
    }
    try {
      await this.callApi(token => this.loadMissedMessages(token));
    } catch (error) {
      if (!hasStatus(error, 401)) {
        const isLoaded = this.store.state.historyStatus === 'loaded';
        this.store.updateState(isLoaded ? { isOffline: true } : { historyStatus: 'failed' });
        throw error;
      }
    }
  }

  private async loadMissedMessages(token: string): Promise<void> {
    const { syncedMessageId } = this;
    let page = await listMessages(token, null);
    const rows = [...page.results];
    while (page.next && syncedMessageId && !page.results.some(row => row.id <= syncedMessageId)) {
      page = await listMessages(token, page.next);
      rows.push(...page.results);
    }
    if (token !== this.token) {
      return;
    }
    this.syncedMessageId = rows[0]?.id ?? null;
    this.store.mergeMessages(rows);
    this.store.updateState({
      historyStatus: 'loaded',
      isOffline: false,
      earlierPageUrl: syncedMessageId ? this.store.state.earlierPageUrl : page.next,
    });
  }
}
