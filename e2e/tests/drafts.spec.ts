import { expect } from '@playwright/test';

import { DELIVERY_ENTRY, test } from '../support/fixtures';
import { getUrl } from '../support/stack';

test('a question typed into the stand-in gets the approved answer', async ({
  app,
  context,
  organization,
  supervisorApi,
}) => {
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await app.signIn(organization.emails.agent);
  const standIn = await context.newPage();
  await standIn.goto(getUrl('standIn'));
  await standIn.getByLabel('Widget key').fill(organization.widget_key);
  await standIn.getByLabel('Visitor message').fill('Could you deliver this Saturday?');
  await standIn.getByRole('button', { name: 'Send as visitor' }).click();

  await app.openThread('Sofía Herrera');
  await expect(app.getText(DELIVERY_ENTRY.title)).toBeVisible();
  await app.getButton('Approve').click();

  await expect(standIn.getByLabel("Visitor's messages")).toContainText(DELIVERY_ENTRY.answer);
});

test.describe('with a pending draft', () => {
  test.beforeEach(async ({ app, organization, visitor, startConversation }) => {
    await startConversation('training');
    await app.signIn(organization.emails.agent);
    await expect(app.getRow(visitor.name)).toContainText('Draft pending');
    await app.openThread(visitor.name);
  });

  test('Approve turns it into an AI-sent message', async ({ app, supervisorApi, visitor }) => {
    await app.getButton('Approve').click();

    await expect(app.getText('AI-sent · approved by Dan')).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getRow(visitor.name)).not.toContainText('Draft pending');
    expect(await supervisorApi.listRows('/drafts')).toMatchObject([{ state: 'approved' }]);
  });

  test('Edit then send delivers the edited text', async ({ app, visitor }) => {
    await app.getButton('Edit then send').click();
    await app.getField('Edited reply').fill('Yes, until noon.');
    await app.getButton('Send').click();

    await expect.poll(visitor.listReplies).toEqual(['Yes, until noon.']);
  });

  test('Reject sends nothing', async ({ app, visitor }) => {
    await app.getButton('Reject').click();

    await expect(app.getText('AI draft')).toBeHidden();
    expect(await visitor.listReplies()).toEqual([]);
  });
});
