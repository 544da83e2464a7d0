import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../src/routes/routes';
import { buildColleague, buildMessage } from './support/builders';
import { createDeferred, createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  renderApp,
  renderThread,
  selectOption,
  user,
} from './support/renderApp';

let environment, server;

async function signIn(role) {
  environment = await createSignedInEnvironment(role);
  server = environment.server;
}

function acceptAction(conversation, action, changes = {}) {
  server.setRoute(`POST /conversations/${conversation.id}/${action}`, ({ body }) =>
    server.saveRow('conversations', { ...conversation, ...body, ...changes })
  );
}

describe('for an agent', () => {
  beforeEach(() => signIn('agent'));

  it.each(['training', 'automation'])('has no composer in %s mode', async mode => {
    await renderThread(environment, { mode });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('marks the conversation read when it opens', async () => {
    const { id } = await renderThread(environment, { unread_count: 2 });

    expect(server.listRequests(`POST /conversations/${id}/read`)).toHaveLength(1);
  });

  it('leaves a message unread that arrives in the background', async () => {
    const conversation = await renderThread(environment);
    await applyChange(() => environment.device.lifecycle.setState('background'));

    await applyChange(() => server.saveRow('conversations', { ...conversation, unread_count: 1 }));

    expect(server.listRequests(`POST /conversations/${conversation.id}/read`)).toEqual([]);
  });

  it('retries a message with the same client_id after a lost response', async () => {
    await renderThread(environment, { mode: 'human' });
    server.setRoute('POST /messages', request => {
      server.setRoute('POST /messages', repeat => server.storeMessage(repeat));
      server.storeMessage(request);
      throw new HttpFailure(null);
    });

    await fillField('Message', 'Hola');
    await pressButton('Send');
    await applyChange(() => undefined, 5000);

    expect(server.listRequests('POST /messages')).toHaveLength(2);
    expect(screen.getAllByText('Hola')).toHaveLength(1);
  });

  it('refuses a message over 4,096 characters', async () => {
    await renderThread(environment, { mode: 'human' });

    await fillField('Message', 'a'.repeat(4097));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('copies a message on a long press', async () => {
    await renderThread(environment);

    await user.longPress(screen.getByText('Can you deliver on Saturday?'));

    expect(environment.device.clipboard.getText()).toBe('Can you deliver on Saturday?');
  });

  it("asks before taking a colleague's conversation", async () => {
    const colleague = server.saveRow('members', buildColleague());
    const { id } = await renderThread(environment, { assignee_id: colleague.id });

    await pressButton('Take control');

    expect(screen.getByText('Take over from Dan Kim?')).toBeOnTheScreen();
    expect(server.listRequests(`POST /conversations/${id}/take-control`)).toEqual([]);
  });

  it('offers no mode changes', async () => {
    await renderThread(environment, { mode: 'human' });

    await pressButton('More actions');

    expect(screen.queryByText(/Change mode|Return to automation/)).toBeNull();
  });

  it('reopens a closed conversation on Undo', async () => {
    const conversation = await renderThread(environment);
    acceptAction(conversation, 'close', { status: 'closed' });
    acceptAction(conversation, 'reopen');
    await pressButton('More actions');
    await pressButton('Close conversation');

    await pressButton('Undo');

    expect(screen.getByText(conversation.last_message_preview)).toBeOnTheScreen();
  });

  it('explains how to hand a conversation to a colleague', async () => {
    await renderThread(environment);

    await pressButton('More actions');
    await pressButton('Assign');

    expect(screen.getByText(/leave it unassigned or ask a supervisor/)).toBeOnTheScreen();
  });

  it("starts a task for the conversation's customer", async () => {
    const conversation = await renderThread(environment);

    await pressButton('More actions');
    await pressButton('Add task');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'TaskEditor',
      params: { customerId: conversation.customer_id },
    });
  });

  it("shows Not found for another organization's conversation", async () => {
    await renderApp(environment);

    await applyChange(() => navigationRef.navigate('Thread', { conversationId: 'foreign' }));

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('for a supervisor', () => {
  beforeEach(() => signIn('supervisor'));

  it('returns a conversation to automation', async () => {
    acceptAction(await renderThread(environment, { mode: 'human' }), 'mode');

    await pressButton('More actions');
    await pressButton('Return to automation');
    await selectOption(/Automation/);

    expect(screen.getByText('The AI replies on its own')).toBeOnTheScreen();
  });

  it('assigns a conversation to a colleague', async () => {
    server.saveRow('members', buildColleague());
    acceptAction(await renderThread(environment), 'assign');

    await pressButton('More actions');
    await pressButton('Assign');
    await selectOption(/Dan Kim/);

    expect(screen.getByText('Assigned to Dan')).toBeOnTheScreen();
  });
});

describe('while the first page loads behind cached messages', () => {
  let firstPage;

  beforeEach(() => signIn('agent'));

  function buildMessages(count) {
    return Array.from({ length: count }, () => buildMessage({ conversation_id: 'thread' }));
  }

  async function openThread(cachedMessages) {
    cachedMessages.forEach(message => server.saveRow('messages', message));
    firstPage = createDeferred();
    server.setRoute('GET /messages', ({ params }) =>
      params.cursor ? { results: [], next: null } : firstPage.promise
    );
    await renderThread(environment, { id: 'thread' });
  }

  function receiveFirstPage(messages) {
    return applyChange(() =>
      firstPage.resolve({ results: messages.toReversed(), next: '?cursor=older' })
    );
  }

  function scrollToOffset(y) {
    const [bubble] = screen.getAllByText('Can you deliver on Saturday?');
    const nativeEvent = {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 1500 },
      layoutMeasurement: { width: 400, height: 900 },
    };
    return applyChange(() => fireEvent.scroll(bubble, { nativeEvent }), 500);
  }

  function listCursors() {
    return server.listRequests('GET /messages').map(request => request.params.cursor);
  }

  it('loads older messages for a member who has scrolled to the top', async () => {
    const messages = buildMessages(13);
    await openThread(messages);
    await scrollToOffset(600);
    await scrollToOffset(0);

    await receiveFirstPage(messages);

    expect(listCursors()).toEqual([null, 'older']);
  });

  it('shows a spinner to a member who has scrolled to the top', async () => {
    await openThread(buildMessages(13));
    await scrollToOffset(600);

    await scrollToOffset(0);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads no second page when the cached messages fit on the screen', async () => {
    const messages = buildMessages(13);
    await openThread(messages.slice(-1));

    await receiveFirstPage(messages);

    expect(listCursors()).toEqual([null]);
  });
});
