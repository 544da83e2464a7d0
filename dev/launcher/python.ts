import { execa } from 'execa';

import {
  buildEnvironment,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  type StackConfiguration,
} from './configuration';

/** Returns the command's standard output. Its standard error passes through. */
export async function runPython(
  configuration: StackConfiguration,
  ...args: string[]
): Promise<string> {
  const { stdout } = await execa(PYTHON_PATH, args, {
    cwd: ROOT_DIRECTORY,
    env: buildEnvironment(configuration),
    stderr: 'inherit',
    stripFinalNewline: false,
  });
  return stdout;
}

/** Runs manage.py with the commands of dev/sample_data available. */
export function runManagementCommand(
  configuration: StackConfiguration,
  ...args: string[]
): Promise<string> {
  const { settingsModule = 'dev.settings' } = configuration;
  return runPython(configuration, 'server/manage.py', ...args, `--settings=${settingsModule}`);
}
