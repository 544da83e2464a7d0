import type { PatchedVisitorProfileRequest, VisitorMessage, Widget } from '@baton/contracts';

export type Profile = Required<PatchedVisitorProfileRequest>;

export interface OutboxEntry {
  clientId: string;
  body: string;
  createdAt: string;
  isRefused: boolean;
}

/** What belongs to one visitor token, and is discarded with it. */
interface VisitorState {
  /** Oldest first. */
  messages: VisitorMessage[];
  historyStatus: 'loading' | 'loaded' | 'failed';
  earlierPageUrl: string | null;
  profile: Profile;
}

export interface ChatState extends VisitorState {
  widget: Widget;
  /** False in the console's preview, which has no launcher and no storage. */
  hasLoader: boolean;
  isOpen: boolean;
  isPageVisible: boolean;
  isOffline: boolean;
  isThrottled: boolean;
  composerText: string;
  outbox: OutboxEntry[];
}

export const EMPTY_VISITOR_STATE: VisitorState = {
  messages: [],
  historyStatus: 'loaded',
  earlierPageUrl: null,
  profile: { name: '', email: '', phone: '' },
};

export class ChatStore {
  state: ChatState;
  private readonly listeners = new Set<(state: ChatState) => void>();

  constructor(widget: Widget) {
    this.state = {
      ...EMPTY_VISITOR_STATE,
      widget,
      hasLoader: false,
      isOpen: true,
      isPageVisible: !document.hidden,
      isOffline: false,
      isThrottled: false,
      composerText: '',
      outbox: [],
    };
  }

  updateState(changes: Partial<ChatState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener(this.state));
  }

  /** Of two copies of a message, the one with the higher revision is kept. */
  mergeMessages(rows: VisitorMessage[]): void {
    const messageById = new Map(this.state.messages.map(message => [message.id, message]));
    for (const row of rows) {
      if (row.revision > (messageById.get(row.id)?.revision ?? 0)) {
        messageById.set(row.id, row);
      }
    }
    // Ids sort by the time of arrival at the server.
    const messages = [...messageById.values()].sort((first, second) =>
      first.id < second.id ? -1 : 1
    );
    this.updateState({ messages });
  }

  /** Returns a function that removes `listener`. */
  addListener(listener: (state: ChatState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
