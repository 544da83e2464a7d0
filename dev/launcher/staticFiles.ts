import { execa } from 'execa';

import { ROOT_DIRECTORY, type StackConfiguration } from './configuration';
import { runManagementCommand } from './python';

/** Builds the widget and collects the static files, as a deployment does. */
export async function prepareStaticFiles(configuration: StackConfiguration): Promise<void> {
  await execa('npm', ['run', '--silent', 'build:widget'], {
    cwd: ROOT_DIRECTORY,
    stderr: 'inherit',
  });
  await runManagementCommand(configuration, 'collectstatic', '--no-input');
}
