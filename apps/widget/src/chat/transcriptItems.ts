import type { Attachment, VisitorMessage } from '@baton/contracts';

import type { OutboxEntry } from './store';

export type SendStatus = 'sending' | 'failed' | 'delivered' | 'read';

export interface TranscriptItem {
  /** For the visitor's message, its client id, which is the same before and after it is sent. */
  key: string;
  body: string;
  createdAt: string;
  /** Null for a reply. */
  sendStatus: SendStatus | null;
  isAutomatic?: boolean;
  attachment?: Attachment | null;
}

export function listTranscriptItems(
  messages: VisitorMessage[],
  outbox: OutboxEntry[]
): TranscriptItem[] {
  const items = messages.map(convertMessage);
  // The socket can deliver a message before the response that removes it from the outbox.
  const unsent = outbox.filter(entry => !items.some(item => item.key === entry.clientId));
  return [...items, ...unsent.map(convertOutboxEntry)];
}

function convertMessage(message: VisitorMessage): TranscriptItem {
  const content = { body: message.body, createdAt: message.created_at };
  if (message.direction === 'inbound') {
    const sendStatus = message.status === 'read' ? 'read' : 'delivered';
    return { ...content, key: message.client_id ?? message.id, sendStatus };
  }
  const { id, is_automatic, attachment } = message;
  return { ...content, key: id, sendStatus: null, isAutomatic: is_automatic, attachment };
}

function convertOutboxEntry({ clientId, body, createdAt, isRefused }: OutboxEntry): TranscriptItem {
  return { key: clientId, body, createdAt, sendStatus: isRefused ? 'failed' : 'sending' };
}
