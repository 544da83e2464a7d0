import type { Conversation } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AutomationPauseBanner } from '../review/AutomationPause';
import { getFirstName } from '../rules/initials';
import { useMemberName, useSession } from '../session/sessionContext';
import { Banner } from '../ui/Banner';
import { MODE_APPEARANCE } from '../ui/ModeBadge';

export function ModeBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const detail = useModeDetail(conversation);
  const { mode, status, handoff_reason: handoffReason } = conversation;

  if (status === 'closed') {
    return (
      <Banner
        icon="check"
        tone="neutral"
        label={t('thread.closed.label')}
        detail={t('thread.closed.detail')}
      />
    );
  }
  const modeBanner = (
    <Banner {...MODE_APPEARANCE[mode]} label={t(`common.modes.${mode}`)} detail={detail} />
  );
  return (
    <>
      {mode === 'automation' ? <AutomationPauseBanner fallback={modeBanner} /> : modeBanner}
      {handoffReason && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          label={t('inbox.row.needsPerson')}
          detail={t(`thread.handoffReasons.${handoffReason}`)}
        />
      )}
    </>
  );
}

function useModeDetail({ mode, assignee_id: assigneeId }: Conversation): string {
  const { t } = useTranslation();
  const isOwn = useSession().membership.id === assigneeId;
  const name = getFirstName(useMemberName(assigneeId));
  if (mode !== 'human' || assigneeId === null) {
    return t(`thread.banner.${mode}`);
  }
  return isOwn ? t('thread.banner.ownControl') : t('thread.banner.colleagueControl', { name });
}
