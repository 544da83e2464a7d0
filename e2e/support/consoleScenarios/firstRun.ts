import { randomInt } from 'node:crypto';

import type { ConsolePage } from '../ConsolePage';
import { createFirstRunOrganization } from '../organizations';
import { type InspectPage, type RouteByPageName, visitRoutes } from './scenario';

const ROUTES: RouteByPageName = {
  'home-empty': ['Home'],
  'templates-empty': ['Send a template'],
  'knowledge-empty': ['Knowledge'],
  'proposals-empty': ['Knowledge', 'Proposals'],
  'examples-empty': ['Knowledge', 'Learned'],
  'readiness-empty': ['Readiness'],
  'saved-replies-empty': ['Saved replies'],
  'channels-empty': ['Channels'],
  'privacy-empty': ['Customer privacy'],
};

/** The empty pages of a new organization, and the set-up of its channels. */
export async function visitFirstRun(webConsole: ConsolePage, inspectPage: InspectPage) {
  const uniqueId = String(randomInt(10 ** 11, 10 ** 12));
  const adminEmail = `ines-${uniqueId}@example.com`;
  await createFirstRunOrganization(adminEmail);
  await webConsole.signInByCode(adminEmail);
  await visitRoutes(webConsole, inspectPage, ROUTES);

  await webConsole.openSection('Your account');
  await webConsole.submitForm('Save password', {
    'New password': 'short',
    'Repeat the password': 'short',
  });
  await inspectPage('password-error');

  await webConsole.openSection('Assistant', 'Try a question');
  await webConsole.submitForm('Draft a reply', { 'A customer asks': 'Do you bake rye?' });
  await inspectPage('trial-no-answer');

  await visitChannelSetup(webConsole, inspectPage, uniqueId);
}

async function visitChannelSetup(
  webConsole: ConsolePage,
  inspectPage: InspectPage,
  phoneNumberId: string
) {
  await webConsole.openSection('Channels', 'Add a web chat');
  await inspectPage('webchat-new');
  await webConsole.submitForm('Continue');
  await webConsole.submitForm('Save changes', { 'Allowed sites': 'my shop' });
  await inspectPage('webchat-error');

  await webConsole.openSection('Channels', 'Connect WhatsApp');
  await webConsole.submitForm('Check and connect', {
    'Phone number ID': phoneNumberId,
    'WhatsApp Business Account ID': `9${phoneNumberId}`,
    'Access token': 'expired',
    'App secret': `dev-secret-${phoneNumberId}`,
  });
  await inspectPage('whatsapp-connect-error');
  await webConsole.submitForm('Check and connect', {
    'Access token': `dev-token-${phoneNumberId}`,
  });
  await inspectPage('whatsapp-webhook');
}
