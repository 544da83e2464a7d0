import { randomInt } from 'node:crypto';
import path from 'node:path';

import getPort, { portNumbers } from 'get-port';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

const DEFAULT_PORTS = {
  server: 8000,
  standIn: 8025,
  smtp: 8026,
  metro: 8081,
  preview: 8090,
};

export type PortName = keyof typeof DEFAULT_PORTS;

/** The addresses that separate one running copy of Baton from another. */
export interface StackConfiguration {
  databaseUrl: string;
  redisUrl: string;
  ports: Record<PortName, number>;
  /** Replaces the Django settings of the server's processes and of manage.py. */
  settingsModule?: string;
}

/** DEV_PORT_OFFSET shifts every port, so that a second checkout can run beside the first. */
export function getDevConfiguration(): StackConfiguration {
  const ports = { ...DEFAULT_PORTS };
  for (const name of Object.keys(ports) as PortName[]) {
    ports[name] += Number(process.env.DEV_PORT_OFFSET ?? 0);
  }
  return {
    databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///baton_dev',
    redisUrl: process.env.REDIS_URL ?? 'redis://localhost:6379/0',
    ports,
  };
}

/** Returns a configuration with free ports, for a stack that runs beside `npm run dev`. */
export async function createIsolatedConfiguration(
  databaseName: string
): Promise<StackConfiguration> {
  const { databaseUrl, redisUrl, ports } = getDevConfiguration();
  // Below the ephemeral range, where an outgoing connection could take a port before it is bound.
  const firstPort = randomInt(20_000, 30_000);
  for (const name of Object.keys(ports) as PortName[]) {
    ports[name] = await getPort({
      port: portNumbers(firstPort, firstPort + 100),
      host: '127.0.0.1',
    });
  }
  return {
    databaseUrl: replacePath(databaseUrl, databaseName),
    redisUrl: replacePath(redisUrl, '2'),
    ports,
  };
}

export function buildLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

export function getDataDirectory({ databaseUrl }: StackConfiguration): string {
  return path.join(ROOT_DIRECTORY, 'dev/.data', getDatabaseName(databaseUrl));
}

/** Returns the variables for the server's processes and the stand-in, with development secrets. */
export function buildEnvironment(configuration: StackConfiguration): Record<string, string> {
  const { databaseUrl, redisUrl, ports, settingsModule } = configuration;
  return {
    SECRET_KEY: 'development-only-secret-key-0123456789-abcdefghijklmnopqrstuvwxyz',
    // 10.0.2.2 is the host's address inside an Android emulator.
    ALLOWED_HOSTS: 'localhost,127.0.0.1,10.0.2.2',
    // Every local client has the same address.
    RATE_SIGN_IN_PER_ADDRESS: '10000/900',
    RATE_VISITOR_PER_ADDRESS: '10000/3600',
    ...process.env,
    DJANGO_SETTINGS_MODULE: settingsModule ?? 'baton.config.settings',
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    REDIS_PREFIX: getDatabaseName(databaseUrl),
    PUBLIC_URL: buildLocalUrl(ports.server),
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    CORS_ALLOWED_ORIGINS: `${buildLocalUrl(ports.preview)},http://127.0.0.1:${ports.preview}`,
    MEDIA_ROOT: path.join(getDataDirectory(configuration), 'media'),
    PUSH_RELAY_URL: `${buildLocalUrl(ports.standIn)}/push`,
    WHATSAPP_GRAPH_URL: `http://127.0.0.1:${ports.standIn}/graph/v26.0`,
    STATIC_ROOT: path.join(getDataDirectory(configuration), 'static'),
    STAND_IN_PORT: String(ports.standIn),
    STAND_IN_SMTP_PORT: String(ports.smtp),
    PREVIEW_PORT: String(ports.preview),
    PYTHONPATH: [ROOT_DIRECTORY, path.join(ROOT_DIRECTORY, 'server')].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    // Many container images set it, and then every process compiles each module again.
    PYTHONDONTWRITEBYTECODE: '',
  };
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

function replacePath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}
