import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a reply that a supervisor saves is offered at once, and is sent with the name', async ({
  app,
  organization,
  supervisorApi,
  visitor,
  startConversation,
}) => {
  await startConversation('human');
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
  await app.getField('Message').fill('/');
  await expect(app.getText(/No saved replies yet/)).toBeVisible();

  await supervisorApi.post('/saved-replies', { shortcut: 'thanks', body: 'Thanks, {first_name}!' });
  await app.getRow('/thanks').click();
  await app.getButton('Send').click();

  await expect.poll(visitor.listReplies).toEqual(['Thanks, Sofía!']);
});
