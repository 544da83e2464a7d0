from dataclasses import dataclass
from datetime import datetime

from django.db.models import Count, Max, Min

from baton.assistant.models import UnansweredQuestion

MAX_WORDING_COUNT = 200
MAX_GROUP_COUNT = 10
MIN_TRIGRAM_SIMILARITY = 0.5


@dataclass
class QuestionGroup:
    question: str
    """The commonest wording."""
    conversation_count: int
    last_asked_at: datetime
    trigrams: set[str]


def list_common_unanswered_questions(*, since: datetime) -> list[QuestionGroup]:
    """Return the commonest questions without an answer, with similar wordings counted together."""
    wordings = (
        UnansweredQuestion.objects.filter(created_at__gte=since)
        .values("normalized_text")
        .annotate(
            question=Min("text"),
            conversation_count=Count("conversation_id", distinct=True),
            last_asked_at=Max("created_at"),
        )
        .order_by("-conversation_count", "-last_asked_at")
    )
    groups: list[QuestionGroup] = []
    for row in wordings[:MAX_WORDING_COUNT]:
        trigrams = _extract_trigrams(row["normalized_text"])
        group = next((group for group in groups if _is_similar(group.trigrams, trigrams)), None)
        if group is None:
            group = QuestionGroup(row["question"], 0, row["last_asked_at"], trigrams)
            groups.append(group)
        group.conversation_count += row["conversation_count"]
        group.last_asked_at = max(group.last_asked_at, row["last_asked_at"])
    groups.sort(key=lambda group: group.conversation_count, reverse=True)
    return groups[:MAX_GROUP_COUNT]


def _extract_trigrams(text: str) -> set[str]:
    padded = f" {text} "
    return {padded[index : index + 3] for index in range(len(text))}


def _is_similar(first: set[str], second: set[str]) -> bool:
    shared_count = len(first & second)
    return shared_count >= MIN_TRIGRAM_SIMILARITY * (len(first) + len(second) - shared_count)
