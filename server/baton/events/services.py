from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from django.db import connection
from django.utils import timezone
from psycopg.sql import SQL

from baton.common.after_commit import send_signal
from baton.events.models import Event
from baton.events.signals import event_recorded
from baton.organizations.context import get_current_context, get_current_org_id

EVENT_RETENTION = timedelta(days=7)
# Takes literals, because a statement with bound parameters cannot share its round trip.
APPEND_EVENTS_SQL = SQL("SELECT append_events({}, {}, {}, {})")


class EventBuffer:
    """The events of one context. Calling it appends them to the log."""

    def __init__(self, org_id: UUID) -> None:
        self.org_id = org_id
        self.events: list[tuple[str, UUID]] = []

    def __call__(self) -> None:
        distinct_events = dict.fromkeys(self.events)
        types = [event_type for event_type, _ in distinct_events]
        row_ids = [row_id for _, row_id in distinct_events]
        sql = APPEND_EVENTS_SQL.format(self.org_id, types, row_ids, timezone.now()).as_string()
        if not get_current_context().is_nested:
            # append_events locks the organization's counter until commit. Committing in the same
            # round trip keeps other writers from waiting on this thread, and on the GIL. Django's
            # own commit then does nothing, but still runs the on_commit callbacks.
            sql += "; COMMIT"
        with connection.cursor() as cursor:
            cursor.execute(sql)
        send_signal(event_recorded, org_id=self.org_id)


def record_event(event_type: StrEnum, row_id: UUID) -> None:
    """Append an event when the current context exits, as its transaction's last statement."""
    context = get_current_context()
    if not isinstance(context.exit_callback, EventBuffer):
        context.exit_callback = EventBuffer(get_current_org_id())
    context.exit_callback.events.append((event_type.value, row_id))


def delete_expired_events() -> None:
    Event.objects.filter(created_at__lt=timezone.now() - EVENT_RETENTION).delete()
