from collections.abc import Iterable
from datetime import timedelta

from django.utils import timezone

from baton.assistant.handoff_phrases import detect_handoff_reason
from baton.assistant.models import UnansweredQuestion
from baton.assistant.selectors.readiness import MAX_DAY_COUNT
from baton.assistant.text import normalize_text, truncate_question
from baton.conversations.models import Conversation


def record_unanswered_question(conversation: Conversation, question: str) -> None:
    text = truncate_question(question)
    normalized_text = normalize_text(text)
    # No entry can settle a complaint or a request for a person.
    if normalized_text and detect_handoff_reason(text) is None:
        UnansweredQuestion.objects.create(
            org_id=conversation.org_id,
            conversation=conversation,
            text=text,
            normalized_text=normalized_text,
        )


def resolve_unanswered_questions(questions: Iterable[str]) -> None:
    """Remove `questions` from the readiness report, because an entry now answers them."""
    normalized_texts = [normalize_text(question) for question in questions]
    UnansweredQuestion.objects.filter(normalized_text__in=normalized_texts).delete()


def delete_expired_unanswered_questions() -> None:
    cutoff = timezone.now() - timedelta(days=MAX_DAY_COUNT)
    UnansweredQuestion.objects.filter(created_at__lt=cutoff).delete()
