import { createOrganizationStore } from '../src/state/store';
import { selectCacheContents } from '../src/sync/cacheContents';
import { mergePage } from '../src/sync/lists';
import { defineMessageList, defineMessageListUntil } from '../src/thread/threadLists';
import { buildMessage } from './support/builders';

it('omits messages that are not adjacent to the latest loaded ones', () => {
  const store = createOrganizationStore();
  const [matched, latest] = [buildMessage(), buildMessage()];
  const conversationId = latest.conversation_id;
  mergePage(store, defineMessageList(conversationId), { rows: [latest], nextCursor: 'older' });
  mergePage(store, defineMessageListUntil(conversationId, matched.id), {
    rows: [matched],
    nextCursor: null,
  });

  const thread = selectCacheContents(store.getState()).get(`thread/${conversationId}`);

  expect(thread?.map(change => change.row)).toEqual([latest]);
});
