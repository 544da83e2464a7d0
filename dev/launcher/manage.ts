import { getDevConfiguration } from './configuration';
import { runManagementCommand } from './python';

try {
  process.stdout.write(await runManagementCommand(getDevConfiguration(), ...process.argv.slice(2)));
} catch {
  // The command has already written its error to standard error.
  process.exitCode = 1;
}
