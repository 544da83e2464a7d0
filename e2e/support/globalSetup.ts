import { rm } from 'node:fs/promises';

import {
  buildLocalUrl,
  createIsolatedConfiguration,
  getDataDirectory,
  getDevConfiguration,
} from '../../dev/launcher/configuration';
import { runManagementCommand, runPython } from '../../dev/launcher/python';
import { prepareDatabase, startStack } from '../../dev/launcher/stack';

/** Starts a seeded stack for this run alone. With E2E_USE_DEV=1, tests use `npm run dev` instead. */
export default async function startTestStack() {
  if (process.env.E2E_USE_DEV) {
    process.env.E2E_STACK = JSON.stringify(getDevConfiguration());
    return;
  }
  return startIsolatedStack({ isSeeded: true });
}

/** Points this process at a stack with a new database. Returns the function that removes it. */
export async function startIsolatedStack({ isSeeded }: { isSeeded: boolean }) {
  const previousStack = process.env.E2E_STACK ?? '';
  const configuration = await createIsolatedConfiguration(`baton_e2e_${process.pid}`);
  process.env.E2E_STACK = JSON.stringify(configuration);
  await prepareDatabase(configuration);
  if (isSeeded) {
    await runManagementCommand(configuration, 'seed');
  }
  const stack = await startStack(configuration);
  // The first request builds the bundle, which can take longer than a test's timeout.
  const previewUrl = buildLocalUrl(configuration.ports.preview);
  await (
    await fetch(`${previewUrl}/dev/preview/main.bundle?platform=web&dev=false&minify=false`)
  ).text();

  return async () => {
    process.env.E2E_STACK = previousStack;
    await stack.stop();
    await runPython(configuration, '-m', 'dev.database', 'drop');
    await rm(getDataDirectory(configuration), { recursive: true });
  };
}
