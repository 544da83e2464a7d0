import { type ReactNode, useState } from 'react';

import { CodeForm } from '../account/CodeForm';
import { CredentialsForm } from '../account/CredentialsForm';
import { ServerForm } from '../account/ServerForm';
import { useAccountState, usePreference } from '../session/accountContext';

interface SignInState {
  step: 'server' | 'credentials' | 'code';
  email: string;
}

export function SignInScreen(): ReactNode {
  const serverUrl = usePreference('serverUrl');
  const previousEmail = useAccountState(state => state.previousEmail);
  const [{ step, email }, setState] = useState<SignInState>({
    step: 'credentials',
    email: previousEmail,
  });

  function showCredentials(): void {
    setState({ step: 'credentials', email });
  }

  if (step === 'server' || !serverUrl) {
    return <ServerForm onClose={showCredentials} />;
  }
  if (step === 'code') {
    return <CodeForm email={email} onBack={showCredentials} />;
  }
  return (
    <CredentialsForm
      initialEmail={email}
      onCodeRequested={typedEmail => setState({ step: 'code', email: typedEmail })}
      onChangeServer={typedEmail => setState({ step: 'server', email: typedEmail })}
    />
  );
}
