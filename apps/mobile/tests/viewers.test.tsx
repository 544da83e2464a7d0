import { screen } from '@testing-library/react-native';

import { buildColleague } from './support/builders';
import { createSignedInEnvironment } from './support/environment';
import { applyChange, pressButton, renderThread } from './support/renderApp';

let environment;
let conversation;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  conversation = await renderThread(environment);
});

function listEmittedNames() {
  return environment.server.emittedEvents.map(event => event.name);
}

function emitViewers(colleagueCount) {
  const { server, member } = environment;
  return applyChange(() => {
    const colleagues = Array.from({ length: colleagueCount }, () =>
      server.saveRow('members', buildColleague())
    );
    const socket = [...server.sockets].find(({ auth }) => auth.org_id);
    socket.onEvent('thread:viewers', {
      conversation_id: conversation.id,
      member_ids: [member, ...colleagues].map(({ id }) => id),
    });
  });
}

it.each([
  [0, 'Unassigned'],
  [1, 'Unassigned · Dan is viewing'],
  [2, 'Unassigned · Dan and 1 other are viewing'],
  [3, 'Unassigned · Dan and 2 others are viewing'],
])('describes %i viewing colleagues in the header', async (colleagueCount, expectedText) => {
  await emitViewers(colleagueCount);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('hides the viewers while the socket is lost', async () => {
  await emitViewers(1);

  await applyChange(() => environment.device.network.setHasNetwork(false));

  expect(screen.queryByText(/viewing/)).toBeNull();
});

it('stops viewing when the member leaves the thread', async () => {
  await pressButton('Back');

  expect(listEmittedNames()).toEqual(['thread:open', 'thread:close']);
});

it('stops viewing in the background', async () => {
  await applyChange(() => environment.device.lifecycle.setState('background'));

  expect(listEmittedNames()).toEqual(['thread:open', 'thread:close']);
});

it('reports the open thread again after a reconnection', async () => {
  await applyChange(() => environment.device.network.setHasNetwork(false));
  await applyChange(() => environment.device.network.setHasNetwork(true));

  expect(listEmittedNames()).toEqual(['thread:open', 'thread:close', 'thread:open']);
});
