import { randomInt } from 'node:crypto';
import { rm } from 'node:fs/promises';

import getPort, { portNumbers } from 'get-port';

import {
  buildLocalUrl,
  getDataDirectory,
  getDevConfiguration,
  type PortName,
  type StackConfiguration,
} from '../../dev/launcher/configuration';
import { runManagementCommand, runPython } from '../../dev/launcher/python';
import { prepareDatabase, startStack } from '../../dev/launcher/stack';

/** Starts a seeded stack for this run alone. With E2E_USE_DEV=1, tests use `npm run dev` instead. */
export default async function startTestStack() {
  if (process.env.E2E_USE_DEV) {
    process.env.E2E_STACK = JSON.stringify(getDevConfiguration());
    return;
  }

  const configuration = await createTestConfiguration();
  process.env.E2E_STACK = JSON.stringify(configuration);
  await prepareDatabase(configuration);
  await runManagementCommand(configuration, 'seed');
  const stack = await startStack(configuration);
  // The first request builds the bundle, which can take longer than a test's timeout.
  const previewUrl = buildLocalUrl(configuration.ports.preview);
  await (
    await fetch(`${previewUrl}/dev/preview/main.bundle?platform=web&dev=false&minify=false`)
  ).text();

  return async () => {
    await stack.stop();
    await runPython(configuration, '-m', 'dev.database', 'drop');
    await rm(getDataDirectory(configuration), { recursive: true });
  };
}

async function createTestConfiguration(): Promise<StackConfiguration> {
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
    databaseUrl: replacePath(databaseUrl, `baton_e2e_${process.pid}`),
    redisUrl: replacePath(redisUrl, '2'),
    ports,
  };
}

function replacePath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}
