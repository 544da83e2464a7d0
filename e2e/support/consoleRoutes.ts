import type { ConsolePage } from './ConsolePage';
import { getUrl, requestJson, TEST_PASSWORD } from './stack';

const ADMIN_EMAIL = 'olga@example.com';
const LEADS_CSV = [
  'name,phone,email,value,notes',
  `${'Wolfeschlegelsteinhausen'.repeat(4)},,a.very.long.address.for.a.lead@example.com,1250,`,
  'Nara Silva,12,not an address,,',
  'Repeated address,,a.very.long.address.for.a.lead@example.com,,',
].join('\n');

type InspectPage = (name: string) => Promise<void>;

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
  import: ['Import and export', 'Import knowledge'],
  privacy: ['Customer privacy'],
  'customer-data': ['Customer privacy', 'Web visitor'],
};

/** Opens each page of the sample organization as its admin, and changes no sample data. */
export async function visitConsolePages(webConsole: ConsolePage, inspectPage: InspectPage) {
  async function inspectLoadedPage(name: string) {
    await webConsole.page.waitForLoadState();
    await inspectPage(name);
  }

  await webConsole.page.goto(getUrl('server', '/console/'));
  await inspectLoadedPage('sign-in');
  await webConsole.submitForm('E-mail me a code', { 'Work e-mail': 'nobody@example.com' });
  await inspectLoadedPage('sign-in-code');
  await webConsole.signIn(ADMIN_EMAIL);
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

  await visitImportPreview(webConsole, inspectLoadedPage);
  await visitTemplateLink(webConsole, inspectLoadedPage);
}

async function visitImportPreview(webConsole: ConsolePage, inspectPage: InspectPage) {
  await webConsole.openSection('Import and export');
  await webConsole.followLink('Import leads');
  await webConsole.page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'leads.csv', mimeType: 'text/csv', buffer: Buffer.from(LEADS_CSV) });
  await webConsole.submitForm('Preview');
  await inspectPage('import-errors');
  await webConsole.page.goto(`${webConsole.page.url()}?tab=new`);
  await inspectPage('import-rows');
}

async function visitTemplateLink(webConsole: ConsolePage, inspectPage: InspectPage) {
  const [, , orgId] = new URL(webConsole.page.url()).pathname.split('/');
  const credentials = { email: ADMIN_EMAIL, password: TEST_PASSWORD };
  const { token } = await requestJson('POST', getUrl('server', '/auth/password'), credentials);
  const headers = { Authorization: `Bearer ${token}`, 'X-Organization-Id': orgId };
  const leads = await requestJson('GET', getUrl('server', '/leads'), undefined, headers);
  const body = { lead_id: leads.results.find((lead: { phone?: string }) => lead.phone).id };
  const { url } = await requestJson('POST', getUrl('server', '/template-links'), body, headers);

  await webConsole.page.goto(url);
  await inspectPage('link-templates');
  await webConsole.followLink('Order shipped');
  await inspectPage('link-form');
  await webConsole.page.goto(`${url}-unknown`);
  await inspectPage('link-expired');
}
