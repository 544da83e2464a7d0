import type { Draft } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageText } from '../messages/MessageText';
import { canReviewDraft } from '../rules/permissions';
import { useCurrentMember, useMemberName, useStoredRow } from '../session/sessionContext';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { DraftActions } from './DraftActions';
import { DraftFrame } from './DraftFrame';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const conversation = useStoredRow('conversations', draft.conversation_id);
  const assigneeName = useMemberName(conversation?.assignee_id ?? null);

  return (
    <DraftFrame>
      <View style={styles.line}>
        <Icon name="creation" size={18} color="ai" />
        <Text role="heading" variant="detailStrong" color="ai" style={styles.title}>
          {t('thread.draft.title')}
        </Text>
        <Text variant="detail" color="textSubtle">
          {t('thread.draft.notSent')}
        </Text>
      </View>
      <MessageText text={draft.body} conversationId={draft.conversation_id} />
      {draft.unsupported_facts.length > 0 && (
        <Notice
          text={t('thread.draft.unsupportedFacts', { facts: draft.unsupported_facts.join(' · ') })}
        />
      )}
      <View style={styles.line}>
        {draft.is_fallback && (
          <Badge tone="warning" icon="help-circle-outline" label={t('thread.draft.noAnswer')} />
        )}
        {draft.sources.map(source => (
          <Badge key={source.id} icon="book-open-outline" label={source.title} />
        ))}
      </View>
      {conversation && !canReviewDraft(member, conversation) ? (
        <Text variant="detail" color="textSubtle">
          {t('thread.draft.colleagueReviews', { name: assigneeName })}
        </Text>
      ) : (
        <DraftActions draft={draft} />
      )}
    </DraftFrame>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { flexGrow: 1 },
});
