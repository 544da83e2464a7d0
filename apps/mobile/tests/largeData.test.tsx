import { fireEvent, screen } from '@testing-library/react-native';

import * as timeFormat from '../src/rules/timeFormat';
import { selectTable } from '../src/state/tables';
import * as viewers from '../src/thread/useViewers';
import { buildConversation, buildMessage } from './support/builders';
import {
  createDeferred,
  createSignedInEnvironment,
  getSession,
  restartProcess,
} from './support/environment';
import {
  applyChange,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderThread,
} from './support/renderApp';

// A module's own exports are read-only, so spyOn needs copies.
jest.mock('../src/rules/timeFormat', () => ({
  __esModule: true,
  ...jest.requireActual('../src/rules/timeFormat'),
}));
jest.mock('../src/thread/useViewers', () => ({
  __esModule: true,
  ...jest.requireActual('../src/thread/useViewers'),
}));

let environment, server;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  server = environment.server;
});

afterEach(() => jest.restoreAllMocks());

/** Serves `rowCount` rows as one page, and returns them newest first. */
function serveRows(route, rowCount, buildRow) {
  const results = Array.from({ length: rowCount }, (_, index) => buildRow(index)).reverse();
  server.setRoute(route, () => ({ results, next: null }));
  return results;
}

/** The mocked ScrollView sends no scroll events. Each mocked row is 100 points high. */
function reportScrollToEnd() {
  const [bubble] = screen.getAllByText('Can you deliver on Saturday?');
  const nativeEvent = {
    contentOffset: { x: 0, y: 999_200 },
    contentSize: { width: 400, height: 1_000_100 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  fireEvent.scroll(bubble, { nativeEvent });
}

function countStoredRows(resource) {
  return selectTable(getSession(environment).store.getState(), resource).size;
}

describe('with 5,000 conversations', () => {
  let conversations;

  beforeEach(async () => {
    conversations = serveRows('GET /conversations', 5000, index =>
      buildConversation({ customer_name: `Customer ${index}` })
    );
    await renderApp(environment);
    await applyChange(() => undefined, 2000);
  });

  it('renders only the row that receives a message', async () => {
    // Each row formats its time once per render.
    const rowRenderSpy = jest.spyOn(timeFormat, 'formatTimeOrDay');
    const updatedConversation = { ...conversations[3], last_message_at: new Date().toISOString() };
    server.saveRow('conversations', conversations[3]);

    await applyChange(() => server.saveRow('conversations', updatedConversation));

    expect(rowRenderSpy.mock.calls.map(([timestamp]) => timestamp)).toEqual([
      updatedConversation.last_message_at,
    ]);
  });

  it('keeps under 500 kB on disk', () => {
    expect(JSON.stringify(environment.device.disk).length).toBeLessThan(500_000);
  });

  it('renders the cached inbox before any response', async () => {
    screen.unmount();
    server.sendRequest = () => createDeferred().promise;

    await renderApp(await restartProcess(environment));

    expect(screen.getByText('Customer 4999')).toBeOnTheScreen();
  });
});

describe('in a thread of 10,000 messages', () => {
  let conversation, bubbleRenderSpy;

  beforeEach(async () => {
    serveRows('GET /messages', 10_000, () => buildMessage({ conversation_id: 'long' }));
    conversation = await renderThread(environment, { id: 'long', mode: 'human' });
    await applyChange(reportScrollToEnd, 2000);
    // Each bubble formats its time once per render.
    bubbleRenderSpy = jest.spyOn(timeFormat, 'formatTime');
  });

  it('renders only the bubble of an incoming message', async () => {
    const message = buildMessage({ conversation_id: conversation.id });

    await applyChange(() => server.saveRow('messages', message));

    expect(bubbleRenderSpy.mock.calls).toEqual([[message.created_at]]);
  });

  it('renders nothing outside the composer while the member types', async () => {
    const threadViewRenderSpy = jest.spyOn(viewers, 'useReportViewing');

    await fillField('Message', 'Hola');

    expect(threadViewRenderSpy).not.toHaveBeenCalled();
    expect(bubbleRenderSpy).not.toHaveBeenCalled();
  });
});

describe('after 3,000 messages in other threads', () => {
  function receiveOtherMessages() {
    return applyChange(() => {
      for (let index = 0; index < 3000; index++) {
        server.saveRow('messages', buildMessage({ body: 'Elsewhere' }));
      }
    });
  }

  it('holds a bounded number in memory', async () => {
    await receiveOtherMessages();

    expect(countStoredRows('messages')).toBeLessThanOrEqual(2500);
  });

  it('still shows the open thread', async () => {
    await renderThread(environment);

    await receiveOtherMessages();

    expect(screen.getByText('Can you deliver on Saturday?')).toBeOnTheScreen();
  });

  it('reloads a thread whose messages it evicted', async () => {
    const conversation = await renderThread(environment);
    await pressButton('Back');
    await receiveOtherMessages();

    await pressElement(screen.getByText(conversation.customer_name));

    expect(screen.getByText('Can you deliver on Saturday?')).toBeOnTheScreen();
  });
});
