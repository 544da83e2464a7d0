import { screen } from '@testing-library/react-native';

import { buildColleague, buildDraft } from './support/builders';
import { createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { applyChange, fillField, pressButton, renderThread } from './support/renderApp';
import { waitForTapGuard } from './support/review';

let server, conversation, draft;

beforeEach(async () => {
  const environment = await createSignedInEnvironment();
  server = environment.server;
  conversation = await renderThread(environment);
  draft = buildDraft({ conversation_id: conversation.id });
  await applyChange(() => server.saveRow('drafts', draft));
  await waitForTapGuard();
});

function setMode(mode: string) {
  return applyChange(() => {
    conversation = server.saveRow('conversations', { ...conversation, mode });
  });
}

async function typeEdit() {
  await pressButton('Edit then send');
  await fillField('Edited reply', 'My own words');
}

it('marks a fallback draft', async () => {
  await applyChange(() => server.saveRow('drafts', { ...draft, is_fallback: true }));

  expect(screen.getByText('No answer found')).toBeOnTheScreen();
});

it('flags the facts that no source has', async () => {
  await applyChange(() =>
    server.saveRow('drafts', { ...draft, unsupported_facts: ['$890', '14:00'] })
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/\$890 · 14:00/);
});

it("hides the actions from an agent in a colleague's conversation", async () => {
  await applyChange(() => {
    const { id } = server.saveRow('members', buildColleague());
    server.saveRow('conversations', { ...conversation, assignee_id: id });
  });

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('ignores a tap on a draft that has just replaced another', async () => {
  const replacement = buildDraft({ conversation_id: conversation.id });
  await applyChange(() => {
    server.saveRow('drafts', { ...draft, state: 'expired' });
    server.saveRow('drafts', replacement);
  });

  await pressButton('Approve');

  expect(server.listRequests(`POST /drafts/${replacement.id}/approve`)).toEqual([]);
});

it('keeps an edit when its draft expires', async () => {
  await typeEdit();

  await applyChange(() => server.saveRow('drafts', { ...draft, state: 'expired' }));

  expect(screen.getByLabelText('Edited reply')).toHaveDisplayValue('My own words');
});

it('moves an edit to the composer when the mode becomes human', async () => {
  await typeEdit();

  await setMode('human');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My own words');
});

describe('an edit sent after a colleague has reviewed the draft', () => {
  beforeEach(async () => {
    await typeEdit();
    server.failure = new HttpFailure(409, { code: 'draft_conflict', member_name: 'Dan Kim' });
    await pressButton('Send');
  });

  it('names the colleague', () => {
    expect(screen.getByText('Dan Kim already reviewed this draft.')).toBeOnTheScreen();
  });

  it('stays in the field', () => {
    expect(screen.getByLabelText('Edited reply')).toHaveDisplayValue('My own words');
  });
});

it('restores unsent text when an edit ends', async () => {
  await setMode('human');
  await fillField('Message', 'Half a reply');
  await setMode('training');
  await waitForTapGuard();

  await pressButton('Edit then send');
  await pressButton('Cancel');
  await setMode('human');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a reply');
});
