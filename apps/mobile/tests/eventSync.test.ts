import { selectIsOffline } from '../src/state/store';
import { selectTable } from '../src/state/tables';
import { buildConversation, buildMessage } from './support/builders';
import { buildLead } from './support/customerRecords';
import { advanceTime, createSignedInEnvironment, getSession } from './support/environment';
import { HttpFailure } from './support/FakeServer';

let environment, server, device;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  ({ server, device } = environment);
});

function listStoredRows(resource) {
  return [...selectTable(getSession(environment).store.getState(), resource).values()];
}

function saveRowWithoutEmitting(resource, row) {
  const sockets = [...server.sockets];
  server.sockets.clear();
  server.saveRow(resource, row);
  sockets.forEach(socket => server.sockets.add(socket));
}

it('applies every change once after a disconnection of 300 events', async () => {
  const conversation = server.saveRow('conversations', buildConversation());
  device.network.setHasNetwork(false);
  for (let index = 0; index < 300; index++) {
    server.saveRow('messages', buildMessage());
  }
  server.saveRow('conversations', { ...conversation, mode: 'human', status: 'closed' });

  device.network.setHasNetwork(true);
  await advanceTime(0);

  expect(listStoredRows('messages')).toEqual(server.listRows('messages'));
  expect(listStoredRows('conversations')).toEqual(server.listRows('conversations'));
});

it('catches up when a live event reveals a gap', async () => {
  saveRowWithoutEmitting('messages', buildMessage());

  server.saveRow('messages', buildMessage());
  await advanceTime(0);

  expect(listStoredRows('messages')).toHaveLength(2);
});

it('catches up on return to the foreground', async () => {
  device.lifecycle.setState('background');
  saveRowWithoutEmitting('messages', buildMessage());

  device.lifecycle.setState('active');
  await advanceTime(0);

  expect(listStoredRows('messages')).toHaveLength(1);
});

it('discards its rows when its events have expired', async () => {
  server.saveRow('conversations', buildConversation());
  server.setRoute('GET /events', ({ params }) => {
    if (params.after !== null) {
      throw new HttpFailure(410, { code: 'events_expired' });
    }
    return { results: [], next: null, latest_sequence: 9000 };
  });

  await getSession(environment).events.catchUp();

  expect(listStoredRows('conversations')).toEqual([]);
});

it('is offline from a 5xx until the server recovers', async () => {
  const { events, store } = getSession(environment);
  server.failure = new HttpFailure(502);
  await events.catchUp();
  expect(selectIsOffline(store.getState())).toBe(true);

  server.failure = null;
  await advanceTime(30_000);

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('invalidates only the ranges of lead lists after an import', async () => {
  const { store, events } = getSession(environment);
  const range = { nextCursor: null, boundaryKey: null };
  store.setState({ listRanges: { 'leads/new': range, 'tasks/open': range } });
  const row = buildLead();
  const sequence = store.getState().sequence + 1;

  events.applyLiveEvent({
    type: 'lead:imported',
    resource: 'leads',
    row_id: row.id,
    row,
    sequence,
  });

  expect(store.getState().listRanges).toEqual({ 'tasks/open': range });
});
