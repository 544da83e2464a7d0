import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { createWhatsAppCustomer } from '../support/whatsAppCustomer';
import { test } from './fixtures';

test('a flagged draft, and an edit that goes stale', async ({
  app,
  page,
  organization,
  supervisorApi,
  visitor,
  startConversation,
}) => {
  await startConversation('training');
  await expect.poll(() => supervisorApi.listRows('/drafts?state=pending')).toHaveLength(1);
  // Only a model's draft can have unsupported facts, and this stack has no model.
  await page.route(/\/(drafts|review-queue)(\?|$)/, async route => {
    const response = await route.fetch();
    const unsupportedFactsJson = '"unsupported_facts":["10:00","14:00"]';
    const body = (await response.text()).replace('"unsupported_facts":[]', unsupportedFactsJson);
    await route.fulfill({ response, body });
  });
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
  await app.getText(/Check before sending/).waitFor();
  await captureScreen(page, 'thread-flagged-fact');

  await app.getButton('Edit then send').click();
  await visitor.sendMessage('Actually, is Sunday possible?');
  await app.getText(/Your text is kept/).waitFor();
  await captureScreen(page, 'thread-stale-edit');

  await app.getButton('Back').click();
  await app.openTab('Review');
  await app.getText(/Your text is kept/).waitFor();
  await captureScreen(page, 'review-stale-edit');
});

test('a draft that a colleague reviews first', async ({
  app,
  page,
  organization,
  supervisorApi,
  visitor,
}) => {
  await visitor.sendMessage('Do you repair pots?');
  await app.signIn(organization.emails.agent);
  await app.openTab('Review');
  await app.getButton('Approve').click({ trial: true });
  await captureScreen(page, 'review-no-answer');

  const [draft] = await supervisorApi.listRows('/drafts?state=pending');
  await supervisorApi.post(`/drafts/${draft.id}/approve`);
  await app.getButton('Continue').waitFor();
  await captureScreen(page, 'review-stale');

  await app.getButton('Continue').click();
  await app.getText('All caught up').waitFor();
  await captureScreen(page, 'review-empty');

  await app.getButton(/Readiness/).click();
  await app.getText(/too early to judge/).waitFor();
  await captureScreen(page, 'readiness-empty');
});

test('automation and its pause', async ({
  app,
  page,
  supervisorApi,
  visitor,
  openVisitorThread,
}) => {
  await openVisitorThread('automation', 'supervisor');
  await app.getText('AI-sent').waitFor();
  await captureScreen(page, 'thread-automation');

  await supervisorApi.post('/assistant/pause');
  await visitor.sendMessage('Could you deliver this Saturday?');
  await app.getButton('Approve').click({ trial: true });
  await captureScreen(page, 'thread-paused');

  await app.getButton('Back').click();
  await app.openTab('Review');
  await app.getButton('Approve').click({ trial: true });
  await captureScreen(page, 'review-paused');
});

test('a draft whose reply window has closed', async ({ app, page, organization }) => {
  await createWhatsAppCustomer(organization).sendMessage({
    text: 'Is the *large* olive tree back?',
  });
  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await app.signIn(organization.emails.agent);
  await app.openTab('Review');
  await app.getButton('Send a template').waitFor();
  await captureScreen(page, 'review-window-closed');
});
