import pytest
from scipy.stats import binomtest

from baton.assistant.calibration import (
    ReviewOutcome,
    calibrate_threshold,
    compute_lower_bound,
    is_confident,
)


def build_outcomes(confidence, *, approved_count=0, rejected_count=0):
    approvals = [ReviewOutcome(confidence, True)] * approved_count
    rejections = [ReviewOutcome(confidence, False)] * rejected_count
    return approvals + rejections


@pytest.mark.parametrize(("success_count", "total_count"), [(0, 5), (82, 100), (25, 25)])
def test_lower_bound_agrees_with_scipy(success_count, total_count):
    result = binomtest(success_count, total_count, alternative="greater")

    bound = compute_lower_bound(
        success_count=success_count, total_count=total_count, confidence_level=0.95
    )

    assert bound == pytest.approx(result.proportion_ci(0.95, "wilson").low, abs=1e-9)


@pytest.mark.parametrize(("confidence", "expected"), [(0.99, False), (1, True)])
def test_few_reviews_allow_only_exact_match(confidence, expected):
    assert is_confident(confidence, build_outcomes(0.5, approved_count=29)) is expected


def test_threshold_is_lowest_reliable_confidence():
    outcomes = [
        *build_outcomes(0.8, approved_count=30),
        *build_outcomes(0.6, approved_count=29, rejected_count=1),
        *build_outcomes(0.4, approved_count=15, rejected_count=15),
    ]

    assert calibrate_threshold(outcomes) == 0.6


def test_many_exact_matches_do_not_admit_unreliable_drafts():
    outcomes = build_outcomes(1, approved_count=500) + build_outcomes(
        0.3, approved_count=10, rejected_count=10
    )

    assert calibrate_threshold(outcomes) == 1


def test_often_rejected_exact_matches_are_not_sent():
    assert not is_confident(1, build_outcomes(1, approved_count=6, rejected_count=4))


def test_one_rejected_exact_match_does_not_stop_others():
    assert is_confident(1, build_outcomes(1, rejected_count=1))
