import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import {
  buildEnvironment,
  getDataDirectory,
  ROOT_DIRECTORY,
  type StackConfiguration,
} from './configuration';
import type { Command } from './processGroup';

/** Builds the browser preview into the stack's data directory. */
export async function buildPreview(configuration: StackConfiguration): Promise<void> {
  await execa({
    cwd: ROOT_DIRECTORY,
    env: buildEnvironment(configuration),
    preferLocal: true,
    stderr: 'inherit',
  })`${buildViteArgs(configuration, 'build')}`;
}

export function buildPreviewServeCommand(configuration: StackConfiguration): Command {
  return {
    args: [...buildViteArgs(configuration, 'preview'), `--port=${configuration.ports.preview}`],
  };
}

export function buildPreviewWatchCommand(configuration: StackConfiguration): Command {
  return { args: [...buildViteArgs(configuration, 'build'), '--watch'] };
}

/** Until the next build, the preview's server then answers 404 instead of an outdated app. */
export async function clearPreview(configuration: StackConfiguration): Promise<void> {
  await rm(getPreviewDirectory(configuration), { recursive: true, force: true });
  await mkdir(getPreviewDirectory(configuration), { recursive: true });
}

function getPreviewDirectory(configuration: StackConfiguration): string {
  return path.join(getDataDirectory(configuration), 'preview');
}

function buildViteArgs(configuration: StackConfiguration, subcommand: string): string[] {
  return ['vite', subcommand, 'dev/preview', `--outDir=${getPreviewDirectory(configuration)}`];
}
