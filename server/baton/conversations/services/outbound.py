from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone

from baton.conversations.backends import RemoteChannelBackend, get_channel_backend
from baton.conversations.choices import AuthorKind, Direction, MessageKind, MessageStatus, Mode
from baton.conversations.errors import ClientIdConflictError, HumanModeRequiredError
from baton.conversations.events import MessageEvent
from baton.conversations.models import Conversation, Message
from baton.conversations.selectors import lock_conversation
from baton.conversations.services.attachments import lock_unsent_upload
from baton.conversations.services.delivery import enqueue_delivery
from baton.conversations.services.statuses import lock_message
from baton.conversations.services.updates import (
    NO_DRAFT_SCHEDULE,
    build_preview,
    record_status_change,
    require_open_status,
    update_conversation,
)
from baton.events.services import record_event
from baton.organizations.models import Membership


@transaction.atomic
def send_member_message(
    *,
    conversation_id: UUID,
    member: Membership,
    client_id: str,
    body: str = "",
    attachment_id: UUID | None = None,
) -> Message:
    """Send a member's message once per `client_id`. A repeat returns the stored message."""
    conversation = lock_conversation(conversation_id=conversation_id)
    duplicate = Message.objects.filter(author=member, client_id=client_id).first()
    if duplicate is not None:
        if (duplicate.conversation_id, duplicate.body) != (conversation.id, body):
            raise ClientIdConflictError(f"client_id {client_id!r} belongs to another message.")
        return duplicate

    if not body and attachment_id is None:
        error = ValidationError("A message needs a body or an attachment_id.", code="blank")
        raise ValidationError({"body": error})
    require_open_status(conversation)
    if conversation.mode != Mode.HUMAN:
        raise HumanModeRequiredError(f"Sending requires mode 'human'; got '{conversation.mode}'.")
    return create_outbound_message(
        conversation,
        author_kind=AuthorKind.MEMBER,
        author=member,
        client_id=client_id,
        body=body,
        kind=MessageKind.IMAGE if attachment_id else MessageKind.TEXT,
        attachment=(
            lock_unsent_upload(attachment_id=attachment_id, uploader=member)
            if attachment_id
            else None
        ),
    )


def create_outbound_message(conversation: Conversation, **fields: Any) -> Message:
    """Create and send a message with `fields`. The caller has locked `conversation`."""
    message = Message(
        org_id=conversation.org_id,
        conversation=conversation,
        channel=conversation.channel,
        direction=Direction.OUTBOUND,
        **_schedule_delivery(conversation),
        **fields,
    )
    get_channel_backend(conversation.channel.kind).validate_message(message)
    message.save(force_insert=True)
    record_event(MessageEvent.NEW, message.id)
    update_conversation(
        conversation,
        waiting_since=None,
        handoff_reason=None,
        **NO_DRAFT_SCHEDULE,
        **build_preview(message),
    )
    return message


@transaction.atomic
def retry_message(*, message_id: UUID) -> Message:
    """Return a failed message to the queue. A message in any other status is left unchanged."""
    message = lock_message(message_id=message_id)
    if message.status != MessageStatus.FAILED:
        return message
    require_open_status(message.conversation)
    get_channel_backend(message.conversation.channel.kind).validate_message(message)
    message.save_changes(
        failure_reason=None,
        failure_detail=None,
        external_id=None,
        send_started_at=None,
        **_schedule_delivery(message.conversation),
    )
    record_status_change(message)
    return message


def _schedule_delivery(conversation: Conversation) -> dict[str, Any]:
    """Enqueue a delivery if the channel needs one, and return the message's initial state."""
    if not isinstance(get_channel_backend(conversation.channel.kind), RemoteChannelBackend):
        return {"status": MessageStatus.SENT}
    enqueue_delivery(conversation)
    return {"status": MessageStatus.QUEUED, "send_due_at": timezone.now()}
