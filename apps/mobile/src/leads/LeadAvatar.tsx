import type { Lead } from '@baton/contracts';
import type { ReactNode } from 'react';

import { isClosedStage } from '../rules/leadStages';
import { Avatar } from '../ui/Avatar';
import { STAGE_TONES } from './StageBadge';

export function LeadAvatar({ lead, size }: { lead: Lead; size?: number }): ReactNode {
  return (
    <Avatar
      name={lead.name}
      size={size}
      tone={isClosedStage(lead.stage) ? STAGE_TONES[lead.stage] : undefined}
      channel={lead.source === 'manual' ? undefined : lead.source}
    />
  );
}
