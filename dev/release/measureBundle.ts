/** Prints the size of each platform's Hermes bytecode, as a release build ships it. */
import { stat } from 'node:fs/promises';
import path from 'node:path';

import {
  APP_ENTRY_PATH,
  buildBundle,
  compileBytecode,
  PLATFORMS,
  withTemporaryDirectory,
} from './tools';

const RELEASE_FLAGS = ['-O', '-output-source-map'];

await withTemporaryDirectory(async outputDirectory => {
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    const modulePaths = await buildBundle(platform, APP_ENTRY_PATH, bundlePath);
    const { size } = await stat(await compileBytecode(bundlePath, RELEASE_FLAGS));
    console.log(`${platform}: ${size} bytes of bytecode from ${modulePaths.length} modules`);
  }
});
