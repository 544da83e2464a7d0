import type { ConsolePage } from '../ConsolePage';
import { allocateOrganization } from '../organizations';
import type { InspectPage } from './scenario';

const LEADS_CSV = [
  'name,phone,email,value,notes',
  `${'Wolfeschlegelsteinhausen'.repeat(3)},,a.very.long.address.for.a.lead@example.com,1250,`,
  'Lucía Fernández,55 5555 0142,lucia@example.com,38000,',
  'Nara Silva,12,not an address,,',
  'Repeated address,,a.very.long.address.for.a.lead@example.com,,',
].join('\n');
const KNOWLEDGE_CSV =
  'question,answer\nWhen do you open?,"From 9:00 to 19:00, Monday to Saturday."';

/** A CSV import, from a refused file to the result. */
export async function visitImportSteps(webConsole: ConsolePage, inspectPage: InspectPage) {
  await webConsole.signIn((await allocateOrganization()).emails.supervisor);

  await webConsole.openSection('Import and export', 'Import knowledge');
  await webConsole.previewImport(KNOWLEDGE_CSV);
  await inspectPage('import-entries');

  await webConsole.openSection('Import and export', 'Import leads');
  await webConsole.previewImport('city\nLima');
  await inspectPage('import-refused');
  await webConsole.previewImport(LEADS_CSV);
  await inspectPage('import-errors');
  await webConsole.followLink('Duplicates');
  await inspectPage('import-duplicates');
  await webConsole.followLink('Ready');
  await inspectPage('import-leads');
  await webConsole.submitForm('Import 2 rows');
  await inspectPage('import-result');
}
