from typing import Any

from django.dispatch import receiver

from baton.assistant.services.learning import learn_from_review
from baton.assistant.services.replies import enqueue_reply
from baton.assistant.services.revoked_messages import delete_text_copies
from baton.conversations.choices import Direction
from baton.conversations.models import AiDraft, Conversation, Message, ModeChange
from baton.conversations.signals import (
    draft_reviewed,
    message_received,
    message_revoked,
    mode_changed,
)


@receiver(message_received)
def handle_message_received(message: Message, **kwargs: Any) -> None:
    _enqueue_scheduled_reply(message.conversation)


@receiver(message_revoked)
def handle_message_revoked(message: Message, body: str, **kwargs: Any) -> None:
    if body and message.direction == Direction.INBOUND:
        delete_text_copies(message=message, body=body)


@receiver(mode_changed)
def handle_mode_changed(mode_change: ModeChange, **kwargs: Any) -> None:
    _enqueue_scheduled_reply(mode_change.conversation)


@receiver(draft_reviewed)
def handle_draft_reviewed(draft: AiDraft, **kwargs: Any) -> None:
    learn_from_review(draft=draft)


def _enqueue_scheduled_reply(conversation: Conversation) -> None:
    if conversation.draft_due_at is not None:
        enqueue_reply(
            org_id=conversation.org_id,
            conversation_id=conversation.id,
            eta=conversation.draft_due_at,
        )
