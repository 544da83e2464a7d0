import { selectTable } from '../src/state/tables';
import { buildConversation, buildMessage } from './support/builders';
import {
  advanceTime,
  createSignedInEnvironment,
  CREDENTIALS,
  getSession,
  restartProcess,
  startProcess,
} from './support/environment';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const SERVER_URL = 'https://baton.example.org';
// 16 KB in UTF-8: the largest body that the server stores.
const LARGEST_BODY = '🌻'.repeat(4096);

let environment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  await environment.account.preferences.updateValues({ serverUrl: SERVER_URL });
  environment = await restartProcess(environment);
  for (const messageCount of [200, 50, 50, 50]) {
    saveThread(messageCount);
  }
  await advanceTime(2000);
  environment.device.network.setHasNetwork(false);
  await getSession(environment).outbox.enqueueMessage({ conversationId: 'any', body: 'Hola' });
});

function saveThread(messageCount: number) {
  const { server } = environment;
  const { id } = server.saveRow('conversations', buildConversation());
  for (let index = 0; index < messageCount; index++) {
    server.saveRow('messages', buildMessage({ conversation_id: id, body: LARGEST_BODY }));
  }
}

function listCacheKeys() {
  return Object.keys(environment.device.disk).filter(key => key.startsWith('cache:'));
}

function listValueSizes() {
  return listCacheKeys().map(key => Buffer.byteLength(environment.device.disk[key]));
}

function expectAccountAndOutbox(restarted) {
  expect(restarted.account.store.getState().credentials).toEqual(CREDENTIALS);
  expect(restarted.account.preferences.store.getState().serverUrl).toBe(SERVER_URL);
  expect(getSession(restarted).store.getState().outbox).toMatchObject([{ body: 'Hola' }]);
}

it("keeps each value below Android's limit", () => {
  expect(Math.max(...listValueSizes())).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('starts offline from more than 3 MB of cached messages', async () => {
  expect(listValueSizes().reduce((total, size) => total + size)).toBeGreaterThan(3 * 1024 * 1024);

  const restarted = await restartProcess(environment);

  expectAccountAndOutbox(restarted);
  expect(selectTable(getSession(restarted).store.getState(), 'messages').size).toBeGreaterThan(200);
});

it.each([
  ['a truncated thread', 'thread/', '[{"resource":"mess'],
  ['a thread of the wrong shape', 'thread/', '[null]'],
  ['a truncated header', 'header', '{"ver'],
  ['a header of the wrong shape', 'header', 'null'],
])('discards only the cache when it has %s', async (_name, keyPrefix, value) => {
  const key = listCacheKeys().find(name => name.startsWith(`cache:${keyPrefix}`));
  environment.device.disk[key] = value;

  const restarted = await restartProcess(environment);

  expectAccountAndOutbox(restarted);
  expect(getSession(restarted).store.getState().tables).toEqual({});
});

it('starts when the cache database cannot be opened', async () => {
  await getSession(environment).close();
  const { cache } = environment.device.storage;
  for (const methodName of Object.keys(cache)) {
    cache[methodName] = () => Promise.reject(new Error('SQLITE_CORRUPT'));
  }

  const restarted = startProcess(environment);
  await advanceTime(0);

  expectAccountAndOutbox(restarted);
});
