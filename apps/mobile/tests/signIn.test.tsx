import { screen } from '@testing-library/react-native';

import { buildMembership } from './support/builders';
import { createEnvironment, CREDENTIALS } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { fillField, pressButton, pressElement, renderApp } from './support/renderApp';

let server, device;

beforeEach(async () => {
  const environment = createEnvironment();
  ({ server, device } = environment);
  server.setRoute('POST /auth/password', () => CREDENTIALS);
  await renderApp(environment);
});

async function submitPassword() {
  await fillField('Work e-mail', CREDENTIALS.email);
  await pressButton('Use a password');
  await fillField('Password', 'a password');
  await pressButton('Sign in');
}

async function submitServerAddress(address) {
  await pressButton('Change server address');
  await fillField('Server address', address);
  await pressButton('Connect');
}

it('opens the inbox for a member of one organization', async () => {
  await submitPassword();

  expect(screen.getByText('No conversations yet.')).toBeOnTheScreen();
});

it('opens the picker for a member of several organizations', async () => {
  server.saveRow('members', buildMembership({ org_id: 'org-b' }));

  await submitPassword();

  expect(screen.getByText('Choose an organization')).toBeOnTheScreen();
});

it('keeps the token only in the keychain', async () => {
  await submitPassword();

  const keys = Object.keys(device.disk).filter(key => device.disk[key].includes(CREDENTIALS.token));
  expect(keys).toEqual(['keychain:token']);
});

it('shows an inline error for an incorrect password', async () => {
  server.failure = new HttpFailure(401, { code: 'invalid_credentials' });

  await submitPassword();

  expect(screen.getByText('That e-mail and password do not match.')).toBeOnTheScreen();
});

it('shows an inline error for a malformed e-mail address', async () => {
  await fillField('Work e-mail', 'ana');

  await pressButton('E-mail me a code');

  expect(screen.getByText(/Enter your e-mail address/)).toBeOnTheScreen();
});

it('reveals the password on request', async () => {
  await pressButton('Use a password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('uses a new server address once a Baton server answers there', async () => {
  server.setRoute('GET /health', () => ({ database: true, redis: true }));

  await submitServerAddress('Baton.Example.org/');

  expect(screen.getByText('baton.example.org')).toBeOnTheScreen();
});

it('refuses an address where no Baton server answers', async () => {
  server.setRoute('GET /health', () => '<html></html>');

  await submitServerAddress('example.org');

  expect(screen.getByText('No Baton server answered at this address.')).toBeOnTheScreen();
});

it('deletes the account data at sign-out although the server is unreachable', async () => {
  await submitPassword();
  server.failure = new HttpFailure(null);

  await pressElement(screen.getByText('Settings'));
  await pressButton('Sign out');

  // The system owns the push token, and preferences belong to the device.
  const appKeys = Object.keys(device.disk).filter(key => !key.startsWith('system:'));
  expect(appKeys).toEqual(['settings:preferences']);
});
