import type { ConsolePage } from '../ConsolePage';
import { createMemberApi } from '../memberApi';
import { allocateOrganization } from '../organizations';
import type { InspectPage } from './scenario';

/** The pages that the app opens to send a template without a sign-in. */
export async function visitTemplateLink(webConsole: ConsolePage, inspectPage: InspectPage) {
  const { page } = webConsole;
  const api = await createMemberApi(await allocateOrganization(), 'supervisor');
  const lead = await api.post('/leads', { name: 'Nara Lima', phone: '+525555550142' });
  const { url } = await api.post('/template-links', { lead_id: lead.id });

  await page.goto(url);
  await inspectPage('link-templates');
  await webConsole.followLink('Order shipped');
  await page.waitForLoadState();
  for (const field of await page.getByRole('textbox').all()) {
    await field.fill('4821');
  }
  await inspectPage('link-form');
  await webConsole.submitForm('Send template');
  await inspectPage('link-sent');
  await page.goto(`${url}-unknown`);
  await inspectPage('link-expired');
}
