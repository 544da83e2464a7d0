import { fireEvent, screen } from '@testing-library/preact';
import { expect, it, vi } from 'vitest';

import {
  clickButton,
  emitSocketMessage,
  fillField,
  listShownBodies,
  page,
  renderChat,
  sendMessage,
  server,
  setNetworkAvailable,
  unloadPage,
} from './renderChat';

function listStoredBodies() {
  return server.messages.map(message => message.body);
}

function failMessage(body: string, response: ResponseInit) {
  server.interceptRequest = (_route, data) =>
    data.body === body ? new Response('', response) : undefined;
}

async function renderRefusedMessage(body: string) {
  failMessage(body, { status: 400 });
  renderChat();
  sendMessage(body);
  await screen.findByText('Not sent');
}

it('makes no request before a new visitor writes', async () => {
  page.storage = {};

  renderChat();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(server.requests).toEqual([]);
});

it('creates one visitor for a burst of first messages', async () => {
  page.storage = {};
  renderChat();

  sendMessage('One');
  sendMessage('Two');

  await expect.poll(listStoredBodies).toEqual(['One', 'Two']);
  expect(server.listRequestData('POST visitors')).toHaveLength(1);
});

it('repeats a send under the same client id after a server error', async () => {
  failMessage('Hola', { status: 502 });
  renderChat();

  sendMessage('Hola');
  await screen.findByText(/No connection/);
  await vi.advanceTimersByTimeAsync(1000);

  const [first, second] = server.listRequestData('POST messages');
  expect(second).toEqual(first);
});

it('sends queued messages in order after a reload', async () => {
  setNetworkAvailable(false);
  renderChat();
  sendMessage('One');
  sendMessage('Two');
  await screen.findByText(/No connection/);

  unloadPage();
  setNetworkAvailable(true);
  renderChat();

  await expect.poll(listStoredBodies).toEqual(['One', 'Two']);
});

it('waits for Retry-After when it is throttled', async () => {
  failMessage('Hola', { status: 429, headers: { 'Retry-After': '50' } });
  renderChat();
  sendMessage('Hola');
  await screen.findByText(/after a pause/);
  setNetworkAvailable(true);

  await vi.advanceTimersByTimeAsync(25_000);
  expect(listStoredBodies()).toEqual([]);
  await vi.advanceTimersByTimeAsync(25_000);
  expect(listStoredBodies()).toEqual(['Hola']);
});

it('sends later messages after a refusal', async () => {
  await renderRefusedMessage('One');

  sendMessage('Two');

  await expect.poll(listStoredBodies).toEqual(['Two']);
});

it('announces a refusal', async () => {
  await renderRefusedMessage('One');

  expect(screen.getByRole('alert').textContent).toBe('Not sent');
});

it('sends a refused message on Retry', async () => {
  await renderRefusedMessage('One');
  setNetworkAvailable(true);

  clickButton('Retry');

  await expect.poll(listStoredBodies).toEqual(['One']);
});

it('removes a refused message from the chat and from storage on Delete', async () => {
  await renderRefusedMessage('One');

  clickButton('Delete');

  expect(listShownBodies()).toEqual([]);
  expect(page.storage).toEqual({ token: server.token });
});

it.each(['Retry', 'Delete'])('moves focus to the transcript after %s', async buttonName => {
  await renderRefusedMessage('One');

  clickButton(buttonName);

  expect(document.activeElement).toBe(screen.getByRole('region', { name: 'Messages' }));
});

it('shows one bubble when the socket delivers a message whose response was lost', async () => {
  failMessage('Hola', { status: 504 });
  renderChat();
  sendMessage('Hola');
  await screen.findByText(/No connection/);

  const [data] = server.listRequestData('POST messages');
  emitSocketMessage(server.addMessage('Hola', { ...data, direction: 'inbound' }));

  expect(listShownBodies()).toEqual(['Hola']);
});

it('keeps a message of 4,097 characters in the composer and says why', () => {
  renderChat();

  sendMessage('x'.repeat(4097));

  expect(screen.getByRole('alert').textContent).toContain('4,097 of 4,096');
});

it('sends 4,096 emoji', async () => {
  renderChat();

  sendMessage('🌻'.repeat(4096));

  await expect.poll(listStoredBodies).toEqual(['🌻'.repeat(4096)]);
});

it.each([{ shiftKey: true }, { isComposing: true }])('does not send on Enter with %j', modifier => {
  renderChat();
  fillField('Message', 'Hola');

  fireEvent.keyDown(screen.getByLabelText('Message'), { key: 'Enter', ...modifier });

  expect(listShownBodies()).toEqual([]);
});

it('keeps typed text across a reload', () => {
  renderChat();
  fillField('Message', 'Do you have');

  unloadPage();
  renderChat();

  expect(screen.getByLabelText('Message')).toHaveProperty('value', 'Do you have');
});

it('sends a message as a new visitor when the token expires', async () => {
  renderChat();
  await screen.findByText('Hi! How can we help?');
  server.token = 'next-token';

  sendMessage('Hola');
  await expect.poll(() => page.storage.token).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1000);

  await expect.poll(listStoredBodies).toEqual(['Hola']);
});
