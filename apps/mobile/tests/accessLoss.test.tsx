import { screen } from '@testing-library/react-native';

import { buildColleague } from './support/builders';
import { createSignedInEnvironment, CREDENTIALS } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { applyChange, fillField, pressButton, renderThread } from './support/renderApp';

let account, device, server;

async function sendMessageWithFailure(failure: HttpFailure) {
  const environment = await createSignedInEnvironment();
  ({ account, device, server } = environment);
  await renderThread(environment, { mode: 'human' });
  await fillField('Message', 'Hola');
  await applyChange(() => undefined, 2000);
  expect(JSON.stringify(device.disk)).toContain('Lucía');
  server.failure = failure;
  await pressButton('Send');
  server.failure = null;
}

function countDeliveries() {
  return server.listRows('messages').filter(row => row.body === 'Hola').length;
}

describe('after a 401', () => {
  beforeEach(() => sendMessageWithFailure(new HttpFailure(401)));

  it('returns to Sign-in', () => {
    expect(screen.getByText('Your session ended. Sign in again.')).toBeOnTheScreen();
  });

  it('fills in the e-mail', () => {
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(CREDENTIALS.email);
  });

  it('has deleted the cache and the token', () => {
    expect(JSON.stringify(device.disk)).not.toMatch(/Lucía|secret-token/);
  });

  it('sends the queued message when the same user signs in', async () => {
    await applyChange(() => account.signIn(CREDENTIALS));

    expect(countDeliveries()).toBe(1);
  });

  it('deletes the queued message when another user signs in', async () => {
    const colleague = buildColleague();
    server.setRoute('GET /me/memberships', () => ({ results: [colleague] }));

    await applyChange(() => account.signIn({ ...CREDENTIALS, user_id: colleague.user_id }));

    expect(countDeliveries()).toBe(0);
    expect(JSON.stringify(device.disk)).not.toContain('Hola');
  });
});

describe('after a 403 for a lost membership', () => {
  beforeEach(() => sendMessageWithFailure(new HttpFailure(403, { code: 'membership_required' })));

  it('leaves the organization', () => {
    expect(screen.getByText('Your organization has not invited this account')).toBeOnTheScreen();
  });

  it('has deleted the cache and the outbox', () => {
    expect(JSON.stringify(device.disk)).not.toMatch(/Lucía|Hola/);
  });
});
