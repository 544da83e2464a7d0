import type { ReactNode } from 'react';

import { fetchConversation } from '../api/conversations';
import type { ScreenProps } from '../routes/routes';
import { useLoadedRow } from '../session/useLoadedRow';
import { ThreadView } from '../thread/ThreadView';
import { LoadError } from '../ui/LoadError';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StackHeader } from '../ui/StackHeader';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { row, error, retry } = useLoadedRow(
    'conversations',
    route.params.conversationId,
    fetchConversation
  );
  return (
    <Screen>
      {row ? (
        <ThreadView key={row.id} conversation={row} messageId={route.params.messageId} />
      ) : (
        <>
          <StackHeader />
          {error ? <LoadError kind={error} onRetry={retry} /> : <SkeletonRows />}
        </>
      )}
    </Screen>
  );
}
