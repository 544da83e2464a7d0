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

export function getStackConfiguration(): StackConfiguration {
  return JSON.parse(process.env.E2E_STACK ?? '');
}

export function getUrl(service: PortName, path = ''): string {
  return buildLocalUrl(getStackConfiguration().ports[service]) + path;
}

/** Runs the command behind `npm run dev:org`. */
export async function createOrganization(agentEmail?: string): Promise<TestOrganization> {
  const args = agentEmail ? ['--agent-email', agentEmail] : [];
  return JSON.parse(
    await runManagementCommand(getStackConfiguration(), 'create_test_organization', ...args)
  );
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
