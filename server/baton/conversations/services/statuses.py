from uuid import UUID

from django.db import transaction

from baton.conversations.choices import FailureReason, MessageStatus
from baton.conversations.models import Message
from baton.conversations.selectors import list_messages, lock_conversation
from baton.conversations.services.updates import record_status_change

# A failure replaces queued and sent. Proof of delivery replaces a failure.
STATUS_ORDER: list[str] = [
    MessageStatus.QUEUED,
    MessageStatus.SENT,
    MessageStatus.FAILED,
    MessageStatus.DELIVERED,
    MessageStatus.READ,
]


def lock_message(*, message_id: UUID) -> Message:
    """Lock the message's conversation, then return the message as it is under that lock."""
    conversation_id = Message.objects.values_list("conversation_id", flat=True).get(id=message_id)
    conversation = lock_conversation(conversation_id=conversation_id)
    message = list_messages().get(id=message_id)
    message.conversation = conversation
    return message


@transaction.atomic
def advance_message_status(
    *,
    message_id: UUID,
    status: MessageStatus,
    failure_reason: FailureReason | None = None,
    failure_detail: str | None = None,
    external_id: str | None = None,
    attempt_number: int | None = None,
) -> Message:
    """Move an outbound message to `status`, unless that status is late or repeated.

    After a retry, only proof of delivery counts from an earlier `attempt_number`.
    """
    message = lock_message(message_id=message_id)
    current_attempt_number = message.send_attempt_count if message.send_started_at else None
    is_delivered = status in (MessageStatus.DELIVERED, MessageStatus.READ)
    if attempt_number not in (None, current_attempt_number) and not is_delivered:
        return message
    is_progress = STATUS_ORDER.index(status) > STATUS_ORDER.index(message.status)
    if is_progress or message.failure_reason == FailureReason.OUTCOME_UNKNOWN:
        message.save_changes(
            status=status,
            failure_reason=failure_reason,
            failure_detail=failure_detail,
            external_id=external_id or message.external_id,
            send_due_at=None,
        )
        record_status_change(message)
    return message
