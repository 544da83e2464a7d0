import { fireEvent, screen } from '@testing-library/react-native';

import { buildConversation } from './support/builders';
import { createDeferred, createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { applyChange, pressButton, renderApp, selectOption } from './support/renderApp';

let environment, server;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  server = environment.server;
});

function saveConversation(name, fields = {}) {
  return server.saveRow(
    'conversations',
    buildConversation({ customer_name: `Customer ${name}`, assignee_id: 'colleague', ...fields })
  );
}

function listRenderedNames() {
  return screen.queryAllByText(/^Customer /).map(element => element.props.children);
}

it.each([
  ['Mine', member => ({ assignee_id: member.id })],
  ['Unassigned', () => ({ assignee_id: null })],
  ['Pending drafts', () => ({ has_pending_draft: true })],
  ['Needs reply', () => ({ waiting_since: new Date().toISOString() })],
])('shows only matching rows under %s', async (filterName, buildFields) => {
  saveConversation('other');
  saveConversation('matching', buildFields(environment.member));
  await renderApp(environment);

  await selectOption(filterName);

  expect(listRenderedNames()).toEqual(['Customer matching']);
});

it('says that all is done when the last open conversation closes', async () => {
  const conversation = saveConversation('last');
  await renderApp(environment);

  await applyChange(() => server.saveRow('conversations', { ...conversation, status: 'closed' }));

  expect(await screen.findByText('All done')).toBeOnTheScreen();
});

it('offers the closed conversations when none is open', async () => {
  saveConversation('closed', { status: 'closed' });
  await renderApp(environment);

  await pressButton('Show closed');

  expect(listRenderedNames()).toEqual(['Customer closed']);
});

it.each([
  ['Automation', { mode: 'automation' }],
  ['Closed', { status: 'closed' }],
])('filters by %s in the filter sheet', async (optionName, fields) => {
  saveConversation('other');
  saveConversation('matching', fields);
  await renderApp(environment);

  await pressButton('Filter conversations');
  await selectOption(optionName);
  await pressButton('Done');

  expect(listRenderedNames()).toEqual(['Customer matching']);
});

it('removes a row that a colleague closes', async () => {
  const conversation = saveConversation('closing');
  await renderApp(environment);

  await applyChange(() => server.saveRow('conversations', { ...conversation, status: 'closed' }));

  expect(listRenderedNames()).toEqual([]);
});

it.each([
  ['Claim', 'assign'],
  ['Close', 'close'],
])('offers the swipe action %s to a screen reader', async (label, endpoint) => {
  const { id } = saveConversation('waiting', { assignee_id: null });
  await renderApp(environment);
  const row = screen.getByRole('button', { name: /Customer waiting/ });
  const { name: actionName } = row.props.accessibilityActions.find(
    action => action.label === label
  );

  await applyChange(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));

  expect(server.listRequests(`POST /conversations/${id}/${endpoint}`)).toHaveLength(1);
});

it('updates the counts after a change', async () => {
  await renderApp(environment);
  server.setRoute('GET /conversations/counts', () => ({ unassigned: 7 }));

  await applyChange(() => saveConversation('new'), 1000);

  expect(screen.getByRole('radio', { name: /Unassigned/ })).toHaveTextContent(/7/);
});

it('shows skeleton rows while the first page loads', async () => {
  server.setRoute('GET /conversations', () => createDeferred().promise);

  await renderApp(environment);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  server.failure = new HttpFailure(429);
  await renderApp(environment);
  server.failure = null;

  await pressButton('Retry');

  expect(screen.getByText('No conversations yet.')).toBeOnTheScreen();
});

it('names a customer who gave no name', async () => {
  saveConversation('', { customer_name: '' });

  await renderApp(environment);

  expect(screen.getByText('Visitor')).toBeOnTheScreen();
});
