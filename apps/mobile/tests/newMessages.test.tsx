import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMessage } from './support/builders';
import { createSignedInEnvironment } from './support/environment';
import { applyChange, renderThread } from './support/renderApp';

let environment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

function receiveMessage(body) {
  environment.server.saveRow('messages', buildMessage({ conversation_id: 'thread', body }));
}

it('draws the divider above the messages that were unread', async () => {
  receiveMessage('Text that was read');
  receiveMessage('Text that is new');

  await renderThread(environment, { id: 'thread', unread_count: 2 });

  const [first, second, third] = screen.getAllByText(/^(Text that|New messages)/);
  expect(first).toHaveTextContent('Text that was read');
  expect(second).toHaveTextContent('New messages');
  expect(third).toHaveTextContent('Text that is new');
});

it('draws no divider for a message that arrives in the open thread', async () => {
  await renderThread(environment, { id: 'thread' });

  await applyChange(() => receiveMessage('Hello'));

  expect(screen.queryByText('New messages')).toBeNull();
});

it('announces only the message that arrives in the open thread', async () => {
  await renderThread(environment, { id: 'thread' });

  await applyChange(() => receiveMessage('Hello'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['New message. Hello']]);
});
