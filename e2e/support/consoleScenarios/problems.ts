import { expect } from '@playwright/test';

import type { ConsolePage } from '../ConsolePage';
import { allocateOrganization } from '../organizations';
import { createWhatsAppCustomer } from '../whatsAppCustomer';
import type { InspectPage } from './scenario';

const INVALID_TOKEN_ERROR_CODE = '190';

/** A failing number, paused automation, refused forms and a slow server. */
export async function visitProblemStates(webConsole: ConsolePage, inspectPage: InspectPage) {
  const { page } = webConsole;
  const organization = await allocateOrganization();
  await webConsole.signIn(organization.emails.admin);

  await webConsole.openSection('Assistant');
  await page.getByRole('switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await inspectPage('assistant-paused');

  await createWhatsAppCustomer(organization).failNextReply(INVALID_TOKEN_ERROR_CODE);
  await webConsole.openSection('Send a template', 'Follow up');
  await page.getByLabel('Message value').first().fill('Nara');
  await page.getByLabel('Message value').last().fill('your order');
  await webConsole.submitForm('Send template', { 'Customer’s phone': '12' });
  await inspectPage('template-error');
  await webConsole.submitForm('Send template', { 'Customer’s phone': '55 5555 0142' });
  await expect(async () => {
    await webConsole.openSection('Home');
    expect(await page.getByRole('main').innerText()).toContain('needs attention');
  }).toPass();
  await inspectPage('home-problems');
  await webConsole.openSection('Channels', 'Needs attention');
  await inspectPage('whatsapp-problem');
  await webConsole.followLink('Reconnect');
  await inspectPage('whatsapp-reconnect');

  await webConsole.openSection('Members', organization.emails.agent, 'Deactivate');
  await webConsole.submitForm('Deactivate');
  await webConsole.followLink(organization.emails.agent);
  await inspectPage('member-deactivated');

  await webConsole.openSection('Members', 'Invite a member');
  await webConsole.submitForm('Send invitation', {
    Name: 'Dan Kim',
    'Work e-mail': organization.emails.agent,
  });
  await inspectPage('invitation-error');

  await webConsole.openSection('Customer privacy');
  await page.goto(`${page.url()}?q=nobody`);
  await inspectPage('no-results');

  await webConsole.openSection('Saved replies', 'New saved reply');
  // After status 204 the browser stays on the page, as it does while it waits for a response.
  await page.route('**/saved-replies/new', route => route.fulfill({ status: 204 }));
  await webConsole.submitForm('Save reply', { Shortcut: 'hello', Reply: 'Hi {first_name}!' });
  await inspectPage('saving');
}
