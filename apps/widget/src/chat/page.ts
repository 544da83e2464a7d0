import type { FrameMessage, PageMessage } from '../protocol';

/** The server's frame-ancestors policy guarantees that the parent is an allowed site. */
export function postToPage(message: FrameMessage): void {
  parent.postMessage(message, '*');
}

export function storeEntry(key: string, value: unknown): void {
  postToPage({ type: 'store', key, value });
}

export function addPageListener(listener: (message: PageMessage) => void): void {
  addEventListener('message', ({ source, origin, data }: MessageEvent<PageMessage | null>) => {
    if (source === parent && data && (data.type !== 'preview' || origin === location.origin)) {
      listener(data);
    }
  });
}
