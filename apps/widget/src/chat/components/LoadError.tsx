import type { JSX } from 'preact';

import { text } from '../text';

interface LoadErrorProps {
  message: string;
  onRetry: () => void;
}

export function LoadError({ message, onRetry }: LoadErrorProps): JSX.Element {
  return (
    <div class="load-error" role="alert">
      <p>{message}</p>
      <button class="chip" onClick={onRetry}>
        {text.retry}
      </button>
    </div>
  );
}
