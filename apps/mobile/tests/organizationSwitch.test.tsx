import { screen } from '@testing-library/react-native';

import { updateComposer } from '../src/state/composers';
import { buildConversation, buildMembership } from './support/builders';
import {
  createDeferred,
  createSignedInEnvironment,
  getSession,
  restartProcess,
} from './support/environment';
import { applyChange, pressButton, renderApp, selectOption } from './support/renderApp';

const rowOfA = buildConversation({ customer_name: 'Customer of A' });
const rowOfB = buildConversation({ customer_name: 'Customer of B', org_id: 'org-b' });

let environment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  environment.server.saveRow(
    'members',
    buildMembership({ org_id: 'org-b', org_name: 'Norte Bikes' })
  );
  environment.server.saveRow('conversations', rowOfB);
});

async function switchToOrganizationB() {
  await pressButton(/Switch organization/);
  await selectOption(/Norte Bikes/);
}

it('stays in the new organization after a restart', async () => {
  await renderApp(environment);
  await switchToOrganizationB();
  screen.unmount();

  await renderApp(await restartProcess(environment));

  expect(screen.getByText('Customer of B')).toBeOnTheScreen();
});

it("deletes the previous organization's cache", async () => {
  environment.server.saveRow('conversations', rowOfA);
  await renderApp(environment);
  await applyChange(() => undefined, 2000);
  expect(JSON.stringify(environment.device.disk)).toContain('Customer of A');

  await switchToOrganizationB();

  expect(JSON.stringify(environment.device.disk)).not.toContain('Customer of A');
});

it('discards a slow response for the previous organization', async () => {
  const slowResponse = createDeferred();
  environment.server.setRoute('GET /conversations', ({ orgId }) =>
    orgId === 'org-b' ? { results: [rowOfB], next: null } : slowResponse.promise
  );
  await renderApp(environment);
  await switchToOrganizationB();

  await applyChange(() => slowResponse.resolve({ results: [rowOfA], next: null }), 2000);

  expect(screen.queryByText('Customer of A')).toBeNull();
  expect(JSON.stringify(environment.device.disk)).not.toContain('Customer of A');
});

it('asks before it discards typed text', async () => {
  updateComposer(getSession(environment).store, rowOfA.id, { text: 'Half a reply' });
  await renderApp(environment);

  await switchToOrganizationB();

  expect(screen.getByText('1 message has not been sent')).toBeOnTheScreen();
});

it('switches although the cache database is corrupt', async () => {
  await renderApp(environment);
  environment.device.storage.cache.clear = () => Promise.reject(new Error('SQLITE_CORRUPT'));

  await switchToOrganizationB();

  expect(screen.getByText('Customer of B')).toBeOnTheScreen();
});
