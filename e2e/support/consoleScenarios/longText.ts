import type { ConsolePage } from '../ConsolePage';
import { createMemberApi } from '../memberApi';
import { allocateOrganization } from '../organizations';
import { createVisitor } from '../visitor';
import { type InspectPage, type RouteByPageName, visitRoutes } from './scenario';

const ORGANIZATION_NAME = 'Cooperativa de Viveros y Jardines del Valle de Xochimilco SA';
const PERSON_NAME = 'María de los Ángeles Wolfeschlegelsteinhausenbergerdorff Paz';
const LONG_TEXT = `See https://example.com/${'delivery-'.repeat(12)}zones for the details.`;

const ROUTES: RouteByPageName = {
  'home-long': ['Home'],
  'knowledge-long': ['Knowledge'],
  'members-long': ['Members'],
  'deactivate-long': ['Members', /agent-/, 'Deactivate'],
  'channels-long': ['Channels'],
  'customer-data-long': ['Customer privacy', 'Web visitor'],
};

/** The pages that show names, with names of 60 characters. */
export async function visitLongText(webConsole: ConsolePage, inspectPage: InspectPage) {
  const organization = await allocateOrganization();
  const supervisorApi = await createMemberApi(organization, 'supervisor');
  await supervisorApi.post('/knowledge-entries', {
    title: ORGANIZATION_NAME,
    answer: LONG_TEXT,
    questions: [],
  });
  await createVisitor(organization.widget_key, PERSON_NAME).sendMessage(LONG_TEXT);

  await webConsole.signIn(organization.emails.admin);
  await webConsole.openSection('Organization');
  await webConsole.submitForm('Save changes', { Name: ORGANIZATION_NAME });
  await webConsole.openSection('Channels', 'allowed site');
  await webConsole.submitForm('Save changes', { 'Channel name': ORGANIZATION_NAME });
  for (const email of [organization.emails.admin, organization.emails.agent]) {
    await webConsole.openSection('Members', email);
    await webConsole.submitForm('Save changes', { Name: PERSON_NAME });
  }
  await inspectPage('member-long');
  await visitRoutes(webConsole, inspectPage, ROUTES);
}
