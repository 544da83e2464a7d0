import { selectComposer, updateComposer } from '../src/state/composers';
import { buildColleague, buildConversation, buildMembership } from './support/builders';
import {
  advanceTime,
  createSignedInEnvironment,
  CREDENTIALS,
  getSession,
  restartProcess,
} from './support/environment';
import { HttpFailure } from './support/FakeServer';

const TEXT = 'Half a reply';

let environment, conversation;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  conversation = environment.server.saveRow('conversations', buildConversation());
  updateComposer(getSession(environment).store, conversation.id, { text: TEXT });
  await advanceTime(0);
});

function getComposerText() {
  return selectComposer(getSession(environment).store.getState(), conversation.id).text;
}

function serializeDisk() {
  return JSON.stringify(environment.device.disk);
}

async function failNextRequest(failure: HttpFailure) {
  environment.server.failure = failure;
  await getSession(environment).events.catchUp();
  await advanceTime(0);
  environment.server.failure = null;
}

async function signIn(credentials = CREDENTIALS) {
  await environment.account.signIn(credentials);
  await advanceTime(0);
}

it('restores typed text after a restart', async () => {
  environment = await restartProcess(environment);

  expect(getComposerText()).toBe(TEXT);
});

it('deletes typed text on a confirmed sign-out', async () => {
  await environment.account.signOut(() => Promise.resolve(true));

  expect(serializeDisk()).not.toContain(TEXT);
});

it('deletes typed text when the membership is lost', async () => {
  await failNextRequest(new HttpFailure(403, { code: 'membership_required' }));

  expect(serializeDisk()).not.toContain(TEXT);
});

describe('after a 401', () => {
  beforeEach(() => failNextRequest(new HttpFailure(401)));

  it('restores typed text when the same user signs in', async () => {
    await signIn();

    expect(getComposerText()).toBe(TEXT);
  });

  it('opens the organization of the typed text for a user who has several', async () => {
    environment.server.saveRow('members', buildMembership({ org_id: 'org-b' }));

    await signIn();

    expect(getSession(environment).membership.id).toBe(environment.member.id);
  });

  it('deletes typed text when another user signs in', async () => {
    const colleague = buildColleague();
    environment.server.setRoute('GET /me/memberships', () => ({ results: [colleague] }));

    await signIn({ ...CREDENTIALS, user_id: colleague.user_id });

    expect(serializeDisk()).not.toContain(TEXT);
  });

  it('deletes typed text whose customer was erased before the next sign-in', async () => {
    environment.server.deleteRow('conversations', conversation);

    await signIn();

    expect(serializeDisk()).not.toContain(TEXT);
  });
});
