import type { VisitorMessage } from '@baton/contracts';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/preact';
import { afterEach, beforeEach, vi } from 'vitest';

import { ChatController } from '../src/chat/ChatController';
import { Chat } from '../src/chat/components/Chat';
import type { FrameMessage, StorageEntries } from '../src/protocol';
import { FakeServer } from './FakeServer';

const socket = vi.hoisted(() => ({
  on: vi.fn(),
  onAny: vi.fn(),
  off: () => ({ disconnect: vi.fn() }),
}));
vi.mock('socket.io-client', () => ({ io: () => socket }));

export let server: FakeServer;
/** What the loader would hold. */
export let page: { storage: StorageEntries; unreadCount: number };

beforeEach(() => {
  server = new FakeServer();
  page = { storage: { token: server.token }, unreadCount: 0 };
  vi.useFakeTimers({ shouldAdvanceTime: true });
  vi.stubGlobal('fetch', server.handleRequest.bind(server));
  vi.stubGlobal('parent', { postMessage: handleFrameMessage });
});

afterEach(unloadPage);

function handleFrameMessage(message: FrameMessage) {
  if (message.type === 'unread') {
    page.unreadCount = message.count;
  } else if (message.type === 'store' && message.value === null) {
    delete page.storage[message.key];
  } else if (message.type === 'store') {
    page.storage[message.key] = message.value;
  }
}

export function unloadPage() {
  cleanup();
  vi.clearAllTimers();
}

export function renderChat({ isOpen = true } = {}) {
  const widget = { key: 'shop', organization_name: 'Shop', greeting: '', color: '' };
  const controller = new ChatController(widget);
  render(<Chat controller={controller} />);
  act(() => {
    controller.handlePageMessage({ type: 'visibility', isOpen });
    controller.handlePageMessage({ type: 'storage', entries: page.storage });
  });
  return controller;
}

export function emitSocketMessage(row: VisitorMessage) {
  act(() => socket.onAny.mock.lastCall?.[0]('message:new', { row }));
}

export function clickButton(name: string) {
  fireEvent.click(screen.getByRole('button', { name }));
}

export function fillField(label: string, value: string) {
  fireEvent.input(screen.getByLabelText(label), { target: { value } });
}

export function sendMessage(body: string) {
  fillField('Message', body);
  fireEvent.keyDown(screen.getByLabelText('Message'), { key: 'Enter' });
}

export function listShownBodies() {
  return [...screen.getByRole('log').querySelectorAll('.body')].map(node => node.textContent);
}

export function setNetworkAvailable(isAvailable: boolean) {
  server.interceptRequest = () => {
    if (!isAvailable) {
      throw new TypeError('Failed to fetch');
    }
  };
}
