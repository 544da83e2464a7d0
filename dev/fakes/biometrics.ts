import type { Biometrics, PromptMethod, PromptResult } from '@baton/mobile/src/native/biometrics';

import { createObservable, type Observable } from './observable';

interface OpenPrompt {
  method: PromptMethod;
  title: string;
  submitResult: (result: PromptResult) => void;
}

export interface FakeBiometrics extends Biometrics {
  availability: Record<PromptMethod, Observable<boolean>>;
  /** With `ask`, a prompt stays in `openPrompt` until its result is submitted. */
  nextResult: Observable<PromptResult | 'ask'>;
  openPrompt: Observable<OpenPrompt | null>;
}

export function createFakeBiometrics(): FakeBiometrics {
  const availability = { biometrics: createObservable(true), passcode: createObservable(true) };
  const nextResult = createObservable<PromptResult | 'ask'>('ask');
  const openPrompt = createObservable<OpenPrompt | null>(null);

  return {
    availability,
    nextResult,
    openPrompt,
    isAvailable: method => Promise.resolve(availability[method].getState()),
    showPrompt(method, { title }) {
      const result = availability[method].getState() ? nextResult.getState() : 'failed';
      if (result !== 'ask') {
        return Promise.resolve(result);
      }
      return new Promise<PromptResult>(submitResult =>
        openPrompt.setState({ method, title, submitResult })
      ).finally(() => openPrompt.setState(null));
    },
  };
}
