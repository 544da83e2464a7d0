from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, QuerySet
from django.db.models.functions import TruncDate
from django.utils import timezone

from baton.assistant.calibration import TARGET_PRECISION, calibrate_threshold, compute_lower_bound
from baton.assistant.choices import Verdict
from baton.assistant.selectors.knowledge import list_knowledge_entries
from baton.assistant.selectors.reviews import list_review_outcomes, list_reviewed_answers
from baton.assistant.selectors.settings import get_model_name
from baton.assistant.selectors.unanswered_questions import (
    QuestionGroup,
    list_common_unanswered_questions,
)
from baton.conversations.choices import DraftState, GeneratorKind
from baton.conversations.models import AiDraft
from baton.organizations.selectors import get_current_organization

RECENT_REVIEW_COUNT = 100
DEFAULT_DAY_COUNT = 30
MAX_DAY_COUNT = 90
VERDICT_CONFIDENCE_LEVEL = 0.95
# With fewer reviews, the bound stays under TARGET_PRECISION even if every draft was approved.
MIN_VERDICT_REVIEW_COUNT = 25


@dataclass(frozen=True, kw_only=True)
class ReviewCounts:
    """Each field has the name of a DraftState."""

    approved: int = 0
    edited: int = 0
    rejected: int = 0

    @property
    def total(self) -> int:
        return self.approved + self.edited + self.rejected

    @property
    def approval_lower_bound(self) -> float:
        return compute_lower_bound(
            success_count=self.approved,
            total_count=self.total,
            confidence_level=VERDICT_CONFIDENCE_LEVEL,
        )

    @property
    def verdict(self) -> Verdict:
        if self.total < MIN_VERDICT_REVIEW_COUNT:
            return Verdict.TOO_FEW_REVIEWS
        if self.approval_lower_bound < TARGET_PRECISION:
            return Verdict.KEEP_TRAINING
        return Verdict.READY


@dataclass(frozen=True, kw_only=True)
class DayCounts(ReviewCounts):
    date: date


@dataclass(frozen=True, kw_only=True)
class EntryCounts(ReviewCounts):
    entry_id: UUID
    title: str


@dataclass(frozen=True)
class RejectionCount:
    reason: str | None
    count: int


@dataclass(frozen=True, kw_only=True)
class Calibration:
    threshold: float | None
    """None while automation sends only near-exact matches of known questions."""
    review_count: int
    confident_count: int
    """Reviewed drafts whose confidence reached `threshold`."""
    confident_approved_count: int


@dataclass(frozen=True, kw_only=True)
class Readiness:
    recent: ReviewCounts
    days: list[DayCounts]
    entries: list[EntryCounts]
    rejection_reasons: list[RejectionCount]
    unanswered_questions: list[QuestionGroup]
    calibration: Calibration


def count_recent_reviews() -> ReviewCounts:
    states = list_reviewed_answers().order_by("-reviewed_at").values_list("state", flat=True)
    return ReviewCounts(**Counter(states[:RECENT_REVIEW_COUNT]))


def get_readiness(*, day_count: int = DEFAULT_DAY_COUNT) -> Readiness:
    """Report on the last `day_count` days in the organization's time zone, including today."""
    time_zone = ZoneInfo(get_current_organization().time_zone)
    today = timezone.localdate(timezone=time_zone)
    dates = [today - timedelta(days=offset) for offset in reversed(range(day_count))]
    since = datetime.combine(dates[0], time.min, time_zone)
    drafts = list_reviewed_answers().filter(reviewed_at__gte=since)
    return Readiness(
        recent=count_recent_reviews(),
        days=_count_by_day(drafts, dates, time_zone),
        entries=_count_by_entry(drafts),
        rejection_reasons=_count_rejection_reasons(drafts),
        unanswered_questions=list_common_unanswered_questions(since=since),
        calibration=_get_calibration(),
    )


def _count_by_day(
    drafts: QuerySet[AiDraft], dates: list[date], time_zone: ZoneInfo
) -> list[DayCounts]:
    counts: defaultdict[date, dict[str, int]] = defaultdict(dict)
    rows = drafts.values_list(TruncDate("reviewed_at", tzinfo=time_zone), "state")
    for day, state, count in rows.annotate(count=Count("id")):
        counts[day][state] = count
    return [DayCounts(date=day, **counts[day]) for day in dates]


def _count_by_entry(drafts: QuerySet[AiDraft]) -> list[EntryCounts]:
    counts: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for row in drafts.values("sources", "state").annotate(count=Count("id")):
        for source in row["sources"]:
            counts[UUID(source["id"])][row["state"]] += row["count"]
    titles = list_knowledge_entries().filter(id__in=counts).values_list("id", "title")
    entries = [
        EntryCounts(entry_id=entry_id, title=title, **counts[entry_id])
        for entry_id, title in titles
    ]
    return sorted(entries, key=lambda entry: (-entry.total, entry.title))


def _count_rejection_reasons(drafts: QuerySet[AiDraft]) -> list[RejectionCount]:
    rows = drafts.filter(state=DraftState.REJECTED).values("rejection_reason")
    return [
        RejectionCount(row["rejection_reason"], row["count"])
        for row in rows.annotate(count=Count("id")).order_by("-count", "rejection_reason")
    ]


def _get_calibration() -> Calibration:
    generator = GeneratorKind.MODEL if get_model_name() else GeneratorKind.BUILT_IN
    outcomes = list_review_outcomes(generator=generator)
    threshold = calibrate_threshold(outcomes)
    confident = [
        item for item in outcomes if threshold is not None and item.confidence >= threshold
    ]
    return Calibration(
        threshold=threshold,
        review_count=len(outcomes),
        confident_count=len(confident),
        confident_approved_count=sum(item.is_approved for item in confident),
    )
