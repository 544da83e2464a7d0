import { buildConversation, buildMembership, ORG_ID } from './support/builders';
import {
  advanceTime,
  createDeferred,
  createEnvironment,
  createSignedInEnvironment,
  CREDENTIALS,
  getSession,
} from './support/environment';
import { HttpFailure } from './support/FakeServer';
import {
  emitNotification,
  findNotificationSocket,
  listDisplayedNotifications,
} from './support/notifications';

function confirmDiscard() {
  return Promise.resolve(true);
}

async function switchToNewOrganization({ account, server }) {
  const membership = server.saveRow('members', buildMembership({ org_id: 'org-b' }));
  await account.switchOrganization(membership, confirmDiscard);
  await advanceTime(0);
}

async function failRequests(environment, failure) {
  environment.server.failure = failure;
  await getSession(environment).events.catchUp();
}

describe('registration', () => {
  it('sends the device token to the server after sign-in', async () => {
    const { server, device } = await createSignedInEnvironment();

    expect(server.listRequests('POST /device-tokens').map(request => request.body)).toEqual([
      { token: device.push.registeredToken.getState(), platform: 'ios', language: 'en' },
    ]);
  });

  it('retries after a server failure', async () => {
    const { account, server } = createEnvironment();
    server.setRoute('POST /device-tokens', () => Promise.reject(new HttpFailure(503)));
    await account.signIn(CREDENTIALS);
    await advanceTime(0);
    const attemptCount = server.listRequests('POST /device-tokens').length;

    await advanceTime(30_000);

    expect(server.listRequests('POST /device-tokens').length).toBeGreaterThan(attemptCount);
  });

  it('names the new organization after a switch', async () => {
    const environment = await createSignedInEnvironment();

    await switchToNewOrganization(environment);

    expect(environment.server.listRequests('POST /device-tokens').at(-1).orgId).toBe('org-b');
  });

  it('ignores a device token that arrives after sign-out', async () => {
    const { account, device } = createEnvironment();
    const token = createDeferred();
    device.push.requestToken = () => token.promise;
    await account.signIn(CREDENTIALS);
    await advanceTime(0);

    await account.signOut(confirmDiscard);
    token.resolve('late-token');
    await advanceTime(0);

    expect(device.push.registeredToken.getState()).toBeNull();
  });

  it('asks for permission only at the first sign-in', async () => {
    const { account, device } = createEnvironment();
    const requestPermission = jest.spyOn(device.push, 'requestPermission');

    await account.signIn(CREDENTIALS);
    await account.signOut(confirmDiscard);
    await account.signIn(CREDENTIALS);
    await advanceTime(0);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('content', () => {
  it.each([
    [{}, 'Lucía Fernández', 'Is it in stock?'],
    [{ text: '' }, 'Lucía Fernández', 'New message'],
    [{ text: 'Size *M*' }, 'Lucía Fernández', 'Size M'],
    [{ text: 'Size *M*', channel_kind: 'web' }, 'Lucía Fernández', 'Size *M*'],
    [{ customer_name: '' }, 'Visitor', 'Is it in stock?'],
    [{ kind: 'draft' }, 'Lucía Fernández', 'Draft ready for review: Is it in stock?'],
    [
      { kind: 'task_due', customer_name: null, text: 'Call' },
      'Casa Verde Plants',
      'Task due: Call',
    ],
  ])('formats the notification %j', async (fields, title, body) => {
    const environment = await createSignedInEnvironment();

    await emitNotification(environment, fields);

    expect(listDisplayedNotifications(environment)).toMatchObject([{ title, body }]);
  });

  it('has no customer name or text while the lock is on', async () => {
    const environment = await createSignedInEnvironment();
    await environment.account.preferences.updateValues({ isLockEnabled: true });

    await emitNotification(environment);

    expect(listDisplayedNotifications(environment)).toMatchObject([
      { title: 'Casa Verde Plants', body: 'New message' },
    ]);
  });

  it('has no customer name or text for another organization', async () => {
    const environment = await createSignedInEnvironment();

    await emitNotification(environment, { org_id: 'org-b' });

    expect(listDisplayedNotifications(environment)).toMatchObject([
      { title: 'Baton', body: 'New message' },
    ]);
  });

  it('replaces the previous notification of the conversation', async () => {
    const environment = await createSignedInEnvironment();

    await emitNotification(environment, { text: 'First' });
    await emitNotification(environment, { text: 'Second' });

    expect(listDisplayedNotifications(environment)).toMatchObject([{ body: 'Second' }]);
  });
});

it('reconnects with the sequence of the last notification', async () => {
  const environment = await createSignedInEnvironment();
  findNotificationSocket(environment).onEvent('subscribed', { cursors: { [ORG_ID]: 3, b: 9 } });
  await emitNotification(environment, { sequence: 7 });

  environment.device.network.setHasNetwork(false);
  environment.device.network.setHasNetwork(true);

  expect(findNotificationSocket(environment).auth.cursors).toEqual({ [ORG_ID]: 7, b: 9 });
});

it('requests no replay after iOS has suspended the socket', async () => {
  const environment = await createSignedInEnvironment();
  environment.device.lifecycle.setState('background');
  await emitNotification(environment, { sequence: 7 });
  environment.server.sockets.clear();

  environment.device.lifecycle.setState('active');

  expect(findNotificationSocket(environment).auth.cursors).toEqual({});
});

describe.each([
  ['a sign-out', ({ account }) => account.signOut(confirmDiscard)],
  [
    'an offline sign-out',
    ({ account, device, server }) => {
      server.failure = new HttpFailure(null);
      device.network.setHasNetwork(false);
      return account.signOut(confirmDiscard);
    },
  ],
  ['a 401', environment => failRequests(environment, new HttpFailure(401))],
  [
    'a lost membership',
    environment => failRequests(environment, new HttpFailure(403, { code: 'membership_required' })),
  ],
])('after %s', (_name, endAccess) => {
  let environment;

  beforeEach(async () => {
    environment = await createSignedInEnvironment();
    environment.server.saveRow('conversations', buildConversation());
    await emitNotification(environment);
    await advanceTime(10_000);
    await endAccess(environment);
    await advanceTime(0);
    environment.server.failure = null;
    environment.device.network.setHasNetwork(true);
  });

  it('has unregistered the device', () => {
    expect(environment.device.push.registeredToken.getState()).toBeNull();
  });

  it('has closed the notification socket', () => {
    expect(findNotificationSocket(environment)).toBeUndefined();
  });

  it('leaves nothing of the first user for a user of another organization', async () => {
    const { account, device, server } = environment;
    const memberFields = {
      user_id: 'user-bo',
      display_name: 'Bo',
      org_id: 'org-b',
      org_name: 'Norte',
    };
    server.setRoute('GET /me/memberships', () => ({ results: [buildMembership(memberFields)] }));

    await account.signIn({ token: 'other-token', user_id: 'user-bo', email: 'bo@example.com' });
    await advanceTime(10_000);

    expect(listDisplayedNotifications(environment)).toEqual([]);
    expect(JSON.stringify(device.disk)).not.toMatch(/Lucía|user-ana|ana@|org-a|secret-token/);
  });
});

it.each([
  ['an organization switch', switchToNewOrganization],
  [
    'turning the lock on',
    ({ account }) => account.preferences.updateValues({ isLockEnabled: true }),
  ],
  [
    'a subscription without the organization',
    environment => findNotificationSocket(environment).onEvent('subscribed', { cursors: { b: 0 } }),
  ],
])('removes displayed notifications after %s', async (_name, applyCause) => {
  const environment = await createSignedInEnvironment();
  await emitNotification(environment);

  await applyCause(environment);
  await advanceTime(0);

  expect(listDisplayedNotifications(environment)).toEqual([]);
});
