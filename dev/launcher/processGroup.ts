import path from 'node:path';

import { execa, type Subprocess } from 'execa';

import { ROOT_DIRECTORY } from './configuration';

const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'] as const;

export interface Command {
  args: string[];
  /** The working directory, relative to the repository. */
  directory?: string;
}

export interface ProcessGroup {
  /** Aborts when the group starts to stop. */
  stopSignal: AbortSignal;
  /** Resolves when every process has exited: to false if one exited before it was stopped. */
  exited: Promise<boolean>;
  stop: () => Promise<void>;
}

/** Runs the commands until one of them exits or this process receives one of STOP_SIGNALS. */
export function startProcessGroup(
  commandByName: Record<string, Command>,
  env: Record<string, string>
): ProcessGroup {
  const controller = new AbortController();
  const requestStop = (): void => controller.abort();
  STOP_SIGNALS.forEach(signal => process.on(signal, requestStop));

  // execa does not end a detached process when this one exits on an uncaught error.
  const subprocesses: Pick<Subprocess, 'kill'>[] = [];
  process.once('exit', () => subprocesses.forEach(subprocess => subprocess.kill()));

  const results = Object.entries(commandByName).map(async ([name, { args, directory = '.' }]) => {
    function* addPrefix(line: unknown): Generator<string> {
      yield `[${name}] ${String(line)}`;
    }
    const subprocess = execa({
      cwd: path.join(ROOT_DIRECTORY, directory),
      env,
      // Otherwise Ctrl-C also signals each process directly, which interrupts its shutdown.
      detached: true,
      cancelSignal: controller.signal,
      preferLocal: true,
      reject: false,
      buffer: false,
      stdio: ['ignore', [addPrefix, 'inherit'], [addPrefix, 'inherit']],
    })`${args}`;
    subprocesses.push(subprocess);
    const { isCanceled, shortMessage } = await subprocess;
    if (!isCanceled) {
      console.error(`[${name}] ${shortMessage ?? 'Exited with code 0'}`);
      requestStop();
    }
    return isCanceled;
  });

  const exited = Promise.all(results).then(wereCanceled => {
    STOP_SIGNALS.forEach(signal => process.off(signal, requestStop));
    return wereCanceled.every(Boolean);
  });

  async function stop(): Promise<void> {
    requestStop();
    await exited;
  }
  return { stopSignal: controller.signal, exited, stop };
}
