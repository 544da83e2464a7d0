import { runManagementCommand } from '../../dev/launcher/python';
import { getStackConfiguration } from './stack';

export type Role = 'admin' | 'supervisor' | 'agent';

export interface TestOrganization {
  org_id: string;
  org_name: string;
  password: string;
  emails: Record<Role, string>;
  widget_key: string;
  whatsapp: { phone_number_id: string };
}

export const TEST_PASSWORD = 'baton-dev';

// Starting Django costs more than creating this many organizations.
const ORGANIZATION_BATCH_SIZE = 25;
const unusedOrganizations: TestOrganization[] = [];

/** Returns an empty organization that no other test uses. */
export async function allocateOrganization(): Promise<TestOrganization> {
  if (unusedOrganizations.length === 0) {
    unusedOrganizations.push(...(await createOrganizations(`--count=${ORGANIZATION_BATCH_SIZE}`)));
  }
  return unusedOrganizations.pop()!;
}

/** Runs the command behind `npm run dev:org`. */
export async function createOrganizations(...args: string[]): Promise<TestOrganization[]> {
  const configuration = getStackConfiguration();
  const output = await runManagementCommand(configuration, 'create_test_organization', ...args);
  return output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

/** Runs the operator's command, as the self-hosting page does. Returns its output. */
export function createFirstRunOrganization(adminEmail: string): Promise<string> {
  return runManagementCommand(
    getStackConfiguration(),
    'create_organization',
    '--name=Pan de Inés',
    '--country=MX',
    '--time-zone=America/Mexico_City',
    '--currency=MXN',
    '--admin-name=Inés Vega',
    `--admin-email=${adminEmail}`
  );
}
