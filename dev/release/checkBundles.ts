/** Fails unless each release bundle builds, holds no development code, and compiles for Hermes. */
import assert from 'node:assert/strict';
import path from 'node:path';

import {
  APP_ENTRY_PATH,
  buildBundle,
  compileBytecode,
  type Platform,
  PLATFORMS,
  withTemporaryDirectory,
} from './tools';

const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web', 'node_modules/react-dom'];
const REQUIRED_PATHS = [APP_ENTRY_PATH, 'node_modules/react-native/index.js'];

await withTemporaryDirectory(async outputDirectory => {
  for (const platform of PLATFORMS) {
    await checkReleaseBundle(platform, path.join(outputDirectory, `${platform}.bundle`));
  }
});

function isForbiddenPath(modulePath: string): boolean {
  return FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(`${directory}/`));
}

async function checkReleaseBundle(platform: Platform, bundlePath: string): Promise<void> {
  const modulePaths = await buildBundle(platform, APP_ENTRY_PATH, bundlePath);
  // If Metro changed the form of its paths, none would count as forbidden.
  for (const requiredPath of REQUIRED_PATHS) {
    assert(modulePaths.includes(requiredPath), `The ${platform} source map lacks ${requiredPath}`);
  }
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
  await compileBytecode(bundlePath, ['-O0']);
  console.log(`${platform} bytecode: compiled`);
}
