import { expect } from '@playwright/test';

import { setDeviceCheckbox } from '../support/devicePanel';
import { test } from '../support/fixtures';
import { getUrl } from '../support/stack';

test.beforeEach(async ({ app, organization, startConversation, visitor }) => {
  await startConversation('human');
  await app.signIn(organization.emails.supervisor);
  await app.openThread(visitor.name);
});

test('a message queued in airplane mode is sent when the network returns', async ({
  app,
  context,
  page,
  visitor,
}) => {
  await context.setOffline(true);
  await app.sendMessage('Hola');
  await expect(app.getText('Queued')).toBeVisible();
  expect(await visitor.listReplies()).toEqual([]);

  await context.setOffline(false);

  await expect(page.getByLabel('Sent', { exact: true })).toBeVisible();
  expect(await visitor.listReplies()).toEqual(['Hola']);
});

test('queued messages survive an offline restart and arrive in order', async ({
  app,
  page,
  visitor,
}) => {
  await setDeviceCheckbox(page, 'Airplane mode', true);
  await app.sendMessage('Uno');
  await expect(app.getField('Message')).toBeEmpty();
  await app.sendMessage('Dos');
  await expect(app.getText('Queued')).toHaveCount(2);

  await page.reload();
  await app.openThread(visitor.name);
  await expect(app.getText('Queued')).toHaveCount(2);

  await setDeviceCheckbox(page, 'Airplane mode', false);
  await expect.poll(visitor.listReplies).toEqual(['Uno', 'Dos']);
});

test('a message whose response is lost arrives once', async ({ app, page, visitor }) => {
  const messagesUrl = getUrl('server', '/messages');
  await page.route(
    messagesUrl,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  const repeatedResponse = page.waitForResponse(messagesUrl);

  await app.sendMessage('Hola');
  await repeatedResponse;

  expect(await visitor.listReplies()).toEqual(['Hola']);
});

test('a tap on a control that needs the server says why it is disabled', async ({ app, page }) => {
  await setDeviceCheckbox(page, 'Airplane mode', true);

  // Playwright would otherwise wait for the button to be enabled.
  await app.getButton('Take control').click({ force: true });

  await expect(page.getByRole('tooltip')).toHaveText('This needs a connection');
});
