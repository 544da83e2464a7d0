import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openSampleOrganization } from '../support/sampleData';

test('sign-in', async ({ app, page }) => {
  await app.openApp();
  await app.getField('Work e-mail').fill('ana@example.com');
  await captureScreen(page, 'sign-in');

  await app.getButton('E-mail me a code').click();
  await app.getField('6-digit code').fill('123');
  await app.getButton('Sign in').click();
  await captureScreen(page, 'sign-in-code-error');

  await app.getButton('Use another e-mail').click();
  await app.getButton('Use a password').click();
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await app.getButton('Sign in').click();
  await app.getText(/do not match/).waitFor();
  await captureScreen(page, 'sign-in-password-error');

  await app.getButton('Change server address').click();
  await captureScreen(page, 'sign-in-server');
});

test('sign-in without a connection', async ({ app, page, context }) => {
  await app.openApp();
  await app.getField('Work e-mail').fill('ana@example.com');
  await context.setOffline(true);
  await app.getButton('E-mail me a code').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('not invited', async ({ app, page }) => {
  await app.signIn('guest@example.com');
  await captureScreen(page, 'not-invited');
});

test('organizations and settings', async ({ app, page }) => {
  await app.signIn('ana@example.com');
  await captureScreen(page, 'organization-picker');

  await app.getRow('Casa Verde Plants').click();
  await app.openTab('Settings');
  await captureScreen(page, 'settings');

  await app.getRow('Appearance').click();
  await captureScreen(page, 'settings-appearance');
  await app.selectOption('System');

  await app.getRow('Switch').click();
  await captureScreen(page, 'switch-organization');
});

for (const { name, status, code, notice } of [
  {
    name: 'sign-in-session-ended',
    status: 401,
    code: 'not_authenticated',
    notice: /session ended/,
  },
  {
    name: 'organization-picker-denied',
    status: 403,
    code: 'membership_required',
    notice: /access .* has ended/,
  },
]) {
  test(name, async ({ app, page }) => {
    await openSampleOrganization(app);
    await page.route(
      url => url.pathname === '/leads',
      route => route.fulfill({ status, json: { code } })
    );
    await app.openTab('Leads');
    await app.getText(notice).waitFor();
    await captureScreen(page, name);
  });
}
