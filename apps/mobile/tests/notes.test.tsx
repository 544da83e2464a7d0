import { screen } from '@testing-library/react-native';

import { buildMessage } from './support/builders';
import { buildNote } from './support/customerRecords';
import { createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  applyChange,
  fillField,
  pressButton,
  renderCustomerThread,
  selectTab,
} from './support/renderApp';

const NOTE_BODY = 'floor price 740';

let server, member, conversation;

async function openThread(mode = 'human', role = 'agent') {
  const environment = await createSignedInEnvironment(role);
  ({ server, member } = environment);
  server.setRoute('POST /notes', ({ body }) =>
    server.saveRow('notes', buildNote({ ...body, author_id: member.id }))
  );
  ({ conversation } = await renderCustomerThread(environment, {}, { mode }));
}

async function receiveNote(fields = {}) {
  const note = buildNote({ conversation_id: conversation.id, ...fields });
  await applyChange(() => server.saveRow('notes', note));
  return note;
}

async function typeNote(text = NOTE_BODY) {
  await openThread();
  await selectTab('Note');
  await fillField('Internal note', text);
}

function countClientIds() {
  return new Set(server.listRequests('POST /notes').map(({ body }) => body.client_id)).size;
}

async function openNoteForm() {
  await pressButton('More actions');
  await pressButton('Add note');
}

it.each(['training', 'automation', 'human'])('adds a note from the menu in %s mode', async mode => {
  await openThread(mode);

  await openNoteForm();
  await fillField('Internal note', NOTE_BODY);
  await pressButton('Save');

  expect(screen.getByText('Internal note · Ana')).toBeOnTheScreen();
});

it('saves a note from the composer without sending a message', async () => {
  await typeNote();

  await pressButton('Save note');

  expect(server.listRows('notes')).toMatchObject([{ body: NOTE_BODY }]);
  expect(server.listRequests('POST /messages')).toEqual([]);
});

it("keeps a note's text out of the reply field", async () => {
  await typeNote();

  await selectTab('Reply');

  expect(screen.queryByDisplayValue(NOTE_BODY)).toBeNull();
});

it('keeps the text of a note that fails to save', async () => {
  await typeNote();
  server.failure = new HttpFailure(null);

  await pressButton('Save note');

  expect(screen.getByLabelText('Internal note')).toHaveDisplayValue(NOTE_BODY);
});

it.each([
  ['reuses the client_id of a failed save for the same text', NOTE_BODY, 1],
  ['replaces the client_id of a failed save for edited text', 'floor price 700', 2],
])('%s', async (_name, secondText, expectedCount) => {
  await typeNote();
  server.failure = new HttpFailure(null);
  await pressButton('Save note');
  server.failure = null;

  await fillField('Internal note', secondText);
  await pressButton('Save note');

  expect(server.listRows('notes')).toMatchObject([{ client_id: expect.any(String) }]);
  expect(countClientIds()).toBe(expectedCount);
});

it('gives a second note with the same text its own client_id', async () => {
  await typeNote();
  await pressButton('Save note');

  await fillField('Internal note', NOTE_BODY);
  await pressButton('Save note');

  expect(countClientIds()).toBe(2);
});

it('continues a half-written note after a colleague closes the conversation', async () => {
  await typeNote();
  await applyChange(() => server.saveRow('conversations', { ...conversation, status: 'closed' }));

  await openNoteForm();

  expect(screen.getByLabelText('Internal note')).toHaveDisplayValue(NOTE_BODY);
});

it("clears the thread's note field once the form saves its text", async () => {
  await typeNote();
  await openNoteForm();

  await pressButton('Save');

  expect(screen.queryByDisplayValue(NOTE_BODY)).toBeNull();
});

it('refuses a note of 2,001 characters', async () => {
  await typeNote('x'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
});

it('renders a note between the messages around it', async () => {
  await openThread();

  await receiveNote();
  await applyChange(() =>
    server.saveRow('messages', buildMessage({ conversation_id: conversation.id, body: 'Hello?' }))
  );

  expect(screen.getAllByText(/Saturday|floor|Hello/)).toEqual(
    [/Saturday/, /floor/, /Hello/].map(text => screen.getByText(text))
  );
});

it("deletes the agent's own note only after confirmation", async () => {
  await openThread();
  const route = `DELETE /notes/${(await receiveNote({ author_id: member.id })).id}`;
  server.setRoute(route, () => null);

  await pressButton('Delete note');
  expect(server.listRequests(route)).toHaveLength(0);
  await pressButton('Delete');

  expect(server.listRequests(route)).toHaveLength(1);
  expect(screen.queryByText(NOTE_BODY)).toBeNull();
});

it.each([
  ['agent', 0],
  ['supervisor', 1],
])("offers the role %s %i delete buttons on a colleague's note", async (role, expectedCount) => {
  await openThread('human', role);

  await receiveNote();

  expect(screen.queryAllByRole('button', { name: 'Delete note' })).toHaveLength(expectedCount);
});
