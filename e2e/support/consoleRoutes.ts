import type { ConsolePage } from './ConsolePage';
import { getUrl } from './stack';

/** The navigation item that leads to each page, then the link to follow from there. */
const ROUTE_BY_PAGE_NAME: Record<string, [section: string, link?: string | RegExp]> = {
  home: ['Home'],
  templates: ['Send a template'],
  'template-form': ['Send a template', 'Order shipped'],
  account: ['Your account'],
  knowledge: ['Knowledge'],
  entry: ['Knowledge', /\d+ questions/],
  proposals: ['Knowledge', 'Proposals'],
  examples: ['Knowledge', 'Learned'],
  assistant: ['Assistant'],
  readiness: ['Readiness'],
  'saved-replies': ['Saved replies'],
  members: ['Members'],
  member: ['Members', 'dan@example.com'],
  channels: ['Channels'],
  'whatsapp-connect': ['Channels', 'Connect WhatsApp'],
  whatsapp: ['Channels', /\+\d/],
  webchat: ['Channels', 'allowed site'],
  organization: ['Organization'],
  'import-export': ['Import and export'],
  privacy: ['Customer privacy'],
};

/** Opens each page of the sample organization as its admin, and changes no data. */
export async function visitConsolePages(
  webConsole: ConsolePage,
  inspectPage: (name: string) => Promise<void>
) {
  async function inspectLoadedPage(name: string) {
    await webConsole.page.waitForLoadState();
    await inspectPage(name);
  }

  await webConsole.page.goto(getUrl('server', '/console/'));
  await inspectLoadedPage('sign-in');
  await webConsole.signIn('olga@example.com');
  await inspectLoadedPage('organizations');
  await webConsole.followLink('Casa Verde Plants');

  for (const [name, [section, link]] of Object.entries(ROUTE_BY_PAGE_NAME)) {
    await webConsole.openSection(section);
    if (link) {
      await webConsole.followLink(link);
    }
    await inspectLoadedPage(name);
  }

  await webConsole.openSection('Assistant');
  await webConsole.followLink('Try a question');
  await webConsole.submitForm('Draft a reply', {
    'A customer asks': 'Do you deliver on Saturday?',
  });
  await inspectLoadedPage('trial');

  await webConsole.openSection('Members');
  await webConsole.followLink('Invite a member');
  await webConsole.submitForm('Send invitation', {
    Name: 'Dan Kim',
    'Work e-mail': 'dan@example.com',
  });
  await inspectLoadedPage('form-error');

  webConsole.page.once('dialog', unsavedEditsDialog => unsavedEditsDialog.accept());
  await webConsole.openSection('Members');
  await webConsole.followLink('dan@example.com');
  await webConsole.followLink('Deactivate');
  await inspectLoadedPage('deactivate');
}
