import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/device';
import { navigationRef } from '../src/routes/routes';
import { buildConversation, buildMembership, buildMessage, ORG_ID } from './support/builders';
import { createSignedInEnvironment, getSession, startProcess } from './support/environment';
import { emitNotification, listDisplayedNotifications } from './support/notifications';
import { applyChange, fillField, pressButton, renderApp, renderThread } from './support/renderApp';

const TEXT_IN_B = 'Is the bike ready?';
const UNSENT_TITLE = '1 message has not been sent';

let environment;
let membershipInB;
let targetInB;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  const { account, server } = environment;
  membershipInB = server.saveRow('members', buildMembership({ org_id: 'org-b' }));
  const { id } = server.saveRow('conversations', buildConversation({ org_id: 'org-b' }));
  server.saveRow(
    'messages',
    buildMessage({ org_id: 'org-b', conversation_id: id, body: TEXT_IN_B })
  );
  targetInB = { orgId: 'org-b', conversationId: id };
  await account.refreshMemberships();
});

function getActiveOrgId() {
  return getSession(environment)?.membership.org_id;
}

function tapNotification(target) {
  return applyChange(() => environment.device.push.tapNotification(target));
}

async function launchByTap(target, { hasNetwork }) {
  screen.unmount();
  const device = createFakeDevice({ ...environment.device.disk });
  await getSession(environment).close();
  device.network.setHasNetwork(hasNetwork);
  device.push.tapNotification(target);
  environment = startProcess({ ...environment, device });
  await renderApp(environment);
}

function unlockApp() {
  const prompt = environment.device.biometrics.openPrompt.getState();
  return applyChange(() => prompt.submitResult('success'));
}

function listSentMessages() {
  const requests = environment.server.listRequests('POST /messages');
  return requests.map(({ orgId, body }) => [orgId, body.body]);
}

describe('with the lock on', () => {
  beforeEach(async () => {
    environment.account.lock.recordVerification();
    await environment.account.preferences.updateValues({ isLockEnabled: true });
    await renderApp(environment);
    await applyChange(() => environment.device.lifecycle.setState('background'));
    environment.device.clock.shiftTime({ minutes: 2 });
  });

  describe.each([
    ['the background', () => tapNotification(targetInB)],
    ['a closed app', () => launchByTap(targetInB, { hasNetwork: true })],
  ])('a tap from %s', (_name, performTap) => {
    it('does not switch organization before the unlock', async () => {
      await performTap();

      expect(screen.getByText('Baton is locked')).toBeOnTheScreen();
      expect(getActiveOrgId()).toBe(ORG_ID);
    });

    it('switches organization and opens the thread after the unlock', async () => {
      await performTap();

      await unlockApp();

      expect(await screen.findByText(TEXT_IN_B)).toBeOnTheScreen();
      expect(getActiveOrgId()).toBe('org-b');
    });
  });
});

describe('with a message queued offline', () => {
  beforeEach(async () => {
    await renderThread(environment, { mode: 'human', assignee_id: environment.member.id });
    await applyChange(() => environment.device.network.setHasNetwork(false));
    await fillField('Message', 'Hola');
    await pressButton('Send');
  });

  it('sends it once in its organization when a tap launches the app online', async () => {
    await launchByTap(targetInB, { hasNetwork: true });

    await screen.findByText(TEXT_IN_B);
    expect(listSentMessages()).toEqual([[ORG_ID, 'Hola']]);
  });

  describe.each([
    ['the foreground', () => tapNotification(targetInB)],
    ['a closed app', () => launchByTap(targetInB, { hasNetwork: false })],
  ])('an offline tap from %s', (_name, performTap) => {
    beforeEach(async () => {
      await performTap();
      await screen.findByText(UNSENT_TITLE);
    });

    it('keeps the message if the member stays', async () => {
      await pressButton('Stay');
      await applyChange(() => environment.device.network.setHasNetwork(true));

      expect(getActiveOrgId()).toBe(ORG_ID);
      expect(listSentMessages()).toEqual([[ORG_ID, 'Hola']]);
    });

    it('discards the message if the member agrees', async () => {
      await pressButton('Discard and switch');
      await applyChange(() => environment.device.network.setHasNetwork(true));

      expect(await screen.findByText(TEXT_IN_B)).toBeOnTheScreen();
      expect(listSentMessages()).toEqual([]);
    });
  });
});

it('opens nothing for an organization that the user has left', async () => {
  await renderApp(environment);
  environment.server.deleteRow('members', membershipInB);

  await tapNotification(targetInB);

  expect(screen.getByText('You no longer have access to that organization.')).toBeOnTheScreen();
  expect(getActiveOrgId()).toBe(ORG_ID);
  expect(navigationRef.getCurrentRoute().name).not.toBe('Thread');
});

it('discards a tap while nobody is signed in', async () => {
  await environment.account.signOut(() => Promise.resolve(true));
  await renderApp(environment);

  await tapNotification(targetInB);

  expect(environment.push.store.getState().pendingTap).toBeNull();
});

it('opens the Tasks tab for a task', async () => {
  await renderThread(environment);

  await tapNotification({ orgId: ORG_ID, conversationId: null });

  expect(navigationRef.getCurrentRoute().name).toBe('Tasks');
});

describe('with a thread open', () => {
  let conversationId;

  beforeEach(async () => {
    conversationId = (await renderThread(environment)).id;
  });

  it('shows a message that arrived while the socket was suspended', async () => {
    const { device, server } = environment;
    await applyChange(() => device.lifecycle.setState('background'));
    server.sockets.clear();
    server.saveRow('messages', buildMessage({ conversation_id: conversationId, body: 'Hello?' }));

    await tapNotification({ orgId: ORG_ID, conversationId });

    expect(screen.getByText('Hello?')).toBeOnTheScreen();
  });

  it("removes only that thread's notification on return from the background", async () => {
    await applyChange(() => environment.device.lifecycle.setState('background'));
    await emitNotification(environment, { conversation_id: conversationId });
    await emitNotification(environment, { conversation_id: 'other' });
    expect(listDisplayedNotifications(environment)).toHaveLength(2);

    await applyChange(() => environment.device.lifecycle.setState('active'));

    expect(listDisplayedNotifications(environment)).toMatchObject([{ id: 'other' }]);
  });

  it('shows no notification for that thread', async () => {
    await emitNotification(environment, { conversation_id: conversationId });

    expect(listDisplayedNotifications(environment)).toEqual([]);
  });
});
