import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import {
  buildEnvironment,
  buildLocalUrl,
  getDataDirectory,
  PYTHON_PATH,
  type StackConfiguration,
} from './configuration';
import { type Command, type ProcessGroup, startProcessGroup } from './processGroup';

const POLL_INTERVAL_MS = 200;

/** Starts the server's processes, the stand-in and `extraCommands`, and waits until they answer. */
export async function startStack(
  configuration: StackConfiguration,
  extraCommands: Record<string, Command> = {}
): Promise<ProcessGroup> {
  await mkdir(getDataDirectory(configuration), { recursive: true });
  const stack = startProcessGroup(
    { ...buildServerCommands(configuration), ...extraCommands },
    buildEnvironment(configuration)
  );

  const { server, standIn, preview } = configuration.ports;
  for (const url of [`${buildLocalUrl(server)}/health`, ...[standIn, preview].map(buildLocalUrl)]) {
    while (!(await isResponding(url))) {
      if (stack.stopSignal.aborted) {
        await stack.exited;
        throw new Error(`The stack stopped before ${url} responded.`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
  return stack;
}

function buildServerCommands(configuration: StackConfiguration): Record<string, Command> {
  const python = [PYTHON_PATH, '-m'];
  const uvicorn = [...python, 'uvicorn', 'baton.config.asgi:application'];
  const celery = [...python, 'celery', '--quiet', '--app=baton.config'];
  const schedulePath = path.join(getDataDirectory(configuration), 'schedule');
  return {
    server: { args: [...uvicorn, `--port=${configuration.ports.server}`, '--log-level=warning'] },
    worker: { args: [...celery, 'worker', '--without-mingle', '--without-gossip'] },
    scheduler: { args: [...celery, 'beat', `--schedule=${schedulePath}`] },
    'stand-in': { args: [...python, 'dev.stand_in'] },
  };
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}
