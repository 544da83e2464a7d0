from baton.events.errors import EventsExpiredError
from baton.events.models import Event, EventCounter

EVENT_PAGE_SIZE = 100


def get_latest_sequence() -> int:
    return EventCounter.objects.values_list("latest_sequence", flat=True).first() or 0


def list_events(*, after: int, latest_sequence: int) -> list[Event]:
    """Return a page of the events in (`after`, `latest_sequence`], oldest first.

    Raises EventsExpiredError if the log cannot continue from `after`: those events were deleted,
    or the database was restored to an earlier state.
    """
    last_sequence = min(latest_sequence, after + EVENT_PAGE_SIZE)
    events = list(
        Event.objects.filter(sequence__gt=after, sequence__lte=last_sequence).order_by("sequence")
    )
    if len(events) != last_sequence - after:
        raise EventsExpiredError(f"The event log does not continue from after={after}; reload.")
    return events
