import type { Lead } from '@baton/contracts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../native/useNow';
import { useStackNavigation } from '../routes/useStackNavigation';
import { getFirstName } from '../rules/initials';
import { formatDay } from '../rules/timeFormat';
import { useMemberName } from '../session/sessionContext';
import { AvatarRow, RowLine } from '../ui/AvatarRow';
import { Text } from '../ui/Text';
import { LeadAvatar } from './LeadAvatar';
import { StageBadge } from './StageBadge';
import { useAmountText } from './useAmountText';

export const LeadRow = memo(function LeadRow({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const day = formatDay(lead.created_at, useNow('day'), t);
  const ownerName = getFirstName(useMemberName(lead.owner_id));
  const amount = useAmountText(lead.value_cents);
  return (
    <AvatarRow
      avatar={<LeadAvatar lead={lead} />}
      onPress={() => navigation.navigate('Lead', { leadId: lead.id })}
    >
      <RowLine trailing={<Text variant="rowTitle">{amount}</Text>}>
        <Text variant="rowTitle" numberOfLines={2}>
          {lead.name}
        </Text>
      </RowLine>
      <RowLine trailing={<StageBadge stage={lead.stage} />}>
        <Text variant="detail" color="textSubtle">
          {ownerName} · {day}
        </Text>
      </RowLine>
    </AvatarRow>
  );
});
