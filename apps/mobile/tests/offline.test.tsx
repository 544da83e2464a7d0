import { screen } from '@testing-library/react-native';

import { buildConversation, buildDraft, buildMessage } from './support/builders';
import { createDeferred, createSignedInEnvironment, restartProcess } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderThread,
} from './support/renderApp';
import { waitForTapGuard } from './support/review';

let environment, server;

beforeEach(async () => {
  environment = await createSignedInEnvironment('supervisor');
  server = environment.server;
});

function setHasNetwork(hasNetwork: boolean) {
  return applyChange(() => environment.device.network.setHasNetwork(hasNetwork));
}

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function restartApp() {
  screen.unmount();
  environment = await restartProcess(environment);
  await renderApp(environment);
}

function waitForCacheSave() {
  return applyChange(() => undefined, 2000);
}

function listSentBodies() {
  return server
    .listRows('messages')
    .filter(row => row.direction === 'outbound')
    .map(row => row.body);
}

describe('in a thread in human mode', () => {
  let conversation;

  beforeEach(async () => {
    conversation = await renderThread(environment, { mode: 'human' });
    await waitForCacheSave();
  });

  function openThread() {
    return pressElement(screen.getByText(conversation.customer_name));
  }

  describe('a message written in airplane mode', () => {
    beforeEach(async () => {
      await setHasNetwork(false);
      await sendMessage('Hola');
    });

    it('is queued', () => {
      expect(screen.getByText('Queued')).toBeOnTheScreen();
    });

    it('is sent when the network returns', async () => {
      await setHasNetwork(true);

      expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
      expect(listSentBodies()).toEqual(['Hola']);
    });

    it('marks its Inbox row', async () => {
      await pressButton('Back');

      expect(screen.getByText('Reply queued')).toBeOnTheScreen();
    });
  });

  it('sends queued messages in order after a restart', async () => {
    await setHasNetwork(false);
    await sendMessage('Uno');
    await sendMessage('Dos');
    await restartApp();

    await setHasNetwork(true);

    expect(listSentBodies()).toEqual(['Uno', 'Dos']);
  });

  it('starts from the cache with no network', async () => {
    await setHasNetwork(false);

    await restartApp();
    await openThread();

    expect(screen.getByText('Can you deliver on Saturday?')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows the banner when the socket is lost', async () => {
    await applyChange(() => server.sockets.forEach(socket => socket.onDisconnect()));

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  describe('after a 5xx', () => {
    beforeEach(async () => {
      server.failure = new HttpFailure(503);
      await sendMessage('Hola');
    });

    it('shows the banner', () => {
      expect(screen.getByText('Offline')).toBeOnTheScreen();
    });

    it('keeps the message queued', () => {
      expect(screen.getByText('Queued')).toBeOnTheScreen();
    });
  });

  it('shows the banner when a request has had no response for 15 seconds', async () => {
    server.sendRequest = ({ timeout }) =>
      new Promise((_resolve, reject) => setTimeout(reject, timeout, { code: 'ECONNABORTED' }));
    await sendMessage('Hola');
    await applyChange(() => undefined, 14_000);
    expect(screen.queryByText('Offline')).toBeNull();

    await applyChange(() => undefined, 1000);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it("stores each thread's unsent text separately", async () => {
    await fillField('Message', 'Hola');
    await pressButton('Back');
    const otherConversation = buildConversation({ mode: 'human', customer_name: 'Tom Becker' });
    await applyChange(() => server.saveRow('conversations', otherConversation));

    await pressElement(screen.getByText('Tom Becker'));
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

    await pressButton('Back');
    await openThread();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hola');
  });

  it('does not restore sent text to the composer after a crash', async () => {
    await fillField('Message', 'Hola');
    await waitForCacheSave();
    await pressButton('Send');

    await restartApp();
    await openThread();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  describe('a message that failed in its channel', () => {
    async function saveFailedMessage(reason: string) {
      const message = buildMessage({
        conversation_id: conversation.id,
        direction: 'outbound',
        author_kind: 'member',
        body: 'Hola',
        status: 'failed',
        failure_reason: reason,
      });
      await applyChange(() => server.saveRow('messages', message));
      return message;
    }

    it('is deleted on a confirmed Discard', async () => {
      const message = await saveFailedMessage('channel_unavailable');
      server.setRoute(`DELETE /messages/${message.id}`, () =>
        server.deleteRow('messages', message)
      );

      await pressButton('Discard');
      await pressButton('Discard');

      expect(screen.queryByText('Hola')).toBeNull();
    });

    it('has no Discard if the customer may have received it', async () => {
      await saveFailedMessage('outcome_unknown');

      expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    });
  });

  describe('a message that the server refuses', () => {
    beforeEach(async () => {
      server.setRoute('POST /messages', () => {
        server.setRoute('POST /messages', request => server.storeMessage(request));
        throw new HttpFailure(409, { code: 'human_mode_required' });
      });
      await sendMessage('Hola');
    });

    it('states the reason', () => {
      expect(screen.getByText('Not delivered')).toBeOnTheScreen();
      expect(screen.getByText(/Take control first/)).toBeOnTheScreen();
    });

    it('does not block later messages', async () => {
      await sendMessage('Dos');

      expect(listSentBodies()).toEqual(['Dos']);
    });

    it('is sent on Retry', async () => {
      await pressButton('Retry');

      expect(listSentBodies()).toEqual(['Hola']);
    });

    it('is deleted on a confirmed Discard', async () => {
      await pressButton('Discard');
      await pressButton('Discard');

      expect(screen.queryByText('Hola')).toBeNull();
    });
  });
});

describe('offline with a pending draft', () => {
  beforeEach(async () => {
    const { id } = await renderThread(environment, { has_pending_draft: true });
    await applyChange(() => server.saveRow('drafts', buildDraft({ conversation_id: id })));
    await waitForTapGuard();
    await setHasNetwork(false);
  });

  it.each(['Approve', 'Edit then send', 'Reject', 'Take control'])('disables %s', name => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('disables Change mode', async () => {
    await pressButton('More actions');

    expect(screen.getByRole('button', { name: /Change mode/ })).toBeDisabled();
  });

  it('shows a tooltip on a tap of a disabled control', async () => {
    await pressButton('Approve');

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });
});

it('shows a spinner below cached rows while their list is slow to load', async () => {
  const conversation = server.saveRow('conversations', buildConversation());
  server.setRoute('GET /conversations', () => createDeferred().promise);

  await renderApp(environment);

  expect(screen.getByText(conversation.customer_name)).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('navigates from the Inbox to a message that failed because its conversation was closed', async () => {
  const conversation = await renderThread(environment, { mode: 'human' });
  await setHasNetwork(false);
  await sendMessage('Hola');
  await pressButton('Back');
  server.saveRow('conversations', { ...conversation, status: 'closed' });
  server.setRoute('POST /messages', () =>
    Promise.reject(new HttpFailure(409, { code: 'conversation_closed' }))
  );
  await setHasNetwork(true);

  await pressButton(/1 message has not been sent/);

  expect(screen.getByText(/This conversation is closed/)).toBeOnTheScreen();
});
