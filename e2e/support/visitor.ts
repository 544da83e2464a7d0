import type { VisitorMessage } from '@baton/contracts';

import { requestJson } from './requestJson';
import { getUrl } from './stack';

/** A web visitor that the stand-in plays. */
export function createVisitor(widgetKey: string, name: string) {
  const identity = { widget_key: widgetKey, name };
  const url = getUrl('standIn', '/visitor/messages');
  return {
    name,
    sendMessage: (body: string) => requestJson('POST', url, { ...identity, body }),
    /** Returns the text of each reply, oldest first. */
    async listReplies() {
      const page: { results: VisitorMessage[] } = await requestJson(
        'GET',
        `${url}?${new URLSearchParams(identity)}`
      );
      return page.results
        .filter(message => message.direction === 'outbound')
        .map(message => message.body)
        .reverse();
    },
  };
}

export type Visitor = ReturnType<typeof createVisitor>;
