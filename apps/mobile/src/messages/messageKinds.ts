import type { Message } from '@baton/contracts';
import type { TFunction } from 'i18next';

import { formatDuration } from '../rules/mediaFormat';
import type { IconName } from '../ui/Icon';

type MessageKind = Message['kind'];

export const KIND_ICONS = {
  text: undefined,
  image: 'camera-outline',
  voice: 'microphone-outline',
  audio: 'headphones',
  video: 'video-outline',
  document: 'file-document-outline',
  sticker: 'sticker-emoji',
  location: 'map-marker-outline',
  contacts: 'account-outline',
  choice: 'gesture-tap',
  order: 'cart-outline',
  template: 'text-box-outline',
  number_change: 'swap-horizontal',
  deleted: 'cancel',
  unsupported: 'message-question-outline',
} as const satisfies Record<MessageKind, IconName | undefined>;

interface MessageSummary {
  kind: MessageKind;
  text: string;
  durationMs?: number | null;
}

/** Returns one line for a message: its text, or the name of its kind. */
export function summarizeMessage({ kind, text, durationMs }: MessageSummary, t: TFunction): string {
  // The text of a number change is Meta's notice, which holds raw ids.
  if (text !== '' && kind !== 'number_change') {
    return text;
  }
  // A newer server may send a kind that this version of the app does not know.
  const label = kind === 'text' ? '' : t([`messages.kinds.${kind}`, 'messages.kinds.unsupported']);
  return durationMs
    ? t('messages.withDuration', { label, duration: formatDuration(durationMs) })
    : label;
}
