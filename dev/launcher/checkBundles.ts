/** Runs every step of the phone builds that needs neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { ROOT_DIRECTORY } from './configuration';

const PLATFORMS = ['ios', 'android'] as const;
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web', 'node_modules/react-dom'];
const FORBIDDEN_ENTRY_PATH = 'node_modules/react-native-web/dist/modules/canUseDom/index.js';
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfiguration {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const runInApp = execa({ cwd: APP_DIRECTORY, preferLocal: true });
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'baton-bundles-'));

try {
  await checkAutolinking();
  await checkCodegen();
  await checkForbiddenPathDetection();
  for (const platform of PLATFORMS) {
    await checkReleaseBundle(platform);
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}

async function checkAutolinking(): Promise<void> {
  const { stdout } = await runInApp`react-native config`;
  const { project, dependencies } = JSON.parse(stdout) as AutolinkingConfiguration;
  for (const platform of PLATFORMS) {
    assert(project[platform], `react-native config found no ${platform} project`);
  }
  const manifest = await readJson<{ dependencies: object }>(`${APP_DIRECTORY}/package.json`);
  for (const packageName of Object.keys(manifest.dependencies)) {
    for (const platform of await listNativePlatforms(packageName)) {
      assert(
        dependencies[packageName]?.platforms[platform],
        `${packageName} has native code that is not autolinked on ${platform}`
      );
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

async function listNativePlatforms(packageName: string): Promise<Platform[]> {
  const directory = path.join(MODULES_DIRECTORY, packageName);
  const hasPodspec = (await readdir(directory)).some(fileName => fileName.endsWith('.podspec'));
  const hasNativeCode = {
    // The Podfile adds React Native's own pods.
    ios: hasPodspec && packageName !== 'react-native',
    // An iOS-only package can ship an example app in android/, but no source set of its own.
    android: existsSync(path.join(directory, 'android/src')),
  };
  return PLATFORMS.filter(platform => hasNativeCode[platform]);
}

async function checkCodegen(): Promise<void> {
  const scriptPath = `${MODULES_DIRECTORY}/react-native/scripts/generate-codegen-artifacts.js`;
  await runInApp`node ${scriptPath} --path . --targetPlatform all --outputPath ${outputDirectory}`;
  console.log('codegen: passed');
}

/** Returns the paths of the bundle's modules, relative to the repository. */
async function buildBundle(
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

function isForbiddenPath(modulePath: string): boolean {
  return FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(`${directory}/`));
}

/** Fails if a change in Metro's source map format would let every bundle pass. */
async function checkForbiddenPathDetection(): Promise<void> {
  const bundlePath = path.join(outputDirectory, 'forbidden.bundle');
  const modulePaths = await buildBundle('ios', FORBIDDEN_ENTRY_PATH, bundlePath);
  assert.deepEqual(modulePaths.filter(isForbiddenPath), [FORBIDDEN_ENTRY_PATH]);
  console.log('forbidden path detection: passed');
}

async function checkReleaseBundle(platform: Platform): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const modulePaths = await buildBundle(platform, 'apps/mobile/index.js', bundlePath);
  const forbiddenPaths = modulePaths.filter(isForbiddenPath);
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains development modules:\n${forbiddenPaths.join('\n')}`
  );
  console.log(`${platform} bundle: ${modulePaths.length} modules`);

  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`${platform} bytecode: skipped, hermesc has no Linux binary for ${process.arch}`);
    return;
  }
  // Hermes refuses unsupported syntax before it optimizes, which is most of its run time.
  await runInApp`${HERMESC_PATH} -O0 -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  console.log(`${platform} bytecode: compiled`);
}

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}
