import { fireEvent, screen } from '@testing-library/react-native';

import { listAnnouncements } from './support/announcements';
import { buildConversation, buildMessage } from './support/builders';
import { createDeferred, createSignedInEnvironment } from './support/environment';
import { HttpFailure } from './support/FakeServer';
import { applyChange, pressButton, renderApp } from './support/renderApp';

const FIELD_LABEL = 'Search name, phone or message';

let environment, server;

function buildResult(customerName, snippet = null) {
  const conversation = buildConversation({ customer_name: customerName, status: 'closed' });
  return {
    conversation,
    is_customer_match: snippet === null,
    message_id: snippet && 'message',
    message_created_at: snippet && conversation.created_at,
    snippet,
  };
}

function setResults(...results) {
  server.setRoute('GET /search', () => ({ results, next: null }));
}

async function typeQuery(text, durationMs = 300) {
  const field = screen.getByPlaceholderText('Search');
  await applyChange(() => fireEvent.changeText(field, text), durationMs);
  await applyChange(() => undefined, 0);
}

function listQueries() {
  return server.listRequests('GET /search').map(request => request.params.q);
}

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  server = environment.server;
  const { id } = server.saveRow(
    'conversations',
    buildConversation({ customer_name: 'João Araújo', customer_phone: '+5511955500188' })
  );
  setResults();
  await renderApp(environment);
  await applyChange(() =>
    server.saveRow('messages', buildMessage({ conversation_id: id, body: 'orçamento do balcão' }))
  );
  await pressButton(FIELD_LABEL);
});

it('sends no request for fewer than 2 characters', async () => {
  await typeQuery(' 🌿 ');

  expect(listQueries()).toEqual([]);
  expect(screen.getByText(/Type at least 2 characters/)).toBeVisible();
});

it('searches once, 300 ms after typing stops', async () => {
  await typeQuery('ol', 299);
  await typeQuery('oliv', 299);
  expect(listQueries()).toEqual([]);

  await typeQuery('oliv', 1);

  expect(listQueries()).toEqual(['oliv']);
});

it('highlights the match in names and in messages', async () => {
  setResults(buildResult('Marta Ólíveira'), buildResult('James', 'Do you sell olive trees?'));

  await typeQuery('OLIV');

  expect(screen.getByText('Ólív')).toHaveStyle({ fontWeight: '700' });
  expect(screen.getByText('oliv')).toHaveStyle({ fontWeight: '700' });
});

it('tells a screen reader the number of results', async () => {
  setResults(buildResult('Marta'), buildResult('Martín'));

  await typeQuery('mart');

  expect(listAnnouncements().at(-1)).toBe('Results: 2');
});

it('ignores a slow response to an earlier query', async () => {
  const slowResponse = createDeferred();
  server.setRoute('GET /search', () => slowResponse.promise);
  await typeQuery('ma');
  setResults(buildResult('Marta'));
  await typeQuery('mart');

  await applyChange(() => slowResponse.resolve({ results: [buildResult('Mateo')] }));

  expect(screen.getByText('Marta')).toBeVisible();
  expect(screen.queryByText('Mateo')).toBeNull();
});

it('names the query that has no results', async () => {
  await typeQuery('cactus');

  expect(screen.getByText(/Nothing matches “cactus”/)).toBeVisible();
});

it('removes the results when the field is cleared', async () => {
  setResults(buildResult('Marta'));
  await typeQuery('mart');

  await pressButton('Clear search');

  expect(screen.queryByText('Marta')).toBeNull();
});

it('retries a refused search', async () => {
  server.setRoute('GET /search', () => Promise.reject(new HttpFailure(429)));
  await typeQuery('mart');
  setResults(buildResult('Marta'));

  await pressButton('Retry');

  expect(screen.getByText('Marta')).toBeVisible();
});

it('removes a result whose conversation a colleague deletes', async () => {
  const result = buildResult('Marta');
  setResults(result);
  await typeQuery('mart');

  await applyChange(() => server.deleteRow('conversations', result.conversation));

  expect(screen.queryByText('Marta')).toBeNull();
});

it("omits WhatsApp's markers from a snippet", async () => {
  const result = buildResult('James', 'An *olive* tree');
  setResults({ ...result, conversation: { ...result.conversation, channel_kind: 'whatsapp' } });

  await typeQuery('oliv');

  expect(screen.getByText('An olive tree')).toBeVisible();
});

describe('offline', () => {
  beforeEach(async () => {
    server.failure = new HttpFailure(null);
    await applyChange(() => environment.device.network.setHasNetwork(false));
  });

  it.each([
    ['ARAUJO', 'Araújo'],
    ['95550-0188', /^95550.0188$/],
    ['ORCAMENTO', 'orçamento'],
  ])('finds %s in the cached rows', async (query, expected) => {
    await typeQuery(query);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('says that it searches only the cached rows', async () => {
    await typeQuery('ARAUJO');

    expect(screen.getByText('Searching only what is on this phone')).toBeVisible();
  });

  it('searches the server after reconnecting', async () => {
    await typeQuery('mart');
    setResults(buildResult('Marta'));
    server.failure = null;

    await applyChange(() => environment.device.network.setHasNetwork(true));

    expect(screen.getByText('Marta')).toBeVisible();
  });
});
