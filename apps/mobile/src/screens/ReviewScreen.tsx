import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fetchReadinessSummary } from '../api/assistant';
import { AutomationPauseBanner } from '../review/AutomationPause';
import { LearningPrompt } from '../review/LearningPrompt';
import { ProposalsChip } from '../review/ProposalsChip';
import { ReadinessCard } from '../review/ReadinessCard';
import { ReviewItemView } from '../review/ReviewItemView';
import { useCursorAnnouncement } from '../review/useCursorAnnouncement';
import { useReviewCursor } from '../review/useReviewCursor';
import { useReviewQueue } from '../review/useReviewQueue';
import { hasPermission } from '../rules/permissions';
import { OfflineBanner } from '../session/OfflineBanner';
import { ListPlaceholder } from '../session/PagedListView';
import { useCurrentMember, useOrganizationState } from '../session/sessionContext';
import { TabHeader } from '../session/TabHeader';
import { useLiveSummary } from '../session/useLiveSummary';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

// In a shorter window, the readiness card would push Approve out of view, so it follows the draft.
const MIN_TALL_WINDOW_HEIGHT = 740;

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const canManageKnowledge = hasPermission(useCurrentMember(), 'manage_knowledge');
  const lastEdit = useOrganizationState(state => state.lastEdit);
  const summary = useLiveSummary('drafts', fetchReadinessSummary);
  const queue = useReviewQueue();
  const cursor = useReviewCursor(queue);
  useCursorAnnouncement(cursor, queue.isLoaded);
  const { height, fontScale } = useWindowDimensions();
  const isDraftFirst = cursor !== undefined && height / fontScale < MIN_TALL_WINDOW_HEIGHT;
  const readinessCard = !lastEdit && <ReadinessCard summary={summary} />;
  const position = cursor ? cursor.index + 1 : 0;
  const positionKey = queue.hasMore ? 'review.positionWithMore' : 'review.position';

  return (
    <Screen>
      <TabHeader
        title={t('review.title')}
        trailing={
          <>
            {canManageKnowledge && <ProposalsChip />}
            {position > 0 && (
              <Badge label={t(positionKey, { position, total: queue.rows.length })} />
            )}
          </>
        }
      />
      <OfflineBanner detail={t('review.offline')} />
      <AutomationPauseBanner />
      {/* The key resets the scroll position, so that each draft is read from its start. */}
      <ScrollContent key={cursor?.conversation.id}>
        {lastEdit && <LearningPrompt edit={lastEdit} />}
        {!isDraftFirst && readinessCard}
        {cursor ? (
          <ReviewItemView cursor={cursor} />
        ) : (
          <ListPlaceholder
            list={queue}
            emptyState={
              <EmptyState
                icon="check-all"
                tone="success"
                title={t('review.empty.title')}
                message={t('review.empty.message')}
              />
            }
          />
        )}
        {isDraftFirst && <View style={styles.footer}>{readinessCard}</View>}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
});
