import { expect } from '@playwright/test';

import { AppPage } from '../support/AppPage';
import { DELIVERY_ENTRY, test } from '../support/fixtures';
import { createVisitor } from '../support/visitor';

const ANSWER = 'Gift cards start at $200, at the counter.';

test('a remembered answer is drafted for a reworded question', async ({
  app,
  browser,
  organization,
  supervisorApi,
  visitor,
}) => {
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await visitor.sendMessage('Do you sell gift cards?');
  await app.signIn(organization.emails.agent);
  await app.openTab('Review');
  await expect(app.getText('No answer found')).toBeVisible();
  await app.getButton('Edit then send').click();
  await app.getField('Edited reply').fill(`Hi Sofía! ${ANSWER}`);
  await app.getButton('Send').click();
  await app.getButton('Remember this answer').click();
  await app.getField('Answer').fill(ANSWER);
  await app.getField('Topic').fill('Gift cards');
  await app.getButton('Send to a supervisor').click();
  await expect(app.getText('All caught up')).toBeVisible();

  const supervisorApp = new AppPage(await browser.newPage());
  await supervisorApp.signIn(organization.emails.supervisor);
  await supervisorApp.openTab('Review');
  await supervisorApp.getButton(/Proposals/).click();
  await supervisorApp.getButton('Accept').click();
  await expect(supervisorApp.getText('Nothing to check')).toBeVisible();
  await supervisorApp.page.close();

  const secondVisitor = createVisitor(organization.widget_key, 'Tom Becker');
  await secondVisitor.sendMessage('Can I buy a gift card from you?');
  await expect(app.getText(ANSWER)).toBeVisible();
  await app.getButton('Approve').click();
  await expect.poll(secondVisitor.listReplies).toEqual([ANSWER]);
});

test('the queue is reviewed by longest wait, and the tab counts down', async ({
  app,
  organization,
  page,
  startConversation,
  supervisorApi,
  visitor,
}) => {
  await startConversation('training');
  await createVisitor(organization.widget_key, 'Tom Becker').sendMessage('Do you repair pots?');
  await app.signIn(organization.emails.agent);
  await app.openTab('Review, 2 drafts');

  await app.getButton('Approve').click();
  await expect(page.getByRole('tab', { name: 'Review, 1 draft' })).toBeVisible();
  await app.getButton('Reject with a reason').click();
  await app.getButton('Wrong tone').click();

  await expect(app.getText('All caught up')).toBeVisible();
  await expect.poll(visitor.listReplies).toEqual([DELIVERY_ENTRY.answer]);
  expect(await supervisorApi.listRows('/drafts?state=rejected')).toMatchObject([
    { rejection_reason: 'wrong_tone' },
  ]);
});

test('the pause switch holds an automatic reply for review', async ({
  app,
  organization,
  page,
  startConversation,
  supervisorApi,
  visitor,
}) => {
  await app.signIn(organization.emails.supervisor);
  await app.openTab('Settings');
  const pauseSwitch = page.getByRole('switch', { name: 'Pause automation' });
  await pauseSwitch.click();
  await expect(pauseSwitch).toBeChecked();

  await startConversation('automation');
  await app.openTab('Inbox');
  await app.openThread(visitor.name);
  await expect(app.getText('Automation paused')).toBeVisible();
  await expect(app.getButton('Approve')).toBeVisible();

  await supervisorApi.post('/assistant/resume');
  await expect(app.getText('The AI replies on its own')).toBeVisible();
});
