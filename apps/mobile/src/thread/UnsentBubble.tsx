import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeErrorCode } from '../api/describeError';
import { MessageText } from '../messages/MessageText';
import { QueuedPhoto } from '../photos/QueuedPhoto';
import { useUploadState } from '../photos/useUploadState';
import { getFirstName } from '../rules/initials';
import { useCurrentMember, useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import type { OutboxEntry } from '../state/store';
import { Text } from '../ui/Text';
import { Bubble } from './Bubble';
import { BubbleActions, BubbleFailure } from './BubbleFailure';
import { BubbleStatus } from './BubbleStatus';
import { useDiscardMessage } from './useDiscardMessage';

interface UnsentBubbleProps {
  entry: OutboxEntry;
  hidesAuthor?: boolean;
}

export function UnsentBubble({ entry, hidesAuthor }: UnsentBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const author = { label: getFirstName(useCurrentMember().display_name) };
  const { clientId, body, photo, failureCode } = entry;
  const hasUploadFailed = useUploadState(photo)?.status === 'failed';

  const retry = useAction(() => outbox.retryEntry(clientId));
  const discard = useDiscardMessage(() => outbox.discardEntry(clientId));

  return (
    <Bubble
      side="outbound"
      tone={failureCode ? 'danger' : 'accent'}
      author={hidesAuthor ? undefined : author}
      copyText={body}
    >
      {photo && <QueuedPhoto photo={photo} />}
      <MessageText text={body} conversationId={entry.conversationId} />
      {failureCode ? (
        <BubbleFailure reason={describeErrorCode(failureCode, t)} retry={retry} discard={discard} />
      ) : (
        <BubbleStatus timestamp={entry.createdAt} status="queued" />
      )}
      {hasUploadFailed && !failureCode && (
        <>
          <Text variant="detail" color="textMuted">
            {t('photos.upload.failed')}
          </Text>
          <BubbleActions retry={retry} discard={discard} />
        </>
      )}
    </Bubble>
  );
}
