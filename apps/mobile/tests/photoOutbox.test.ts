import fc from 'fast-check';

import { SAMPLE_IMAGE } from '../../../dev/fakes/camera';
import { buildAttachment, buildConversation } from './support/builders';
import {
  advanceTime,
  createDeferred,
  createSignedInEnvironment,
  CREDENTIALS,
  type Environment,
  getSession,
  restartProcess,
} from './support/environment';
import { HttpFailure } from './support/FakeServer';

let environment: Environment;

beforeEach(createThreadEnvironment);

async function createThreadEnvironment() {
  environment = await createSignedInEnvironment();
  environment.server.saveRow('conversations', buildConversation({ id: 'thread' }));
}

async function enqueueMessage(body: string, photo = undefined) {
  await getSession(environment).outbox.enqueueMessage({ conversationId: 'thread', body, photo });
  await advanceTime(0);
}

async function enqueuePhoto(body: string) {
  const photo = { fileName: `${body}.jpg`, width: 40, height: 30 };
  await environment.device.files.unsentPhotos.moveFile(SAMPLE_IMAGE.uri, photo.fileName);
  await enqueueMessage(body, photo);
}

async function setHasNetwork(hasNetwork: boolean) {
  environment.device.network.setHasNetwork(hasNetwork);
  await advanceTime(0);
}

function listSentBodies() {
  return environment.server.listRows('messages').map(message => message.body);
}

function listUploads() {
  return environment.server.listRequests('POST /attachments');
}

/** Makes uploads wait until they are aborted, or the returned function is called. */
function suspendUploads() {
  const response = createDeferred();
  environment.server.setRoute('POST /attachments', ({ signal }) =>
    Promise.race([
      response.promise,
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    ])
  );
  return () => response.resolve(buildAttachment());
}

function failNextMessage(failure: HttpFailure, { isStored = false } = {}) {
  const { server } = environment;
  server.setRoute('POST /messages', request => {
    server.setRoute('POST /messages', nextRequest => server.storeMessage(nextRequest));
    if (isStored) {
      server.storeMessage(request);
    }
    throw failure;
  });
}

it('sends a photo that was queued before a restart', async () => {
  await setHasNetwork(false);
  await enqueuePhoto('photo');

  environment = await restartProcess(environment);
  await setHasNetwork(true);

  expect(environment.server.listRows('messages')).toMatchObject([{ kind: 'image' }]);
});

it('delays later text until the photo before it is sent', async () => {
  const finishUploads = suspendUploads();
  await enqueuePhoto('photo');
  await enqueueMessage('text');

  finishUploads();
  await advanceTime(0);

  expect(listSentBodies()).toEqual(['photo', 'text']);
});

it('reuses the upload when only the message request failed', async () => {
  failNextMessage(new HttpFailure(503));

  await enqueuePhoto('photo');
  await advanceTime(5000);

  expect(listSentBodies()).toEqual(['photo']);
  expect(listUploads()).toHaveLength(1);
});

it('uploads again when the server has deleted the earlier upload', async () => {
  failNextMessage(new HttpFailure(503));
  await enqueuePhoto('photo');

  failNextMessage(new HttpFailure(404, { code: 'attachment_not_found' }));
  await advanceTime(5000);

  expect(listSentBodies()).toEqual(['photo']);
  expect(listUploads()).toHaveLength(2);
});

it('aborts an upload only after 15 seconds without progress', async () => {
  suspendUploads();
  await enqueuePhoto('photo');
  const [{ signal, onUploadProgress }] = listUploads();

  await advanceTime(14_000);
  onUploadProgress({ progress: 0.5 });
  await advanceTime(14_000);
  expect(signal.aborted).toBe(false);

  await advanceTime(1000);
  expect(signal.aborted).toBe(true);
});

it('never sends a photo that is discarded during its upload', async () => {
  const finishUploads = suspendUploads();
  await enqueuePhoto('photo');
  const { outbox, store } = getSession(environment);

  await outbox.discardEntry(store.getState().outbox[0].clientId);
  finishUploads();
  await advanceTime(5000);

  expect(listSentBodies()).toEqual([]);
});

it('sends later messages when the file of a photo is missing', async () => {
  await setHasNetwork(false);
  await enqueuePhoto('photo');
  await enqueueMessage('text');
  await environment.device.files.unsentPhotos.clear();

  await setHasNetwork(true);

  expect(listSentBodies()).toEqual(['text']);
});

it('moves a sent photo to the cache without downloading it', async () => {
  await enqueuePhoto('photo');

  expect(await environment.device.files.unsentPhotos.listFiles()).toEqual([]);
  expect(await environment.device.files.downloads.listFiles()).toHaveLength(1);
  expect(environment.server.fetchFile).not.toHaveBeenCalled();
});

it('sends a photo after a 401 once the same user signs in', async () => {
  environment.server.failure = new HttpFailure(401);
  await enqueuePhoto('photo');
  environment.server.failure = null;

  await environment.account.signIn(CREDENTIALS);
  await advanceTime(0);

  expect(listSentBodies()).toEqual(['photo']);
});

it('deletes a queued photo on sign-out', async () => {
  await setHasNetwork(false);
  await enqueuePhoto('photo');

  await environment.account.signOut(() => Promise.resolve(true));

  expect(await environment.device.files.unsentPhotos.listFiles()).toEqual([]);
});

it('sends every photo and text once and in order, whatever fails between them', async () => {
  const faults = [
    () => setHasNetwork(false),
    () => setHasNetwork(true),
    () => (environment.server.failure = new HttpFailure(503)),
    () => (environment.server.failure = null),
    () => failNextMessage(new HttpFailure(null), { isStored: true }),
    async () => (environment = await restartProcess(environment)),
  ];
  const stepArbitrary = fc.record({
    faultIndex: fc.nat(faults.length - 1),
    kind: fc.constantFrom('image', 'text'),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async steps => {
    jest.clearAllTimers();
    await createThreadEnvironment();
    for (const [index, { faultIndex, kind }] of steps.entries()) {
      await faults[faultIndex]();
      await (kind === 'image' ? enqueuePhoto : enqueueMessage)(String(index));
    }

    environment.server.failure = null;
    await setHasNetwork(true);
    await advanceTime(60_000);

    const expected = steps.map(({ kind }, index) => ({ kind, body: String(index) }));
    expect(environment.server.listRows('messages')).toMatchObject(expected);
  });

  await fc.assert(property, { seed: 1 });
});
