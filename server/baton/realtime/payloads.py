from collections import defaultdict
from typing import Any, TypedDict
from uuid import UUID

from baton.events.selectors import LoggedEvent
from baton.realtime.resources import RESOURCE_BY_EVENT_TYPE, EventResource


class EventPayload(TypedDict):
    sequence: int
    type: str
    resource: str
    row_id: str
    row: dict[str, Any] | None


def build_event_payloads(events: list[LoggedEvent]) -> list[EventPayload]:
    """Attach each event's row as it is now, or None if it was deleted. One query per resource."""
    row_ids: defaultdict[EventResource, set[UUID]] = defaultdict(set)
    for event in events:
        row_ids[RESOURCE_BY_EVENT_TYPE[event.type]].add(event.row_id)

    rows = {
        str(row.id): resource.serializer_class.serialize_row(row)
        for resource, ids in row_ids.items()
        for row in resource.load_rows(list(ids))
    }
    return [
        EventPayload(
            sequence=event.sequence,
            type=event.type,
            resource=RESOURCE_BY_EVENT_TYPE[event.type].name,
            row_id=str(event.row_id),
            row=rows.get(str(event.row_id)),
        )
        for event in events
    ]
