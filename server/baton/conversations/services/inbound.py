from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from baton.common.after_commit import send_signal
from baton.conversations.choices import (
    AuthorKind,
    ConversationStatus,
    Direction,
    MessageKind,
    MessageStatus,
    Mode,
)
from baton.conversations.events import ConversationEvent, MessageEvent
from baton.conversations.models import Channel, Conversation, Message
from baton.conversations.services.updates import (
    build_draft_schedule,
    build_preview,
    expire_pending_draft,
    update_conversation,
)
from baton.conversations.signals import message_received
from baton.customers.selectors import lock_customer
from baton.events.services import record_event


@dataclass(frozen=True, kw_only=True)
class InboundMessage:
    """A customer's message, in the shape to which every channel converts its own payload."""

    external_id: str
    body: str
    kind: MessageKind = MessageKind.TEXT
    client_id: str | None = None
    sent_at: datetime | None = None
    """Defaults to the time of arrival."""


@transaction.atomic
def receive_message(*, channel: Channel, customer_id: UUID, inbound: InboundMessage) -> Message:
    """Store `inbound` once per `external_id`. A repeat returns the stored message."""
    # The customer's lock serializes concurrent deliveries, also before a conversation exists.
    lock_customer(customer_id=customer_id)
    duplicate = Message.objects.filter(channel=channel, external_id=inbound.external_id).first()
    if duplicate is not None:
        return duplicate

    conversation = lock_or_create_open_conversation(channel=channel, customer_id=customer_id)
    message = Message.objects.create(
        org_id=channel.org_id,
        conversation=conversation,
        channel=channel,
        direction=Direction.INBOUND,
        author_kind=AuthorKind.CUSTOMER,
        kind=inbound.kind,
        body=inbound.body,
        client_id=inbound.client_id,
        external_id=inbound.external_id,
        status=MessageStatus.DELIVERED,
        created_at=inbound.sent_at or timezone.now(),
    )
    record_event(MessageEvent.NEW, message.id)
    expire_pending_draft(conversation)
    update_conversation(conversation, **_build_conversation_changes(conversation, message))
    send_signal(message_received, message=message)
    return message


def lock_or_create_open_conversation(*, channel: Channel, customer_id: UUID) -> Conversation:
    conversation, is_new = Conversation.objects.lock_rows().get_or_create(
        org_id=channel.org_id,
        channel=channel,
        customer_id=customer_id,
        status=ConversationStatus.OPEN,
        defaults={"mode": channel.default_mode},
    )
    if is_new:
        record_event(ConversationEvent.NEW, conversation.id)
    return conversation


def _build_conversation_changes(conversation: Conversation, message: Message) -> dict[str, Any]:
    sent_at = message.created_at
    changes: dict[str, Any] = {
        "unread_count": conversation.unread_count + 1,
        "last_customer_message_at": max(sent_at, conversation.last_customer_message_at or sent_at),
        "waiting_since": min(sent_at, conversation.waiting_since or sent_at),
    }
    if conversation.last_message_id is None or sent_at >= conversation.last_message_at:
        changes |= build_preview(message)
    if conversation.mode != Mode.HUMAN:
        changes |= build_draft_schedule(conversation)
    return changes
