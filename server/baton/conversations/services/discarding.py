from datetime import datetime
from uuid import UUID

from django.db import transaction

from baton.attachments.services import delete_attachments
from baton.conversations.choices import Direction, FailureReason, MessageKind, MessageStatus
from baton.conversations.errors import MessageNotDiscardableError
from baton.conversations.events import MessageEvent
from baton.conversations.models import Conversation
from baton.conversations.services.statuses import lock_message
from baton.conversations.services.updates import build_preview, update_conversation
from baton.events.services import record_event

EMPTY_PREVIEW = {
    "last_message_id": None,
    "last_message_preview": "",
    "last_message_kind": MessageKind.TEXT,
    "last_message_failed": False,
}


@transaction.atomic
def discard_message(*, message_id: UUID) -> None:
    """Delete a failed message. Raises MessageNotDiscardableError if the customer may have it."""
    message = lock_message(message_id=message_id)
    if (
        message.status != MessageStatus.FAILED
        or message.failure_reason == FailureReason.OUTCOME_UNKNOWN
    ):
        raise MessageNotDiscardableError(f"Message {message_id} has no confirmed failure.")

    conversation = message.conversation
    message.delete()
    record_event(MessageEvent.DELETED, message_id)
    last_message = conversation.messages.order_by("created_at", "id").last()
    update_conversation(
        conversation,
        waiting_since=_compute_waiting_since(conversation),
        **(build_preview(last_message) if last_message else EMPTY_PREVIEW),
    )
    if message.attachment and not message.attachment.messages.exists():
        delete_attachments(attachment_ids=[message.attachment.id])


def _compute_waiting_since(conversation: Conversation) -> datetime | None:
    """Return the time of the first customer message after the last outbound one."""
    timestamps = conversation.messages.order_by("created_at").values_list("created_at", flat=True)
    unanswered = timestamps.filter(direction=Direction.INBOUND).exclude(
        kind=MessageKind.NUMBER_CHANGE
    )
    if last_reply_at := timestamps.filter(direction=Direction.OUTBOUND).last():
        unanswered = unanswered.filter(created_at__gt=last_reply_at)
    return unanswered.first()
