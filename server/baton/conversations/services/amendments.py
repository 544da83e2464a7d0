"""Changes to a stored message. Any order and repetition of them gives the same result.

Each function takes a message that the caller loaded with `lock_message`.
"""

from datetime import datetime
from typing import Any

from baton.attachments.services import delete_attachments
from baton.conversations.choices import ConversationStatus, Direction, MessageKind, Mode
from baton.conversations.events import MessageEvent
from baton.conversations.models import Message
from baton.conversations.selectors import list_unanswered_messages
from baton.conversations.services.updates import (
    NO_DRAFT_SCHEDULE,
    build_draft_schedule,
    build_preview,
    update_conversation,
    update_conversation_and_expire_draft,
)
from baton.conversations.signals import message_revoked
from baton.events.services import record_event


def update_message(message: Message, **changes: Any) -> None:
    message.save_changes(**changes)
    record_event(MessageEvent.UPDATED, message.id)
    if message.conversation.last_message_id == message.id:
        update_conversation(message.conversation, **build_preview(message))


def set_reaction(message: Message, *, direction: Direction, emoji: str, at: datetime) -> None:
    """Keep each side's newest reaction. An empty `emoji` removes it, and wins a tie."""
    reaction = {"emoji": emoji, "at": at.timestamp()}
    current = message.reactions.get(direction)
    is_newest = current is None or _rank_reaction(reaction) > _rank_reaction(current)
    if is_newest and message.kind != MessageKind.DELETED:
        update_message(message, reactions=message.reactions | {direction.value: reaction})


def edit_message(message: Message, *, body: str, at: datetime) -> None:
    is_newest = message.edited_at is None or (at, body) > (message.edited_at, message.body)
    if is_newest and message.kind != MessageKind.DELETED:
        _replace_content(message, body=body, edited_at=at)


def revoke_message(message: Message) -> None:
    """Remove everything that the author sent, and keep the row as a marker."""
    if message.kind == MessageKind.DELETED:
        return
    attachment_id, body = message.attachment_id, message.body
    _replace_content(
        message,
        kind=MessageKind.DELETED,
        body="",
        content={},
        reactions={},
        attachment=None,
        media_state=None,
        quoted_message=None,
        edited_at=None,
    )
    message_revoked.send(sender=Message, message=message, body=body)
    if attachment_id is not None:
        delete_attachments(attachment_ids=[attachment_id])


def _rank_reaction(reaction: dict[str, Any]) -> tuple[float, bool, str]:
    return reaction["at"], not reaction["emoji"], reaction["emoji"]


def _replace_content(message: Message, **changes: Any) -> None:
    """Also refresh what was derived from the old content: quotations and the draft."""
    conversation = message.conversation
    was_unanswered = message in list_unanswered_messages(conversation_id=conversation.id)
    update_message(message, **changes)
    for reply in Message.objects.lock_rows().filter(quoted_message=message):
        reply.save_changes()
        record_event(MessageEvent.UPDATED, reply.id)

    is_open = conversation.status == ConversationStatus.OPEN
    if was_unanswered and is_open and conversation.mode != Mode.HUMAN:
        has_question = bool(list_unanswered_messages(conversation_id=conversation.id))
        schedule = build_draft_schedule(conversation) if has_question else NO_DRAFT_SCHEDULE
        update_conversation_and_expire_draft(conversation, **schedule)
