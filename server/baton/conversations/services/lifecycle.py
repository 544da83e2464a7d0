from uuid import UUID

from django.db import IntegrityError, transaction

from baton.conversations.backends import get_channel_backend
from baton.conversations.choices import ConversationStatus
from baton.conversations.errors import OpenConversationExistsError
from baton.conversations.models import Conversation
from baton.conversations.reply_window import find_window_start
from baton.conversations.selectors import lock_conversation
from baton.conversations.services.modes import schedule_missing_draft
from baton.conversations.services.updates import (
    NO_DRAFT_SCHEDULE,
    update_conversation,
    update_conversation_and_expire_draft,
)


@transaction.atomic
def mark_conversation_read(*, conversation_id: UUID) -> None:
    clear_unread_count(lock_conversation(conversation_id=conversation_id))


def clear_unread_count(conversation: Conversation) -> None:
    """Also tell the customer, if the channel can. The caller has locked `conversation`."""
    if conversation.unread_count:
        update_conversation(conversation, unread_count=0)
        get_channel_backend(conversation.channel.kind).mark_messages_read(conversation)


@transaction.atomic
def close_conversation(*, conversation_id: UUID) -> None:
    conversation = lock_conversation(conversation_id=conversation_id)
    if conversation.status == ConversationStatus.CLOSED:
        return
    update_conversation_and_expire_draft(
        conversation, status=ConversationStatus.CLOSED, **NO_DRAFT_SCHEDULE
    )


@transaction.atomic
def reopen_conversation(*, conversation_id: UUID) -> None:
    conversation = lock_conversation(conversation_id=conversation_id)
    if conversation.status == ConversationStatus.OPEN:
        return
    window_start = find_window_start(
        channel_id=conversation.channel_id, customer_id=conversation.customer_id
    )
    assignee = conversation.assignee
    try:
        update_conversation(
            conversation,
            status=ConversationStatus.OPEN,
            last_customer_message_at=window_start,
            assignee=assignee if assignee and assignee.active else None,
        )
    except IntegrityError as error:
        raise OpenConversationExistsError(
            f"Customer {conversation.customer_id} already has an open conversation on this channel."
        ) from error
    schedule_missing_draft(conversation)
