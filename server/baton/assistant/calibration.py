"""Statistics on reviews: how often drafts are approved, and which may be sent without review."""

import math
from collections.abc import Iterable
from itertools import groupby
from operator import attrgetter
from statistics import NormalDist
from typing import NamedTuple

TARGET_PRECISION = 0.9
CALIBRATION_CONFIDENCE_LEVEL = 0.9
MAX_CALIBRATION_REVIEW_COUNT = 1000


class ReviewOutcome(NamedTuple):
    confidence: float
    is_approved: bool


def compute_lower_bound(*, success_count: int, total_count: int, confidence_level: float) -> float:
    """Return the one-sided Wilson score bound on the rate of success."""
    if total_count == 0:
        return 0
    z = NormalDist().inv_cdf(confidence_level)
    variance = success_count * (total_count - success_count) / total_count
    bound = (success_count + z**2 / 2 - z * math.sqrt(variance + z**2 / 4)) / (total_count + z**2)
    return max(bound, 0)


def calibrate_threshold(outcomes: Iterable[ReviewOutcome]) -> float | None:
    """Return the lowest confidence from which drafts meet TARGET_PRECISION, if there is one."""
    threshold = None
    approved_count = total_count = 0
    for confidence, ties in groupby(sorted(outcomes, reverse=True), attrgetter("confidence")):
        approvals = [outcome.is_approved for outcome in ties]
        approved_count += sum(approvals)
        total_count += len(approvals)
        lower_bound = compute_lower_bound(
            success_count=approved_count,
            total_count=total_count,
            confidence_level=CALIBRATION_CONFIDENCE_LEVEL,
        )
        if lower_bound >= TARGET_PRECISION:
            threshold = confidence
    return threshold
