import { useAccount } from '../session/accountContext';
import { type Action, useAction } from '../session/useAction';
import { useUnsentConfirmation } from '../session/useUnsentConfirmation';

export function useSignOut(): Action {
  const account = useAccount();
  const confirmDiscard = useUnsentConfirmation('signOut');
  return useAction(() => account.signOut(confirmDiscard));
}
