import { rm } from 'node:fs/promises';

import { getDataDirectory, type StackConfiguration } from '../../dev/launcher/configuration';
import { dropDatabase, prepareDatabase } from '../../dev/launcher/database';
import type { Command } from '../../dev/launcher/processGroup';
import { startStack } from '../../dev/launcher/stack';
import { collectStaticFiles } from '../../dev/launcher/staticFiles';

/** Starts a stack on an empty database. Returns the function that stops and removes it. */
export async function startIsolatedStack(
  configuration: StackConfiguration,
  extraCommands: Record<string, Command> = {}
) {
  await Promise.all([prepareDatabase(configuration), collectStaticFiles(configuration)]);
  const stack = await startStack(configuration, extraCommands);

  return async () => {
    await stack.stop();
    await dropDatabase(configuration);
    await rm(getDataDirectory(configuration), { recursive: true });
  };
}
