import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { readSignInCode } from '../support/mailbox';

test('a freshly invited account signs in by code and sees the empty inbox', async ({
  app,
  page,
  organization,
}) => {
  await app.openApp();
  await app.getField('Work e-mail').fill(organization.emails.agent);
  await app.getButton('E-mail me a code').click();
  await app.getField('6-digit code').fill(await readSignInCode(organization.emails.agent));
  await app.getButton('Sign in').click();

  await expect(
    page.getByText('No conversations yet. New WhatsApp and web chats will appear here.')
  ).toBeVisible();
});

test('an account with no membership is told that it is not invited', async ({ app }) => {
  await app.signIn('guest@example.com');

  await expect(app.getText('Your organization has not invited this account')).toBeVisible();
});

test('the chosen organization stays open after a restart', async ({ app, page }) => {
  await app.signIn('ana@example.com');
  await app.getRow('Norte Bikes').click();
  await app.getRow('Iker Salas').waitFor();

  await page.reload();

  await expect(app.getRow('Iker Salas')).toBeVisible();
});
