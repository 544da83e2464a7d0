"""Decides who is notified about a conversation.

The event log is the queue, so receiving a message costs no query here, and a burst is one batch.
"""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from django.core.cache import cache
from django.db import transaction
from django.utils import timezone

from baton.common.after_commit import enqueue_task
from baton.conversations.choices import AuthorKind, Direction, Mode
from baton.conversations.events import DraftEvent, MessageEvent, ModeEvent
from baton.conversations.models import IS_OPEN, AiDraft, Conversation, Message, ModeChange
from baton.events.models import Event
from baton.events.selectors import get_latest_sequence
from baton.notifications.choices import NotificationKind
from baton.notifications.models import Notification
from baton.notifications.selectors import group_viewers_by_conversation
from baton.notifications.services.notifications import lock_cursor, save_notifications
from baton.organizations.selectors import list_members

BATCH_WINDOW_SECONDS = 1
# Longer than the window, so that the task starts after the window's last commit.
BATCH_DELAY = timedelta(seconds=BATCH_WINDOW_SECONDS + 0.1)
MAX_BATCH_EVENT_COUNT = 5000


def enqueue_event_processing(*, org_id: UUID) -> None:
    """Enqueue one task for all the events that this process records within a batch window."""
    if cache.add(f"notification_batch:{org_id}", True, timeout=BATCH_WINDOW_SECONDS):
        eta = timezone.now() + BATCH_DELAY
        enqueue_task("baton.notifications.tasks.process_events", org_id, eta=eta)


@transaction.atomic
def process_events() -> None:
    """Notify members of the customer messages, drafts and handoffs after the cursor."""
    cursor = lock_cursor()
    after = cursor.event_sequence
    until = min(get_latest_sequence(), after + MAX_BATCH_EVENT_COUNT)
    if until == after:
        return
    cursor.save_changes(event_sequence=until)
    if conversation_ids := _find_affected_conversation_ids(after, until):
        save_notifications(cursor, _build_notifications(conversation_ids))


@transaction.atomic
def notify_assignee(*, conversation: Conversation, assigned_by_id: UUID) -> None:
    assignee_id = conversation.assignee_id
    if assignee_id is None or assignee_id == assigned_by_id:
        return
    if assignee_id not in group_viewers_by_conversation()[conversation.id]:
        notification = _build_notification(conversation, NotificationKind.ASSIGNMENT, {assignee_id})
        save_notifications(lock_cursor(), [notification])


def _find_affected_conversation_ids(after: int, until: int) -> set[UUID]:
    row_ids: defaultdict[str, list[UUID]] = defaultdict(list)
    events = Event.objects.filter(sequence__gt=after, sequence__lte=until)
    for event_type, row_id in events.values_list("type", "row_id"):
        row_ids[event_type].append(row_id)

    messages = Message.objects.filter(id__in=row_ids[MessageEvent.NEW], direction=Direction.INBOUND)
    drafts = AiDraft.objects.filter(id__in=row_ids[DraftEvent.PENDING])
    handoffs = ModeChange.objects.filter(id__in=row_ids[ModeEvent.CHANGED], by_member=None)
    return {
        *messages.values_list("conversation_id", flat=True),
        *drafts.values_list("conversation_id", flat=True),
        *handoffs.values_list("conversation_id", flat=True),
    }


def _build_notifications(conversation_ids: set[UUID]) -> list[Notification]:
    team_ids = set(list_members().filter(active=True).values_list("id", flat=True))
    viewers = group_viewers_by_conversation()
    previous_keys = set(
        Notification.objects.filter(subject_id__in=conversation_ids).values_list(
            "subject_id", "message_id", "kind"
        )
    )
    conversations = Conversation.objects.filter(IS_OPEN, id__in=conversation_ids)

    notifications = []
    for conversation in conversations.order_by("last_message_at"):
        kind = _choose_kind(conversation)
        responsible_ids = team_ids & {conversation.assignee_id} or team_ids
        recipient_ids = responsible_ids - viewers[conversation.id]
        message_key = (conversation.id, conversation.last_message_id)
        if kind is None or not recipient_ids or (*message_key, kind) in previous_keys:
            continue
        notification = _build_notification(conversation, kind, recipient_ids)
        # A draft follows its message within seconds, whose notification was audible.
        notification.is_silent = kind == NotificationKind.DRAFT and any(
            (*message_key, previous_kind) in previous_keys
            for previous_kind in (NotificationKind.MESSAGE, NotificationKind.HANDOFF)
        )
        notifications.append(notification)
    return notifications


def _choose_kind(conversation: Conversation) -> NotificationKind | None:
    if conversation.has_pending_draft:
        return NotificationKind.DRAFT
    if conversation.handoff_reason is not None:
        return NotificationKind.HANDOFF
    # Automation either answers the message, or records a draft or a handoff event.
    is_automating = conversation.mode == Mode.AUTOMATION and conversation.draft_due_at is not None
    if conversation.waiting_since is None or is_automating:
        return None
    return NotificationKind.MESSAGE


def _build_notification(
    conversation: Conversation, kind: NotificationKind, recipient_ids: set[UUID]
) -> Notification:
    is_customer_text = conversation.last_message_author_kind == AuthorKind.CUSTOMER
    return Notification(
        subject_id=conversation.id,
        kind=kind,
        recipient_ids=sorted(recipient_ids),
        conversation_id=conversation.id,
        customer_id=conversation.customer_id,
        message_id=conversation.last_message_id,
        text=conversation.last_message_preview if is_customer_text else "",
    )
