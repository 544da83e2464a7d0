import type { JSX } from 'preact';

import { ALERT_ICON } from '../../iconPaths';
import { text } from '../text';
import { Icon } from './Icon';

interface LoadErrorProps {
  message: string;
  onRetry: () => void;
}

export function LoadError({ message, onRetry }: LoadErrorProps): JSX.Element {
  return (
    <div class="load-error" role="alert">
      <Icon path={ALERT_ICON} />
      <p>{message}</p>
      <button class="chip" onClick={onRetry}>
        {text.retry}
      </button>
    </div>
  );
}
