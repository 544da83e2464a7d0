import type { Widget } from '@baton/contracts';

import type { FrameMessage, PageMessage } from '../protocol';
import { readEntries, writeEntry } from './storage';
import { text } from './text';
import { createView, ELEMENT_NAME, renderView, type ViewState } from './view';

const RELOAD_DELAY_MS = 5000;

export function mountWidget(widget: Widget, chatUrl: URL): void {
  // Tag managers and client-side routers can run the snippet more than once.
  if (document.querySelector(ELEMENT_NAME)) {
    return;
  }
  const storagePrefix = `baton:${widget.key}:`;
  const state: ViewState = { isOpen: false, isReady: false, unreadCount: 0 };
  const view = createView(widget.color);
  const frame = document.createElement('iframe');
  frame.src = chatUrl.href;
  frame.title = view.dialog.ariaLabel = text.formatTitle(widget.organization_name);

  function postToFrame(message: PageMessage): void {
    if (state.isReady) {
      frame.contentWindow?.postMessage(message, chatUrl.origin);
    }
  }

  function postStorage(): void {
    postToFrame({ type: 'storage', entries: readEntries(storagePrefix) });
  }

  function updateState(changes: Partial<ViewState>): void {
    renderView(view, Object.assign(state, changes));
    postToFrame({ type: 'visibility', isOpen: state.isOpen });
  }

  let reloadTimer: number | undefined;
  function loadFrame(): void {
    clearTimeout(reloadTimer);
    if (!state.isReady && (state.isOpen || readEntries(storagePrefix).token)) {
      // Inserting an iframe again reloads it, and adds no history entry.
      view.dialog.append(frame);
    }
  }

  function closeChat(): void {
    updateState({ isOpen: false });
    view.launcher.focus();
  }

  function handleFrameMessage(message: FrameMessage): void {
    switch (message.type) {
      case 'ready':
        updateState({ isReady: true });
        return postStorage();
      case 'close':
        return closeChat();
      case 'unread':
        return updateState({ unreadCount: message.count });
      case 'store':
        return writeEntry(storagePrefix + message.key, message.value);
    }
  }

  addEventListener('message', (event: MessageEvent<FrameMessage>) => {
    if (event.source === frame.contentWindow && event.origin === chatUrl.origin) {
      handleFrameMessage(event.data);
    }
  });
  addEventListener('storage', postStorage);
  addEventListener('online', loadFrame);
  // A browser's error page also fires `load`, and no `ready` message follows it.
  frame.onload = () => {
    reloadTimer = window.setTimeout(loadFrame, RELOAD_DELAY_MS);
  };
  view.dialog.oncancel = closeChat;
  view.launcher.onkeydown = event => {
    if (event.key === 'Escape') {
      closeChat();
    }
  };
  view.launcher.onclick = () => {
    updateState({ isOpen: !state.isOpen });
    loadFrame();
  };

  renderView(view, state);
  // For a visitor who has chatted before, the hidden frame supplies the unread count.
  loadFrame();
}
