import { expect } from '@playwright/test';

import { PHONE_VIEWPORTS, waitForLayout } from '../support/capture';
import { DELIVERY_ENTRY, test } from '../support/fixtures';

test.beforeEach(async ({ app, organization, supervisorApi, visitor, startConversation }) => {
  const id = await startConversation('human');
  for (let index = 1; index <= 70; index++) {
    await supervisorApi.sendReply(id, `Reply ${index}`);
  }
  await app.signIn(organization.emails.agent);
  await app.openThread(visitor.name);
  await expect(app.getText('Reply 70')).toBeInViewport();
});

test('a new message scrolls into view', async ({ app, visitor }) => {
  await visitor.sendMessage('Thank you');

  await expect(app.getText('Thank you')).toBeInViewport();
});

test('scrolling up loads older history', async ({ app }) => {
  await app.scrollUntilVisible(app.getText(DELIVERY_ENTRY.questions[0]), -2000);
});

test('a typed reply reaches the visitor', async ({ app, visitor }) => {
  await app.sendMessage('Anything else?');

  await expect.poll(visitor.listReplies).toContain('Anything else?');
});

test('Jump to latest returns from older history', async ({ app }) => {
  await app.scrollList(-900);

  await app.getButton('Jump to latest').click();

  await expect(app.getText('Reply 70')).toBeInViewport();
  await expect(app.getButton('Jump to latest')).toBeHidden();
});

test('the newest message stays in view when the window is resized', async ({ app, page }) => {
  for (const viewport of [...PHONE_VIEWPORTS, ...PHONE_VIEWPORTS]) {
    await page.setViewportSize(viewport);
    await waitForLayout(page);

    await expect(app.getText('Reply 70')).toBeInViewport();
  }
});
