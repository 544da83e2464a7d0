import type { JSX } from 'preact';
import { useState } from 'preact/hooks';

import { text } from '../text';
import type { VisitorSession } from '../VisitorSession';
import { LoadError } from './LoadError';

export function EarlierMessagesButton({ session }: { session: VisitorSession }): JSX.Element {
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  function loadPage(): void {
    if (status !== 'loading') {
      setStatus('loading');
      session.loadEarlierMessages().then(
        () => setStatus('idle'),
        () => setStatus('failed')
      );
    }
  }

  if (status === 'failed') {
    return <LoadError message={text.loadFailed} onRetry={loadPage} />;
  }
  return (
    <button class="chip centered" aria-disabled={status === 'loading'} onClick={loadPage}>
      {status === 'loading' ? text.loading : text.loadEarlier}
    </button>
  );
}
