import type { ConsolePage } from '../ConsolePage';
import { getUrl } from '../stack';
import type { InspectPage } from './scenario';

/** Signing in, and each way in which the console refuses a request. */
export async function visitAccessStates(webConsole: ConsolePage, inspectPage: InspectPage) {
  const { page } = webConsole;
  // A new address, because requests for codes are limited per address.
  const unknownEmail = `nobody-${Date.now()}@example.com`;

  await page.goto(getUrl('server', '/console/'));
  await inspectPage('sign-in');
  await webConsole.submitForm('E-mail me a code', { 'Work e-mail': unknownEmail });
  await webConsole.submitForm('Sign in', { '6-digit code': '000000' });
  await inspectPage('sign-in-code-error');
  await webConsole.signIn(unknownEmail);
  await inspectPage('sign-in-password-error');

  await page.context().clearCookies();
  await webConsole.submitForm('Sign in', { Password: 'any password' });
  await inspectPage('form-expired');

  await webConsole.signIn('guest@example.com');
  await inspectPage('not-invited');

  await webConsole.signIn('dan@example.com');
  await inspectPage('agent-home');
  await page.goto(`${page.url()}members`);
  await inspectPage('denied');
  await page.goto(getUrl('server', '/console/unknown'));
  await inspectPage('not-found');
}
