import { buildLocalUrl } from '../../../dev/launcher/configuration';
import { dropDatabase } from '../../../dev/launcher/database';
import type { ConsolePage } from '../ConsolePage';
import { createSecondaryConfiguration, withIsolatedStack } from '../isolatedStack';
import { createMemberApi } from '../memberApi';
import { createOrganizations } from '../organizations';
import type { InspectPage } from './scenario';

const QUESTION = 'When do you open?';

/** A model server that refuses requests, then a missing database, on a separate stack. */
export async function visitServerFailures(webConsole: ConsolePage, inspectPage: InspectPage) {
  const configuration = await createSecondaryConfiguration();
  // The stack inherits these variables. The stand-in has no model route, so it returns 404.
  process.env.AI_BASE_URL = buildLocalUrl(configuration.ports.standIn);
  process.env.AI_MODEL = 'local-model';
  try {
    await withIsolatedStack(configuration, async () => {
      await visitModelFailure(webConsole, inspectPage);
      await dropDatabase(configuration);
      await webConsole.page.reload();
      await inspectPage('server-error');
    });
  } finally {
    delete process.env.AI_BASE_URL;
    delete process.env.AI_MODEL;
  }
}

async function visitModelFailure(webConsole: ConsolePage, inspectPage: InspectPage) {
  const [organization] = await createOrganizations();
  const supervisorApi = await createMemberApi(organization, 'supervisor');
  await supervisorApi.post('/knowledge-entries', {
    title: 'Opening hours',
    answer: 'From 9:00 to 19:00, Monday to Saturday.',
    questions: [QUESTION],
  });

  await webConsole.signIn(organization.emails.admin);
  await webConsole.openSection('Assistant', 'Try a question');
  await webConsole.submitForm('Draft a reply', { 'A customer asks': QUESTION });
  await inspectPage('trial-model-failure');
  await webConsole.openSection('Assistant');
  await inspectPage('assistant-model-failure');
  await webConsole.openSection('Home');
  await inspectPage('home-model-failure');
}
