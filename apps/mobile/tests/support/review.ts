import { screen } from '@testing-library/react-native';

import { TAP_GUARD_MS } from '../../src/review/useTapGuard';
import { buildConversation, buildDraft, buildMessage } from './builders';
import { createSignedInEnvironment, type Environment } from './environment';
import type { FakeServer } from './FakeServer';
import { applyChange, pressElement, renderApp } from './renderApp';

export const SUMMARY = {
  approved: 82,
  edited: 13,
  rejected: 5,
  total: 100,
  approval_lower_bound: 0.749,
  verdict: 'keep_training',
};

export async function createReviewEnvironment(role = 'agent') {
  const environment = await createSignedInEnvironment(role);
  environment.server.setRoute('GET /assistant/readiness/summary', () => SUMMARY);
  return environment;
}

/** Returns the rows of a queue item whose draft has the text "Answer for `name`". */
export function buildReviewItem(name: string, waitingMinutes: number, conversationFields = {}) {
  const conversation = buildConversation({
    customer_name: name,
    has_pending_draft: true,
    waiting_since: new Date(Date.now() - waitingMinutes * 60_000).toISOString(),
    ...conversationFields,
  });
  const parent = { conversation_id: conversation.id };
  const messages = [buildMessage({ ...parent, body: `Question from ${name}` })];
  return { conversation, messages, draft: buildDraft({ ...parent, body: `Answer for ${name}` }) };
}

export function saveReviewItem(server: FakeServer, name: string, waitingMinutes, fields = {}) {
  const item = buildReviewItem(name, waitingMinutes, fields);
  server.saveRow('conversations', item.conversation);
  server.saveRow('messages', item.messages[0]);
  saveDraft(server, item.draft);
  return item;
}

/** Also adds the routes that review `draft`. */
export function saveDraft(server: FakeServer, draft) {
  server.saveRow('drafts', draft);
  const states = { approve: 'approved', edit: 'edited', reject: 'rejected' };
  for (const [action, state] of Object.entries(states)) {
    server.setRoute(`POST /drafts/${draft.id}/${action}`, () =>
      server.saveRow('drafts', { ...draft, state, reviewed_by: server.listRows('members')[0].id })
    );
  }
}

export function waitForTapGuard() {
  return applyChange(() => undefined, TAP_GUARD_MS);
}

export async function renderReview(environment: Environment) {
  await renderApp(environment);
  await pressElement(screen.getByText('Review'));
  await waitForTapGuard();
}
