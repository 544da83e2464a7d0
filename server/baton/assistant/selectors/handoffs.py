"""The rules that decide whether automation sends a reply or hands the conversation to the team."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from baton.assistant.calibration import is_confident
from baton.assistant.choices import ModelFailure
from baton.assistant.generators.base import GeneratedDraft
from baton.assistant.handoff_phrases import detect_handoff_reason
from baton.assistant.selectors.draft_requests import join_message_bodies
from baton.assistant.selectors.reviews import list_review_outcomes
from baton.assistant.selectors.settings import get_assistant_settings
from baton.assistant.text import normalize_text
from baton.conversations.choices import AuthorKind, HandoffReason, MessageKind, Mode
from baton.conversations.models import Conversation, Message

READABLE_KINDS = (MessageKind.TEXT, MessageKind.CHOICE)
# Conversations can stay open for months, so older replies count as neither repeats nor the limit.
RECENT_REPLY_PERIOD = timedelta(hours=24)


def is_automated(conversation: Conversation) -> bool:
    return (
        conversation.mode == Mode.AUTOMATION and not get_assistant_settings().is_automation_paused
    )


def get_last_handback_id(conversation: Conversation) -> UUID:
    """Return the id of the last change from human mode. Later messages have greater ids."""
    changes = conversation.mode_changes.filter(from_mode=Mode.HUMAN).order_by("-id")
    return changes.values_list("id", flat=True).first() or UUID(int=0)


def find_message_handoff(
    conversation: Conversation, messages: list[Message]
) -> HandoffReason | None:
    """Apply the rules that need no draft."""
    if reason := detect_handoff_reason(join_message_bodies(messages)):
        return reason
    if any(message.kind not in READABLE_KINDS for message in messages):
        return HandoffReason.UNREADABLE_MEDIA
    reply_count = sum(reply.draft_id is None for reply in _list_recent_ai_replies(conversation))
    if reply_count >= get_assistant_settings().reply_limit:
        return HandoffReason.REPLY_LIMIT
    return None


def find_draft_handoff(draft: GeneratedDraft) -> HandoffReason | None:
    """Apply the rules that need no conversation."""
    if draft.model_failure == ModelFailure.INVALID_OUTPUT:
        return HandoffReason.MODEL_FAILED
    if draft.unsupported_facts:
        return HandoffReason.UNSUPPORTED_FACT
    if not draft.is_fallback and is_confident(
        draft.confidence, list_review_outcomes(generator=draft.generator)
    ):
        return None
    if draft.model_failure:
        return HandoffReason.MODEL_FAILED
    return draft.handoff_reason or HandoffReason.NO_ANSWER


def find_repeat_handoff(conversation: Conversation, draft: GeneratedDraft) -> HandoffReason | None:
    sent_texts = {normalize_text(reply.body) for reply in _list_recent_ai_replies(conversation)}
    return HandoffReason.REPEATED_ANSWER if normalize_text(draft.body) in sent_texts else None


def _list_recent_ai_replies(conversation: Conversation) -> list[Message]:
    replies = conversation.messages.filter(
        author_kind=AuthorKind.AI,
        created_at__gte=timezone.now() - RECENT_REPLY_PERIOD,
        id__gt=get_last_handback_id(conversation),
    )
    return list(replies)
