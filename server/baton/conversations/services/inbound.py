from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Min, QuerySet
from django.utils import timezone

from baton.common.after_commit import send_signal
from baton.conversations.choices import (
    AuthorKind,
    ConversationStatus,
    Direction,
    MediaState,
    MessageKind,
    MessageStatus,
    Mode,
)
from baton.conversations.events import ConversationEvent, MessageEvent
from baton.conversations.models import ECHO_CONTENT_KEY, IS_OPEN, Channel, Conversation, Message
from baton.conversations.reply_window import find_window_start
from baton.conversations.services.updates import (
    NO_DRAFT_SCHEDULE,
    build_draft_schedule,
    build_preview,
    update_conversation,
    update_conversation_and_expire_draft,
)
from baton.conversations.signals import message_received
from baton.customers.selectors import lock_customer
from baton.events.services import record_event
from baton.organizations.compiled_queries import compile_query

PROVIDER_CLOCK_RESOLUTION = timedelta(seconds=1)


@dataclass(frozen=True, kw_only=True)
class InboundMessage:
    """A message that a channel reports, in the shape to which each converts its own payload."""

    external_id: str
    body: str
    kind: MessageKind = MessageKind.TEXT
    content: dict[str, Any] = field(default_factory=dict)
    """In the shape of MessageContentSerializer."""
    attachment_id: UUID | None = None
    media_state: MediaState | None = None
    quoted_message_id: UUID | None = None
    client_id: str | None = None
    sent_at: datetime | None = None
    """Defaults to the time of arrival."""


@transaction.atomic
def receive_message(*, channel: Channel, customer_id: UUID, inbound: InboundMessage) -> Message:
    """Store a customer's message once per `external_id`. A repeat returns the stored message."""
    # The customer's lock serializes concurrent deliveries, also before a conversation exists.
    lock_customer(customer_id=customer_id)
    duplicate = Message.objects.filter(channel=channel, external_id=inbound.external_id).first()
    return duplicate or store_customer_message(
        channel=channel, customer_id=customer_id, inbound=inbound
    )


def store_customer_message(
    *, channel: Channel, customer_id: UUID, inbound: InboundMessage
) -> Message:
    """The caller has locked the customer, and has found no message with this `external_id`."""
    conversation = lock_or_create_open_conversation(channel=channel, customer_id=customer_id)
    message = _create_message(conversation, inbound, Direction.INBOUND)
    changes = _build_preview_changes(message)
    if message.kind == MessageKind.NUMBER_CHANGE:
        # The provider wrote this notice: it needs no reply, and opens no reply window.
        update_conversation(conversation, **changes)
        return message

    sent_at = message.created_at
    changes["unread_count"] = conversation.unread_count + 1
    changes["last_customer_message_at"] = max(
        sent_at, conversation.last_customer_message_at or sent_at
    )
    if _is_answered_by_echo(message):
        update_conversation(conversation, **changes)
    else:
        changes["waiting_since"] = min(sent_at, conversation.waiting_since or sent_at)
        if conversation.mode != Mode.HUMAN:
            changes |= build_draft_schedule(conversation)
        update_conversation_and_expire_draft(conversation, **changes)
    send_signal(message_received, message=message)
    return message


def store_echo(*, channel: Channel, customer_id: UUID, inbound: InboundMessage) -> Message:
    """Store a reply that the business sent outside Baton, like `store_customer_message`."""
    conversation = lock_or_create_open_conversation(channel=channel, customer_id=customer_id)
    echo = replace(inbound, content=inbound.content | {ECHO_CONTENT_KEY: True})
    message = _create_message(conversation, echo, Direction.OUTBOUND)
    changes = _build_preview_changes(message)
    if conversation.waiting_since and conversation.waiting_since <= message.created_at:
        changes |= (
            conversation.messages.filter(
                direction=Direction.INBOUND, created_at__gt=message.created_at
            )
            .exclude(kind=MessageKind.NUMBER_CHANGE)
            .aggregate(waiting_since=Min("created_at"))
        )
        if changes["waiting_since"] is None:
            changes |= {"handoff_reason": None, **NO_DRAFT_SCHEDULE}
            update_conversation_and_expire_draft(conversation, **changes)
            return message
    update_conversation(conversation, **changes)
    return message


def lock_or_create_open_conversation(*, channel: Channel, customer_id: UUID) -> Conversation:
    existing = _lock_open_conversation(channel_id=channel.id, customer_id=customer_id)
    conversation = existing[0] if existing else _create_open_conversation(channel, customer_id)
    conversation.channel = channel
    return conversation


@compile_query
def _lock_open_conversation(*, channel_id: UUID, customer_id: UUID) -> QuerySet[Conversation]:
    conversations = Conversation.objects.lock_rows()
    return conversations.filter(IS_OPEN, channel_id=channel_id, customer_id=customer_id)


def _create_open_conversation(channel: Channel, customer_id: UUID) -> Conversation:
    """Lock the existing one instead, if another transaction has just created or reopened it."""
    defaults: dict[str, Any] = {
        "mode": channel.default_mode,
        "last_customer_message_at": partial(
            find_window_start, channel_id=channel.id, customer_id=customer_id
        ),
    }
    conversation, is_new = Conversation.objects.lock_rows().get_or_create(
        org_id=channel.org_id,
        channel=channel,
        customer_id=customer_id,
        status=ConversationStatus.OPEN,
        defaults=defaults,
    )
    if is_new:
        record_event(ConversationEvent.NEW, conversation.id)
    return conversation


def _create_message(
    conversation: Conversation, inbound: InboundMessage, direction: Direction
) -> Message:
    is_inbound = direction == Direction.INBOUND
    message = Message.objects.create(
        org_id=conversation.org_id,
        conversation=conversation,
        channel=conversation.channel,
        direction=direction,
        author_kind=AuthorKind.CUSTOMER if is_inbound else AuthorKind.MEMBER,
        kind=inbound.kind,
        body=inbound.body,
        content=inbound.content,
        attachment_id=inbound.attachment_id,
        media_state=inbound.media_state,
        quoted_message_id=inbound.quoted_message_id,
        client_id=inbound.client_id,
        external_id=inbound.external_id,
        status=MessageStatus.DELIVERED if is_inbound else MessageStatus.SENT,
        created_at=_resolve_sent_at(conversation, inbound.sent_at),
    )
    record_event(MessageEvent.NEW, message.id)
    return message


def _resolve_sent_at(conversation: Conversation, sent_at: datetime | None) -> datetime:
    """A provider truncates its timestamps, so within one second the order of arrival decides."""
    now = timezone.now()
    if sent_at is None or sent_at > now:
        return now
    last_message_at = conversation.last_message_at
    is_same_second = sent_at <= last_message_at < sent_at + PROVIDER_CLOCK_RESOLUTION
    return last_message_at if conversation.last_message_id and is_same_second else sent_at


def _is_newest(message: Message) -> bool:
    conversation = message.conversation
    return (
        conversation.last_message_id is None or message.created_at >= conversation.last_message_at
    )


def _build_preview_changes(message: Message) -> dict[str, Any]:
    return build_preview(message) if _is_newest(message) else {}


def _is_answered_by_echo(message: Message) -> bool:
    """An echo's author saw every earlier message, including one whose webhook arrives late."""
    if _is_newest(message):
        return False
    return message.conversation.messages.filter(
        created_at__gt=message.created_at, content__has_key=ECHO_CONTENT_KEY
    ).exists()
