import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/launcher/configuration';

const SIGNAL_LOGGER_SCRIPT = `
  const timer = setInterval(() => {}, 1000);
  process.on('SIGINT', console.log);
  process.on('SIGTERM', name => { console.log(name); clearInterval(timer); });
  console.log('ready');`;

/** Runs each script under startProcessGroup, in a process group of its own as a terminal does. */
function startLauncher(scriptByName: Record<string, string>) {
  const commands = Object.entries(scriptByName).map(([name, script]) => [
    name,
    { args: ['node', '--eval', script] },
  ]);
  const launcherScript = `
    import { startProcessGroup } from './dev/launcher/processGroup.ts';
    const group = startProcessGroup(${JSON.stringify(Object.fromEntries(commands))}, {});
    process.exitCode = (await group.exited) ? 0 : 1;`;
  return spawn('node', ['--import=tsx', '--input-type=module', '--eval', launcherScript], {
    cwd: ROOT_DIRECTORY,
    detached: true,
  });
}

test('Ctrl-C sends each process one SIGTERM and no other signal', async () => {
  const launcher = startLauncher({ server: SIGNAL_LOGGER_SCRIPT });
  let output = '';
  launcher.stdout.on('data', chunk => (output += chunk));
  await expect.poll(() => output).toContain('ready');

  process.kill(-launcher.pid, 'SIGINT');
  await once(launcher, 'close');

  expect(output).toBe('[server] ready\n[server] SIGTERM\n');
});

test('a process that exits stops the others, and fails the launcher', async () => {
  const launcher = startLauncher({ server: SIGNAL_LOGGER_SCRIPT, worker: 'process.exit(3)' });

  const [exitCode] = await once(launcher, 'close');

  expect(exitCode).toBe(1);
});
