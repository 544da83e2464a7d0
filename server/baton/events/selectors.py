from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from baton.events.errors import EventsExpiredError
from baton.events.models import Event, EventCounter
from baton.organizations.compiled_queries import compile_values_query

EVENT_PAGE_SIZE = 100


class LoggedEvent(NamedTuple):
    sequence: int
    type: str
    row_id: UUID


def get_latest_sequence() -> int:
    return max((sequence for (sequence,) in _read_counter()), default=0)


def list_next_events(*, after: int) -> list[LoggedEvent]:
    """Return a page of the stored events that follow `after`, oldest first."""
    return [LoggedEvent(*row) for row in _read_page(after=after)]


def list_consecutive_events(*, after: int, latest_sequence: int) -> list[LoggedEvent]:
    """Return a page of the events in (`after`, `latest_sequence`], oldest first.

    Raises EventsExpiredError if the log cannot continue from `after`: those events were deleted,
    or the database was restored to an earlier state.
    """
    last_sequence = min(latest_sequence, after + EVENT_PAGE_SIZE)
    events = [event for event in list_next_events(after=after) if event.sequence <= last_sequence]
    if len(events) != last_sequence - after:
        raise EventsExpiredError(f"The event log does not continue from after={after}; reload.")
    return events


@compile_values_query
def _read_counter() -> QuerySet[EventCounter, tuple[int]]:
    return EventCounter.objects.values_list("latest_sequence")


@compile_values_query
def _read_page(*, after: int) -> QuerySet[Event, tuple[int, str, UUID]]:
    events = Event.objects.filter(sequence__gt=after).order_by("sequence")
    return events.values_list("sequence", "type", "row_id")[:EVENT_PAGE_SIZE]
