/** Runs the steps of the native builds that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import {
  APP_DIRECTORY,
  MODULES_DIRECTORY,
  type Platform,
  PLATFORMS,
  readJson,
  runInApp,
  withTemporaryDirectory,
} from './tools';

interface AutolinkingConfiguration {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

await checkAutolinking();
await withTemporaryDirectory(checkCodegen);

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

async function checkCodegen(outputDirectory: string): Promise<void> {
  const scriptPath = `${MODULES_DIRECTORY}/react-native/scripts/generate-codegen-artifacts.js`;
  await runInApp`node ${scriptPath} --path . --targetPlatform all --outputPath ${outputDirectory}`;
  console.log('codegen: passed');
}
