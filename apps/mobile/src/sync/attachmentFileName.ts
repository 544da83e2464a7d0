import type { Attachment, Message } from '@baton/contracts';

// iOS players and document previews choose their decoder by the extension.
const EXTENSION_BY_MIME: Record<string, string> = {
  'application/pdf': 'pdf',
  'audio/aac': 'aac',
  'audio/amr': 'amr',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'video/3gpp': '3gp',
  'video/mp4': 'mp4',
};

/** The name holds both ids, so that a deletion finds the file of a message that is not loaded. */
export function buildAttachmentFileName(message: Message): string {
  return `${message.conversation_id}.${message.id}.${getExtension(message.attachment)}`;
}

export function parseAttachmentFileName(name: string): {
  conversationId: string;
  messageId: string;
} {
  const [conversationId = '', messageId = ''] = name.split('.');
  return { conversationId, messageId };
}

function getExtension(attachment: Attachment | null): string {
  const mime = attachment?.mime.split(';')[0] ?? '';
  return EXTENSION_BY_MIME[mime] ?? attachment?.filename?.match(/\.(\w{1,8})$/)?.[1] ?? 'bin';
}
