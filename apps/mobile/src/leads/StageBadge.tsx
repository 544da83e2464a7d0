import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadStage } from '../rules/leadStages';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/theme';

export const STAGE_TONES: Record<LeadStage, Tone> = {
  new: 'accent',
  contacted: 'warning',
  qualified: 'ai',
  won: 'success',
  lost: 'neutral',
};

export function StageBadge({ stage }: { stage: LeadStage }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`leads.stages.${stage}`)}
      tone={STAGE_TONES[stage]}
      icon={stage === 'won' ? 'check' : undefined}
    />
  );
}
