import { screen } from '@testing-library/react-native';

import { setLocale } from '../src/i18n/i18n';
import { createSignedInEnvironment, restartProcess } from './support/environment';
import {
  applyChange,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
} from './support/renderApp';

async function renderInPortuguese() {
  const environment = await createSignedInEnvironment();
  await renderApp(environment);
  await pressElement(screen.getByText('Settings'));
  await pressButton(/Language/);
  await selectOption('Português');
  return environment;
}

it('translates the open screen when the member chooses a language', async () => {
  await renderInPortuguese();

  expect(screen.getByText('Aparência')).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const environment = await createSignedInEnvironment();
  await environment.account.preferences.updateValues({ language: 'es' });
  setLocale('en-US');

  await renderApp(await restartProcess(environment));

  expect(screen.getByText('Tareas')).toBeOnTheScreen();
});

it('follows a device language that changed in the background', async () => {
  const environment = await createSignedInEnvironment();
  await renderApp(environment);

  environment.device.locales.listPreferred = () => ['es-MX'];
  await applyChange(() => environment.device.simulateBackground({ seconds: 5 }));

  expect(screen.getByText('Tareas')).toBeOnTheScreen();
});

it('registers for notifications in the chosen language', async () => {
  const { server } = await renderInPortuguese();

  const registrations = server.requests.filter(request => request.body?.platform);
  expect(registrations.at(-1).body.language).toBe('pt-BR');
});

it('sends the chosen language with each request', async () => {
  const { account, server } = await renderInPortuguese();

  await applyChange(account.refreshMemberships);

  expect(server.requests.at(-1).language).toBe('pt-BR');
});
