import type { AssistantSettings } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchAssistantSettings, setAutomationPaused } from '../api/assistant';
import { useIsOffline, useSession } from '../session/sessionContext';
import { useLoadedRow } from '../session/useLoadedRow';
import { useRowMutation } from '../session/useRowMutation';
import { Banner } from '../ui/Banner';
import { SwitchRow } from '../ui/SwitchRow';

export function AutomationPauseRow(): ReactNode {
  const { t } = useTranslation();
  const isPaused = useAssistantSettings()?.is_automation_paused ?? false;
  const isOffline = useIsOffline();
  const update = useRowMutation('assistant_settings', setAutomationPaused);
  return (
    <SwitchRow
      icon="pause-circle-outline"
      title={t('review.pause.title')}
      subtitle={t(isOffline ? 'common.offline.tooltip' : 'review.pause.subtitle')}
      value={isPaused}
      isDisabled={isOffline || update.isBusy}
      onChange={update.run}
    />
  );
}

/** Renders `fallback` unless automation is paused. */
export function AutomationPauseBanner({ fallback }: { fallback?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return useAssistantSettings()?.is_automation_paused ? (
    <Banner
      icon="pause-circle-outline"
      tone="warning"
      label={t('review.pause.label')}
      detail={t('review.pause.detail')}
    />
  ) : (
    fallback
  );
}

function useAssistantSettings(): AssistantSettings | undefined {
  const orgId = useSession().membership.org_id;
  return useLoadedRow('assistant_settings', orgId, fetchAssistantSettings).row;
}
