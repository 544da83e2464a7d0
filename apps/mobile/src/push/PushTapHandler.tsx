import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../api/describeError';
import type { PushTarget } from '../native/pushGateway';
import { navigationRef } from '../routes/routes';
import { useAccount } from '../session/accountContext';
import { useUnsentConfirmation } from '../session/useUnsentConfirmation';
import { showToast } from '../ui/toast';
import { usePushService, usePushState } from './pushContext';

/**
 * Opens the target of a tapped notification. An organization switch remounts this component, so
 * the tap stays pending during the switch, and the next instance navigates.
 */
export function PushTapHandler(): null {
  const { t } = useTranslation();
  const account = useAccount();
  const { store } = usePushService();
  const confirmDiscard = useUnsentConfirmation('switch');
  const pendingTap = usePushState(state => state.pendingTap);

  function finishTap(target: PushTarget): void {
    if (store.getState().pendingTap === target) {
      store.setState({ pendingTap: null });
    }
  }

  async function switchOrganization(orgId: string, signal: AbortSignal): Promise<boolean> {
    // Offline, the stored memberships decide.
    await Promise.allSettled([account.refreshMemberships()]);
    const { credentials, memberships } = account.store.getState();
    if (signal.aborted || !credentials) {
      return false;
    }
    const membership = memberships.find(item => item.org_id === orgId);
    if (!membership) {
      showToast(t('push.noAccess'), { isError: true });
      return false;
    }
    return account.switchOrganization(membership, confirmDiscard);
  }

  const handleTap = useEffectEvent(async (target: PushTarget, signal: AbortSignal) => {
    await account.lock.waitUntilUnlocked();
    if (signal.aborted) {
      return;
    }
    const { session } = account.store.getState();
    try {
      if (session?.membership.org_id === target.orgId) {
        void session.events.catchUp();
        navigateToTarget(target);
      } else if (await switchOrganization(target.orgId, signal)) {
        return;
      }
    } catch (error) {
      showToast(describeError(error, t), { isError: true });
    }
    finishTap(target);
  });

  useEffect(() => {
    if (!pendingTap) {
      return;
    }
    const abortController = new AbortController();
    void handleTap(pendingTap, abortController.signal);
    return () => abortController.abort();
  }, [pendingTap]);

  return null;
}

function navigateToTarget({ conversationId }: PushTarget): void {
  if (conversationId === null) {
    navigationRef.navigate('Tabs', { screen: 'Tasks' }, { pop: true });
  } else {
    navigationRef.navigate('Thread', { conversationId });
  }
}
