import { createIsolatedConfiguration, getDevConfiguration } from '../../dev/launcher/configuration';
import { buildPreview, buildPreviewServeCommand } from '../../dev/launcher/preview';
import { runManagementCommand } from '../../dev/launcher/python';
import { buildWidget } from '../../dev/launcher/staticFiles';
import { startIsolatedStack } from './isolatedStack';
import { setStackConfiguration } from './stack';

/** Starts a seeded stack for this run alone. With E2E_USE_DEV=1, tests use `npm run dev` instead. */
export default async function startTestStack() {
  if (process.env.E2E_USE_DEV) {
    setStackConfiguration(getDevConfiguration());
    return;
  }
  const configuration = {
    ...(await createIsolatedConfiguration(`baton_e2e_${process.pid}`)),
    settingsModule: 'dev.e2e_settings',
  };
  setStackConfiguration(configuration);
  await Promise.all([buildWidget(), buildPreview(configuration)]);
  const removeStack = await startIsolatedStack(configuration, {
    preview: buildPreviewServeCommand(configuration),
  });
  await runManagementCommand(configuration, 'seed');
  return removeStack;
}
