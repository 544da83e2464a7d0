"""Passes a conversation's queued messages to its provider, one at a time and in order.

Providers have no idempotency key, so `send_started_at` is committed before each call. A message
whose call never reports back is not sent again: it fails as OUTCOME_UNKNOWN, and a member decides.
"""

from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from baton.common.after_commit import enqueue_task
from baton.conversations.backends import (
    RemoteChannelBackend,
    SendAccepted,
    SendDeferred,
    SendOutcome,
    SendRefused,
    get_channel_backend,
)
from baton.conversations.choices import FailureReason, MessageStatus
from baton.conversations.errors import ReplyWindowClosedError
from baton.conversations.models import Conversation, Message
from baton.conversations.selectors import load_message_relations, lock_conversation
from baton.conversations.services.statuses import advance_message_status, lock_message
from baton.organizations.compiled_queries import compile_query
from baton.organizations.context import open_system_context

CONFIRMATION_TIMEOUT = timedelta(seconds=60)


def enqueue_delivery(conversation: Conversation, *, eta: datetime | None = None) -> None:
    enqueue_task(
        "baton.conversations.tasks.deliver_queued_messages",
        conversation.org_id,
        conversation.id,
        eta=eta,
    )


def deliver_queued_messages(*, org_id: UUID, conversation_id: UUID) -> None:
    """Send messages until none is due. Holds no transaction during a provider's call."""
    while True:
        with open_system_context(org_id):
            message = _claim_next_message(conversation_id)
        if message is None:
            return
        backend = cast(RemoteChannelBackend, get_channel_backend(message.channel.kind))
        outcome = _attempt_delivery(backend, message)
        with open_system_context(org_id):
            _record_outcome(lock_message(message_id=message.id), outcome)
        if isinstance(outcome, SendAccepted):
            with open_system_context(org_id):
                backend.handle_acceptance(message, outcome.external_id)


def _attempt_delivery(backend: RemoteChannelBackend, message: Message) -> SendOutcome:
    """Validate again, because the reply window can close while a message is queued."""
    try:
        backend.validate_message(message)
    except ReplyWindowClosedError:
        return SendRefused(FailureReason.WINDOW_CLOSED)
    return backend.send_message(message)


def _claim_next_message(conversation_id: UUID) -> Message | None:
    conversation = lock_conversation(conversation_id=conversation_id)
    now = timezone.now()
    for message in _list_queue_head(conversation_id=conversation_id):
        message.conversation = conversation
        if message.send_due_at and message.send_due_at > now:
            return None
        if message.send_started_at is None:
            message.save_changes(
                send_started_at=now,
                send_due_at=now + CONFIRMATION_TIMEOUT,
                send_attempt_count=message.send_attempt_count + 1,
            )
            _load_backend_relations(message)
            return message
        _record_outcome(message, SendRefused(FailureReason.OUTCOME_UNKNOWN))
    return None


@compile_query
def _list_queue_head(*, conversation_id: UUID) -> QuerySet[Message]:
    """Return the first two messages: at most one is in flight, and it sorts first."""
    queue = Message.objects.filter(conversation_id=conversation_id, send_due_at__isnull=False)
    return queue.order_by(F("send_started_at").asc(nulls_last=True), "created_at", "id")[:2]


def _load_backend_relations(message: Message) -> None:
    """A backend reads these after the organization context has closed."""
    conversations = Conversation.objects.select_related("channel", "customer")
    message.conversation = conversations.get(id=message.conversation_id)
    message.channel = message.conversation.channel
    load_message_relations([message])


def _record_outcome(message: Message, outcome: SendOutcome) -> None:
    """SendUnconfirmed changes nothing: the message waits for a status or CONFIRMATION_TIMEOUT."""
    match outcome:
        case SendAccepted(external_id):
            advance_message_status(message, status=MessageStatus.SENT, external_id=external_id)
        case SendRefused(reason, detail):
            advance_message_status(
                message, status=MessageStatus.FAILED, failure_reason=reason, failure_detail=detail
            )
        case SendDeferred(delay):
            _defer_message(message, timezone.now() + delay)


def _defer_message(message: Message, due_at: datetime) -> None:
    if message.status == MessageStatus.QUEUED:
        message.save_changes(send_started_at=None, send_due_at=due_at)
        enqueue_delivery(message.conversation, eta=due_at)
