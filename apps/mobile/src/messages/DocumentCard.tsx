import type { Attachment, Message } from '@baton/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../native/device';
import { useStackNavigation } from '../routes/useStackNavigation';
import { formatFileSize } from '../rules/mediaFormat';
import { useAccount } from '../session/accountContext';
import { useIsOffline, useSession } from '../session/sessionContext';
import { useAction } from '../session/useAction';
import { showToast } from '../ui/toast';
import { CardHeader, MessageCard } from './MessageCard';
import { KIND_ICONS } from './messageKinds';

interface DocumentCardProps {
  message: Message;
  attachment: Attachment;
}

export function DocumentCard({ message, attachment }: DocumentCardProps): ReactNode {
  const { t } = useTranslation();
  const { launcher } = useDevice();
  const { lock, preferences } = useAccount();
  const { attachments } = useSession();
  const navigation = useStackNavigation();
  const failureText = t(useIsOffline() ? 'messages.media.offline' : 'messages.media.failed');
  const title = message.content.filename ?? t('messages.kinds.document');

  const openDocument = useAction(async () => {
    const uri = await attachments.loadFile(message).catch(() => null);
    if (uri === null) {
      showToast(failureText, { isError: true });
      return;
    }
    // During a long download the member may have left the thread, or the app may have locked.
    if (!navigation.isFocused() || lock.store.getState().status !== 'unlocked') {
      return;
    }
    // The lock screen cannot cover a system modal.
    const allowsModal = !preferences.store.getState().isLockEnabled;
    if (!(await launcher.openFile({ uri, mime: attachment.mime, title }, { allowsModal }))) {
      showToast(t('messages.media.noApp'), { isError: true });
    }
  });

  return (
    <MessageCard onPress={openDocument.run}>
      <CardHeader
        icon={KIND_ICONS.document}
        title={title}
        detail={formatFileSize(attachment.size_bytes, t)}
        isBusy={openDocument.isBusy}
      />
    </MessageCard>
  );
}
