import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WindowBadge } from '../messages/ReplyWindowStatus';
import { useOrganizationState, useStoredRow } from '../session/sessionContext';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ModeBadge } from '../ui/ModeBadge';

export function ConversationBadges({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const assignee = useStoredRow('members', conversation.assignee_id);
  const hasFailedMessage = useOrganizationState(state =>
    state.outbox.some(entry => entry.conversationId === conversation.id && entry.failureCode)
  );
  const hasQueuedMessage = useOrganizationState(state =>
    state.outbox.some(entry => entry.conversationId === conversation.id && !entry.failureCode)
  );
  const isClosed = conversation.status === 'closed';

  return (
    <View style={styles.line}>
      <View style={styles.badges}>
        <ModeBadge mode={conversation.mode} />
        {conversation.has_pending_draft && (
          <Badge tone="accent" icon="creation" label={t('inbox.row.draftPending')} />
        )}
        {conversation.handoff_reason && !isClosed && (
          <Badge tone="danger" icon="alert-circle-outline" label={t('inbox.row.needsPerson')} />
        )}
        {(hasFailedMessage || conversation.last_message_failed) && (
          <Badge tone="danger" icon="alert-circle" label={t('inbox.row.replyFailed')} />
        )}
        {hasQueuedMessage && <Badge icon="clock-outline" label={t('inbox.row.replyQueued')} />}
        {conversation.reply_window_expires_at !== null && !isClosed && (
          <WindowBadge conversation={conversation} />
        )}
        {isClosed && <Badge icon="check" label={t('inbox.statuses.closed')} />}
      </View>
      {assignee && (
        <View role="img" aria-label={t('inbox.row.assignee', { name: assignee.display_name })}>
          <Avatar name={assignee.display_name} size={22} tone="neutral" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, marginTop: 6 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
