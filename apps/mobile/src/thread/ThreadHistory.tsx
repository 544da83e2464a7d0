import type { Draft } from '@baton/contracts';
import { radius, spacing } from '@baton/design';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../routes/useStackNavigation';
import { useSession } from '../session/sessionContext';
import { usePagedList } from '../session/usePagedList';
import { Button } from '../ui/Button';
import { createStyles } from '../ui/theme';
import { defineMessageList } from './threadLists';
import { Timeline } from './Timeline';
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
  return messageId ? (
    <AnchoredTimeline key={messageId} messageId={messageId} {...props} />
  ) : (
    <Timeline messages={latest} {...props} />
  );
}

function AnchoredTimeline({ messageId, ...props }: Required<ThreadHistoryProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('search.showLatest')}
          onPress={showLatest}
          style={styles.button}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    bottom: spacing.md,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 12, color: colors.shadow }],
    paddingHorizontal: spacing.lg,
    position: 'absolute',
  },
}));
