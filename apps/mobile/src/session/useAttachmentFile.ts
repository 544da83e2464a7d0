import type { Message } from '@baton/contracts';
import { useEffect, useState } from 'react';

import { useIsOffline, useSession } from './sessionContext';

export interface AttachmentFile {
  /** The local file, or null until it is on disk. */
  uri: string | null;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Loads a message's file through the disk cache, and tries again when the connection returns.
 * Pass `isEnabled: false` to postpone a large download until the member asks for it.
 */
export function useAttachmentFile(message: Message, { isEnabled = true } = {}): AttachmentFile {
  const { attachments } = useSession();
  const isOffline = useIsOffline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ attemptKey: string; hasFailed: boolean } | null>(null);
  // FlashList reuses a row for other messages, so a result counts only for its own attempt.
  const attemptKey = `${message.id} ${retryCount} ${String(isOffline)}`;

  useEffect(() => {
    if (!isEnabled || !message.attachment) {
      return;
    }
    let isCurrent = true;
    void Promise.allSettled([attachments.loadFile(message)]).then(([{ status }]) => {
      if (isCurrent) {
        setResult({ attemptKey, hasFailed: status === 'rejected' });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [attachments, attemptKey, isEnabled, message]);

  const hasFailed = result?.attemptKey === attemptKey && result.hasFailed;
  return {
    uri: hasFailed ? null : attachments.getCachedUri(message),
    hasFailed,
    retry: () => setRetryCount(count => count + 1),
  };
}
