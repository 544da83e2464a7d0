import type { NewTemplateLinkRequest } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTemplateLink } from '../api/templateLinks';
import { useDevice } from '../native/device';
import { OnlineActionButton } from '../session/OnlineActionButton';
import { useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { showToast } from '../ui/toast';

interface TemplateButtonProps {
  label: string;
  recipient: NewTemplateLinkRequest;
}

/** Opens the console's template form for `recipient` in the browser. */
export function TemplateButton({ label, recipient }: TemplateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { launcher } = useDevice();
  const { api } = useSession();

  const openForm = useAction(async () => {
    const { url } = await createTemplateLink(api, recipient);
    // The URL is a credential, so it is never copied or shown, unlike other links.
    if (!(await launcher.openUrl(url))) {
      showToast(t('messages.templates.noBrowser'), { isError: true });
    }
  });

  return <OnlineActionButton icon="whatsapp" label={label} action={openForm} />;
}
