import type { ReactNode } from 'react';

import { PushTapHandler } from '../push/PushTapHandler';
import { NotInvitedScreen } from '../screens/NotInvitedScreen';
import { OrganizationPickerScreen } from '../screens/OrganizationPickerScreen';
import { SignInScreen } from '../screens/SignInScreen';
import type { AccountState } from '../session/account';
import { useAccountState } from '../session/accountContext';
import { SessionContext } from '../session/sessionContext';
import { DialogProvider } from '../ui/confirmation';
import { ToastHost } from '../ui/toast';
import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactNode {
  const state = useAccountState(current => current);
  return (
    // The key discards every screen, sheet and toast of the previous organization.
    <SessionContext key={state.session?.membership.id} value={state.session}>
      <DialogProvider>
        {selectScreen(state)}
        <PushTapHandler />
      </DialogProvider>
      <ToastHost />
    </SessionContext>
  );
}

function selectScreen({ isRestoring, credentials, memberships, session }: AccountState): ReactNode {
  if (isRestoring) {
    return null;
  }
  if (!credentials) {
    return <SignInScreen />;
  }
  if (session) {
    return <StackNavigator />;
  }
  return memberships.length > 0 ? (
    <OrganizationPickerScreen />
  ) : (
    <NotInvitedScreen email={credentials.email} />
  );
}
