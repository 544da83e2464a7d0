import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../api/describeError';
import { showToast } from '../ui/toast';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isBusy: boolean;
}

/** Runs `task` for a button: it ignores a second tap while busy, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>
): Action<Args> {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before the state above renders.
  const isRunning = useRef(false);

  async function runTask(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task(...args);
    } catch (error) {
      showToast(describeError(error, t), { isError: true });
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run: (...args) => void runTask(...args), isBusy };
}
