import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { attachCameraPhoto } from '../support/photos';
import { createWhatsAppCustomer, type WhatsAppCustomer } from '../support/whatsAppCustomer';

const NOTICE = 'Customer window closed; a template reply is required from the web console';

let customer: WhatsAppCustomer;

test.beforeEach(async ({ app, organization, supervisorApi }) => {
  customer = createWhatsAppCustomer(organization);
  await customer.sendMessage({ text: 'Is the olive tree back?', hours_ago: 25 });
  const [{ id }] = await supervisorApi.listRows('/conversations');
  await supervisorApi.post(`/conversations/${id}/mode`, { mode: 'human' });
  await app.signIn(organization.emails.agent);
  await app.openThread(customer.name);
});

test('Send is disabled after 25 hours, until the customer writes again', async ({ app }) => {
  await app.getField('Message').fill('It is back');
  await expect(app.getText(NOTICE)).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();

  await customer.sendMessage({ text: 'Hello?' });

  await expect(app.getText('Window closes in 23 h')).toBeVisible();
  await expect(app.getButton('Send')).toBeEnabled();
});

test("a closed window leads to the console's template form", async ({ app, context }) => {
  const consolePage = context.waitForEvent('page');

  await app.getButton('Send a template').click();

  await expect((await consolePage).getByRole('main')).toContainText(customer.name);
});

test('a voice note plays', async ({ app, page }) => {
  await customer.sendMessage({ type: 'voice' });

  await app.getButton('Play').click();

  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('a photo reaches WhatsApp with its caption', async ({ app }) => {
  await customer.sendMessage({ text: 'Hello?' });
  await attachCameraPhoto(app);

  await app.sendMessage('This one');

  const image = { id: expect.any(String), caption: 'This one' };
  await expect.poll(customer.listSentBodies).toContainEqual(expect.objectContaining({ image }));
});

test('a refused reply states why, and is flagged in the inbox', async ({ app }) => {
  await customer.sendMessage({ text: 'Hello?' });
  await customer.failNextReply('131026');

  await app.sendMessage('It is back');

  await expect(app.getText(/This customer cannot be reached on WhatsApp/)).toBeVisible();
  await app.getButton('Back').click();
  await expect(app.getRow(customer.name)).toContainText('Reply not delivered');
});
