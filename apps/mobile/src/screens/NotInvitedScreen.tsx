import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../account/useSignOut';
import { useAccount } from '../session/accountContext';
import { useAction } from '../session/useAction';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

export function NotInvitedScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const refresh = useAction(useAccount().refreshMemberships);
  const signOut = useSignOut();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="email-lock-outline"
          tone="warning"
          title={t('account.notInvited.title')}
          message={t('account.notInvited.message', { email })}
          action={{
            label: t('account.notInvited.checkAgain'),
            onPress: refresh.run,
            isBusy: refresh.isBusy,
          }}
        />
        <Button variant="subtle" label={t('account.signOut')} onPress={signOut.run} />
      </ScrollContent>
    </Screen>
  );
}
