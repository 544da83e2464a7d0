import { expect } from '@playwright/test';

import { test } from '../support/consoleFixtures';
import { DELIVERY_ENTRY } from '../support/fixtures';

test('the template preview shows typed values', async ({ page, webConsole }) => {
  await webConsole.signIn('dan@example.com');
  await webConsole.openSection('Send a template', 'Follow up');

  await webConsole.fillFields({ 'Message value {{1}}': '<b>Nara</b>' });

  await expect(page.getByText('<b>Nara</b>')).toBeVisible();
});

test('Copy selects the value if the browser denies the clipboard', async ({ page, webConsole }) => {
  await webConsole.signIn('dan@example.com');
  const button = page.getByRole('button', { name: 'Copy' });
  const value = await button.getAttribute('data-copy');
  await page.context().grantPermissions([]);

  await button.click();

  await expect.poll(() => page.evaluate('getSelection().toString()')).toBe(value);
});

test('leaving a refused form asks first', async ({ page, webConsole }) => {
  await webConsole.openSampleOrganization();
  await webConsole.openSection('Members', 'Invite a member');
  await webConsole.submitForm('Send invitation', { Name: 'Dan', 'Work e-mail': 'dan@example.com' });
  await page.getByText('Already a member').waitFor();
  await page.waitForLoadState();
  const dialogTypes: string[] = [];
  page.once('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await webConsole.openSection('Home');

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('the chat preview shows an unsaved greeting', async ({ page, webConsole, organization }) => {
  await webConsole.signIn(organization.emails.admin);
  await webConsole.openSection('Channels', 'allowed site');

  await webConsole.fillFields({ Greeting: 'Ask us about ferns' });

  await expect(page.frameLocator('iframe').getByText('Ask us about ferns')).toBeVisible();
});

test('an entry is deleted after confirmation', async ({
  page,
  webConsole,
  organization,
  supervisorApi,
}) => {
  await supervisorApi.post('/knowledge-entries', DELIVERY_ENTRY);
  await webConsole.signIn(organization.emails.supervisor);
  await webConsole.openSection('Knowledge', DELIVERY_ENTRY.title);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No entries yet')).toBeVisible();
});
