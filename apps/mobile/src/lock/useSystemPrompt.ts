import { useTranslation } from 'react-i18next';

import type { PromptMethod, PromptResult } from '../native/biometrics';
import { useDevice } from '../native/device';

export function useSystemPrompt(title: string): (method: PromptMethod) => Promise<PromptResult> {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const labels = { title, cancel: t('common.cancel'), usePasscode: t('lock.usePasscode') };
  return method => biometrics.showPrompt(method, labels);
}
