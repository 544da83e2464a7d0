import type { ProposalTextRequest } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptProposal, createProposal } from '../api/knowledge';
import { AnswerForm } from '../review/AnswerForm';
import type { ScreenProps } from '../routes/routes';
import { hasPermission } from '../rules/permissions';
import { useCurrentMember, useSession } from '../session/sessionContext';
import { showToast } from '../ui/toast';

/** Proposes an edited reply as a knowledge entry. A supervisor's proposal is accepted at once. */
export function RememberAnswerScreen({ route }: ScreenProps<'RememberAnswer'>): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const canAccept = hasPermission(useCurrentMember(), 'manage_knowledge');
  const { draftId, answer, customerName } = route.params;

  async function saveAnswer(text: ProposalTextRequest): Promise<void> {
    const proposal = await createProposal(api, draftId, text);
    if (canAccept && proposal.state !== 'accepted') {
      await acceptProposal(api, proposal.id, text);
    }
    store.setState({ lastEdit: null });
    showToast(t(canAccept ? 'review.answer.added' : 'review.answer.proposed'));
  }

  return (
    <AnswerForm
      title={t('review.teach.remember')}
      saveLabel={t(canAccept ? 'review.answer.add' : 'review.answer.propose')}
      defaultValues={{ title: '', answer }}
      customerName={customerName}
      onSave={saveAnswer}
    />
  );
}
