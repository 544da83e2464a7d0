"""Geometry for the Readiness charts. Each length is a percentage of its SVG element."""

import math
from dataclasses import dataclass

from baton.assistant.selectors.readiness import DayCounts, ReviewCounts

AXIS_INTERVAL_COUNT = 4
COLUMN_WIDTH_RATIO = 0.7


@dataclass(frozen=True)
class Segment:
    state: str
    offset: float
    length: float


@dataclass(frozen=True)
class Column:
    day: DayCounts
    offset: float
    segments: list[Segment]


@dataclass(frozen=True)
class ReviewChart:
    columns: list[Column]
    """Only the days that have reviews."""
    column_width: float
    axis_values: list[int]
    """From the top of the chart to its baseline."""


def build_segments(counts: ReviewCounts, *, full_count: int) -> list[Segment]:
    """Stack the non-zero counts, on a scale where `full_count` is 100."""
    count_by_state = {
        "approved": counts.approved,
        "edited": counts.edited,
        "rejected": counts.rejected,
    }
    segments = []
    offset = 0.0
    for state, count in count_by_state.items():
        if count:
            length = 100 * count / full_count
            segments.append(Segment(state, offset, length))
            offset += length
    return segments


def build_review_chart(days: list[DayCounts]) -> ReviewChart:
    axis_interval = math.ceil(max(day.total for day in days) / AXIS_INTERVAL_COUNT)
    axis_values = [axis_interval * index for index in range(AXIS_INTERVAL_COUNT, -1, -1)]
    slot_width = 100 / len(days)
    margin = slot_width * (1 - COLUMN_WIDTH_RATIO) / 2
    columns = [
        Column(day, index * slot_width + margin, build_segments(day, full_count=axis_values[0]))
        for index, day in enumerate(days)
        if day.total
    ]
    return ReviewChart(columns, slot_width * COLUMN_WIDTH_RATIO, axis_values)
