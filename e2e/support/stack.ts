import {
  buildLocalUrl,
  type PortName,
  type StackConfiguration,
} from '../../dev/launcher/configuration';
import { runManagementCommand } from '../../dev/launcher/python';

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
const ORGANIZATION_BATCH_SIZE = 10;
const unusedOrganizations: TestOrganization[] = [];

export function getStackConfiguration(): StackConfiguration {
  return JSON.parse(process.env.E2E_STACK ?? '');
}

/** Worker processes inherit the configuration through the environment. */
export function setStackConfiguration(configuration: StackConfiguration): void {
  process.env.E2E_STACK = JSON.stringify(configuration);
}

export function getUrl(service: PortName, path = ''): string {
  return buildLocalUrl(getStackConfiguration().ports[service]) + path;
}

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

/** Returns the parsed response. Throws unless its status is 2xx. */
export async function requestJson(method: string, url: string, body?: object, headers = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}
