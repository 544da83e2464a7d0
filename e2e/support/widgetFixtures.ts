import type { Message } from '@baton/contracts';
import { expect } from '@playwright/test';

import { test as baseTest } from './fixtures';
import type { MemberApi } from './memberApi';
import { getUrl } from './stack';
import { WidgetPage } from './WidgetPage';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
export const FIRST_QUESTION = 'Do you have monsteras in stock?';

interface WidgetFixtures {
  widget: WidgetPage;
  /** Sends FIRST_QUESTION through the widget, and provides the member's side in Human mode. */
  thread: ReturnType<typeof createThread>;
}

export const test = baseTest.extend<WidgetFixtures>({
  viewport: DESKTOP_VIEWPORT,
  async widget({ page, organization }, use) {
    await use(new WidgetPage(page, organization.widget_key));
    expect(await page.pageErrors()).toEqual([]);
  },
  async thread({ widget, supervisorApi }, use) {
    await widget.openChat();
    await widget.sendMessage(FIRST_QUESTION);
    await widget.chat.getByText('Delivered').waitFor();
    const [{ id }] = await supervisorApi.listRows('/conversations');
    await supervisorApi.post(`/conversations/${id}/take-control`);
    await use(createThread(supervisorApi, id));
  },
});

function createThread(api: MemberApi, id: string) {
  function sendReply(body: string, fields = {}) {
    return api.sendReply(id, body, fields);
  }

  async function sendPhoto(jpeg: Buffer, caption: string) {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
    const request = { method: 'POST', headers: api.headers, body };
    const response = await fetch(getUrl('server', '/attachments'), request);
    await sendReply(caption, { attachment_id: ((await response.json()) as { id: string }).id });
  }

  /** Oldest first. */
  async function listMessageValues(field: keyof Message) {
    const messages: Message[] = await api.listRows(`/messages?conversation_id=${id}`);
    return messages.map(message => message[field]).reverse();
  }

  return { id, sendReply, sendPhoto, listMessageValues };
}
