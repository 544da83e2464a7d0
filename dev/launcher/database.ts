import type { StackConfiguration } from './configuration';
import { runManagementCommand, runPython } from './python';

/** Creates the database unless it exists, and migrates it. */
export async function prepareDatabase(configuration: StackConfiguration): Promise<void> {
  await runPython(configuration, '-m', 'dev.database', 'create');
  await runManagementCommand(configuration, 'migrate', '--skip-checks');
}

export async function dropDatabase(configuration: StackConfiguration): Promise<void> {
  await runPython(configuration, '-m', 'dev.database', 'drop');
}
