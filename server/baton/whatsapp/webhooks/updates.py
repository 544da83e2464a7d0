"""Applies an update to the message that it names, or holds it until that message is stored."""

from abc import abstractmethod
from datetime import datetime, timedelta
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from pydantic import BaseModel, Field, TypeAdapter

from baton.common.identifiers import hash_token
from baton.conversations.choices import Direction, FailureReason, MessageKind, MessageStatus
from baton.conversations.models import Channel, Message
from baton.conversations.services import amendments
from baton.conversations.services.delivery import enqueue_delivery
from baton.conversations.services.statuses import advance_message_status, lock_message
from baton.customers.locks import lock_identifiers
from baton.organizations.compiled_queries import compile_query
from baton.whatsapp.models import PendingUpdate
from baton.whatsapp.services.health import record_failure


class MessageUpdate(BaseModel):
    # Meta retries the webhook of a missing message for 7 days.
    retention: ClassVar[timedelta | None] = timedelta(days=7)

    @abstractmethod
    def apply_to_message(self, message: Message) -> None:
        """The caller loaded `message` with `lock_message`."""


class StatusUpdate(MessageUpdate):
    # Most unmatched statuses are for messages that another system sent.
    retention = timedelta(hours=1)

    type: Literal["status"] = "status"
    external_id: str
    status: MessageStatus
    failure_reason: FailureReason | None = None
    failure_detail: str | None = None
    attempt_number: int | None = None

    def apply_to_message(self, message: Message) -> None:
        if message.direction != Direction.OUTBOUND:
            return
        was_queued = message.status == MessageStatus.QUEUED
        if not advance_message_status(message, **self.model_dump(exclude={"type"})):
            return
        if self.failure_reason:
            record_failure(channel_id=message.channel_id, reason=self.failure_reason)
        if was_queued:
            # Later messages waited for this confirmation.
            enqueue_delivery(message.conversation)


class ReactionUpdate(MessageUpdate):
    type: Literal["reaction"] = "reaction"
    direction: Direction
    emoji: str
    at: datetime

    def apply_to_message(self, message: Message) -> None:
        amendments.set_reaction(message, direction=self.direction, emoji=self.emoji, at=self.at)


class EditUpdate(MessageUpdate):
    type: Literal["edit"] = "edit"
    direction: Direction
    body: str
    at: datetime
    # Lets an erasure find `body` while no message links it to its customer.
    customer_identifiers: list[str]

    def apply_to_message(self, message: Message) -> None:
        if message.direction == self.direction:
            amendments.edit_message(message, body=self.body, at=self.at)


class RevokeUpdate(MessageUpdate):
    type: Literal["revoke"] = "revoke"
    direction: Direction

    def apply_to_message(self, message: Message) -> None:
        if message.direction == self.direction:
            amendments.revoke_message(message)


class QuotationUpdate(MessageUpdate):
    type: Literal["quotation"] = "quotation"
    reply_id: UUID

    def apply_to_message(self, message: Message) -> None:
        replies = Message.objects.filter(
            id=self.reply_id, conversation__customer_id=message.conversation.customer_id
        )
        if replies.exclude(kind=MessageKind.DELETED).exists():
            reply = lock_message(message_id=self.reply_id)
            amendments.update_message(reply, quoted_message=message)


class ErasureMarker(MessageUpdate):
    """Stops a repeated webhook from restoring a message of an erased customer."""

    retention = None

    type: Literal["erasure"] = "erasure"

    def apply_to_message(self, message: Message) -> None:
        amendments.revoke_message(message)


UPDATE_ADAPTER = TypeAdapter[MessageUpdate](
    Annotated[
        StatusUpdate | ReactionUpdate | EditUpdate | RevokeUpdate | QuotationUpdate | ErasureMarker,
        Field(discriminator="type"),
    ]
)


def submit_update(channel: Channel, target_external_id: str, update: MessageUpdate) -> None:
    lock_identifiers(target_external_id)
    targets = Message.objects.filter(channel=channel, external_id=target_external_id)
    if message_id := targets.values_list("id", flat=True).first():
        update.apply_to_message(lock_message(message_id=message_id))
        return
    held_updates = list_held_updates(channel, target_external_id)
    if update not in held_updates and ErasureMarker() not in held_updates:
        build_pending_update(channel, target_external_id, update).save()


def build_pending_update(
    channel: Channel, target_external_id: str, update: MessageUpdate
) -> PendingUpdate:
    return PendingUpdate(
        org_id=channel.org_id,
        channel=channel,
        target_hash=hash_token(target_external_id),
        payload=update.model_dump(mode="json"),
        expires_at=timezone.now() + update.retention if update.retention else None,
    )


def list_held_updates(channel: Channel, external_id: str) -> list[MessageUpdate]:
    """The caller has locked `external_id`."""
    rows = _list_pending_updates(channel_id=channel.id, target_hash=hash_token(external_id))
    return [UPDATE_ADAPTER.validate_python(row.payload) for row in rows]


def apply_held_updates(message: Message, external_id: str, updates: list[MessageUpdate]) -> None:
    """Apply and delete the `updates` that `list_held_updates` returned."""
    if not updates:
        return
    for update in updates:
        update.apply_to_message(lock_message(message_id=message.id))
    PendingUpdate.objects.filter(
        channel_id=message.channel_id, target_hash=hash_token(external_id)
    ).delete()


@compile_query
def _list_pending_updates(*, channel_id: UUID, target_hash: str) -> QuerySet[PendingUpdate]:
    return PendingUpdate.objects.filter(channel_id=channel_id, target_hash=target_hash)
