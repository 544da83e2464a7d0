export const MAX_MESSAGE_LENGTH = 4096;
export const MAX_WHATSAPP_CAPTION_LENGTH = 1024;
export const MAX_PHOTO_SIDE = 1600;

export const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
