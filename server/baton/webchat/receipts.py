from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from baton.conversations.choices import Direction
from baton.conversations.events import MessageEvent
from baton.conversations.models import Message
from baton.conversations.selectors import lock_conversation
from baton.conversations.services.statuses import STATUS_ORDER
from baton.events.services import record_event
from baton.webchat.models import Visitor
from baton.webchat.selectors import list_visitor_messages


@transaction.atomic
def record_visitor_receipt(*, visitor: Visitor, message_id: UUID, status: str) -> None:
    """Move the replies up to and including `message_id` to `status`."""
    messages = list_visitor_messages(visitor=visitor)
    if not messages.filter(id=message_id).exists():
        raise Message.DoesNotExist
    advance_statuses(messages.filter(direction=Direction.OUTBOUND, id__lte=message_id), status)


def advance_statuses(messages: QuerySet[Message], status: str) -> None:
    """Move each of `messages` that has an earlier status to `status`, in one update."""
    outdated = messages.filter(status__in=STATUS_ORDER[: STATUS_ORDER.index(status)])
    for conversation_id in sorted(set(outdated.values_list("conversation_id", flat=True))):
        lock_conversation(conversation_id=conversation_id)

    message_ids = list(outdated.values_list("id", flat=True))
    Message.objects.filter(id__in=message_ids).update(status=status, revision=F("revision") + 1)
    for message_id in message_ids:
        record_event(MessageEvent.STATUS, message_id)
