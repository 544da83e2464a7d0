import { execa } from 'execa';

import { ROOT_DIRECTORY, type StackConfiguration } from './configuration';
import { runManagementCommand } from './python';

/** Builds the widget and collects the static files, as a deployment does. */
export async function prepareStaticFiles(configuration: StackConfiguration): Promise<void> {
  await buildWidget();
  await collectStaticFiles(configuration);
}

export async function buildWidget(): Promise<void> {
  await execa({ cwd: ROOT_DIRECTORY, stderr: 'inherit' })`npm run --silent build:widget`;
}

export async function collectStaticFiles(configuration: StackConfiguration): Promise<void> {
  await runManagementCommand(configuration, 'collectstatic', '--no-input');
}
