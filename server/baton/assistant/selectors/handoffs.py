"""The rules that decide whether automation sends a reply or hands the conversation to the team."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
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
from baton.conversations.models import Conversation, Message, ModeChange
from baton.organizations.compiled_queries import compile_query, compile_values_query

READABLE_KINDS = (MessageKind.TEXT, MessageKind.CHOICE)
# Conversations can stay open for months, so older replies count as neither repeats nor the limit.
RECENT_REPLY_PERIOD = timedelta(hours=24)


def is_automated(conversation: Conversation) -> bool:
    return (
        conversation.mode == Mode.AUTOMATION and not get_assistant_settings().is_automation_paused
    )


def get_last_handback_id(conversation: Conversation) -> UUID:
    """Return the id of the last change from human mode. Later messages have greater ids."""
    rows = _read_last_handback_id(conversation_id=conversation.id)
    return rows[0][0] if rows else UUID(int=0)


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
    return _list_ai_replies(
        conversation_id=conversation.id,
        since=timezone.now() - RECENT_REPLY_PERIOD,
        after_id=get_last_handback_id(conversation),
    )


@compile_query
def _list_ai_replies(
    *, conversation_id: UUID, since: datetime, after_id: UUID
) -> QuerySet[Message]:
    replies = Message.objects.filter(conversation_id=conversation_id, author_kind=AuthorKind.AI)
    return replies.filter(created_at__gte=since, id__gt=after_id)


@compile_values_query
def _read_last_handback_id(*, conversation_id: UUID) -> QuerySet[ModeChange, tuple[UUID]]:
    changes = ModeChange.objects.filter(conversation_id=conversation_id, from_mode=Mode.HUMAN)
    return changes.order_by("-id").values_list("id")[:1]
