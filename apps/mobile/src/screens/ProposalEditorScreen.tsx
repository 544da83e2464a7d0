import type { ProposalTextRequest } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptProposal } from '../api/knowledge';
import { AnswerForm } from '../review/AnswerForm';
import { ProposalQuestion } from '../review/ProposalQuestion';
import type { ScreenProps } from '../routes/routes';
import { useSession } from '../session/sessionContext';
import { showToast } from '../ui/toast';

export function ProposalEditorScreen({ route }: ScreenProps<'ProposalEditor'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { id, title, answer, question } = route.params.proposal;

  async function saveAnswer(text: ProposalTextRequest): Promise<void> {
    await acceptProposal(api, id, text);
    showToast(t('review.answer.added'));
  }

  return (
    <AnswerForm
      title={t('review.proposals.rewriteTitle')}
      saveLabel={t('review.answer.add')}
      defaultValues={{ title, answer }}
      onSave={saveAnswer}
    >
      <ProposalQuestion question={question} />
    </AnswerForm>
  );
}
