import getPort from 'get-port';

import { buildLocalUrl, getDevConfiguration } from './configuration';
import { prepareDatabase } from './database';
import { findMissingPrerequisite } from './prerequisites';
import { buildPreviewServeCommand, buildPreviewWatchCommand, clearPreview } from './preview';
import { runManagementCommand } from './python';
import { startStack } from './stack';
import { prepareStaticFiles } from './staticFiles';

const configuration = getDevConfiguration();
const { ports } = configuration;

const problem = findMissingPrerequisite() ?? (await findPortConflict());
if (problem) {
  console.error(problem);
  process.exit(1);
}

try {
  await prepareDatabase(configuration);
  const testLogins = await runManagementCommand(configuration, 'seed');
  await prepareStaticFiles(configuration);
  await clearPreview(configuration);
  const stack = await startStack(configuration, {
    preview: buildPreviewServeCommand(configuration),
    'preview-build': buildPreviewWatchCommand(configuration),
    metro: {
      args: ['react-native', 'start', `--port=${ports.metro}`, '--no-interactive'],
      directory: 'apps/mobile',
    },
  });
  console.log(`
Baton is running. Ctrl-C stops it.

  App preview  ${buildLocalUrl(ports.preview)}
  Console      ${buildLocalUrl(ports.server)}/console/  (members, channels, the assistant)
  Stand-in     ${buildLocalUrl(ports.standIn)}  (play a customer, read e-mails)
  Demo shop    ${buildLocalUrl(ports.standIn)}/shop/casa-verde  (the website widget)
  Server       ${buildLocalUrl(ports.server)}
  Metro        ${buildLocalUrl(ports.metro)}

${testLogins}`);
  process.exitCode = (await stack.exited) ? 0 : 1;
} catch {
  // The process that failed has already written its error to standard error.
  process.exitCode = 1;
}

async function findPortConflict(): Promise<string | null> {
  for (const port of Object.values(ports)) {
    if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
      return `Port ${port} is in use. Stop the program that uses it, or set DEV_PORT_OFFSET=100.`;
    }
  }
  return null;
}
