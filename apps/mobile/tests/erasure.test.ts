import { buildNoteKey, updateComposer } from '../src/state/composers';
import { mergeRows } from '../src/state/store';
import { buildAttachment, buildConversation, buildDraft, buildMessage } from './support/builders';
import { buildCustomer, buildLead, buildNote, buildTask } from './support/customerRecords';
import { advanceTime, createSignedInEnvironment, getSession } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { emitNotification, listDisplayedNotifications } from './support/notifications';

const PERSONAL_DATA = 'Zelmira';

let environment, session, customer, conversation, task;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  session = getSession(environment);
  const { server } = environment;
  customer = server.saveRow('customers', buildCustomer({ name: PERSONAL_DATA }));
  const customerFields = { customer_id: customer.id, customer_name: PERSONAL_DATA };
  conversation = server.saveRow('conversations', buildConversation(customerFields));
  task = server.saveRow('tasks', buildTask(customerFields));
  server.saveRow('leads', buildLead(customerFields));
  server.saveRow('notes', buildNote({ customer_id: customer.id, body: PERSONAL_DATA }));
  server.saveRow(
    'messages',
    buildMessage({ conversation_id: conversation.id, body: PERSONAL_DATA })
  );
  server.saveRow('drafts', buildDraft({ conversation_id: conversation.id, body: PERSONAL_DATA }));

  server.setRoute('POST /messages', () => Promise.reject(new HttpFailure(429)));
  await session.outbox.enqueueMessage({ conversationId: conversation.id, body: PERSONAL_DATA });
  updateComposer(session.store, conversation.id, { text: PERSONAL_DATA });
  updateComposer(session.store, buildNoteKey(conversation.id), { text: PERSONAL_DATA });
  await emitNotification(environment, { conversation_id: conversation.id });
  await emitNotification(environment, { subject_id: task.id, conversation_id: null });
  await advanceTime(1000);
});

async function eraseCustomer() {
  environment.server.deleteRow('customers', customer);
  environment.server.deleteRow('conversations', conversation);
  environment.server.deleteRow('tasks', task);
  await advanceTime(1000);
}

async function eraseCustomerAndExpireEvents() {
  const { server } = environment;
  server.sockets.clear();
  await eraseCustomer();
  server.setRoute('GET /events', ({ params }) =>
    params.after
      ? Promise.reject(new HttpFailure(410, { code: 'events_expired' }))
      : { results: [], next: null, latest_sequence: 100 }
  );
  await session.events.catchUp();
  await advanceTime(1000);
}

function serializeState() {
  return JSON.stringify(session.store.getState(), (_, value) =>
    value instanceof Map ? [...value] : value
  );
}

describe.each([
  ['a live erasure', eraseCustomer],
  ['an erasure whose events have expired', eraseCustomerAndExpireEvents],
])('%s', (_, runErasure) => {
  it('leaves nothing in the store', async () => {
    await runErasure();

    expect(serializeState()).not.toContain(PERSONAL_DATA);
  });

  it('leaves nothing on disk', async () => {
    expect(JSON.stringify(environment.device.disk)).toContain(PERSONAL_DATA);

    await runErasure();

    expect(JSON.stringify(environment.device.disk)).not.toContain(PERSONAL_DATA);
  });

  it('removes notifications', async () => {
    expect(listDisplayedNotifications(environment)).toHaveLength(2);

    await runErasure();

    expect(listDisplayedNotifications(environment)).toEqual([]);
  });

  it('deletes downloaded files', async () => {
    const fields = { conversation_id: conversation.id, attachment: buildAttachment() };
    await session.attachments.loadFile(buildMessage(fields));

    await runErasure();

    expect(await environment.device.files.downloads.listFiles()).toEqual([]);
  });

  it('keeps the unsent input of another conversation', async () => {
    const { id } = environment.server.saveRow('conversations', buildConversation());
    updateComposer(session.store, id, { text: 'Typed' });
    updateComposer(session.store, buildNoteKey(id), { text: 'Note' });
    await session.outbox.enqueueMessage({ conversationId: id, body: 'Queued' });

    await runErasure();

    expect(session.store.getState()).toMatchObject({
      composers: { [id]: { text: 'Typed' }, [buildNoteKey(id)]: { text: 'Note' } },
      outbox: [{ body: 'Queued' }],
    });
  });
});

it('ignores a late response that holds an erased message', async () => {
  await eraseCustomer();

  mergeRows(session.store, 'messages', [
    buildMessage({ conversation_id: conversation.id, body: PERSONAL_DATA }),
  ]);

  expect(serializeState()).not.toContain(PERSONAL_DATA);
});
