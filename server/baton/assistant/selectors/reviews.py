from django.db.models import QuerySet

from baton.assistant.calibration import MAX_CALIBRATION_REVIEW_COUNT, ReviewOutcome
from baton.conversations.choices import DraftState, GeneratorKind
from baton.conversations.models import AiDraft
from baton.conversations.selectors import list_drafts


def list_reviewed_answers() -> QuerySet[AiDraft]:
    """Omit fallback replies, whose approval says nothing about the assistant's answers."""
    return list_drafts().filter(reviewed_at__isnull=False, is_fallback=False)


def list_review_outcomes(*, generator: GeneratorKind) -> list[ReviewOutcome]:
    newest = list_reviewed_answers().filter(generator=generator).order_by("-reviewed_at")
    rows = newest.values_list("confidence", "state")[:MAX_CALIBRATION_REVIEW_COUNT]
    return [ReviewOutcome(confidence, state == DraftState.APPROVED) for confidence, state in rows]
