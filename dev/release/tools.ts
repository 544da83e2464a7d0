/** The commands that Gradle and Xcode run for a release build. */
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { ROOT_DIRECTORY } from '../launcher/configuration';

export const PLATFORMS = ['ios', 'android'] as const;
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const APP_ENTRY_PATH = 'apps/mobile/index.js';
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

export type Platform = (typeof PLATFORMS)[number];

export const runInApp = execa({ cwd: APP_DIRECTORY, preferLocal: true });

export async function withTemporaryDirectory(
  operation: (directory: string) => Promise<void>
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'baton-bundles-'));
  try {
    await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the paths of the bundle's modules. They and `entryPath` are relative to the repository. */
export async function buildBundle(
  platform: Platform,
  entryPath: string,
  bundlePath: string
): Promise<string[]> {
  await runInApp`react-native bundle --platform ${platform} --dev false --minify false
    --entry-file ${path.join(ROOT_DIRECTORY, entryPath)}
    --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return sources.map(source => path.relative(ROOT_DIRECTORY, source));
}

/** Returns the path of the bytecode file. */
export async function compileBytecode(bundlePath: string, flags: string[]): Promise<string> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runInApp`${HERMESC_PATH} ${flags} -w -emit-binary -out ${bytecodePath} ${bundlePath}`;
  return bytecodePath;
}

export async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}
