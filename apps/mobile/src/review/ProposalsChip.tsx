import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchPendingProposals } from '../api/knowledge';
import { useStackNavigation } from '../routes/useStackNavigation';
import { Chip } from '../ui/Chip';
import { useScreenList } from './useScreenQuery';

export function ProposalsChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useScreenList(fetchPendingProposals).rows.length;
  return (
    count > 0 && (
      <Chip
        label={t('review.proposals.chip')}
        count={count}
        onPress={() => navigation.navigate('Proposals')}
      />
    )
  );
}
