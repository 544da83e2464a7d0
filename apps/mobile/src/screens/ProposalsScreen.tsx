import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fetchPendingProposals } from '../api/knowledge';
import { ProposalCard } from '../review/ProposalCard';
import { useScreenList } from '../review/useScreenQuery';
import { useTapGuard } from '../review/useTapGuard';
import { OfflineBanner } from '../session/OfflineBanner';
import { PagedListView } from '../session/PagedListView';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function ProposalsScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const proposals = useScreenList(fetchPendingProposals);
  const isGuarded = useTapGuard(proposals.rows.map(row => row.id).join()) || proposals.isRefreshing;

  return (
    <Screen>
      <StackHeader title={t('review.proposals.title')} />
      <OfflineBanner detail={t('forms.offline')} />
      <PagedListView
        list={proposals}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => (
          <ProposalCard proposal={item} isGuarded={isGuarded} onSettled={proposals.refresh} />
        )}
        emptyState={
          <EmptyState
            icon="school-outline"
            title={t('review.proposals.emptyTitle')}
            message={t('review.proposals.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
