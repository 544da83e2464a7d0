import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { listAnnouncements } from './support/announcements';
import { buildDraft, buildMessage } from './support/builders';
import { createSignedInEnvironment } from './support/environment';
import { applyChange, renderThread } from './support/renderApp';

let environment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
});

function receiveMessage(body, fields = {}) {
  environment.server.saveRow(
    'messages',
    buildMessage({ conversation_id: 'thread', body, ...fields })
  );
}

it('renders the divider above the messages that were unread', async () => {
  receiveMessage('Text that was read');
  receiveMessage('Text that is new');

  await renderThread(environment, { id: 'thread', unread_count: 2 });

  const [first, second, third] = screen.getAllByText(/^(Text that|New messages)/);
  expect(first).toHaveTextContent('Text that was read');
  expect(second).toHaveTextContent('New messages');
  expect(third).toHaveTextContent('Text that is new');
});

it('renders no divider for a message that arrives in the open thread', async () => {
  await renderThread(environment, { id: 'thread' });

  await applyChange(() => receiveMessage('Hello'));

  expect(screen.queryByText('New messages')).toBeNull();
});

describe('a screen reader in the open thread', () => {
  beforeEach(() => renderThread(environment, { id: 'thread', channel_kind: 'whatsapp' }));

  it.each([
    ['New message. The large one', 'The *large* one', 'text'],
    ['New message. Photo', '', 'image'],
  ])('announces "%s"', async (expectedText, body, kind) => {
    await applyChange(() => receiveMessage(body, { kind }));

    expect(listAnnouncements()).toEqual([expectedText]);
  });

  it('announces a new draft', async () => {
    const draft = buildDraft({ conversation_id: 'thread' });

    await applyChange(() => environment.server.saveRow('drafts', draft));

    expect(listAnnouncements()).toEqual(['An AI draft is ready to review.']);
  });

  it('announces that a reply was not delivered', async () => {
    const reply = buildMessage({
      conversation_id: 'thread',
      direction: 'outbound',
      status: 'failed',
    });

    await applyChange(() => environment.server.saveRow('messages', reply));

    expect(listAnnouncements()).toEqual(['Not delivered']);
  });

  it('does not repeat the last customer message when a reply is discarded', async () => {
    const reply = buildMessage({ conversation_id: 'thread', direction: 'outbound' });
    await applyChange(() => environment.server.saveRow('messages', reply));

    await applyChange(() => environment.server.deleteRow('messages', reply));

    expect(listAnnouncements()).toEqual([]);
  });
});
