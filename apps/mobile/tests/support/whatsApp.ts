import { DateTime, type DurationLike } from 'luxon';

import { buildMessage } from './builders';
import { createSignedInEnvironment } from './environment';
import { applyChange, renderThread } from './renderApp';

export function buildWindowFields(remainingTime: DurationLike) {
  return {
    channel_kind: 'whatsapp',
    reply_window_expires_at: DateTime.now().plus(remainingTime).toISO(),
  };
}

/** Opens a WhatsApp thread in Human mode, with 21 h 30 min left unless `fields` say otherwise. */
export async function renderWhatsAppThread(fields = {}) {
  const environment = await createSignedInEnvironment();
  const conversation = await renderThread(environment, {
    mode: 'human',
    ...buildWindowFields({ hours: 21.5 }),
    ...fields,
  });

  async function saveMessage(messageFields) {
    const message = buildMessage({ conversation_id: conversation.id, body: '', ...messageFields });
    await applyChange(() => environment.server.saveRow('messages', message));
    return message;
  }

  return { ...environment, conversation, saveMessage };
}
