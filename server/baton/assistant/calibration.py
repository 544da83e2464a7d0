"""Statistics on reviews: how often drafts are approved, and which may be sent without review."""

import math
from itertools import groupby
from operator import attrgetter
from statistics import NormalDist
from typing import NamedTuple

TARGET_PRECISION = 0.9
EXACT_MATCH_CONFIDENCE = 1.0
CALIBRATION_CONFIDENCE_LEVEL = 0.85
MIN_CALIBRATION_REVIEW_COUNT = 30
MAX_CALIBRATION_REVIEW_COUNT = 1000
MIN_REFUTING_REVIEW_COUNT = 10
# In right answers. It makes a lower threshold useful only if the drafts that it adds meet
# TARGET_PRECISION themselves, so that many easy questions cannot hide a range of wrong drafts.
WRONG_ANSWER_COST = 9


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


def calibrate_threshold(outcomes: list[ReviewOutcome]) -> float | None:
    """Return the most useful confidence from which drafts meet TARGET_PRECISION, if one does."""
    if len(outcomes) < MIN_CALIBRATION_REVIEW_COUNT:
        return None
    threshold = None
    approved_count = total_count = best_utility = 0
    for confidence, ties in groupby(sorted(outcomes, reverse=True), attrgetter("confidence")):
        approvals = [outcome.is_approved for outcome in ties]
        approved_count += sum(approvals)
        total_count += len(approvals)
        utility = approved_count - WRONG_ANSWER_COST * (total_count - approved_count)
        if utility > best_utility and _exceeds_rate(approved_count, total_count, TARGET_PRECISION):
            threshold, best_utility = confidence, utility
    return threshold


def is_confident(confidence: float, outcomes: list[ReviewOutcome]) -> bool:
    """Return whether a draft may be sent without review.

    With no calibrated threshold, only an exact match may, unless reviews refute even those.
    """
    threshold = calibrate_threshold(outcomes)
    if threshold is not None:
        return confidence >= threshold
    approvals = [item.is_approved for item in outcomes if item.confidence == EXACT_MATCH_CONFIDENCE]
    is_refuted = _exceeds_rate(approvals.count(False), len(approvals), 1 - TARGET_PRECISION)
    has_enough_reviews = len(approvals) >= MIN_REFUTING_REVIEW_COUNT
    return confidence == EXACT_MATCH_CONFIDENCE and not (is_refuted and has_enough_reviews)


def _exceeds_rate(count: int, total_count: int, rate: float) -> bool:
    return rate <= compute_lower_bound(
        success_count=count, total_count=total_count, confidence_level=CALIBRATION_CONFIDENCE_LEVEL
    )
