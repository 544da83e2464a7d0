import pytest
from scipy.stats import binomtest

from baton.assistant.calibration import (
    ReviewOutcome,
    calibrate_threshold,
    compute_lower_bound,
    is_confident,
)


def build_outcomes(confidence, *, approved=0, refused=0):
    return [ReviewOutcome(confidence, True)] * approved + [
        ReviewOutcome(confidence, False)
    ] * refused


@pytest.mark.parametrize(("success_count", "total_count"), [(0, 5), (82, 100), (25, 25)])
def test_lower_bound_agrees_with_scipy(success_count, total_count):
    result = binomtest(success_count, total_count, alternative="greater")

    bound = compute_lower_bound(
        success_count=success_count, total_count=total_count, confidence_level=0.95
    )

    assert bound == pytest.approx(result.proportion_ci(0.95, "wilson").low, abs=1e-9)


@pytest.mark.parametrize(("confidence", "expected"), [(0.99, False), (1, True)])
def test_few_reviews_allow_only_exact_match(confidence, expected):
    assert is_confident(confidence, build_outcomes(0.5, approved=29)) is expected


def test_threshold_is_lowest_reliable_confidence():
    outcomes = [
        *build_outcomes(0.8, approved=30),
        *build_outcomes(0.6, approved=29, refused=1),
        *build_outcomes(0.4, approved=15, refused=15),
    ]

    assert calibrate_threshold(outcomes) == 0.6


def test_many_exact_matches_do_not_admit_unreliable_drafts():
    outcomes = build_outcomes(1, approved=500) + build_outcomes(0.3, approved=10, refused=10)

    assert calibrate_threshold(outcomes) == 1


def test_refuted_exact_matches_are_not_sent():
    assert not is_confident(1, build_outcomes(1, approved=6, refused=4))


def test_one_edited_exact_match_does_not_stop_others():
    assert is_confident(1, build_outcomes(1, refused=1))
