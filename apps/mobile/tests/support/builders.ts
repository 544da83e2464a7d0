import type { Attachment, Conversation, Draft, Membership, Message } from '@baton/contracts';

export const ORG_ID = 'org-a';

const SUPERVISOR_PERMISSIONS = [
  'assign_anyone',
  'change_mode',
  'delete_any_note_or_task',
  'manage_knowledge',
  'manage_leads',
  'manage_saved_replies',
  'pause_automation',
  'review_any_draft',
];

let rowCount = 0;

/** Each row is newer than the one before it. */
export function buildRecord() {
  rowCount += 1;
  const id = `row-${String(rowCount).padStart(6, '0')}`;
  return { id, org_id: ORG_ID, revision: 1, created_at: new Date().toISOString() };
}

export function buildMembership(fields: Partial<Membership> = {}): Membership {
  const role = fields.role ?? 'agent';
  return {
    ...buildRecord(),
    user_id: 'user-ana',
    role,
    permissions: role === 'agent' ? [] : SUPERVISOR_PERMISSIONS,
    display_name: 'Ana Morales',
    active: true,
    org_name: 'Casa Verde Plants',
    org_country: 'MX',
    org_time_zone: 'America/Mexico_City',
    org_currency: 'MXN',
    ...fields,
  };
}

export function buildColleague(): Membership {
  return buildMembership({ user_id: 'user-dan', display_name: 'Dan Kim' });
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  const record = buildRecord();
  return {
    ...record,
    customer_id: `customer-of-${record.id}`,
    customer_name: 'Lucía Fernández',
    customer_phone: null,
    customer_wa_id: null,
    channel_id: 'channel',
    channel_kind: 'web',
    mode: 'training',
    status: 'open',
    assignee_id: null,
    unread_count: 0,
    has_pending_draft: false,
    handoff_reason: null,
    waiting_since: null,
    last_customer_message_at: record.created_at,
    last_message_at: record.created_at,
    last_message_preview: 'Preview',
    last_message_kind: 'text',
    last_message_author_kind: 'customer',
    last_message_author_id: null,
    last_message_duration_ms: null,
    last_message_failed: false,
    reply_window_expires_at: null,
    ...fields,
  };
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    ...buildRecord(),
    conversation_id: 'conversation',
    direction: 'inbound',
    author_kind: 'customer',
    author_id: null,
    kind: 'text',
    body: 'Can you deliver on Saturday?',
    content: {},
    quoted_message: null,
    reactions: [],
    edited_at: null,
    media_state: null,
    attachment_id: null,
    attachment: null,
    draft_id: null,
    reviewed_by: null,
    client_id: null,
    external_id: null,
    status: 'delivered',
    failure_reason: null,
    failure_detail: null,
    ...fields,
  };
}

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  return {
    id: buildRecord().id,
    mime: 'image/jpeg',
    size_bytes: 4,
    width: 40,
    height: 30,
    filename: null,
    duration_ms: null,
    ...fields,
  };
}

export function buildDraft(fields: Partial<Draft> = {}): Draft {
  return {
    ...buildRecord(),
    conversation_id: 'conversation',
    body: 'Yes, between 10:00 and 14:00.',
    state: 'pending',
    sources: [{ id: 'entry', title: 'Delivery zones' }],
    is_fallback: false,
    unsupported_facts: [],
    rejection_reason: null,
    reviewed_by: null,
    reviewed_at: null,
    ...fields,
  };
}
