import { createFakeDevice } from '../../../../dev/fakes/device';
import { bindTransportToNetwork } from '../../../../dev/fakes/transport';
import { createPushService } from '../../src/push/pushService';
import { createAccount } from '../../src/session/account';
import { buildMembership } from './builders';
import { FakeServer } from './FakeServer';

export const CREDENTIALS = { token: 'secret-token', user_id: 'user-ana', email: 'ana@example.com' };

/** A signed-out device, and a server on which the user has one membership with `role`. */
export function createEnvironment(role = 'agent') {
  const server = new FakeServer();
  const member = server.saveRow('members', buildMembership({ role }));
  server.setRoute('GET /me/memberships', () => ({
    results: server.listRows('members').filter(row => row.user_id === CREDENTIALS.user_id),
  }));
  return startProcess({ server, member, device: createFakeDevice({}, server.fetchFile) });
}

export type Environment = ReturnType<typeof createEnvironment>;

export async function createSignedInEnvironment(role = 'agent') {
  const environment = createEnvironment(role);
  await environment.account.signIn(CREDENTIALS);
  await advanceTime(0);
  return environment;
}

/** Starts the app's process again from a copy of the disk, as after the system kills it. */
export async function restartProcess(environment: Environment) {
  const device = createFakeDevice({ ...environment.device.disk }, environment.server.fetchFile);
  await getSession(environment)?.close();
  const restarted = startProcess({ ...environment, device });
  await advanceTime(0);
  return restarted;
}

export function getSession({ account }: Environment) {
  return account.store.getState().session;
}

/** Runs the timers and promises that are due within `durationMs`. */
export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}

export function startProcess({ server, member, device }) {
  const account = createAccount({
    device,
    transport: bindTransportToNetwork(server, device.network),
    allowsHttp: false,
    defaultServerUrl: 'https://inbox.example.com',
  });
  const push = createPushService(account, device);
  return { server: server as FakeServer, member, device, account, push };
}
