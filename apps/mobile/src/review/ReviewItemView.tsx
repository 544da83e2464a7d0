import { spacing } from '@baton/design';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WindowClosedNotice } from '../messages/ReplyWindowStatus';
import { useIsWindowClosed } from '../messages/useReplyWindow';
import { canReviewDraft } from '../rules/permissions';
import { useCurrentMember, useIsOffline } from '../session/sessionContext';
import { DraftCard } from '../thread/DraftCard';
import { DraftEditor } from '../thread/DraftEditor';
import { DraftFrame } from '../thread/DraftFrame';
import { Button } from '../ui/Button';
import { CustomerQuestion } from './CustomerQuestion';
import { RejectionSheet } from './RejectionSheet';
import { StaleDraftNotice } from './StaleDraftNotice';
import type { ReviewCursor } from './useReviewCursor';

interface CursorProps {
  cursor: ReviewCursor;
}

export function ReviewItemView({ cursor }: CursorProps): ReactNode {
  return (
    <View>
      <CustomerQuestion conversation={cursor.conversation} />
      <DraftSection cursor={cursor} />
    </View>
  );
}

function DraftSection({ cursor }: CursorProps): ReactNode {
  const member = useCurrentMember();
  const { conversation, draft } = cursor;

  if (cursor.isEditing) {
    return (
      <DraftFrame>
        <DraftEditor conversation={conversation} pendingDraft={cursor.queuedDraft} />
      </DraftFrame>
    );
  }
  if (draft.state === 'pending' && canReviewDraft(member, conversation)) {
    return <PendingDraft key={draft.id} cursor={cursor} />;
  }
  return (
    <View style={styles.notice}>
      <StaleDraftNotice cursor={cursor} />
    </View>
  );
}

function PendingDraft({ cursor }: CursorProps): ReactNode {
  const { t } = useTranslation();
  const { conversation, draft } = cursor;
  const isOffline = useIsOffline();
  const isWindowClosed = useIsWindowClosed(conversation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <DraftCard draft={draft} />
      {isWindowClosed && (
        <View style={styles.notice}>
          <WindowClosedNotice conversation={conversation} />
        </View>
      )}
      <View style={styles.links}>
        <Button
          variant="subtle"
          label={t('review.reject.withReason')}
          isDisabled={isOffline}
          onPress={() => setIsSheetOpen(true)}
        />
        {cursor.canSkip && (
          <Button variant="subtle" label={t('review.skip')} onPress={cursor.skipItem} />
        )}
      </View>
      {isSheetOpen && <RejectionSheet draftId={draft.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    padding: spacing.xs,
  },
});
