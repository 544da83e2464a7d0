import type { Widget } from '@baton/contracts';

import type { PageMessage, StorageEntries } from '../protocol';
import { patchProfile } from './api';
import { Outbox } from './Outbox';
import { storeEntry } from './page';
import { startReceiptReporting, startUnreadReporting } from './receipts';
import { ChatStore, type Profile } from './store';
import { VisitorSession } from './VisitorSession';

interface StoredValues {
  token?: string;
  profile?: Profile;
  composerText?: string;
}

export class ChatController {
  readonly store: ChatStore;
  readonly session: VisitorSession;
  readonly outbox: Outbox;

  constructor(widget: Widget) {
    this.store = new ChatStore(widget);
    this.session = new VisitorSession(this.store);
    this.outbox = new Outbox(this.store, this.session);
    startReceiptReporting(this.store, this.session);
    startUnreadReporting(this.store);
  }

  handlePageMessage(message: PageMessage): void {
    switch (message.type) {
      case 'storage':
        return this.restoreStorage(message.entries);
      case 'visibility':
        return this.store.updateState({ isOpen: message.isOpen });
      case 'preview': {
        const { greeting, color } = message;
        return this.store.updateState({ widget: { ...this.store.state.widget, greeting, color } });
      }
    }
  }

  /** After a tab sleeps, its socket can appear connected until a heartbeat times out. */
  resumeSync(): void {
    this.session.refreshHistory();
    this.outbox.flushEntries();
  }

  setComposerText(composerText: string): void {
    storeEntry('composerText', composerText || null);
    this.store.updateState({ composerText });
  }

  /** Sends only changed fields, so that a member's correction of another field survives. */
  async saveProfile(profile: Profile): Promise<void> {
    const saved: Record<string, string> = this.store.state.profile;
    const changes = Object.entries(profile).filter(([name, value]) => value !== saved[name]);
    if (changes.length > 0) {
      await this.session.callApi(token => patchProfile(token, Object.fromEntries(changes)));
      storeEntry('profile', profile);
      this.store.updateState({ profile });
    }
  }

  /** Runs at start, and again when another tab writes. Tabs share only the visitor's identity. */
  private restoreStorage(entries: StorageEntries): void {
    const { token, profile, composerText = '' }: StoredValues = entries;
    if (token) {
      this.session.restoreToken(token);
    }
    if (profile) {
      this.store.updateState({ profile });
    }
    if (!this.store.state.hasLoader) {
      this.store.updateState({ hasLoader: true, composerText });
      this.outbox.restoreEntries(entries);
    }
  }
}
