import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { rejectDraft } from '../api/drafts';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { useDraftReview } from './useDraftReview';

const OPTIONS = [
  { reason: 'wrong_answer', icon: 'close-circle-outline' },
  { reason: 'outdated', icon: 'history' },
  { reason: 'wrong_tone', icon: 'emoticon-neutral-outline' },
  { reason: 'no_reply_needed', icon: 'message-off-outline' },
] as const;

interface RejectionSheetProps {
  draftId: string;
  onClose: () => void;
}

export function RejectionSheet({ draftId, onClose }: RejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const reject = useDraftReview(rejectDraft);
  return (
    <Sheet title={t('review.reject.title')} onClose={onClose}>
      <Card>
        {OPTIONS.map(({ reason, icon }) => (
          <ListRow
            key={reason}
            icon={icon}
            title={t(`review.reject.reasons.${reason}`)}
            isDisabled={reject.isBusy}
            onPress={() => reject.run(draftId, reason)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
