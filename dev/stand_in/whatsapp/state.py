from collections import defaultdict, deque
from dataclasses import dataclass, field
from typing import Any


@dataclass
class ChatLine:
    """A message as the customer's phone shows it."""

    id: str
    direction: str
    text: str
    status: str
    callback_data: str | None = None


@dataclass
class NumberState:
    accepted_bodies: list[dict[str, Any]] = field(default_factory=list)
    uploaded_media_ids: set[str] = field(default_factory=set)
    # By wa_id or user id, for the customers that the stand-in has simulated since it started.
    lines_by_customer: dict[str, list[ChatLine]] = field(default_factory=lambda: defaultdict(list))
    last_timestamp_by_customer: dict[str, float] = field(default_factory=dict)
    # What the next calls answer, by the kind of call: "messages" or "media".
    failures_by_call: dict[str, deque[str]] = field(default_factory=lambda: defaultdict(deque))


state_by_number: dict[str, NumberState] = defaultdict(NumberState)
