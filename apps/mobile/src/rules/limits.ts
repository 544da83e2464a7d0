export const MAX_MESSAGE_LENGTH = 4096;
export const MAX_PREVIEW_LENGTH = 160;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TASK_TITLE_LENGTH = 140;
export const MAX_ENTRY_TITLE_LENGTH = 140;
export const MAX_NAME_LENGTH = 200;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;
export const MAX_WHATSAPP_CAPTION_LENGTH = 1024;
export const MAX_PHOTO_SIDE = 1600;

export const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** Counts code points, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
