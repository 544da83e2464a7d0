import { mkdir } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';

import concurrently from 'concurrently';

import {
  buildEnvironment,
  buildLocalUrl,
  getDataDirectory,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  type StackConfiguration,
} from './configuration';
import { runManagementCommand, runPython } from './python';
import { prepareStaticFiles } from './staticFiles';

const POLL_INTERVAL_MS = 200;

export interface RunningStack {
  /** Resolves when every process has exited: to false if one of them failed. */
  exited: Promise<boolean>;
  stop: () => Promise<void>;
}

export async function prepareDatabase(configuration: StackConfiguration): Promise<void> {
  await runPython(configuration, '-m', 'dev.database', 'create');
  await runManagementCommand(configuration, 'migrate');
}

/** Starts every process, and resolves once they answer. If one exits, the others are stopped. */
export async function startStack(
  configuration: StackConfiguration,
  extraCommands: Record<string, string> = {}
): Promise<RunningStack> {
  await mkdir(getDataDirectory(configuration), { recursive: true });
  await prepareStaticFiles(configuration);
  const env = buildEnvironment(configuration);
  const { commands, result } = concurrently(
    Object.entries({ ...buildCommands(configuration), ...extraCommands }).map(
      ([name, command]) => ({ name, command: `exec ${command}`, env })
    ),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] }
  );
  const exited = result.then(
    () => true,
    () => false
  );

  const { server, standIn, preview } = configuration.ports;
  for (const url of [`${buildLocalUrl(server)}/health`, ...[standIn, preview].map(buildLocalUrl)]) {
    while (!(await isResponding(url))) {
      if (commands.some(command => command.exited)) {
        await exited;
        throw new Error(`A process exited before ${url} responded.`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  async function stop(): Promise<void> {
    commands[0]?.kill();
    await exited;
  }
  return { exited, stop };
}

function buildCommands(configuration: StackConfiguration): Record<string, string> {
  const python = `"${PYTHON_PATH}" -m`;
  const celery = `${python} celery --quiet --app baton.config`;
  return {
    server: `${python} uvicorn baton.config.asgi:application --port ${configuration.ports.server} --log-level warning`,
    worker: `${celery} worker --without-mingle --without-gossip`,
    scheduler: `${celery} beat --schedule "${getDataDirectory(configuration)}/schedule"`,
    'stand-in': `${python} dev.stand_in`,
    preview: 'node --import tsx dev/launcher/servePreview.ts',
  };
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}
