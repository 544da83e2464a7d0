/** The messages that the embedding page and the chat's iframe exchange through postMessage. */

export type StorageEntries = Record<string, unknown>;

export type PageMessage =
  | { type: 'storage'; entries: StorageEntries }
  | { type: 'visibility'; isOpen: boolean }
  /** Unsaved settings. Accepted only from the server's own origin. */
  | { type: 'preview'; greeting: string; color: string };

export type FrameMessage =
  | { type: 'ready' }
  | { type: 'close' }
  | { type: 'unread'; count: number }
  /** A null `value` deletes the entry. */
  | { type: 'store'; key: string; value: unknown };
