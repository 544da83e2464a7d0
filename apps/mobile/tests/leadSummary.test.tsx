import { screen } from '@testing-library/react-native';

import { createSignedInEnvironment, restartProcess } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { applyChange, pressElement, renderApp } from './support/renderApp';

async function openLeadsTab(environment) {
  await renderApp(environment);
  await pressElement(screen.getByText('Leads'));
}

it('shows the last pipeline total after an offline start', async () => {
  const environment = await createSignedInEnvironment();
  environment.server.setRoute('GET /leads/summary', () => ({ open_value_cents: 150_000 }));
  await openLeadsTab(environment);
  await applyChange(() => undefined, 2000);
  screen.unmount();
  environment.server.failure = new HttpFailure(null);

  await openLeadsTab(await restartProcess(environment));

  expect(screen.getByText('$1,500')).toBeOnTheScreen();
});
