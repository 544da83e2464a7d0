import { expect } from '@playwright/test';

import { DELIVERY_ENTRY, test } from '../support/fixtures';
import { createVisitor } from '../support/visitor';

const [KNOWN_QUESTION] = DELIVERY_ENTRY.questions;

let conversationId: string;

test.beforeEach(async ({ app, organization, supervisorApi, visitor, startConversation }) => {
  conversationId = await startConversation('human');
  await supervisorApi.sendReply(conversationId, 'Hi!');
  await supervisorApi.post(`/conversations/${conversationId}/mode`, { mode: 'automation' });
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
});

test('automation answers a known question without review', async ({ visitor }) => {
  await visitor.sendMessage(KNOWN_QUESTION);

  await expect.poll(visitor.listReplies).toEqual(['Hi!', DELIVERY_ENTRY.answer]);
});

test('Take control gives the member the conversation', async ({ app, supervisorApi }) => {
  await app.getButton('Take control').click();

  await expect(app.getText('Human')).toBeVisible();
  await expect(app.getField('Message')).toBeEditable();
  await expect(app.getText('Assigned to you')).toBeVisible();
  const [modeChange] = await supervisorApi.listRows(
    `/mode-changes?conversation_id=${conversationId}`
  );
  expect(modeChange).toMatchObject({ from_mode: 'automation', to_mode: 'human' });
});

test('Take control stops automatic replies', async ({
  app,
  organization,
  supervisorApi,
  visitor,
}) => {
  await app.getButton('Take control').click();
  await app.getField('Message').waitFor();

  await visitor.sendMessage(KNOWN_QUESTION);

  // A later visitor's draft shows that a reply to the first one would have been due by now.
  await createVisitor(organization.widget_key, 'Later').sendMessage(KNOWN_QUESTION);
  await expect.poll(() => supervisorApi.listRows('/drafts?state=pending')).toHaveLength(1);
  expect(await visitor.listReplies()).toEqual(['Hi!']);
});
