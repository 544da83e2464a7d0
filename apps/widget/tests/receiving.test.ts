import { fireEvent, screen } from '@testing-library/preact';
import { expect, it } from 'vitest';

import { PAGE_SIZE } from './FakeServer';
import {
  emitSocketMessage,
  listShownBodies,
  page,
  renderChat,
  server,
  setNetworkAvailable,
} from './renderChat';

function addReplies(count: number) {
  return Array.from({ length: count }, (_, index) => server.addMessage(`Reply ${index}`).body);
}

it('fills a gap of several pages although a newer message arrived first', async () => {
  server.addMessage('Before');
  const controller = renderChat();
  await screen.findByText('Before');
  const missed = addReplies(3 * PAGE_SIZE);

  emitSocketMessage(server.addMessage('After'));
  controller.resumeSync();

  await expect.poll(listShownBodies).toEqual(['Before', ...missed, 'After']);
});

it('loads an earlier page on request', async () => {
  const bodies = addReplies(PAGE_SIZE + 1);
  renderChat();

  fireEvent.click(await screen.findByRole('button', { name: 'Show earlier messages' }));

  await expect.poll(listShownBodies).toEqual(bodies);
});

it('loads the history on Retry after a failure', async () => {
  server.addMessage('Hello');
  setNetworkAvailable(false);
  renderChat();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  setNetworkAvailable(true);
  fireEvent.click(retryButton);

  await expect.poll(listShownBodies).toEqual(['Hello']);
});

it('ignores an older revision of a message', async () => {
  const message = server.addMessage('Hola', { direction: 'inbound', status: 'read', revision: 2 });
  renderChat();
  await screen.findByText('Read');

  emitSocketMessage({ ...message, status: 'delivered', revision: 1 });

  expect(screen.queryByText('Delivered')).toBeNull();
});

it('deletes the token and profile of an erased customer', async () => {
  page.storage = { token: 'erased', profile: { name: 'Nara', email: '', phone: '' } };

  renderChat();

  await screen.findByText('Hi! How can we help?');
  expect(page.storage).toEqual({});
});

it('counts unread replies while it is closed', async () => {
  server.addMessage('Seen', { status: 'read' });
  addReplies(2);

  renderChat({ isOpen: false });

  await expect.poll(() => page.unreadCount).toBe(2);
});

it.each([
  { isOpen: true, isPageVisible: true, status: 'read' },
  { isOpen: true, isPageVisible: false, status: 'delivered' },
  { isOpen: false, isPageVisible: true, status: 'delivered' },
])(
  'reports $status with isOpen $isOpen and isPageVisible $isPageVisible',
  async ({ isOpen, isPageVisible, status }) => {
    const reply = server.addMessage('Hello');

    renderChat({ isOpen }).store.updateState({ isPageVisible });

    await expect
      .poll(() => server.listRequestData(`POST messages/${reply.id}/receipt`))
      .toEqual([{ status }]);
  }
);

it('labels only automatic replies as AI', async () => {
  server.addMessage('Approved', { author_kind: 'ai' });
  server.addMessage('Unreviewed', { author_kind: 'ai', is_automatic: true });

  renderChat();

  expect((await screen.findByText('AI')).closest('article')?.textContent).toContain('Unreviewed');
});

it('adds a reply to the existing live region, so that it is announced', async () => {
  renderChat();
  await screen.findByText('Hi! How can we help?');
  const liveRegion = screen.getByRole('log');

  emitSocketMessage(server.addMessage('Hello'));

  expect(liveRegion.textContent).toContain('Shop: Hello');
});

it('shows markup as text', async () => {
  server.addMessage('<b>Hello</b>');

  renderChat();

  await expect.poll(listShownBodies).toEqual(['<b>Hello</b>']);
});

it('links only web addresses, without the closing punctuation', async () => {
  server.addMessage('Not javascript:void(0), but (https://example.com/a?b=1).');

  renderChat();

  expect(await screen.findByRole('link')).toHaveProperty('href', 'https://example.com/a?b=1');
});
