import { buildConversation } from './support/builders';
import { advanceTime, createSignedInEnvironment } from './support/environment';
import { emitNotification, listDisplayedNotifications } from './support/notifications';

const WAITING_FIELDS = {
  has_pending_draft: true,
  handoff_reason: 'no_answer',
  waiting_since: '2027-01-10T10:00:00Z',
};

/** Shows a notification of `kind`, applies `changes` to its conversation, and returns what remains. */
async function listNotificationsAfterChange(kind: string, changes, fields = WAITING_FIELDS) {
  const environment = await createSignedInEnvironment();
  const conversation = environment.server.saveRow('conversations', buildConversation(fields));
  await emitNotification(environment, { kind, conversation_id: conversation.id });
  environment.server.saveRow('conversations', { ...conversation, ...changes });
  await advanceTime(0);
  return listDisplayedNotifications(environment);
}

it.each([
  ['message', { waiting_since: null }],
  ['draft', { has_pending_draft: false }],
  ['handoff', { handoff_reason: null }],
  ['assignment', { status: 'closed' }],
])('removes a notification of kind %s after the change %j', async (kind, changes) => {
  expect(await listNotificationsAfterChange(kind, changes)).toEqual([]);
});

it.each([
  ['message', { has_pending_draft: false }],
  ['assignment', { waiting_since: null }],
])('keeps a notification of kind %s after the change %j', async (kind, changes) => {
  expect(await listNotificationsAfterChange(kind, changes)).toHaveLength(1);
});

it('keeps a notification that arrives before the event of its draft', async () => {
  const fields = { ...WAITING_FIELDS, has_pending_draft: false };

  expect(await listNotificationsAfterChange('draft', { unread_count: 5 }, fields)).toHaveLength(1);
});
