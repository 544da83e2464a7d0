import type { KnowledgeProposal } from '@baton/contracts';
import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { acceptProposal, dismissProposal } from '../api/knowledge';
import { useStackNavigation } from '../routes/useStackNavigation';
import { OfflineTooltip } from '../session/OfflineTooltip';
import { useIsOffline, useMemberName, useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useConfirmation } from '../ui/confirmation';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { ProposalQuestion } from './ProposalQuestion';

interface ProposalCardProps {
  proposal: KnowledgeProposal;
  isGuarded: boolean;
  /** Also called after a failure, since a colleague may have decided first. */
  onSettled: () => void;
}

export function ProposalCard({ proposal, isGuarded, onSettled }: ProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  const name = useMemberName(proposal.proposed_by);

  const accept = useAction(async () => {
    await acceptProposal(api, proposal.id).finally(onSettled);
    showToast(t('review.answer.added'));
  });
  const dismiss = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('review.proposals.dismissTitle'),
      message: t('review.proposals.dismissMessage'),
      confirmLabel: t('review.proposals.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissProposal(api, proposal.id).finally(onSettled);
    }
  });
  const isDisabled = useIsOffline() || isGuarded || accept.isBusy || dismiss.isBusy;
  const buttonProps = { isDisabled, style: styles.button };

  return (
    <View style={styles.item}>
      <Card>
        <View style={styles.content}>
          <View>
            <Text role="heading" variant="rowTitle">
              {proposal.title}
            </Text>
            <Text variant="detail" color="textSubtle">
              {t('review.proposals.author', { name })}
            </Text>
          </View>
          <ProposalQuestion question={proposal.question} />
          <Text>{proposal.answer}</Text>
          <OfflineTooltip>
            <View style={styles.actions}>
              <Button
                {...buttonProps}
                variant="danger"
                label={t('review.proposals.dismiss')}
                onPress={dismiss.run}
              />
              <Button
                {...buttonProps}
                variant="secondary"
                label={t('review.proposals.rewrite')}
                onPress={() => navigation.navigate('ProposalEditor', { proposal })}
              />
              <Button
                {...buttonProps}
                label={t('review.proposals.accept')}
                isBusy={accept.isBusy}
                onPress={accept.run}
              />
            </View>
          </OfflineTooltip>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  content: { gap: spacing.md, padding: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
