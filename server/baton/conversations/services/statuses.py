from uuid import UUID

from django.db.models import QuerySet

from baton.conversations.choices import FailureReason, MessageStatus
from baton.conversations.models import Conversation, Message
from baton.conversations.services.updates import record_status_change
from baton.organizations.compiled_queries import compile_query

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
    conversations = _lock_conversation_of_message(message_id=message_id)
    messages = _find_message(message_id=message_id)
    if not conversations or not messages:
        raise Message.DoesNotExist(f"No message has id {message_id}.")
    messages[0].conversation = conversations[0]
    return messages[0]


def advance_message_status(
    message: Message,
    *,
    status: MessageStatus,
    failure_reason: FailureReason | None = None,
    failure_detail: str | None = None,
    external_id: str | None = None,
    attempt_number: int | None = None,
) -> bool:
    """Move an outbound message to `status`. Return False if that status is late or repeated.

    The caller loaded `message` with `lock_message`. After a retry, only proof of delivery counts
    from an earlier `attempt_number`.
    """
    current_attempt_number = message.send_attempt_count if message.send_started_at else None
    is_delivered = status in (MessageStatus.DELIVERED, MessageStatus.READ)
    if attempt_number not in (None, current_attempt_number) and not is_delivered:
        return False
    is_progress = STATUS_ORDER.index(status) > STATUS_ORDER.index(message.status)
    if not is_progress and message.failure_reason != FailureReason.OUTCOME_UNKNOWN:
        return False
    message.save_changes(
        status=status,
        failure_reason=failure_reason,
        failure_detail=failure_detail,
        external_id=external_id or message.external_id,
        send_due_at=None,
    )
    record_status_change(message)
    return True


@compile_query
def _lock_conversation_of_message(*, message_id: UUID) -> QuerySet[Conversation]:
    return Conversation.objects.lock_rows().filter(messages__id=message_id)


@compile_query
def _find_message(*, message_id: UUID) -> QuerySet[Message]:
    return Message.objects.filter(id=message_id)
