import { rm } from 'node:fs/promises';

import {
  createIsolatedConfiguration,
  getDataDirectory,
  type StackConfiguration,
} from '../../dev/launcher/configuration';
import { dropDatabase, prepareDatabase } from '../../dev/launcher/database';
import type { Command } from '../../dev/launcher/processGroup';
import { startStack } from '../../dev/launcher/stack';
import { collectStaticFiles } from '../../dev/launcher/staticFiles';
import { getStackConfiguration, setStackConfiguration } from './stack';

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

/** Returns the configuration of a second server, whose app still comes from the shared preview. */
export async function createSecondaryConfiguration() {
  const configuration = await createIsolatedConfiguration(`baton_e2e_${process.pid}`);
  configuration.ports.preview = getStackConfiguration().ports.preview;
  return configuration;
}

/** Replaces the shared stack with a new one, in this worker, until `callback` settles. */
export async function withIsolatedStack(
  configuration: StackConfiguration,
  callback: () => Promise<void>
) {
  const sharedConfiguration = getStackConfiguration();
  const removeStack = await startIsolatedStack(configuration);
  setStackConfiguration(configuration);
  try {
    await callback();
  } finally {
    setStackConfiguration(sharedConfiguration);
    await removeStack();
  }
}
