/** Writes the generated files. With --check, fails if one of them is stale instead. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildTokenStyleSheet } from '@baton/design/src/css';
import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { getDevConfiguration, ROOT_DIRECTORY } from './configuration';
import { runManagementCommand } from './python';

const schema = await runManagementCommand(
  getDevConfiguration(),
  'spectacular',
  '--validate',
  '--fail-on-warn'
);
const types = await openapiTypeScript(schema, { rootTypes: true, rootTypesNoSchemaPrefix: true });

const contentByPath = {
  'server/openapi.yaml': schema,
  'packages/contracts/src/api.ts': COMMENT_HEADER + astToString(types),
  'server/baton/common/static/baton/tokens.css': buildTokenStyleSheet(),
};

for (const [relativePath, content] of Object.entries(contentByPath)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!process.argv.includes('--check')) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  } else if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`${relativePath} is stale. Run: npm run generate`);
    process.exitCode = 1;
  }
}
