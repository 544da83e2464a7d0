import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';

import { SEND_ICON } from '../../iconPaths';
import { formatNumber } from '../formats';
import { text } from '../text';
import { Icon } from './Icon';

const MAX_BODY_LENGTH = 4096;

interface ComposerProps {
  value: string;
  shouldFocus: boolean;
  onChange: (value: string) => void;
  onSend: (body: string) => void;
}

export function Composer({ value, shouldFocus, onChange, onSend }: ComposerProps): JSX.Element {
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const body = value.trim();
  // The server counts code points.
  const bodyLength = Array.from(body).length;
  const isTooLong = bodyLength > MAX_BODY_LENGTH;
  const canSend = bodyLength > 0 && !isTooLong;

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  function submitMessage(event: Event): void {
    event.preventDefault();
    if (canSend) {
      onSend(body);
      onChange('');
      inputRef.current?.focus();
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
      submitMessage(event);
    }
  }

  return (
    <form class="composer" onSubmit={submitMessage}>
      {isTooLong && (
        <p class="error" role="alert">
          {text.formatTooLong(formatNumber(bodyLength), formatNumber(MAX_BODY_LENGTH))}
        </p>
      )}
      <div class="composer-field" data-value={value}>
        <textarea
          ref={inputRef}
          rows={1}
          dir="auto"
          enterkeyhint="send"
          aria-label={text.message}
          aria-invalid={isTooLong}
          placeholder={text.message}
          value={value}
          onInput={event => onChange(event.currentTarget.value)}
          onKeyDown={handleKeyDown}
        />
      </div>
      <button class="icon-button primary" aria-label={text.send} disabled={!canSend}>
        <Icon path={SEND_ICON} />
      </button>
    </form>
  );
}
