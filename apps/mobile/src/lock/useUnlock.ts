import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Biometrics, PromptMethod } from '../native/biometrics';
import { useDevice } from '../native/device';
import { useLifecycleState } from '../native/useLifecycleState';
import { useAccount } from '../session/accountContext';
import { type Action, useAction } from '../session/useAction';
import { useSystemPrompt } from './useSystemPrompt';

const MAX_FAILURE_COUNT = 3;

type UnlockMethod = PromptMethod | 'password';

interface Unlock {
  method: UnlockMethod;
  hasFailed: boolean;
  /** Shows the system prompt for `method`, or the biometric one if `method` is `password`. */
  prompt: Action;
}

/** Prompts once by itself, as soon as the app is in the foreground. */
export function useUnlock(): Unlock {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { lock } = useAccount();
  const showPrompt = useSystemPrompt(t('lock.prompt'));
  const isActive = useLifecycleState() === 'active';
  const [method, setMethod] = useState<UnlockMethod>('biometrics');
  const [failureCount, setFailureCount] = useState(0);
  const hasPrompted = useRef(false);

  const prompt = useAction(async () => {
    if ((await showPrompt(method === 'passcode' ? 'passcode' : 'biometrics')) === 'success') {
      lock.recordVerification();
      return;
    }
    // A cancellation counts: after a mismatch the system keeps its prompt open until Cancel.
    setMethod(await selectMethod(biometrics, failureCount + 1));
    setFailureCount(failureCount + 1);
  });

  useEffect(() => {
    if (isActive && !hasPrompted.current) {
      hasPrompted.current = true;
      prompt.run();
    }
  }, [isActive, prompt]);

  return { method, hasFailed: failureCount > 0, prompt };
}

async function selectMethod(biometrics: Biometrics, failureCount: number): Promise<UnlockMethod> {
  if (failureCount < MAX_FAILURE_COUNT && (await biometrics.isAvailable('biometrics'))) {
    return 'biometrics';
  }
  return (await biometrics.isAvailable('passcode')) ? 'passcode' : 'password';
}
