import type { Draft } from '@baton/contracts';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';

import { useStackNavigation } from '../routes/useStackNavigation';
import { useSession } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { JumpToLatestButton } from './JumpToLatestButton';
import { defineMessageList } from './threadLists';
import { Timeline } from './Timeline';
import { useFailureAnnouncement } from './useFailureAnnouncement';
import { useFirstUnreadId } from './useFirstUnreadId';
import { useMessageAnnouncement } from './useMessageAnnouncement';
import { useMessageRange } from './useMessageRange';

interface ThreadHistoryProps {
  conversationId: string;
  draft: Draft | undefined;
  messageId?: string;
}

/** The timeline at `messageId`, or at the latest message without one. */
export function ThreadHistory({ messageId, ...props }: ThreadHistoryProps): ReactNode {
  const { conversationId } = props;
  const latest = usePagedList(useMemo(() => defineMessageList(conversationId), [conversationId]));
  const firstUnreadId = useFirstUnreadId(conversationId, latest.rows);
  useMessageAnnouncement(conversationId, latest);
  useFailureAnnouncement(conversationId, latest);
  return messageId ? (
    <AnchoredTimeline key={messageId} messageId={messageId} {...props} />
  ) : (
    <Timeline messages={latest} firstUnreadId={firstUnreadId} {...props} />
  );
}

function AnchoredTimeline({ messageId, ...props }: Required<ThreadHistoryProps>): ReactNode {
  const { store } = useSession();
  const navigation = useStackNavigation();
  const { messages, newerMessages } = useMessageRange(props.conversationId, messageId);
  const [isEndVisible, setIsEndVisible] = useState(true);
  const hasFailed = messages.rows.length === 0 && messages.error !== null;
  const showLatest = useCallback(
    () => navigation.setParams({ messageId: undefined }),
    [navigation]
  );

  // A message that the member sends belongs at the end of the thread, which may not be loaded.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.outbox.length > previousState.outbox.length) {
          showLatest();
        }
      }),
    [store, showLatest]
  );

  return (
    <>
      <Timeline
        messages={messages}
        anchor={{ messageId, newerMessages, onEndVisibilityChange: setIsEndVisible }}
        {...props}
      />
      {(newerMessages.hasMore || !isEndVisible || hasFailed) && (
        <JumpToLatestButton onPress={showLatest} />
      )}
    </>
  );
}
