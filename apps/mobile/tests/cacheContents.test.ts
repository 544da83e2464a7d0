import { createOrganizationStore } from '../src/state/store';
import { selectCacheContents } from '../src/sync/cacheContents';
import { mergePage } from '../src/sync/lists';
import { defineMessageList, defineMessageListUntil } from '../src/thread/threadLists';
import { buildMessage } from './support/builders';

it('omits messages that are not adjacent to the latest loaded ones', () => {
  const store = createOrganizationStore();
  const [matchedMessage, latestMessage] = [buildMessage(), buildMessage()];
  const conversationId = latestMessage.conversation_id;
  mergePage(store, defineMessageList(conversationId), {
    rows: [latestMessage],
    nextCursor: 'older',
  });
  mergePage(store, defineMessageListUntil(conversationId, matchedMessage.id), {
    rows: [matchedMessage],
    nextCursor: null,
  });

  const threadChanges = selectCacheContents(store.getState()).get(`thread/${conversationId}`);

  expect(threadChanges?.map(change => change.row)).toEqual([latestMessage]);
});
