from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from baton.common.identifiers import generate_id
from baton.events.services import record_event
from baton.organizations.context import get_current_org_id
from baton.organizations.models import Record

RecordT = TypeVar("RecordT", bound=Record)


def create_row_once(
    model: type[RecordT], event_type: StrEnum, *, client_id: UUID | None, values: dict[str, Any]
) -> RecordT:
    """Create a row and record `event_type`, or return the row that already has `client_id`."""
    row, is_created = model.objects.get_or_create(
        org_id=get_current_org_id(), client_id=client_id or generate_id(), defaults=values
    )
    if is_created:
        record_event(event_type, row.id)
    return row
