import { screen } from '@testing-library/react-native';

import { buildRecord } from './support/builders';
import { createSignedInEnvironment } from './support/environment';
import { applyChange, fillField, pressButton, renderThread } from './support/renderApp';

let environment, server;

function buildReply(shortcut, body = 'Thanks, {first_name}!') {
  return { ...buildRecord(), shortcut, body };
}

async function typeInComposer(text) {
  await renderThread(environment, { mode: 'human', customer_name: 'Lucía Fernández' });
  await fillField('Message', text);
}

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  server = environment.server;
});

describe('a chosen reply', () => {
  beforeEach(async () => {
    server.saveRow('saved_replies', buildReply('thanks'));
    await typeInComposer('Done. /th');
    await pressButton(/\/thanks/);
  });

  it('is inserted with the name filled in', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Done. Thanks, Lucía!');
  });

  it('is not sent', () => {
    expect(server.listRequests('POST /messages')).toEqual([]);
  });
});

it("lists the replies on a tap of the empty composer's button", async () => {
  server.saveRow('saved_replies', buildReply('thanks'));
  await renderThread(environment, { mode: 'human' });

  await pressButton('Saved replies');

  expect(screen.getByText('/thanks')).toBeVisible();
});

it('does not send the slash that the button types', async () => {
  await renderThread(environment, { mode: 'human' });

  await pressButton('Saved replies');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('offers nothing for a slash inside a word', async () => {
  await typeInComposer('We open 24/');

  expect(screen.queryByText('Saved replies')).toBeNull();
});

it('says who adds replies when there are none', async () => {
  await typeInComposer('/');

  expect(screen.getByText(/No saved replies yet/)).toBeVisible();
});

it('offers a reply from a later page', async () => {
  server.setRoute('GET /saved-replies', ({ params }) =>
    params.cursor
      ? { results: [buildReply('thanks')], next: null }
      : { results: [buildReply('hello', 'Hi')], next: '/saved-replies?cursor=2' }
  );

  await typeInComposer('/tha');

  expect(await screen.findByText('/thanks')).toBeVisible();
});

it('stops offering a reply that a supervisor deletes', async () => {
  const reply = server.saveRow('saved_replies', buildReply('thanks'));
  await typeInComposer('/');

  await applyChange(() => server.deleteRow('saved_replies', reply));

  expect(screen.queryByText('/thanks')).toBeNull();
});
