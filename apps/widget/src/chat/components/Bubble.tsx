import type { JSX } from 'preact';

import { ALERT_ICON, CLOCK_ICON, DELIVERED_ICON, READ_ICON, SPARKLE_ICON } from '../../iconPaths';
import type { ChatController } from '../ChatController';
import { formatTime } from '../formats';
import { text } from '../text';
import type { SendStatus, TranscriptItem } from '../transcriptItems';
import { Icon } from './Icon';
import { LinkedText } from './LinkedText';
import { Photo } from './Photo';

const STATUS_ICONS: Record<SendStatus, string> = {
  sending: CLOCK_ICON,
  failed: ALERT_ICON,
  delivered: DELIVERED_ICON,
  read: READ_ICON,
};

interface BubbleProps {
  item: TranscriptItem;
  teamName: string;
  controller: ChatController;
  /** Called after Delete or Retry, each of which removes the focused button. */
  onAction: () => void;
}

export function Bubble({ item, teamName, controller, onAction }: BubbleProps): JSX.Element {
  const { sendStatus, isAutomatic, attachment } = item;
  return (
    <article class={`bubble ${getVariantClass(item)}`}>
      <span class="visually-hidden">{sendStatus ? text.you : teamName}: </span>
      {isAutomatic && (
        <p class="ai-label">
          <Icon path={SPARKLE_ICON} />
          <b>{text.ai}</b> · {text.automaticReply}
        </p>
      )}
      {attachment && <Photo attachment={attachment} session={controller.session} />}
      {item.body && <LinkedText value={item.body} />}
      <p class="details">
        <time dateTime={item.createdAt}>{formatTime(item.createdAt)}</time>
        {sendStatus && (
          <>
            <Icon path={STATUS_ICONS[sendStatus]} />
            <span role={sendStatus === 'failed' ? 'alert' : undefined}>{text[sendStatus]}</span>
          </>
        )}
      </p>
      {sendStatus === 'failed' && (
        <div class="bubble-actions" onClick={onAction}>
          <button class="chip" onClick={() => controller.outbox.removeEntry(item.key)}>
            {text.delete}
          </button>
          <button class="chip" onClick={() => controller.outbox.retryEntry(item.key)}>
            {text.retry}
          </button>
        </div>
      )}
    </article>
  );
}

function getVariantClass({ sendStatus, isAutomatic }: TranscriptItem): string {
  if (sendStatus) {
    return `own ${sendStatus}`;
  }
  return isAutomatic ? 'automatic' : '';
}
