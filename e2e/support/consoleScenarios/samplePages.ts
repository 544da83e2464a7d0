import type { ConsolePage } from '../ConsolePage';
import { type InspectPage, type RouteByPageName, visitRoutes } from './scenario';

const ROUTES: RouteByPageName = {
  home: ['Home'],
  templates: ['Send a template'],
  'template-form': ['Send a template', 'Order shipped'],
  account: ['Your account'],
  knowledge: ['Knowledge'],
  entry: ['Knowledge', /\d+ questions/],
  proposals: ['Knowledge', 'Proposals'],
  proposal: ['Knowledge', 'Proposals', /·/],
  examples: ['Knowledge', 'Learned'],
  assistant: ['Assistant'],
  readiness: ['Readiness'],
  'saved-replies': ['Saved replies'],
  'saved-reply': ['Saved replies', /^\//],
  members: ['Members'],
  member: ['Members', 'dan@example.com'],
  deactivate: ['Members', 'dan@example.com', 'Deactivate'],
  channels: ['Channels'],
  'whatsapp-connect': ['Channels', 'Connect WhatsApp'],
  whatsapp: ['Channels', /\+\d/],
  webchat: ['Channels', 'allowed site'],
  organization: ['Organization'],
  'import-export': ['Import and export'],
  import: ['Import and export', 'Import knowledge'],
  privacy: ['Customer privacy'],
  'customer-data': ['Customer privacy', 'Web visitor'],
};

/** Opens each page of the sample organization as its admin, and changes no sample data. */
export async function visitSamplePages(webConsole: ConsolePage, inspectPage: InspectPage) {
  await webConsole.signIn('olga@example.com');
  await inspectPage('organizations');
  await webConsole.followLink('Casa Verde Plants');
  await visitRoutes(webConsole, inspectPage, ROUTES);

  await webConsole.openSection('Assistant', 'Try a question');
  await webConsole.submitForm('Draft a reply', {
    'A customer asks': 'Do you deliver on Saturday?',
  });
  await inspectPage('trial');

  await webConsole.openSection('Knowledge', /\d+ questions/);
  await webConsole.submitForm('Delete');
  await inspectPage('confirmation');
}
