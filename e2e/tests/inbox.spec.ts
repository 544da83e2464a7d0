import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { createVisitor } from '../support/visitor';

test('a web chat appears live with its icon, unread count and mode', async ({
  app,
  organization,
  visitor,
}) => {
  await app.signIn(organization.emails.agent);
  await app.getText('No conversations yet.').waitFor();

  await visitor.sendMessage('Hello');

  const row = app.getRow(visitor.name);
  await expect(row.getByRole('img', { name: 'Web chat' })).toBeVisible();
  await expect(row.getByRole('img', { name: '1 unread' })).toBeVisible();
  await expect(row).toContainText('Training');
});

test('scrolling loads conversations beyond the first page', async ({ app, organization }) => {
  for (let index = 0; index < 35; index++) {
    await createVisitor(organization.widget_key, `Visitor #${index}.`).sendMessage('Hello');
  }
  await app.signIn(organization.emails.agent);
  await app.getRow('Visitor #34.').waitFor();

  await app.scrollUntilVisible(app.getRow('Visitor #0.'), 2000);
});

test('a member who reconnects sees what a colleague did meanwhile', async ({
  app,
  context,
  organization,
  supervisorApi,
  visitor,
  startConversation,
}) => {
  const id = await startConversation('training');
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
  await app.getButton('Approve').waitFor();
  await context.setOffline(true);

  await supervisorApi.post(`/conversations/${id}/take-control`);
  await supervisorApi.sendReply(id, 'On it');
  await supervisorApi.post(`/conversations/${id}/close`);
  await context.setOffline(false);

  await expect(app.getButton('Reopen conversation')).toBeVisible();
  await expect(app.getText(/^Ana took control/)).toHaveCount(1);
  await expect(app.getText('On it')).toHaveCount(1);
});
