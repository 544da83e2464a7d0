import type { VisitorMessage } from '@baton/contracts';

import { postReceipt, type ReceiptStatus } from './api';
import { postToPage } from './page';
import { RetryingTask } from './RetryingTask';
import type { ChatState, ChatStore } from './store';
import type { VisitorSession } from './VisitorSession';

/** Covers `messageId` and every earlier reply. */
interface Receipt {
  messageId: string;
  status: ReceiptStatus;
}

export function startReceiptReporting(store: ChatStore, session: VisitorSession): void {
  const task = new RetryingTask(async () => {
    const receipt = findDueReceipt(store.state);
    if (receipt) {
      await session.callApi(token => postReceipt(token, receipt.messageId, receipt.status));
      store.updateState({ messages: applyReceipt(store.state.messages, receipt) });
    }
  });

  let previous: Receipt | undefined;
  store.addListener(state => {
    const due = findDueReceipt(state);
    if (due?.messageId !== previous?.messageId || due?.status !== previous?.status) {
      previous = due;
      task.requestRun();
    }
  });
}

export function startUnreadReporting(store: ChatStore): void {
  let previousCount = 0;
  store.addListener(({ messages }) => {
    const count = messages.filter(isUnreadReply).length;
    if (count !== previousCount) {
      previousCount = count;
      postToPage({ type: 'unread', count });
    }
  });
}

function findDueReceipt(state: ChatState): Receipt | undefined {
  const status = state.isOpen && state.isPageVisible ? 'read' : 'delivered';
  const reply = state.messages.findLast(row => isUnreadReply(row) && row.status !== status);
  return reply && { messageId: reply.id, status };
}

function applyReceipt(
  messages: VisitorMessage[],
  { messageId, status }: Receipt
): VisitorMessage[] {
  return messages.map(row =>
    isUnreadReply(row) && row.id <= messageId ? { ...row, status } : row
  );
}

function isUnreadReply(message: VisitorMessage): boolean {
  return message.direction === 'outbound' && message.status !== 'read';
}
