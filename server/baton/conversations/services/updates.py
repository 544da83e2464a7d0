"""Steps that several services share. Each takes a conversation that the caller has locked."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from baton.conversations.choices import ConversationStatus, DraftState, MessageStatus
from baton.conversations.errors import ConversationClosedError
from baton.conversations.events import ConversationEvent, DraftEvent, MessageEvent
from baton.conversations.models import AiDraft, Conversation, Message
from baton.events.services import record_event
from baton.organizations.compiled_queries import compile_query

DRAFT_DEBOUNCE_DELAY = timedelta(seconds=2)
DRAFT_MAX_DELAY = timedelta(seconds=10)

NO_DRAFT_SCHEDULE = {"draft_due_at": None, "draft_deadline_at": None}


def update_conversation(conversation: Conversation, **changes: Any) -> None:
    conversation.save_changes(**changes)
    record_event(ConversationEvent.UPDATED, conversation.id)


def update_conversation_and_expire_draft(conversation: Conversation, **changes: Any) -> None:
    """Expire the pending draft, if any. `changes` and `has_pending_draft` share one UPDATE."""
    if conversation.has_pending_draft:
        [draft] = _find_pending_draft(conversation_id=conversation.id)
        draft.save_changes(state=DraftState.EXPIRED)
        record_event(DraftEvent.EXPIRED, draft.id)
        changes["has_pending_draft"] = False
    update_conversation(conversation, **changes)


def require_open_status(conversation: Conversation) -> None:
    if conversation.status != ConversationStatus.OPEN:
        raise ConversationClosedError(f"Conversation {conversation.id} is closed.")


def build_draft_schedule(conversation: Conversation) -> dict[str, datetime]:
    """Return the changes that debounce drafting, so that a burst of messages gets one reply."""
    now = timezone.now()
    deadline = conversation.draft_deadline_at or now + DRAFT_MAX_DELAY
    return {
        "draft_due_at": min(now + DRAFT_DEBOUNCE_DELAY, deadline),
        "draft_deadline_at": deadline,
    }


def build_preview(message: Message) -> dict[str, Any]:
    """Return the changes that make `message` its conversation's last message."""
    return {
        "last_message_id": message.id,
        "last_message_at": message.created_at,
        "last_message_preview": message.preview,
        "last_message_kind": message.kind,
        "last_message_author_kind": message.author_kind,
        "last_message_author_id": message.author_id,
        "last_message_duration_ms": message.attachment.duration_ms if message.attachment else None,
        "last_message_failed": message.status == MessageStatus.FAILED,
    }


def record_status_change(message: Message) -> None:
    """Record the event. Only a failure shows in the inbox, so other statuses leave that row."""
    record_event(MessageEvent.STATUS, message.id)
    conversation = message.conversation
    has_failed = message.status == MessageStatus.FAILED
    if (
        conversation.last_message_id == message.id
        and conversation.last_message_failed != has_failed
    ):
        update_conversation(conversation, last_message_failed=has_failed)


@compile_query
def _find_pending_draft(*, conversation_id: UUID) -> QuerySet[AiDraft]:
    return AiDraft.objects.filter(conversation_id=conversation_id, state=DraftState.PENDING)
