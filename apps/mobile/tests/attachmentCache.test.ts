import { MAX_CACHE_BYTES } from '../src/sync/attachmentCache';
import {
  buildAttachment,
  buildConversation,
  buildMembership,
  buildMessage,
  ORG_ID,
} from './support/builders';
import {
  advanceTime,
  createDeferred,
  createSignedInEnvironment,
  CREDENTIALS,
  type Environment,
  getSession,
} from './support/environment';
import { HttpFailure } from './support/FakeServer';

let environment: Environment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
});

function buildMediaMessage(fields = {}) {
  return buildMessage({ kind: 'image', attachment: buildAttachment(fields) });
}

function loadFile(message) {
  return getSession(environment).attachments.loadFile(message);
}

async function listFileNames() {
  return (await environment.device.files.downloads.listFiles()).map(file => file.name);
}

function confirmDiscard() {
  return Promise.resolve(true);
}

async function failRequests(status: number, body = {}) {
  environment.server.failure = new HttpFailure(status, body);
  await getSession(environment).events.catchUp();
  await advanceTime(0);
}

it('downloads with the session token and the organization', async () => {
  await loadFile(buildMediaMessage({ id: 'photo' }));

  expect(environment.server.fetchFile).toHaveBeenCalledWith(
    'https://inbox.example.com/attachments/photo',
    expect.objectContaining({
      headers: { Authorization: `Bearer ${CREDENTIALS.token}`, 'X-Organization-Id': ORG_ID },
    })
  );
});

it('downloads a file once', async () => {
  const message = buildMediaMessage();

  await Promise.all([loadFile(message), loadFile(message)]);
  await loadFile(message);

  expect(environment.server.fetchFile).toHaveBeenCalledTimes(1);
});

it('downloads again a file that the system purged', async () => {
  const message = buildMediaMessage();
  await loadFile(message);
  await environment.device.files.downloads.clear();

  await loadFile(message);

  expect(await listFileNames()).toHaveLength(1);
});

it.each([
  [{ mime: 'audio/mp4' }, 'm4a'],
  [{ mime: 'application/msword', filename: 'Order 1.doc' }, 'doc'],
  [{ mime: 'text/plain', filename: 'a./../b' }, 'bin'],
])('gives %j the extension %s', async (fields, expectedExtension) => {
  const message = buildMediaMessage(fields);

  await loadFile(message);

  expect(await listFileNames()).toEqual([`conversation.${message.id}.${expectedExtension}`]);
});

it('evicts the least recently used file', async () => {
  const [firstMessage, secondMessage, thirdMessage] = Array.from({ length: 3 }, () =>
    buildMediaMessage({ size_bytes: MAX_CACHE_BYTES / 2 })
  );

  for (const message of [firstMessage, secondMessage, firstMessage, thirdMessage]) {
    await loadFile(message);
  }

  expect(await listFileNames()).toEqual([
    expect.stringContaining(firstMessage.id),
    expect.stringContaining(thirdMessage.id),
  ]);
});

it.each([
  ['its message is deleted', message => environment.server.deleteRow('messages', message)],
  [
    'its message loses the attachment',
    message => environment.server.saveRow('messages', { ...message, attachment: null }),
  ],
  [
    'its conversation is deleted',
    () => environment.server.deleteRow('conversations', buildConversation({ id: 'conversation' })),
  ],
  ['the member signs out', () => environment.account.signOut(confirmDiscard)],
  [
    'the member switches organization',
    () => environment.account.switchOrganization(buildMembership({ org_id: 'b' }), confirmDiscard),
  ],
  ['the token is revoked', () => failRequests(401)],
  ['the membership is lost', () => failRequests(403, { code: 'membership_required' })],
])('deletes a file when %s', async (_description, applyEvent) => {
  const message = buildMediaMessage();
  await loadFile(message);

  await applyEvent(message);

  expect(await listFileNames()).toEqual([]);
});

it('keeps no download that completes during sign-out', async () => {
  const response = createDeferred();
  environment.server.fetchFile.mockReturnValue(response.promise);
  const loadPromise = loadFile(buildMediaMessage());
  await advanceTime(0);

  const signOutPromise = environment.account.signOut(confirmDiscard);
  await advanceTime(0);
  response.resolve(new Response('file'));
  await Promise.all([loadPromise, signOutPromise]);

  expect(await listFileNames()).toEqual([]);
});
